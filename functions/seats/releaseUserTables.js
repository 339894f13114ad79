import { FieldValue } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { getSignupId } from '../../domain/ids.js';
import { isTableActive } from '../../domain/tableState.js';
import { updateMatchingDocuments } from '../shared/transaction.js';
import { findSignup, removeSignup } from './tableDraft.js';
import { changeTables } from './tableTransaction.js';

// Call these clean-ups after the user's membership stops being active: sign-ups read it in their
// transaction, so none can commit later. Each table commits alone, so a repeated call resumes.

const CONCURRENT_TABLE_COUNT = 5;

function removeUser(draft, userId) {
  // The user has rejoined since the clean-up started, so this seat or table can be a new one.
  if (draft.membershipByUserId.get(userId)?.status === 'active') return;

  removeSignup(draft, findSignup(draft, userId));
  if (draft.table.hostId !== userId) return;

  if (isTableActive(draft.table, draft.now)) draft.table.status = 'cancelled';
  draft.table.hostId = null;
  draft.table.hostPlays = false;
}

async function releaseTable(dependencies, { tableId, userId, actorId }) {
  try {
    const options = { tableIds: [tableId], memberIds: [userId], actorId };
    await changeTables(dependencies, options, ([draft]) => removeUser(draft, userId));
  } catch (error) {
    if (error.details?.reason !== 'table-not-found') throw error;
    // The deletion of a convention can remove a table before its signups.
    await dependencies.firestore.doc(`signups/${getSignupId(tableId, userId)}`).delete();
  }
}

async function releaseTables(dependencies, { signupQuery, tableQuery, userId, actorId }) {
  const [signups, hostedTables] = await Promise.all([
    signupQuery.where('userId', '==', userId).select('tableId').get(),
    tableQuery.where('hostId', '==', userId).select().get(),
  ]);
  const tableIds = [
    ...signups.docs.map((signup) => signup.get('tableId')),
    ...hostedTables.docs.map((table) => table.id),
  ];
  const limitConcurrency = pLimit(CONCURRENT_TABLE_COUNT);
  await Promise.all(
    tableIds.map((tableId) =>
      limitConcurrency(() => releaseTable(dependencies, { tableId, userId, actorId })),
    ),
  );
}

/**
 * Frees the seats of `userId` in one convention, with promotion, and cancels their active tables.
 * From cancelled and finished tables it only removes the user. `actorId` gets no notification.
 */
export function releaseUserTables(dependencies, { conventionId, userId, actorId = userId }) {
  const { firestore } = dependencies;
  return releaseTables(dependencies, {
    signupQuery: firestore.collection('signups').where('conventionId', '==', conventionId),
    tableQuery: firestore.collection('tables').where('conventionId', '==', conventionId),
    userId,
    actorId,
  });
}

/** Like `releaseUserTables` for every convention. Afterwards no table or signup holds `userId`. */
export async function eraseUserFromTables(dependencies, userId) {
  const { firestore } = dependencies;
  const signupQuery = firestore.collection('signups');
  const tableQuery = firestore.collection('tables');
  await releaseTables(dependencies, { signupQuery, tableQuery, userId, actorId: userId });
  await updateMatchingDocuments(
    firestore,
    tableQuery.where('removedUserIds', 'array-contains', userId),
    { removedUserIds: FieldValue.arrayRemove(userId), updatedAt: FieldValue.serverTimestamp() },
  );
  // Phones do not show creatorId, and a new updatedAt would make them read a whole import again.
  await updateMatchingDocuments(firestore, tableQuery.where('creatorId', '==', userId), {
    creatorId: null,
  });
}
