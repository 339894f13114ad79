import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { getPostTitle } from '../../domain/posts';
import { formatCount } from '../../domain/text';
import { useDraftActions } from '../../hooks/useDraft';
import { useMaskedContent } from '../../hooks/useMaskedContent';
import { useTheme } from '../../hooks/useTheme';
import { isPending } from '../../services/outbox';
import { RefusedItemNotice } from '../chat/RefusedItemNotice';
import { RevealButton } from '../moderation/RevealButton';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { useIsCompact } from '../ui/useIsCompact';
import { PostSummary } from './PostSummary';

function PostActions({ post }) {
  const { tw } = useTheme();
  const router = useRouter();
  const { userId } = useSession();
  const { suggestText } = useDraftActions(post.id);
  const buttonStyle = useIsCompact() ? tw`grow` : tw`ml-auto`;
  const conventionPath = `/conventions/${post.conventionId}`;

  function openThread() {
    router.push(`${conventionPath}/thread/${post.id}`);
  }

  function handleAnswer() {
    suggestText('I’m in!');
    openThread();
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`Open thread, ${post.responderCount} answered`}
        onPress={openThread}
        style={tw`min-h-11 min-w-11 flex-row items-center justify-center gap-1`}
      >
        <Icon name="chatbubble-outline" size={16} tone="muted" />
        <AppText variant="caption" tone="muted">
          {post.responderCount}
        </AppText>
      </Touchable>
      {post.userId === userId ? (
        <Button
          label="Open a table"
          compact
          onPress={() => router.push(`${conventionPath}/table/new?postId=${post.id}`)}
          style={buttonStyle}
        />
      ) : (
        <Button label="I’m in" compact onPress={handleAnswer} style={buttonStyle} />
      )}
    </>
  );
}

export function PostCard({ post: originalPost, onOpenMenu }) {
  const { tw } = useTheme();
  const router = useRouter();
  const [post, revealPost] = useMaskedContent(originalPost);
  const { outboxItem } = post;

  return (
    <Card style={tw`mb-2.5 gap-2`}>
      <PostSummary
        post={post}
        trailing={
          !outboxItem && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`Options for ${getPostTitle(post)}`}
              variant="plain"
              size={20}
              onPress={() => onOpenMenu(post)}
              style={tw`-mr-2 -mt-1`}
            />
          )
        }
      />
      {Boolean(post.note) && <AppText>{post.note}</AppText>}
      <RevealButton onReveal={revealPost} style={tw`-my-2`} />
      <View style={tw`flex-row flex-wrap items-center gap-x-1 gap-y-2`}>
        <Badge tone="success" label={`${formatCount(post.playersWanted, 'player')} wanted`} />
        {!outboxItem && <PostActions post={post} />}
        {isPending(post) && <Badge label="Pending" icon="time-outline" />}
      </View>
      {Boolean(outboxItem?.refusalReason) && (
        <RefusedItemNotice
          item={outboxItem}
          onEdit={() =>
            router.push(`/conventions/${post.conventionId}/post/new?outboxId=${post.id}`)
          }
          style={tw`-mb-2`}
        />
      )}
    </Card>
  );
}
