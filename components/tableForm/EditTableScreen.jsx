import { useState } from 'react';
import { getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { canManageTable } from '../../domain/tableAccess';
import { getTableValues } from '../../domain/tableForm';
import { getInactiveTableReason } from '../../domain/tableState';
import { useNow } from '../../hooks/useNow';
import { useUpdateTable } from '../../hooks/useSaveTable';
import { useTable } from '../../hooks/useTables';
import { useTableNavigation } from '../tableDetail/useTableNavigation';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { TableForm } from './TableForm';
import { TableFormSkeleton } from './TableFormSkeleton';

const TITLE = 'Edit table';

function getEditRefusalReason(membership, table, now) {
  if (!table) return 'table-not-found';
  return canManageTable(membership, table) ? getInactiveTableReason(table, now) : 'not-host';
}

function EditTableForm({ table, onSaved }) {
  const [initialValues] = useState(() => getTableValues(table));
  const updateTable = useUpdateTable(table.id, initialValues);
  return (
    <TableForm
      title={TITLE}
      submitLabel="Save"
      tableId={table.id}
      storedTable={table}
      initialValues={initialValues}
      lockedFields={['seats', 'durationMin']}
      saveMutation={updateTable}
      onSaved={onSaved}
    />
  );
}

export function EditTableScreen({ tableId }) {
  const { convention, membership } = useConvention();
  const query = useTable(tableId);
  const refusalReason = getEditRefusalReason(membership, query.table, useNow());
  const { returnToTable, openTableList } = useTableNavigation(tableId);

  if (!refusalReason) return <EditTableForm table={query.table} onSaved={returnToTable} />;
  return (
    <Screen leading="close" title={TITLE} subtitle={convention.name}>
      <QueryState query={query} skeleton={<TableFormSkeleton />}>
        <EmptyState
          icon="lock-closed-outline"
          title="This table can’t be edited"
          message={getRefusalMessage(refusalReason)}
          action={
            query.table
              ? { label: 'Back to the table', onPress: returnToTable }
              : { label: 'Browse tables', onPress: openTableList }
          }
        />
      </QueryState>
    </Screen>
  );
}
