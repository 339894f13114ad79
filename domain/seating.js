import sortBy from 'lodash/sortBy.js';

/** Returns the number of seats that signups can occupy. */
export function getPlayerCapacity({ seats, hostPlays }) {
  return seats - (hostPlays ? 1 : 0);
}

function splitSignups(table, signups, capacity) {
  const reserveCount = Math.max(0, signups.length - capacity);
  return {
    signups: sortBy(signups, 'sequenceNumber').map((signup, index) =>
      index < capacity
        ? { ...signup, kind: 'seated', position: null }
        : { ...signup, kind: 'reserve', position: index - capacity + 1 },
    ),
    seatedCount: signups.length - reserveCount + (table.hostPlays ? 1 : 0),
    reserveCount,
  };
}

/**
 * Derives every signup's `kind` and `position`, and the table's counts and status, from the order
 * of `sequenceNumber`. `position` counts from 1 in the reserve and is null for a seated player.
 */
export function assignSeats(table, signups) {
  const seating = splitSignups(table, signups, getPlayerCapacity(table));
  return { ...seating, status: seating.seatedCount === table.seats ? 'full' : 'open' };
}

/** Like `assignSeats` for a cancelled or finished table: every `kind` and the status stay. */
export function recountSeats(table, signups) {
  const seatedSignups = signups.filter((signup) => signup.kind === 'seated');
  return { ...splitSignups(table, signups, seatedSignups.length), status: table.status };
}

/** Returns the `signups` whose `kind` changes under the `seats` and `hostPlays` of `table`. */
export function listSeatMoves(table, signups) {
  const capacity = getPlayerCapacity(table);
  const orderedSignups = sortBy(signups, 'sequenceNumber');
  return {
    promoted: orderedSignups.slice(0, capacity).filter(({ kind }) => kind === 'reserve'),
    movedToReserve: orderedSignups.slice(capacity).filter(({ kind }) => kind === 'seated'),
  };
}
