import { useRouter } from 'expo-router';
import { ConventionTabScreen } from '../../../../../components/conventions/ConventionTabScreen';
import { PostAnnouncer } from '../../../../../components/posts/PostAnnouncer';
import { PostList } from '../../../../../components/posts/PostList';
import { PostMenu } from '../../../../../components/posts/PostMenu';
import { EmptyState } from '../../../../../components/ui/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../../../../components/ui/FloatingButton';
import { QueryState } from '../../../../../components/ui/QueryState';
import { SkeletonList } from '../../../../../components/ui/Skeleton';
import { useBottomInset } from '../../../../../components/ui/useBottomInset';
import { useIsCompact } from '../../../../../components/ui/useIsCompact';
import { useConvention } from '../../../../../context/ConventionContext';
import { listPostDays } from '../../../../../domain/posts';
import { formatCount } from '../../../../../domain/text';
import { useMenuTarget } from '../../../../../hooks/useMenuTarget';
import { useNow } from '../../../../../hooks/useNow';
import { usePosts } from '../../../../../hooks/usePosts';
import { useZoneLabel } from '../../../../../hooks/useTimeFormatter';

export default function LookingScreen() {
  const router = useRouter();
  const { convention } = useConvention();
  const { posts, activePostCount, status, retry } = usePosts();
  const menu = useMenuTarget();
  const canPost = listPostDays(convention, useNow()).length > 0;
  const isCompact = useIsCompact();
  const summary = [formatCount(activePostCount, 'open post'), useZoneLabel()].filter(Boolean);
  const emptyStateStyle = { paddingBottom: useBottomInset() + FLOATING_BUTTON_CLEARANCE };

  return (
    <ConventionTabScreen
      title={isCompact ? 'Looking' : 'Looking for a game'}
      subtitle={activePostCount > 0 ? summary.join(' · ') : convention.name}
    >
      {posts.length > 0 ? (
        <PostList posts={posts} query={{ status, retry }} onOpenMenu={menu.openMenu} />
      ) : (
        <QueryState
          query={{ status, retry }}
          skeleton={<SkeletonList rowCount={4} imageSize={36} imageRadius={18} />}
          contentStyle={emptyStateStyle}
        >
          <EmptyState
            icon="people-outline"
            title="No open posts"
            contentStyle={emptyStateStyle}
            message={
              canPost ? 'Tap + to say what you’d like to play.' : 'This convention has ended.'
            }
          />
        </QueryState>
      )}
      {canPost && (
        <FloatingButton
          label="New post"
          onPress={() => router.push(`/conventions/${convention.id}/post/new`)}
        />
      )}
      {status !== 'loading' && <PostAnnouncer posts={posts} />}
      {menu.target && (
        <PostMenu post={menu.target} visible={menu.visible} onClose={menu.closeMenu} />
      )}
    </ConventionTabScreen>
  );
}
