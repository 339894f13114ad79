import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { createRefusal } from './refusal.js';

// The SDK's own retry waits a second or more. These delays are shorter and have jitter.
const RETRY_OPTIONS = { retries: 12, minTimeout: 25, maxTimeout: 2000, randomize: true };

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
