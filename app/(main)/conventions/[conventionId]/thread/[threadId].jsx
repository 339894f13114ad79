import { useLocalSearchParams } from 'expo-router';
import { MissingThread } from '../../../../../components/chat/MissingThread';
import { TableThread } from '../../../../../components/chat/TableThread';
import { PostThread } from '../../../../../components/posts/PostThread';
import { usePost } from '../../../../../hooks/usePost';
import { combineResults } from '../../../../../hooks/useResource';
import { useTable } from '../../../../../hooks/useTables';

export default function ThreadScreen() {
  const { threadId } = useLocalSearchParams();
  const tableQuery = useTable(threadId);
  const postQuery = usePost(tableQuery.table ? null : threadId);

  if (tableQuery.table) return <TableThread key={threadId} table={tableQuery.table} />;
  if (postQuery.data) return <PostThread key={threadId} post={postQuery.data} />;
  return <MissingThread threadId={threadId} query={combineResults([tableQuery, postQuery])} />;
}
