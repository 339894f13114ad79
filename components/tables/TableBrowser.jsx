import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { listRemainingDays } from '../../domain/tableForm';
import { formatDateRange } from '../../domain/timeFormat';
import { useConnection } from '../../hooks/useConnection';
import { useFilteredTables } from '../../hooks/useFilteredTables';
import { useNow } from '../../hooks/useNow';
import { getMissingDataStatus } from '../../hooks/useResource';
import { useTableFilter } from '../../hooks/useTableFilter';
import { useTables } from '../../hooks/useTables';
import { useTheme } from '../../hooks/useTheme';
import { ConventionTabScreen } from '../conventions/ConventionTabScreen';
import { Button } from '../ui/Button';
import { FloatingButton } from '../ui/FloatingButton';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { NoTablesState } from './NoTablesState';
import { TableFilterChips } from './TableFilterChips';
import { TableFilterSheet } from './TableFilterSheet';
import { TableList } from './TableList';
import { formatResultCount, TableListHeader } from './TableListHeader';
import { TableSearchBar } from './TableSearchBar';

export function TableBrowser() {
  const { tw } = useTheme();
  const router = useRouter();
  const { convention } = useConvention();
  const { isOffline } = useConnection();
  const { tablesById, isPartial, status, error, retry } = useTables();
  const { filter, updateFilter, resetFilter } = useTableFilter();
  const { records, inactiveCount, otherDayCount } = useFilteredTables(filter);
  const hasEnded = listRemainingDays(convention, useNow()).length === 0;
  const [grouping, setGrouping] = useState('room');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  function handleCreateTable() {
    const query = filter.day ? `?day=${filter.day}` : '';
    router.push(`/conventions/${convention.id}/table/new${query}`);
  }

  function handleOpenFilters() {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  // A partial cache cannot prove that nothing matches.
  const isResultUnknown = isPartial && records.length === 0;
  const resultStatus = isResultUnknown ? getMissingDataStatus(error, isOffline) : status;
  const resultCount = resultStatus === 'ready' ? records.length : null;
  useChangeAnnouncement(
    JSON.stringify(filter),
    resultCount === null ? null : formatResultCount(resultCount),
  );

  const hasTables = tablesById.size > 0;
  const hasNoResults = hasTables && records.length === 0;
  const showsCreateButton = resultStatus === 'ready' && !hasNoResults && !hasEnded;
  const inactiveToggle = inactiveCount > 0 && (
    <Button
      variant="text"
      label={`${filter.includesInactive ? 'Hide' : 'Show'} ${inactiveCount} finished or cancelled`}
      onPress={() => updateFilter({ includesInactive: !filter.includesInactive })}
    />
  );

  return (
    <ConventionTabScreen
      title={convention.name}
      subtitle={formatDateRange(convention.startDate, convention.endDate)}
      headerContent={
        <TableSearchBar filter={filter} onChange={updateFilter} onOpenFilters={handleOpenFilters} />
      }
    >
      {(hasTables || status === 'loading') && (
        <TableFilterChips filter={filter} onChange={updateFilter} />
      )}
      <QueryState query={{ status: resultStatus, retry }}>
        {records.length === 0 && (
          <NoTablesState
            filter={filter}
            hasTables={hasTables}
            hasEnded={hasEnded}
            otherDayCount={otherDayCount}
            onChange={updateFilter}
            onReset={resetFilter}
            onCreateTable={handleCreateTable}
          >
            {inactiveToggle}
          </NoTablesState>
        )}
        {records.length > 0 && (
          <TableList
            records={records}
            filter={filter}
            grouping={grouping}
            header={
              <>
                {isPartial && (isOffline || Boolean(error)) && (
                  <Notice
                    tone="warning"
                    message="Some tables aren’t downloaded yet."
                    action={error && { label: 'Try again', onPress: () => retry() }}
                    style={tw`mb-1 mt-2`}
                  />
                )}
                <TableListHeader
                  tableCount={records.length}
                  grouping={grouping}
                  onGroupingChange={setGrouping}
                />
              </>
            }
            footer={inactiveToggle || null}
          />
        )}
      </QueryState>
      {showsCreateButton && <FloatingButton label="New table" onPress={handleCreateTable} />}
      <TableFilterSheet
        visible={isFilterSheetOpen}
        filter={filter}
        tableCount={resultCount}
        onChange={updateFilter}
        onReset={resetFilter}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </ConventionTabScreen>
  );
}
