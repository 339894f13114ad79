import { useRouter } from 'expo-router';
import { useSession } from '../../context/SessionContext';
import { getPostTitle } from '../../domain/posts';
import { ContentMenu } from '../moderation/ContentMenu';

export function PostMenu({ post, ...sheetProps }) {
  const router = useRouter();
  const { userId } = useSession();
  const editAction = post.userId === userId && {
    label: 'Edit',
    icon: 'create-outline',
    onPress: () => router.push(`/conventions/${post.conventionId}/post/${post.id}`),
  };

  return (
    <ContentMenu
      targetKind="post"
      target={post}
      title={getPostTitle(post)}
      actions={[editAction]}
      {...sheetProps}
    />
  );
}
