import { useConvention } from '../context/ConventionContext';
import { useSession } from '../context/SessionContext';
import { clientIdSchema } from '../domain/schemas/fields';
import { getActivePostsQuery, getPostQuery } from '../firebase/postQueries';
import { useLiveQuery } from './useLiveQuery';

/** Returns `{ data, status, retry }`. `data` is null when the open convention has no such post. */
export function usePost(postId) {
  const { cache } = useSession();
  const { convention } = useConvention();
  // `postId` can come from a link, and becomes part of a document path.
  const isValidId = clientIdSchema.safeParse(postId).success;
  const { data, status, retry } = useLiveQuery(
    isValidId ? getPostQuery(convention.id, postId) : null,
  );

  if (!isValidId || status === 'ready') {
    return { data: data?.conventionId === convention.id ? data : null, status: 'ready', retry };
  }
  // The copy from the list shows at once, and without a connection.
  const listedPosts = cache?.readValue(getActivePostsQuery(convention.id).key);
  const listedPost = listedPosts?.find(({ id }) => id === postId);
  return { data: listedPost, status: listedPost ? 'ready' : status, retry };
}
