import { LIMITS } from '../../domain/limits.js';
import { getPlayerCapacity } from '../../domain/seating.js';
import { enqueueTask } from '../shared/taskQueue.js';
import { appendSignup, findSignup } from './tableDraft.js';
import { assertCanSignUp, assertTableMember, createTableRefusal } from './tableGuards.js';
import { runTableTransaction } from './tableTransaction.js';

// The sign-ups that wait in one table's queue commit together, in order of arrival.
const waitingBatchByTableId = new Map();

function assertReserveBelowLimit(draft) {
  if (draft.signups.length >= getPlayerCapacity(draft.table) + LIMITS.reserveCount) {
    const problem = `has reached the limit of ${LIMITS.reserveCount} reserves`;
    throw createTableRefusal(draft, 'reserve-full', problem);
  }
}

async function signUpUser(draft, userId) {
  assertTableMember(draft, userId);
  if (!findSignup(draft, userId)) {
    assertCanSignUp(draft, userId);
    assertReserveBelowLimit(draft);
    appendSignup(draft, { userId });
  }
  const { kind, position } = findSignup(draft, userId);
  return { kind, position };
}

/**
 * Signs up `userIds` in one transaction. Returns one `Promise.allSettled` result per user, so that
 * one user's refusal does not affect the others.
 */
export function commitSignups(dependencies, tableId, userIds) {
  const options = { tableIds: [tableId], memberIds: userIds };
  return runTableTransaction(dependencies, options, ([draft]) =>
    Promise.allSettled(userIds.map((userId) => signUpUser(draft, userId))),
  );
}

function enqueueBatch(dependencies, tableId) {
  const userIds = [];
  const results = enqueueTask([tableId], () => {
    waitingBatchByTableId.delete(tableId);
    return commitSignups(dependencies, tableId, userIds);
  });
  const batch = { userIds, results };
  waitingBatchByTableId.set(tableId, batch);
  return batch;
}

export async function signUpForTable(dependencies, userId, { tableId }) {
  const batch = waitingBatchByTableId.get(tableId) ?? enqueueBatch(dependencies, tableId);
  const index = batch.userIds.push(userId) - 1;
  const result = (await batch.results)[index];
  if (result.status === 'rejected') throw result.reason;
  return result.value;
}
