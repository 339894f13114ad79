import { floorToMinute, getConventionInterval, MINUTE_MS } from './time.js';

export function getTableEndAt({ startAt, durationMin }) {
  return startAt + durationMin * MINUTE_MS;
}

/** Returns `table.status`, or "finished" from the table's end, whatever the stored status says. */
export function getTableStatus(table, now) {
  return table.status !== 'cancelled' && now >= getTableEndAt(table) ? 'finished' : table.status;
}

/** A table is active until it is cancelled or finished. */
export function isTableActive(table, now) {
  const status = getTableStatus(table, now);
  return status === 'open' || status === 'full';
}

export function getFreeSeatCount(table) {
  return table.seats - table.seatedCount;
}

/** Back-to-back tables do not overlap. */
export function doTablesOverlap(first, second) {
  return first.startAt < getTableEndAt(second) && second.startAt < getTableEndAt(first);
}

/** Returns the refusal reason for changing a cancelled or finished `table`, otherwise null. */
export function getInactiveTableReason(table, now) {
  if (isTableActive(table, now)) return null;
  return table.status === 'cancelled' ? 'table-cancelled' : 'table-finished';
}

/** Returns the refusal reason for signing up or leaving at `now`, or null when both are allowed. */
export function getSignupClosedReason(convention, table, now) {
  const inactiveReason = getInactiveTableReason(table, now);
  if (inactiveReason) return inactiveReason;
  if (now >= table.startAt) return 'table-started';
  if (now >= convention.signupClosesAt) return 'signup-closed';
  if (now < convention.signupOpensAt) return 'signup-not-open';
  return null;
}

/** `conventionInterval` is the result of `getConventionInterval`. */
export function isTableWithinInterval(table, conventionInterval) {
  return (
    table.startAt >= conventionInterval.startAt && getTableEndAt(table) <= conventionInterval.endAt
  );
}

/** Returns the refusal reason for a new `startAt` and `durationMin`, or null when they are valid. */
export function getTableTimeReason(convention, table, now) {
  if (!isTableWithinInterval(table, getConventionInterval(convention))) {
    return 'table-outside-convention';
  }
  return table.startAt < floorToMinute(now) ? 'table-in-past' : null;
}
