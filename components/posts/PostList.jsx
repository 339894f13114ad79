import { FlashList } from '@shopify/flash-list';
import { useTheme } from '../../hooks/useTheme';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { QueryState } from '../ui/QueryState';
import { useBottomInset } from '../ui/useBottomInset';
import { PostCard } from './PostCard';

// Anchoring would leave a new post hidden above the first row.
const SCROLL_ANCHORING = { disabled: true };

/** `query` is the state of the delivered posts. Unsent ones are listed before those have loaded. */
export function PostList({ posts, query, onOpenMenu }) {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <FlashList
      data={posts}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} onOpenMenu={onOpenMenu} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListFooterComponent={<QueryState inline query={query} />}
      contentContainerStyle={{
        ...tw`px-4 pt-4`,
        paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
