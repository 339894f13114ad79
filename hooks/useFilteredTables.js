import { useConvention } from '../context/ConventionContext';
import { filterTables } from '../domain/tableFilter';
import { createTableIndexer } from '../domain/tableIndex';
import { useNow } from './useNow';
import { useSchedule } from './useSchedule';
import { useTables } from './useTables';

// Each step is its own hook so that the React Compiler caches it on its own inputs.
function useTableIndexer(timezone) {
  return createTableIndexer(timezone);
}

function useTableRecords(tablesById, timezone) {
  const indexTables = useTableIndexer(timezone);
  return indexTables(tablesById);
}

/**
 * Returns the result of `filterTables` for the open convention, plus `otherDayCount`: when nothing
 * matches on the chosen day, the number of matches on all days.
 */
export function useFilteredTables(filter) {
  const { convention } = useConvention();
  const { tablesById } = useTables();
  const { entries } = useSchedule();
  const now = useNow();
  const allRecords = useTableRecords(tablesById, convention.timezone);

  const context = { convention, scheduleEntries: entries, now };
  const { records, inactiveCount } = filterTables(allRecords, filter, context);
  const otherDayCount =
    records.length === 0
      ? filterTables(allRecords, { ...filter, day: null }, context).records.length
      : 0;
  return { records, inactiveCount, otherDayCount };
}
