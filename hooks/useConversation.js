import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useConvention } from '../context/ConventionContext';
import { useSession } from '../context/SessionContext';
import { appendUnsentMessages, buildMessageRows } from '../domain/messages';
import { isPending } from '../services/outbox';
import { useBlockedUsers } from './useBlockedUsers';
import { useMessageHistory } from './useMessageHistory';
import { useOutbox } from './useOutbox';
import { useChannelReadMarker } from './useUnreadMessageCount';

/** Returns the `rows` of `threadId`, unsent messages included, with its paging and scroll state. */
export function useConversation(threadId) {
  const { userId } = useSession();
  const { convention } = useConvention();
  const { blockedUserIds } = useBlockedUsers();
  const { items } = useOutbox('sendMessage');
  const isFocused = useIsFocused();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const history = useMessageHistory(threadId, { isScrolledUp, isFocused });
  useChannelReadMarker(threadId === null && isFocused && !isScrolledUp);

  const messages = appendUnsentMessages(
    history.messages.filter((message) => !blockedUserIds.includes(message.userId)),
    items.filter(({ payload }) => payload.threadId === threadId),
    userId,
  );
  const rows = buildMessageRows(messages, {
    timezone: convention.timezone,
    hasOlderMessages: history.hasOlderMessages,
  });
  const pendingMessage = messages.findLast(isPending);
  return { rows, history, pendingMessage, isScrolledUp, setIsScrolledUp };
}
