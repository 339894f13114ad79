import sortBy from 'lodash/sortBy.js';
import { doTablesOverlap } from './tableState.js';

/** Seated and hosted entries occupy the user's time; reserve entries and cancelled tables do not. */
export function isCommitment(entry) {
  return entry.role !== 'reserve' && entry.table.status !== 'cancelled';
}

/** Returns the commitments among `entries` that overlap `table`, apart from `table` itself. */
export function findOverlappingEntries(entries, table) {
  return entries.filter(
    (entry) =>
      entry.table.id !== table.id && isCommitment(entry) && doTablesOverlap(entry.table, table),
  );
}

/**
 * Returns the entries `{ table, role, position, hasOverlap }` of `userId` in time order. `role` is
 * "seated", "reserve" or "host". `signups` are that user's own.
 */
export function buildSchedule(userId, signups, tablesById) {
  const entries = signups
    .filter((signup) => tablesById.has(signup.tableId))
    .map(({ tableId, kind, position }) => ({
      table: tablesById.get(tableId),
      role: kind,
      position,
    }));
  for (const table of tablesById.values()) {
    if (table.hostId === userId) entries.push({ table, role: 'host', position: null });
  }
  return sortBy(entries, ['table.startAt', 'table.id']).map((entry) => ({
    ...entry,
    hasOverlap: isCommitment(entry) && findOverlappingEntries(entries, entry.table).length > 0,
  }));
}
