import sortBy from 'lodash/sortBy.js';
import { LIMITS } from '../../domain/limits.js';
import { applyRoomOrder } from '../../domain/rooms.js';
import { foldText } from '../../domain/text.js';
import { readRecord, requireOrganizer } from '../shared/access.js';
import { toRecords } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { assertRoomUnused } from './strandedTables.js';

/** Runs `update(transaction, rooms)` for an organizer, with the convention's rooms in order. */
async function runRoomTransaction(firestore, userId, conventionId, update) {
  await runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const query = firestore.collection('rooms').where('conventionId', '==', conventionId);
    await update(transaction, sortBy(toRecords(await transaction.get(query)), 'order'));
  });
}

function assertNameUnused(rooms, name) {
  if (rooms.some((room) => foldText(room.name) === foldText(name))) {
    throw createRefusal('already-exists', 'room-name-taken', `another room has name "${name}"`);
  }
}

export function createRoom({ firestore }, userId, { conventionId, roomId, name }) {
  return runRoomTransaction(firestore, userId, conventionId, async (transaction, rooms) => {
    const reference = firestore.doc(`rooms/${roomId}`);
    const existing = await readRecord(transaction, reference);
    if (existing?.conventionId === conventionId) return;
    if (existing) throw createRefusal('already-exists', 'id-taken', `roomId ${roomId} is taken`);
    if (rooms.length >= LIMITS.roomCount) {
      throw createRefusal(
        'resource-exhausted',
        'room-limit',
        `convention ${conventionId} has the maximum of ${LIMITS.roomCount} rooms`,
      );
    }
    assertNameUnused(rooms, name);
    transaction.create(reference, { conventionId, name, order: rooms.at(-1).order + 1 });
  });
}

export function renameRoom({ firestore }, userId, { conventionId, roomId, name }) {
  return runRoomTransaction(firestore, userId, conventionId, (transaction, rooms) => {
    const otherRooms = rooms.filter((room) => room.id !== roomId);
    if (otherRooms.length === rooms.length) {
      throw createRefusal(
        'not-found',
        'room-not-found',
        `convention ${conventionId} has no room ${roomId}`,
      );
    }
    assertNameUnused(otherRooms, name);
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
