import { FieldValue } from 'firebase-admin/firestore';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import pickBy from 'lodash/pickBy.js';
import { assignSeats, recountSeats } from '../../domain/seating.js';
import { isTableActive } from '../../domain/tableState.js';
import { toDocument } from '../shared/records.js';
import { enqueueTask } from '../shared/taskQueue.js';
import { runOptimisticTransaction } from '../shared/transaction.js';
import { cacheSignups } from './signupCache.js';
import { readTableDrafts } from './tableDraft.js';
import { addTableNotifications } from './tableNotifications.js';

function getChangedFields(stored, current) {
  return pickBy(current, (value, key) => !isEqual(value, stored[key]));
}

/** Writes the difference between the two lists of signups and returns the number of writes. */
function writeSignups(firestore, transaction, storedSignups, signups) {
  const remainingById = new Map(storedSignups.map((signup) => [signup.id, signup]));
  let writeCount = 0;
  for (const { id, ...fields } of signups) {
    const stored = remainingById.get(id);
    remainingById.delete(id);
    if (stored && isMatch(stored, fields)) continue;

    const reference = firestore.doc(`signups/${id}`);
    if (stored) transaction.update(reference, getChangedFields(stored, fields));
    else transaction.create(reference, toDocument(fields));
    writeCount += 1;
  }
  for (const id of remainingById.keys()) transaction.delete(firestore.doc(`signups/${id}`));
  return writeCount + remainingById.size;
}

/** Reassigns the seats of `draft`, then writes what differs from the stored documents. */
async function writeTableDraft(firestore, transaction, draft, actorId) {
  const wasActive = draft.convention !== null && isTableActive(draft.storedTable, draft.now);
  const getSeating = wasActive && draft.table.status !== 'cancelled' ? assignSeats : recountSeats;
  const { signups, ...counts } = getSeating(draft.table, draft.signups);
  const table = { ...draft.table, ...counts };

  const changedFields = getChangedFields(draft.storedTable, table);
  const signupWriteCount = writeSignups(firestore, transaction, draft.storedSignups, signups);
  if (isEmpty(changedFields) && signupWriteCount === 0 && !draft.isWriteForced) return;

  // The table is written whenever its signups are, so this precondition covers them too.
  transaction.update(
    firestore.doc(`tables/${table.id}`),
    {
      ...toDocument(changedFields),
      signupsVersion: cacheSignups(table.id, signups),
      updatedAt: FieldValue.serverTimestamp(),
    },
    { lastUpdateTime: draft.lastUpdateTime },
  );
  if (wasActive) {
    await addTableNotifications(firestore, transaction, { ...draft, table, signups }, actorId);
  }
}

/**
 * The one transaction for every change to existing tables and their signups. It reads a draft of
 * each table (see `readTableDrafts`) and calls `update(drafts, transaction)`, which edits them.
 * It then derives the seats, counts and notifications, and returns the result of `update`. When
 * another process has changed a table meanwhile, the commit fails and all of this runs again.
 *
 * @param options.tableIds The tables, in the order in which `update` receives their drafts.
 * @param options.memberIds The users whose memberships the drafts hold.
 * @param options.actorId The user who makes the change and so gets no notification.
 */
export function runTableTransaction(dependencies, { tableIds, memberIds, actorId }, update) {
  const { firestore } = dependencies;
  return runOptimisticTransaction(firestore, async (transaction) => {
    const drafts = await readTableDrafts(dependencies, transaction, tableIds, memberIds);
    const result = await update(drafts, transaction);
    for (const draft of drafts) await writeTableDraft(firestore, transaction, draft, actorId);
    return result;
  });
}

/**
 * Runs `runTableTransaction` in the queues of its tables, because transactions that contend for a
 * table abort each other. The queues only lower latency: between processes, the transaction alone
 * guarantees correctness. `memberIds` defaults to the actor.
 */
export function changeTables(dependencies, { tableIds, actorId, memberIds = [actorId] }, update) {
  return enqueueTask(tableIds, () =>
    runTableTransaction(dependencies, { tableIds, memberIds, actorId }, update),
  );
}
