import { useLocalSearchParams } from 'expo-router';
import { Conversation } from '../../../../../components/chat/Conversation';
import { ConversationSkeleton } from '../../../../../components/chat/ConversationSkeleton';
import { TableThread } from '../../../../../components/chat/TableThread';
import { PostThread } from '../../../../../components/posts/PostThread';
import { EmptyState } from '../../../../../components/ui/EmptyState';
import { QueryState } from '../../../../../components/ui/QueryState';
import { Screen } from '../../../../../components/ui/Screen';
import { useOutbox } from '../../../../../hooks/useOutbox';
import { usePost } from '../../../../../hooks/usePost';
import { combineResults } from '../../../../../hooks/useResource';
import { useTable } from '../../../../../hooks/useTables';

export default function ThreadScreen() {
  const { threadId } = useLocalSearchParams();
  const tableQuery = useTable(threadId);
  const postQuery = usePost(tableQuery.table ? null : threadId);
  const { items } = useOutbox('sendMessage');

  if (tableQuery.table) return <TableThread key={threadId} table={tableQuery.table} />;
  if (postQuery.data) return <PostThread key={threadId} post={postQuery.data} />;
  // Unsent text stays reachable after its post has been deleted.
  if (items.some(({ payload }) => payload.threadId === threadId)) {
    return (
      <Screen title="Thread">
        <Conversation threadId={threadId} placeholder="Reply" />
      </Screen>
    );
  }
  return (
    <Screen title="Thread">
      <QueryState
        query={combineResults([tableQuery, postQuery])}
        skeleton={<ConversationSkeleton />}
      >
        <EmptyState
          icon="chatbubbles-outline"
          title="Thread not found"
          message="Its table or post has been removed."
        />
      </QueryState>
    </Screen>
  );
}
