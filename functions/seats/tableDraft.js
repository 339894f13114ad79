import maxBy from 'lodash/maxBy.js';
import { getSignupId } from '../../domain/ids.js';
import { assignSeats } from '../../domain/seating.js';
import { getMembershipReference } from '../shared/access.js';
import { toRecord } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { readSignups } from './signupCache.js';

async function readTableDraft({ firestore, getNow }, transaction, tableSnapshot, memberIds) {
  const table = toRecord(tableSnapshot);
  if (!table) throw createTableNotFoundRefusal(tableSnapshot.id);

  const { conventionId } = table;
  const [snapshots, signups] = await Promise.all([
    transaction.getAll(
      firestore.doc(`conventions/${conventionId}`),
      ...memberIds.map((userId) => getMembershipReference(firestore, conventionId, userId)),
    ),
    readSignups(firestore, table, tableSnapshot.readTime),
  ]);
  const [convention, ...memberships] = snapshots.map(toRecord);
  return {
    now: getNow(),
    convention,
    membershipByUserId: new Map(memberIds.map((userId, index) => [userId, memberships[index]])),
    lastUpdateTime: tableSnapshot.updateTime,
    storedTable: table,
    storedSignups: signups,
    table: { ...table },
    signups,
    events: [],
    isWriteForced: false,
  };
}

/**
 * Reads a draft of each table: its records, in a form that a handler edits. A handler assigns new
 * values to `table` and `signups`, and adds to `events` the notifications `{ userId, type }` that
 * the difference from `storedTable` and `storedSignups` does not imply. `convention` is null while
 * the convention is being deleted.
 *
 * `transaction` locks the convention and the memberships, but not the tables: two processes that
 * both hold a table's read lock deadlock at the commit. The write checks `lastUpdateTime` instead.
 */
export async function readTableDrafts(dependencies, transaction, tableIds, memberIds) {
  const { firestore } = dependencies;
  const snapshots = await firestore.getAll(...tableIds.map((id) => firestore.doc(`tables/${id}`)));
  return Promise.all(
    snapshots.map((snapshot) => readTableDraft(dependencies, transaction, snapshot, memberIds)),
  );
}

export function createTableNotFoundRefusal(tableId) {
  return createRefusal('not-found', 'table-not-found', `table ${tableId} does not exist`);
}

export function findSignup(draft, userId) {
  return draft.signups.find((signup) => signup.userId === userId);
}

/** Appends a signup, for `userId` or for a guest with `id` and `guestName`, to the table's list. */
export function appendSignup(draft, { id, userId = null, guestName = null }) {
  const { id: tableId, conventionId } = draft.table;
  const lastSequenceNumber = maxBy(draft.signups, 'sequenceNumber')?.sequenceNumber ?? 0;
  const signup = {
    id: id ?? getSignupId(tableId, userId),
    tableId,
    conventionId,
    userId,
    guestName,
    sequenceNumber: lastSequenceNumber + 1,
    createdAt: draft.now,
  };
  draft.signups = assignSeats(draft.table, [...draft.signups, signup]).signups;
}

export function removeSignup(draft, signup) {
  draft.signups = draft.signups.filter((other) => other !== signup);
}
