import sortBy from 'lodash/sortBy.js';
import { LIMITS } from '../../domain/limits.js';
import { applyRoomOrder } from '../../domain/rooms.js';
import { foldText } from '../../domain/text.js';
import { readRecord, requireOrganizer } from '../shared/access.js';
import { toRecords } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { assertRoomUnused } from './strandedTables.js';

/** Returns the convention's rooms in order. */
export async function readRooms(firestore, transaction, conventionId) {
  const query = firestore.collection('rooms').where('conventionId', '==', conventionId);
  return sortBy(toRecords(await transaction.get(query)), 'order');
}

export function assertWithinRoomLimit(roomCount) {
  if (roomCount > LIMITS.roomCount) {
    throw createRefusal(
      'resource-exhausted',
      'room-limit',
      `convention would have ${roomCount} rooms, the limit is ${LIMITS.roomCount}`,
    );
  }
}

/** Runs `update(transaction, rooms)` for an organizer, with the convention's rooms in order. */
async function runRoomTransaction(firestore, userId, conventionId, update) {
  await runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    await update(transaction, await readRooms(firestore, transaction, conventionId));
  });
}

function assertNameUnused(rooms, roomId, name) {
  if (rooms.some((room) => room.id !== roomId && foldText(room.name) === foldText(name))) {
    throw createRefusal('already-exists', 'room-name-taken', `another room has name "${name}"`);
  }
}

/** A repeat sets the name again, because the organizer can correct it before retrying. */
export function createRoom({ firestore }, userId, { conventionId, roomId, name }) {
  return runRoomTransaction(firestore, userId, conventionId, async (transaction, rooms) => {
    const reference = firestore.doc(`rooms/${roomId}`);
    const existing = await readRecord(transaction, reference);
    if (existing && existing.conventionId !== conventionId) {
      throw createRefusal('already-exists', 'id-taken', `roomId ${roomId} is taken`);
    }
    if (!existing) assertWithinRoomLimit(rooms.length + 1);
    assertNameUnused(rooms, roomId, name);
    const order = existing?.order ?? rooms.at(-1).order + 1;
    transaction.set(reference, { conventionId, name, order });
  });
}

export function renameRoom({ firestore }, userId, { conventionId, roomId, name }) {
  return runRoomTransaction(firestore, userId, conventionId, (transaction, rooms) => {
    if (!rooms.some((room) => room.id === roomId)) {
      throw createRefusal(
        'not-found',
        'room-not-found',
        `convention ${conventionId} has no room ${roomId}`,
      );
    }
    assertNameUnused(rooms, roomId, name);
    transaction.update(firestore.doc(`rooms/${roomId}`), { name });
  });
}

export function reorderRooms({ firestore }, userId, { conventionId, roomIds }) {
  return runRoomTransaction(firestore, userId, conventionId, (transaction, rooms) => {
    applyRoomOrder(rooms, roomIds).forEach((room, order) => {
      if (room.order !== order) transaction.update(firestore.doc(`rooms/${room.id}`), { order });
    });
  });
}

export function deleteRoom({ firestore }, userId, { conventionId, roomId }) {
  return runRoomTransaction(firestore, userId, conventionId, async (transaction, rooms) => {
    const room = rooms.find(({ id }) => id === roomId);
    if (!room) return;
    await assertRoomUnused(firestore, transaction, room);
    if (rooms.length === 1) {
      throw createRefusal(
        'failed-precondition',
        'last-room',
        `room ${roomId} is the only room of convention ${conventionId}`,
      );
    }
    transaction.delete(firestore.doc(`rooms/${roomId}`));
  });
}
