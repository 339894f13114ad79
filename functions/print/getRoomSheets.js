import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { getMembershipId } from '../../domain/ids.js';
import { LIMITS } from '../../domain/limits.js';
import { getDayInterval } from '../../domain/time.js';
import { readRecord, requireOrganizer } from '../shared/access.js';
import { readRecordsByField, readRecordsById } from '../shared/bulkReads.js';
import { toRecords } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { queryUncancelledTables } from '../tables/tableQueries.js';

async function readDayTables(firestore, convention, { day, roomId }) {
  const { startAt, endAt } = getDayInterval(day, convention.timezone);
  const dayQuery = queryUncancelledTables(firestore, convention.id)
    .where('startAt', '>=', new Date(startAt))
    .where('startAt', '<', new Date(endAt))
    .limit(LIMITS.printedTableCount + 1);
  const tables = toRecords(
    await (roomId ? dayQuery.where('roomId', '==', roomId) : dayQuery).get(),
  );
  if (tables.length > LIMITS.printedTableCount) {
    throw createRefusal(
      'failed-precondition',
      'print-table-limit',
      `day ${day} has more than ${LIMITS.printedTableCount} tables for roomId ${roomId ?? null}`,
    );
  }
  return tables;
}

async function readDisplayNames(firestore, conventionId, userIds) {
  const membershipIds = userIds.filter(Boolean).map((id) => getMembershipId(conventionId, id));
  const memberships = await readRecordsById(firestore, 'memberships', membershipIds);
  return new Map(memberships.map(({ userId, displayName }) => [userId, displayName]));
}

function toSheetTable(table, signups, namesByUserId) {
  const { id, gameTitle, startAt, durationMin, seats, hostId, hostPlays } = table;
  const hostName = namesByUserId.get(hostId) ?? null;
  const [seatedNames, reserveNames] = partition(sortBy(signups, 'sequenceNumber'), {
    kind: 'seated',
  }).map((group) => group.map(({ userId, guestName }) => guestName ?? namesByUserId.get(userId)));
  return {
    id,
    gameTitle,
    startAt,
    durationMin,
    seats,
    hostName,
    seatedNames: hostPlays && hostName ? [hostName, ...seatedNames] : seatedNames,
    reserveNames,
  };
}

/** Returns `{ sheets: [{ roomName, tables }] }` for `day`, in room order and then in time order. */
export async function getRoomSheets({ firestore }, userId, { conventionId, day, roomId }) {
  await requireOrganizer(firestore, firestore, conventionId, userId);
  const convention = await readRecord(firestore, firestore.doc(`conventions/${conventionId}`));
  const tables = await readDayTables(firestore, convention, { day, roomId });

  const tablesByRoomId = groupBy(sortBy(tables, ['startAt', 'gameTitle']), 'roomId');
  const [rooms, signups] = await Promise.all([
    readRecordsById(firestore, 'rooms', Object.keys(tablesByRoomId)),
    readRecordsByField(
      firestore,
      'signups',
      'tableId',
      tables.map(({ id }) => id),
    ),
  ]);
  const namesByUserId = await readDisplayNames(firestore, conventionId, [
    ...tables.map(({ hostId }) => hostId),
    ...signups.map((signup) => signup.userId),
  ]);

  const signupsByTableId = groupBy(signups, 'tableId');
  const sheets = sortBy(rooms, 'order').map((room) => ({
    roomName: room.name,
    tables: tablesByRoomId[room.id].map((table) =>
      toSheetTable(table, signupsByTableId[table.id], namesByUserId),
    ),
  }));
  return { sheets };
}
