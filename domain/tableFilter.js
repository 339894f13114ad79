import { LIMITS } from './limits.js';
import { isCommitment } from './schedule.js';
import { getConventionMinute } from './tableIndex.js';
import { getFreeSeatCount, getTableEndAt, isTableWithinInterval } from './tableState.js';
import { foldText } from './text.js';
import { getDayInterval } from './time.js';

/**
 * `day` is a convention day, or null for all. The start bounds are inclusive minutes after
 * midnight. `gap` is a free interval `{ startAt, endAt }` of the user's schedule.
 */
export const DEFAULT_TABLE_FILTER = {
  day: null,
  searchText: '',
  roomId: null,
  earliestStartMinute: null,
  latestStartMinute: null,
  minWeight: LIMITS.weight.min,
  maxWeight: LIMITS.weight.max,
  minFreeSeatCount: 0,
  fitsSchedule: false,
  gap: null,
  includesInactive: false,
};

function isWeightNarrowed({ minWeight, maxWeight }) {
  return minWeight > LIMITS.weight.min || maxWeight < LIMITS.weight.max;
}

/** Counts the criteria in use, apart from the day and the search text. */
export function countActiveCriteria(filter) {
  return [
    filter.roomId !== null,
    filter.earliestStartMinute !== null || filter.latestStartMinute !== null,
    isWeightNarrowed(filter),
    filter.minFreeSeatCount > 0,
    filter.fitsSchedule,
    filter.gap !== null,
  ].filter(Boolean).length;
}

/** Returns the start bounds of `filter` as minutes from the start of a convention day. */
export function getStartBounds({ earliestStartMinute, latestStartMinute }) {
  return {
    earliest: earliestStartMinute === null ? 0 : getConventionMinute(earliestStartMinute),
    latest: latestStartMinute === null ? Infinity : getConventionMinute(latestStartMinute),
  };
}

/** A table fits a gap when it is open, has not started, and lies within the gap. */
export function doesTableFitGap(table, gap, now) {
  return table.status === 'open' && table.startAt > now && isTableWithinInterval(table, gap);
}

/** Returns one predicate per criterion in use, so that an unused one costs nothing per table. */
function listPredicates(filter, now) {
  const { day, roomId, minWeight, maxWeight, minFreeSeatCount, gap } = filter;
  const { earliest, latest } = getStartBounds(filter);
  const searchText = foldText(filter.searchText);
  return [
    day !== null && ((record) => record.day === day),
    roomId !== null && (({ table }) => table.roomId === roomId),
    searchText !== '' && (({ searchTitle }) => searchTitle.includes(searchText)),
    (earliest > 0 || latest < Infinity) &&
      (({ conventionMinute }) => conventionMinute >= earliest && conventionMinute <= latest),
    isWeightNarrowed(filter) &&
      (({ table: { weight } }) => weight !== null && weight >= minWeight && weight <= maxWeight),
    minFreeSeatCount > 0 && (({ table }) => getFreeSeatCount(table) >= minFreeSeatCount),
    gap !== null && (({ table }) => doesTableFitGap(table, gap, now)),
  ].filter(Boolean);
}

/** `records` and `scheduleEntries` are both in time order, so one pass over each is enough. */
function excludeOverlappingRecords(records, scheduleEntries) {
  const busyIntervals = scheduleEntries
    .filter(isCommitment)
    .map(({ table }) => ({ startAt: table.startAt, endAt: getTableEndAt(table) }));
  let busyIndex = 0;
  return records.filter(({ startAt, endAt }) => {
    while (busyIndex < busyIntervals.length && busyIntervals[busyIndex].endAt <= startAt) {
      busyIndex += 1;
    }
    return busyIndex === busyIntervals.length || busyIntervals[busyIndex].startAt >= endAt;
  });
}

/**
 * Returns the `records` of `createTableIndexer` that match `filter`, and `inactiveCount`, the
 * number of finished and cancelled matches that the user can show or hide. A day that is over
 * always shows them.
 */
export function filterTables(records, filter, { convention, scheduleEntries, now }) {
  let matches = records;
  for (const predicate of listPredicates(filter, now)) matches = matches.filter(predicate);
  if (filter.fitsSchedule) matches = excludeOverlappingRecords(matches, scheduleEntries);

  const isDayOver =
    now >= getDayInterval(filter.day ?? convention.endDate, convention.timezone).endAt;
  if (isDayOver) return { records: matches, inactiveCount: 0 };

  const activeMatches = matches.filter(
    ({ table, endAt }) => endAt > now && table.status !== 'cancelled',
  );
  return {
    records: filter.includesInactive ? matches : activeMatches,
    inactiveCount: matches.length - activeMatches.length,
  };
}
