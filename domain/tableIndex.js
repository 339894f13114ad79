import memoize from 'lodash/memoize.js';
import { getFreeSeatCount, getTableEndAt } from './tableState.js';
import { foldText } from './text.js';
import { DAY_START_MINUTE, getConventionDay, getMinuteOfDay, MINUTE_MS } from './time.js';

const MINUTES_PER_DAY = 24 * 60;

/** Returns the minutes from the start of a convention day (05:00) to wall-clock `minuteOfDay`. */
export function getConventionMinute(minuteOfDay) {
  return (minuteOfDay - DAY_START_MINUTE + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function compareRecords(first, second) {
  return first.startAt - second.startAt || (first.sortKey < second.sortKey ? -1 : 1);
}

/**
 * Creates a function from `tablesById` to its records in time order. A record holds what a filter
 * needs of one table, and is computed once per table object, because time zone and text
 * conversions are too slow to repeat on every keystroke.
 */
function createTableIndexer(timezone) {
  const recordsByTable = new WeakMap();

  const getStartFields = memoize((startAt) => {
    const minuteOfDay = getMinuteOfDay(startAt, timezone);
    return {
      day: getConventionDay(startAt, timezone),
      conventionMinute: getConventionMinute(minuteOfDay),
      hourStartAt: startAt - (minuteOfDay % 60) * MINUTE_MS,
    };
  });

  function createRecord(table) {
    const searchTitle = foldText(table.gameTitle);
    const { day, conventionMinute, hourStartAt } = getStartFields(table.startAt);
    const record = {
      table,
      roomId: table.roomId,
      weight: table.weight,
      freeSeatCount: getFreeSeatCount(table),
      isCancelled: table.status === 'cancelled',
      startAt: table.startAt,
      endAt: getTableEndAt(table),
      searchTitle,
      sortKey: `${searchTitle}\t${table.id}`,
      day,
      conventionMinute,
      hourStartAt,
    };
    recordsByTable.set(table, record);
    return record;
  }

  return function indexTables(tablesById) {
    return Array.from(
      tablesById.values(),
      (table) => recordsByTable.get(table) ?? createRecord(table),
    ).sort(compareRecords);
  };
}

/** Returns the one indexer of `timezone`, so that its records outlive a render. */
export const getTableIndexer = memoize(createTableIndexer);
