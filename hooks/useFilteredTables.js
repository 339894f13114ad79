import { useConvention } from '../context/ConventionContext';
import { filterTables } from '../domain/tableFilter';
import { getTableIndexer } from '../domain/tableIndex';
import { useNow } from './useNow';
import { useSchedule } from './useSchedule';
import { useTables } from './useTables';

// A hook of its own, so that the React Compiler caches the records apart from the filter.
function useTableRecords(timezone) {
  const { tablesById } = useTables();
  return getTableIndexer(timezone)(tablesById);
}

/**
 * Returns the result of `filterTables` for the open convention, plus `otherDayCount`: when nothing
 * matches on the chosen day, the number of matches on all days.
 */
export function useFilteredTables(filter) {
  const { convention } = useConvention();
  const { entries } = useSchedule();
  const now = useNow();
  const allRecords = useTableRecords(convention.timezone);

  const context = { convention, scheduleEntries: entries, now };
  const { records, inactiveCount } = filterTables(allRecords, filter, context);
  const otherDayCount =
    records.length === 0
      ? filterTables(allRecords, { ...filter, day: null }, context).records.length
      : 0;
  return { records, inactiveCount, otherDayCount };
}
