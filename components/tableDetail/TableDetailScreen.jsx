import { useConvention } from '../../context/ConventionContext';
import { useTable } from '../../hooks/useTables';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { TableDetail } from './TableDetail';
import { TableDetailSkeleton } from './TableDetailSkeleton';
import { useTableNavigation } from './useTableNavigation';

export function TableDetailScreen({ tableId }) {
  const { convention } = useConvention();
  const query = useTable(tableId);
  const { openTableList } = useTableNavigation(tableId);

  // A link can replace the table while this screen is mounted.
  if (query.table) return <TableDetail key={tableId} table={query.table} />;
  if (query.status === 'loading') return <TableDetailSkeleton />;
  return (
    <Screen title="Table" subtitle={convention.name}>
      <QueryState query={query}>
        <EmptyState
          icon="dice-outline"
          title="This table isn’t here"
          message="It was taken off the programme, or the link is incomplete."
          action={{ label: 'Browse tables', onPress: openTableList }}
        />
      </QueryState>
    </Screen>
  );
}
