import { useLocalSearchParams, useRouter } from 'expo-router';
import { PostForm } from '../../../../../components/posts/PostForm';
import { EmptyState } from '../../../../../components/ui/EmptyState';
import { QueryState } from '../../../../../components/ui/QueryState';
import { Screen } from '../../../../../components/ui/Screen';
import { useSession } from '../../../../../context/SessionContext';
import { isPostActive } from '../../../../../domain/posts';
import { useCallFunction } from '../../../../../hooks/useCallable';
import { useNow } from '../../../../../hooks/useNow';
import { usePost } from '../../../../../hooks/usePost';

export default function EditPostScreen() {
  const router = useRouter();
  const { conventionId, postId } = useLocalSearchParams();
  const { userId } = useSession();
  const postQuery = usePost(postId);
  const callFunction = useCallFunction();
  const now = useNow();
  const post = postQuery.data;

  if (post?.userId !== userId) {
    return (
      <Screen title="Edit post" leading="close">
        <QueryState query={postQuery}>
          <EmptyState
            icon="people-outline"
            title="Post not found"
            message="It has been removed, or it isn’t yours."
            action={{
              label: 'See open posts',
              onPress: () => router.dismissTo(`/conventions/${conventionId}/looking`),
            }}
          />
        </QueryState>
      </Screen>
    );
  }
  return (
    <PostForm
      title="Edit post"
      submitLabel="Save changes"
      post={post}
      refusalReason={isPostActive(post, now) ? null : 'post-inactive'}
      savePost={(fields) => callFunction('updateLfgPost', { ...fields, postId })}
    />
  );
}
