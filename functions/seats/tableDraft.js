import maxBy from 'lodash/maxBy.js';
import { getSignupId } from '../../domain/ids.js';
import { assignSeats } from '../../domain/seating.js';
import { getMembershipReference, readRecord } from '../shared/access.js';
import { toRecord } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { readSignups } from './signupCache.js';

/**
 * Reads the draft of one table: its records, in a form that a handler edits. A handler assigns new
 * values to `table` and `signups`, and adds to `events` the notifications `{ userId, type }` that
 * the difference from `storedTable` and `storedSignups` does not imply. `convention` is null while
 * the convention is being deleted.
 */
export async function readTableDraft({ firestore, getNow }, transaction, tableId, memberIds) {
  const table = await readRecord(transaction, firestore.doc(`tables/${tableId}`));
  if (!table) throw createTableNotFoundRefusal(tableId);

  const { conventionId } = table;
  const [snapshots, signups] = await Promise.all([
    transaction.getAll(
      firestore.doc(`conventions/${conventionId}`),
      ...memberIds.map((userId) => getMembershipReference(firestore, conventionId, userId)),
    ),
    readSignups(firestore, table),
  ]);
  const [convention, ...memberships] = snapshots.map(toRecord);
  return {
    now: getNow(),
    convention,
    membershipByUserId: new Map(memberIds.map((userId, index) => [userId, memberships[index]])),
    storedTable: table,
    storedSignups: signups,
    table: { ...table },
    signups,
    events: [],
  };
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
