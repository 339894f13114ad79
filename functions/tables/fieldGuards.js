import { getTableTimeReason } from '../../domain/tableState.js';
import { readRecord } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';

/** Returns the room, or throws a refusal. The read locks it against a concurrent deletion. */
export async function requireRoom(firestore, transaction, conventionId, roomId) {
  const room = await readRecord(transaction, firestore.doc(`rooms/${roomId}`));
  if (room?.conventionId !== conventionId) {
    throw createRefusal(
      'failed-precondition',
      'room-not-found',
      `roomId ${roomId} is not a room of convention ${conventionId}`,
      { field: 'roomId' },
    );
  }
  return room;
}

/** Refuses a `table` that lies outside the convention or starts before `earliestStartAt`. */
export function assertValidTime(convention, table, earliestStartAt) {
  const reason = getTableTimeReason(convention, table, earliestStartAt);
  if (reason) {
    throw createRefusal(
      'failed-precondition',
      reason,
      `startAt ${table.startAt} with durationMin ${table.durationMin} is not allowed: ${reason}`,
      { field: 'startAt' },
    );
  }
}
