import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { createRefusal } from './refusal.js';

// The SDK's own retry waits a second or more. These delays are shorter and have jitter.
const RETRY_OPTIONS = { retries: 12, minTimeout: 25, maxTimeout: 2000, randomize: true };

const UPDATE_PAGE_SIZE = 250;

const TRANSIENT_STATUS_CODES = new Set([
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.UNAVAILABLE,
]);

function isTransientError(error) {
  // Firestore reports a transaction that lost its locks as INVALID_ARGUMENT.
  const isExpired =
    error.code === GrpcStatus.INVALID_ARGUMENT && /transaction/i.test(error.message);
  return isExpired || TRANSIENT_STATUS_CODES.has(error.code);
}

/** Runs `update` in a transaction and retries contention. `update` can run more than once. */
export async function runTransaction(firestore, update) {
  try {
    return await pRetry(() => firestore.runTransaction(update, { maxAttempts: 1 }), {
      ...RETRY_OPTIONS,
      shouldRetry: ({ error }) => isTransientError(error),
    });
  } catch (error) {
    if (!isTransientError(error)) throw error;
    throw createRefusal('aborted', 'busy', `transaction failed after retries: ${error.message}`);
  }
}

/**
 * Writes `fields` to every document that matches `query`, in one transaction per page. `fields`
 * must make a document stop matching.
 */
export async function updateMatchingDocuments(firestore, query, fields) {
  let updatedCount;
  do {
    updatedCount = await runTransaction(firestore, async (transaction) => {
      const page = await transaction.get(query.select().limit(UPDATE_PAGE_SIZE));
      for (const snapshot of page.docs) transaction.update(snapshot.ref, fields);
      return page.size;
    });
  } while (updatedCount === UPDATE_PAGE_SIZE);
}
