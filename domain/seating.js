import sortBy from 'lodash/sortBy.js';

/** Returns the number of seats that signups can occupy. */
export function getPlayerCapacity({ seats, hostPlays }) {
  return seats - (hostPlays ? 1 : 0);
}

/**
 * Derives every signup's `kind` and `position`, and the table's counts and status, from the order
 * of `sequenceNumber`. `position` counts from 1 in the reserve and is null for a seated player.
 */
export function assignSeats(table, signups) {
  const capacity = getPlayerCapacity(table);
  const assignedSignups = sortBy(signups, 'sequenceNumber').map((signup, index) =>
    index < capacity
      ? { ...signup, kind: 'seated', position: null }
      : { ...signup, kind: 'reserve', position: index - capacity + 1 },
  );
  const reserveCount = Math.max(0, signups.length - capacity);
  const seatedCount = signups.length - reserveCount + (table.hostPlays ? 1 : 0);
  return {
    signups: assignedSignups,
    seatedCount,
    reserveCount,
    status: seatedCount === table.seats ? 'full' : 'open',
  };
}
