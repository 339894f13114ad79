import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { createRefusal } from './refusal.js';

// The SDK's own retry waits a second or more. These delays are shorter and have jitter.
const RETRY_OPTIONS = { retries: 10, minTimeout: 100, factor: 1.5, randomize: true };

const UPDATE_PAGE_SIZE = 250;

// The codes that the SDK's own retry covers. Several can also follow a successful commit.
const TRANSIENT_STATUS_CODES = new Set([
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAUTHENTICATED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
]);

// The failed preconditions of `update` with `lastUpdateTime`, of `create`, and of plain `update`.
const CONFLICT_STATUS_CODES = new Set([
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
]);

function isTransientError(error) {
  // Firestore reports a transaction that lost its locks as INVALID_ARGUMENT.
  const isExpired =
    error.code === GrpcStatus.INVALID_ARGUMENT && /transaction/i.test(error.message);
  return isExpired || TRANSIENT_STATUS_CODES.has(error.code);
}

async function retryTransaction(firestore, update, isRetryable) {
  try {
    return await pRetry(() => firestore.runTransaction(update, { maxAttempts: 1 }), {
      ...RETRY_OPTIONS,
      shouldRetry: ({ error }) => isRetryable(error),
    });
  } catch (error) {
    if (!isRetryable(error)) throw error;
    throw createRefusal('aborted', 'busy', `transaction failed after retries: ${error.message}`);
  }
}

/**
 * Runs `update` in a transaction and retries transient errors. `update` must be idempotent: when
 * the response to a commit is lost, it runs again on the committed data.
 */
export function runTransaction(firestore, update) {
  return retryTransaction(firestore, update, isTransientError);
}

/** Like `runTransaction`, but also retries when a precondition of one of the writes fails. */
export function runOptimisticTransaction(firestore, update) {
  return retryTransaction(
    firestore,
    update,
    (error) => isTransientError(error) || CONFLICT_STATUS_CODES.has(error.code),
  );
}

/** Updates the documents of `page`, a query's result, that have not changed since the query. */
function updatePage(firestore, page, fields) {
  return runTransaction(firestore, async (transaction) => {
    const snapshots = await transaction.getAll(...page.docs.map(({ ref }) => ref));
    snapshots.forEach(({ ref, updateTime }, index) => {
      if (updateTime?.isEqual(page.docs[index].updateTime)) transaction.update(ref, fields);
    });
  });
}

/**
 * Writes `fields` to every document that matches `query`, in one transaction per page. `fields`
 * must make a document stop matching. The query runs outside the transaction and locks no range.
 */
export async function updateMatchingDocuments(firestore, query, fields) {
  const pageQuery = query.select().limit(UPDATE_PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    await updatePage(firestore, page, fields);
  }
}
