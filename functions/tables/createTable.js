import { LIMITS } from '../../domain/limits.js';
import { readTableGames } from '../games/gameRequests.js';
import { addBroadcast } from '../notifications/addBroadcast.js';
import { closePostForTable, readPostForTable } from '../posts/closePostForTable.js';
import { assertActiveMember, getMembershipReference } from '../shared/access.js';
import { countDocuments } from '../shared/bulkReads.js';
import { toRecord } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { enqueueTask } from '../shared/taskQueue.js';
import { runTransaction } from '../shared/transaction.js';
import { assertValidTime, requireRoom } from './fieldGuards.js';
import { buildTableDocument, getTableParams } from './tableDocument.js';
import { requireTableCapacity } from './tableLimit.js';
import { queryConventionTables } from './tableQueries.js';

function createIdTakenRefusal(tableId, owner) {
  return createRefusal(
    'already-exists',
    'table-id-taken',
    `tableId ${tableId} belongs to ${owner}`,
  );
}

function assertRepeat(existingTable, conventionId, userId) {
  if (existingTable.creatorId !== userId || existingTable.conventionId !== conventionId) {
    throw createIdTakenRefusal(existingTable.id, 'another creator or convention');
  }
}

// The lock on the membership makes this count exact, without locking the tables against sign-ups.
async function assertBelowAttendeeLimit(firestore, { conventionId, userId, role }) {
  if (role === 'organizer') return;

  const ownTables = queryConventionTables(firestore, conventionId).where('creatorId', '==', userId);
  if ((await countDocuments(ownTables)) >= LIMITS.tablesPerAttendee) {
    throw createRefusal(
      'resource-exhausted',
      'host-table-limit-reached',
      `user ${userId} has reached the limit of ${LIMITS.tablesPerAttendee} tables`,
    );
  }
}

function commitTable({ firestore, getNow }, userId, data) {
  const { tableId, conventionId, postId, ...fields } = data;
  const tableReference = firestore.doc(`tables/${tableId}`);
  const membershipReference = getMembershipReference(firestore, conventionId, userId);

  return runTransaction(firestore, async (transaction) => {
    const now = getNow();
    const snapshots = await transaction.getAll(
      tableReference,
      firestore.doc(`lfgPosts/${tableId}`),
      firestore.doc(`conventions/${conventionId}`),
      membershipReference,
    );
    const [existingTable, postWithSameId, convention, membership] = snapshots.map(toRecord);
    assertActiveMember(convention && membership, conventionId, userId);
    if (existingTable) {
      assertRepeat(existingTable, conventionId, userId);
      return;
    }
    // Tables and posts share one namespace of thread ids.
    if (postWithSameId) throw createIdTakenRefusal(tableId, 'a post');

    assertValidTime(convention, fields, now);
    const [room, games] = await Promise.all([
      requireRoom(firestore, transaction, conventionId, fields.roomId),
      readTableGames(firestore, transaction, [fields.gameBggId], now),
      assertBelowAttendeeLimit(firestore, membership),
    ]);
    // These read in several steps, so they cannot run beside a guard: a read after the rollback
    // would start a new transaction, which holds its locks until it expires.
    const postClosure =
      postId && (await readPostForTable(firestore, transaction, { postId, conventionId, userId }));
    await requireTableCapacity(firestore, transaction, conventionId, 1);

    const game = games.getTableFields(fields.gameBggId);
    transaction.create(
      tableReference,
      buildTableDocument({ conventionId, hostId: userId, creatorId: userId, fields, game }),
    );
    // This write conflicts with the user's other requests, which then retry and count again.
    transaction.update(membershipReference, { lastCreatedTableId: tableId });
    games.addRequests(transaction);

    const params = getTableParams(fields, room, convention);
    addBroadcast(firestore, transaction, {
      conventionId,
      type: 'new-tables',
      senderId: userId,
      tableId,
      params: { tableCount: 1, ...params },
    });
    if (postClosure) closePostForTable(firestore, transaction, postClosure, { tableId, params });
  });
}

export async function createTable(dependencies, userId, data) {
  // One user's transactions abort each other, so each process runs them in turn.
  await enqueueTask([userId], () => commitTable(dependencies, userId, data));
  return { tableId: data.tableId };
}
