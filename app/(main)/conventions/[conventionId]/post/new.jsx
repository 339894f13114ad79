import { useLocalSearchParams } from 'expo-router';
import { PostForm } from '../../../../../components/posts/PostForm';
import { useConvention } from '../../../../../context/ConventionContext';
import { getDefaultPostWindow } from '../../../../../domain/posts';
import { useClientId } from '../../../../../hooks/useClientId';
import { useNow } from '../../../../../hooks/useNow';
import { useOutbox } from '../../../../../hooks/useOutbox';
import { usePosts } from '../../../../../hooks/usePosts';

const DEFAULT_PLAYERS_WANTED = 2;

/** With the `outboxId` parameter, the form edits that refused post and sends it again. */
export default function NewPostScreen() {
  const { outboxId } = useLocalSearchParams();
  const { convention } = useConvention();
  const { items, enqueueItem } = useOutbox('createPost');
  const { isAtPostLimit } = usePosts();
  const clientId = useClientId();
  const now = useNow();
  const refusedItem = items.find(({ id }) => id === outboxId);
  const blankPost = {
    ...getDefaultPostWindow(convention, now),
    playersWanted: DEFAULT_PLAYERS_WANTED,
  };

  return (
    <PostForm
      title="New post"
      submitLabel="Post"
      post={refusedItem?.payload ?? blankPost}
      refusalReason={isAtPostLimit ? 'post-limit-reached' : null}
      savePost={(fields) => enqueueItem(refusedItem?.id ?? clientId, fields)}
    />
  );
}
