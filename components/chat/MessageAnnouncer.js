import { useIsFocused } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { maskProfanity } from '../../domain/profanity';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';

/**
 * Has the screen reader speak each change of `newestMessage`, the newest delivered message, and of
 * `pendingMessage`, the newest that waits in the outbox. Either can be undefined.
 */
export function MessageAnnouncer({ newestMessage, pendingMessage }) {
  const { userId } = useSession();
  const { blockedUserIds } = useBlockedUsers();
  const authorName = useAuthorName(newestMessage?.userId);
  const isFocused = useIsFocused();

  function describeMessage(message) {
    if (!message || message.deleted || blockedUserIds.includes(message.userId)) return null;
    if (message.userId === userId) return 'Message sent';
    return `${authorName}: ${maskProfanity(message.text)}`;
  }

  useChangeAnnouncement(newestMessage?.id, isFocused && describeMessage(newestMessage));
  useChangeAnnouncement(pendingMessage?.id, isFocused && pendingMessage && 'Message pending');
  return null;
}
