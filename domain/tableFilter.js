import { LIMITS } from './limits.js';
import { isCommitment } from './schedule.js';
import { getConventionMinute } from './tableIndex.js';
import { getTableEndAt, isTableWithinInterval } from './tableState.js';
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

function listBusyIntervals(scheduleEntries) {
  return scheduleEntries
    .filter(isCommitment)
    .map(({ table }) => ({ startAt: table.startAt, endAt: getTableEndAt(table) }));
}

/**
 * Returns the `records` of `getTableIndexer` that match `filter`, and `inactiveCount`, the
 * number of finished and cancelled matches that the user can show or hide. A day that is over
 * always shows them.
 *
 * This runs on every keystroke for up to 10,000 records, on an engine without a JIT. It is one
 * indexed loop because a callback per criterion measured three times slower.
 */
export function filterTables(records, filter, { convention, scheduleEntries, now }) {
  const { day, roomId, minWeight, maxWeight, minFreeSeatCount, gap, includesInactive } = filter;
  const { earliest, latest } = getStartBounds(filter);
  const searchText = foldText(filter.searchText);
  const checksWeight = isWeightNarrowed(filter);
  const isDayOver = now >= getDayInterval(day ?? convention.endDate, convention.timezone).endAt;
  const busyIntervals = filter.fitsSchedule ? listBusyIntervals(scheduleEntries) : [];

  const matches = [];
  let inactiveCount = 0;
  let nextBusyInterval = busyIntervals.shift();
  for (let index = 0; index < records.length; index += 1) {
    const record = records[index];
    if (day !== null && record.day !== day) continue;
    if (roomId !== null && record.roomId !== roomId) continue;
    if (record.conventionMinute < earliest || record.conventionMinute > latest) continue;
    if (record.freeSeatCount < minFreeSeatCount) continue;
    if (checksWeight && !(record.weight >= minWeight && record.weight <= maxWeight)) continue;

    // Both lists are in time order, so an interval that has ended overlaps no later record.
    while (nextBusyInterval && nextBusyInterval.endAt <= record.startAt) {
      nextBusyInterval = busyIntervals.shift();
    }
    if (nextBusyInterval && nextBusyInterval.startAt < record.endAt) continue;
    if (gap !== null && !doesTableFitGap(record.table, gap, now)) continue;
    if (searchText !== '' && !record.searchTitle.includes(searchText)) continue;

    const isInactive = !isDayOver && (record.isCancelled || record.endAt <= now);
    if (isInactive) inactiveCount += 1;
    if (includesInactive || !isInactive) matches.push(record);
  }
  return { records: matches, inactiveCount };
}
