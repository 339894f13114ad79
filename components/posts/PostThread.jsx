import { useRouter } from 'expo-router';
import { useSession } from '../../context/SessionContext';
import { getPostTitle, isPostActive } from '../../domain/posts';
import { formatCount } from '../../domain/text';
import { useMaskedContent } from '../../hooks/useMaskedContent';
import { useMenuTarget } from '../../hooks/useMenuTarget';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { Conversation } from '../chat/Conversation';
import { RevealButton } from '../moderation/RevealButton';
import { AppText, MaxFontScaleContext } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PostMenu } from './PostMenu';
import { PostSummary } from './PostSummary';

// The header takes its height from the messages.
const MAX_HEADER_FONT_SCALE = 1.3;

function PostHeader({ post, isActive, onReveal }) {
  const { tw } = useTheme();
  const router = useRouter();
  const { userId } = useSession();
  const tablePath = `/conventions/${post.conventionId}/table`;
  const style = tw`mx-4 mb-3 mt-4`;

  if (post.tableId) {
    return (
      <Notice
        tone="success"
        message="A table is open for this post."
        action={{ label: 'View table', onPress: () => router.push(`${tablePath}/${post.tableId}`) }}
        style={style}
      />
    );
  }
  if (!isActive) return <Notice tone="neutral" message="This post has closed." style={style} />;
  return (
    <Card style={[tw`gap-2`, style]}>
      <PostSummary post={post} titleLineCount={1} />
      {Boolean(post.note) && <AppText numberOfLines={2}>{post.note}</AppText>}
      <RevealButton onReveal={onReveal} style={tw`-my-2`} />
      {post.userId === userId && (
        <Button
          label="Open a table"
          compact
          onPress={() => router.push(`${tablePath}/new?postId=${post.id}`)}
        />
      )}
    </Card>
  );
}

export function PostThread({ post: originalPost }) {
  const [post, revealPost] = useMaskedContent(originalPost);
  const isActive = isPostActive(post, useNow());
  const menu = useMenuTarget();

  return (
    <Screen
      title={getPostTitle(post)}
      subtitle={
        isActive ? `${formatCount(post.playersWanted, 'player')} wanted` : 'Looking for a game'
      }
      actions={
        isActive && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Post options"
            onPress={() => menu.openMenu(post)}
          />
        )
      }
    >
      <Conversation
        threadId={post.id}
        header={
          <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
            <PostHeader post={post} isActive={isActive} onReveal={revealPost} />
          </MaxFontScaleContext>
        }
        placeholder="Reply"
        emptyMessage={isActive ? 'Agree on a time and a place here.' : 'You can still write here.'}
      />
      {menu.target && (
        <PostMenu post={menu.target} visible={menu.visible} onClose={menu.closeMenu} />
      )}
    </Screen>
  );
}
