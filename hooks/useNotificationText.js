import { describeNotification } from '../domain/notificationText';
import { getMemberQuery } from '../firebase/coreQueries';
import { getMessageQuery } from '../firebase/messageQueries';
import { useLiveQuery } from './useLiveQuery';
import { usePhoneTimeSettings } from './useTimeFormatter';

/**
 * Returns the `{ title, body }` of an inbox document. A thread message's text and author are read
 * live, so that a deletion or a rename shows here too.
 */
export function useNotificationText(notification) {
  const { conventionId, params } = notification;
  const timeSettings = usePhoneTimeSettings();
  const { data: message } = useLiveQuery(
    params.messageId ? getMessageQuery(conventionId, params.messageId) : null,
  );
  const { data: author } = useLiveQuery(
    message?.userId ? getMemberQuery(conventionId, message.userId) : null,
  );
  const messageParams = {
    authorName: author?.displayName,
    messageText: message?.text,
    isMessageDeleted: message?.deleted,
  };
  return describeNotification(
    { ...notification, params: { ...params, ...messageParams } },
    timeSettings,
  );
}
