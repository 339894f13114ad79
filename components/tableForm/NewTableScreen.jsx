import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { getTablePath } from '../../domain/links';
import { isPostActive } from '../../domain/posts';
import { getNewTableValues, listRemainingDays } from '../../domain/tableForm';
import { useClientId } from '../../hooks/useClientId';
import { useNow } from '../../hooks/useNow';
import { usePost } from '../../hooks/usePost';
import { usePushPermission } from '../../hooks/usePushPermission';
import { combineResults } from '../../hooks/useResource';
import { useCreateTable } from '../../hooks/useSaveTable';
import { useTable } from '../../hooks/useTables';
import { useTableNavigation } from '../tableDetail/useTableNavigation';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { TableForm } from './TableForm';
import { TableFormSkeleton } from './TableFormSkeleton';

const TITLE = 'New table';

function NewTableForm({ day, sourceTable, post }) {
  const router = useRouter();
  const { convention, rooms } = useConvention();
  const now = useNow();
  const { requestPermission } = usePushPermission();
  const tableId = useClientId();
  const createTable = useCreateTable(tableId, post?.id);
  const [initialValues] = useState(() =>
    getNewTableValues({ convention, rooms, now, day, sourceTable, post }),
  );

  function handleSaved() {
    router.replace(getTablePath(convention.id, tableId));
    requestPermission();
  }

  return (
    <TableForm
      title={TITLE}
      submitLabel="Open table"
      tableId={tableId}
      initialValues={initialValues}
      lockedFields={post ? ['seats'] : []}
      saveMutation={createTable}
      onSaved={handleSaved}
    />
  );
}

/** The form starts from the table `copyTableId`, the user's post `postId`, or the day `day`. */
export function NewTableScreen({ copyTableId, postId, day }) {
  const { convention, membership } = useConvention();
  const now = useNow();
  const { openTableList } = useTableNavigation(copyTableId);
  const tableQuery = useTable(copyTableId);
  const postQuery = usePost(postId);
  const query = combineResults(copyTableId ? [tableQuery, postQuery] : [postQuery]);
  const isOwnActivePost =
    postQuery.data?.userId === membership.userId && isPostActive(postQuery.data, now);

  if (query.status === 'ready' && listRemainingDays(convention, now).length > 0) {
    return (
      <NewTableForm
        day={day}
        sourceTable={tableQuery.table}
        post={isOwnActivePost ? postQuery.data : null}
      />
    );
  }
  return (
    <Screen leading="close" title={TITLE} subtitle={convention.name}>
      <QueryState query={query} skeleton={<TableFormSkeleton />}>
        <EmptyState
          icon="flag-outline"
          title="This convention has ended"
          message="Tables can be opened only on the convention’s days."
          action={{ label: 'Browse tables', onPress: openTableList }}
        />
      </QueryState>
    </Screen>
  );
}
