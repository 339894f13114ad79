import { useConvention } from '../context/ConventionContext';
import { useSession } from '../context/SessionContext';
import { LIMITS } from '../domain/limits';
import { listVisiblePosts } from '../domain/posts';
import { getActivePostsQuery } from '../firebase/postQueries';
import { useBlockedUsers } from './useBlockedUsers';
import { useConnection } from './useConnection';
import { useLiveQuery } from './useLiveQuery';
import { useNow } from './useNow';
import { useOutbox } from './useOutbox';

/**
 * Returns the open convention's active and unsent `posts`. `isAtPostLimit` is true only when the
 * server has confirmed it; otherwise the server decides when it receives the next post.
 */
export function usePosts() {
  const { userId } = useSession();
  const { convention } = useConvention();
  const { blockedUserIds } = useBlockedUsers();
  const { isOffline } = useConnection();
  const { items: outboxItems } = useOutbox('createPost');
  const { data, status, isCurrent, retry } = useLiveQuery(getActivePostsQuery(convention.id));
  const now = useNow();

  const posts = listVisiblePosts({ posts: data ?? [], outboxItems, userId, blockedUserIds, now });
  const activePosts = posts.filter((post) => !post.outboxItem);
  const ownPostCount = activePosts.filter((post) => post.userId === userId).length;
  return {
    posts,
    activePostCount: activePosts.length,
    isAtPostLimit: isCurrent && !isOffline && ownPostCount >= LIMITS.activePostCount,
    status,
    retry,
  };
}
