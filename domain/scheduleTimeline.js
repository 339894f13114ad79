import groupBy from 'lodash/groupBy.js';
import { LIMITS } from './limits.js';
import { isCommitment } from './schedule.js';
import { doesTableFitGap } from './tableFilter.js';
import { getTableEndAt } from './tableState.js';
import { getConventionDay, getDayInterval, MINUTE_MS } from './time.js';

const MIN_GAP_MS = LIMITS.durationMin.min * MINUTE_MS;

/** Returns the next seated or hosted entry, else the one being played, else null. */
export function findNextEntry(entries, now) {
  const commitments = entries.filter(isCommitment);
  return (
    commitments.find(({ table }) => table.startAt > now) ??
    commitments.find(({ table }) => getTableEndAt(table) > now) ??
    null
  );
}

/** Returns a gap item, or none when the gap is too short or is at a day's edge with no table. */
function listGapItems(position, gap, { tables, now }) {
  if (gap.endAt - gap.startAt < MIN_GAP_MS) return [];
  const tableCount = tables.filter((table) => doesTableFitGap(table, gap, now)).length;
  if (position !== 'between' && tableCount === 0) return [];
  return [{ id: `gap-${gap.endAt}`, type: 'gap', position, gap, tableCount }];
}

/**
 * Returns the items of My Schedule for `entries` in time order: a "day" item per convention day,
 * then its "entry" items and the "gap" items from `now` on. A gap's `position` is "before",
 * "between" or "after" the day's games, and `tableCount` is how many of `tables` fit it.
 */
export function listScheduleItems(entries, { tables, timezone, now }) {
  const entriesByDay = groupBy(entries, ({ table }) => getConventionDay(table.startAt, timezone));
  const items = [];
  // Carried across days, because a game can run past the start of the next convention day.
  let freeFromAt = now;

  for (const [day, dayEntries] of Object.entries(entriesByDay)) {
    const dayInterval = getDayInterval(day, timezone);
    let position = 'before';
    freeFromAt = Math.max(freeFromAt, dayInterval.startAt);
    items.push({ id: `day-${day}`, type: 'day', day });

    for (const entry of dayEntries) {
      if (entry.table.status !== 'cancelled') {
        const gap = { startAt: freeFromAt, endAt: entry.table.startAt };
        items.push(...listGapItems(position, gap, { tables, now }));
        freeFromAt = Math.max(freeFromAt, getTableEndAt(entry.table));
        position = 'between';
      }
      items.push({ id: entry.table.id, type: 'entry', entry });
    }

    if (position === 'between') {
      const gap = { startAt: freeFromAt, endAt: dayInterval.endAt };
      items.push(...listGapItems('after', gap, { tables, now }));
    }
  }
  return items;
}
