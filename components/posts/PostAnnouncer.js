import { useSession } from '../../context/SessionContext';
import { formatCount } from '../../domain/text';
import { isPending } from '../../services/outbox';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';

/** Has the screen reader speak when one of the user's `posts` is queued, delivered or closed. */
export function PostAnnouncer({ posts }) {
  const { userId } = useSession();
  const pendingCount = posts.filter(isPending).length;
  const deliveredCount = posts.filter((post) => post.userId === userId && !post.outboxItem).length;

  useChangeAnnouncement(pendingCount, pendingCount > 0 && 'Post pending');
  useChangeAnnouncement(deliveredCount, `You have ${formatCount(deliveredCount, 'open post')}`);
  return null;
}
