import { buildSchedule, findOverlappingEntries } from '../../domain/schedule.js';
import { isSeated } from '../../domain/tableAccess.js';
import { addNotification } from '../notifications/addNotification.js';
import { addReminderRefresh } from '../notifications/addReminderRefresh.js';
import { readRecord } from '../shared/access.js';
import { readRecordsById } from '../shared/bulkReads.js';
import { toRecords } from '../shared/records.js';
import { getTableParams } from '../tables/tableDocument.js';

const NOTIFIED_FIELDS = ['startAt', 'durationMin', 'roomId', 'gameTitle'];

function listSeatEvents({ storedSignups, signups }) {
  const storedKindById = new Map(storedSignups.map(({ id, kind }) => [id, kind]));
  return signups
    .filter(({ id, kind }) => storedKindById.has(id) && storedKindById.get(id) !== kind)
    .map(({ userId, kind, position }) =>
      kind === 'seated'
        ? { userId, type: 'promoted' }
        : { userId, type: 'moved-to-reserve', params: { position } },
    );
}

function listTableEvents({ storedTable, table, signups }) {
  const userIds = [storedTable.hostId, ...signups.map((signup) => signup.userId)];
  if (table.status === 'cancelled') {
    return userIds.map((userId) => ({ userId, type: 'table-cancelled' }));
  }
  if (table.hostId !== storedTable.hostId) {
    return [
      { userId: table.hostId, type: 'host-assigned' },
      ...userIds.map((userId) => ({ userId, type: 'host-changed' })),
    ];
  }
  const changedFields = NOTIFIED_FIELDS.filter((field) => table[field] !== storedTable[field]);
  if (changedFields.length === 0) return [];

  const params = {
    changedFields,
    previousGameTitle: storedTable.gameTitle,
    previousStartAt: storedTable.startAt,
  };
  return userIds.map((userId) => ({ userId, type: 'table-changed', params }));
}

/** Returns the title of a seated or hosted table of `userId` that overlaps `table`, or null. */
async function readOverlapTitle(firestore, userId, table) {
  function queryConvention(collectionName) {
    return firestore.collection(collectionName).where('conventionId', '==', table.conventionId);
  }
  const [signups, hostedTables] = await Promise.all([
    queryConvention('signups').where('userId', '==', userId).get().then(toRecords),
    queryConvention('tables').where('hostId', '==', userId).get().then(toRecords),
  ]);
  const seatedTableIds = signups
    .filter(({ kind }) => kind === 'seated')
    .map(({ tableId }) => tableId);
  const tables = [...hostedTables, ...(await readRecordsById(firestore, 'tables', seatedTableIds))];
  const entries = buildSchedule(userId, signups, new Map(tables.map((other) => [other.id, other])));
  return findOverlappingEntries(entries, table)[0]?.table.gameTitle ?? null;
}

/** Returns true when the change alters the schedule of `actorId`, who gets no notification. */
function isActorAffected({ storedSignups, signups }, events, actorId) {
  const hasLeftSeat = isSeated(storedSignups, actorId) && !isSeated(signups, actorId);
  return hasLeftSeat || events.some(({ userId }) => userId === actorId);
}

/**
 * Adds the notifications of a changed `draft` to `transaction`, for everyone except `actorId` and
 * guests. The reads here supply only text, so they stay outside the transaction and lock nothing.
 */
export async function addTableNotifications(firestore, transaction, draft, actorId) {
  const { table, convention } = draft;
  const allEvents = [...draft.events, ...listTableEvents(draft), ...listSeatEvents(draft)];
  if (isActorAffected(draft, allEvents, actorId)) {
    addReminderRefresh(firestore, transaction, { userId: actorId, conventionId: convention.id });
  }
  const events = allEvents.filter(({ userId }) => userId !== null && userId !== actorId);
  if (events.length === 0) return;

  const [room, ...eventParams] = await Promise.all([
    readRecord(firestore, firestore.doc(`rooms/${table.roomId}`)),
    ...events.map(async ({ userId, type, params }) =>
      type === 'promoted'
        ? { overlapTitle: await readOverlapTitle(firestore, userId, table) }
        : params,
    ),
  ]);
  events.forEach(({ userId, type }, index) => {
    addNotification(firestore, transaction, {
      userId,
      conventionId: convention.id,
      type,
      tableId: table.id,
      params: { ...getTableParams(table, room, convention), ...eventParams[index] },
    });
  });
}
