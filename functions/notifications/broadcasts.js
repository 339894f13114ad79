import groupBy from 'lodash/groupBy.js';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../../domain/time.js';
import { readRecord } from '../shared/access.js';
import { toDocument, toRecords } from '../shared/records.js';
import { runTransaction } from '../shared/transaction.js';
import { deliverBroadcasts } from './deliverBroadcasts.js';

// The maximum for an event-driven function.
export const BROADCAST_TIMEOUT_SECONDS = 540;

const DIGEST_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_CONCURRENT_DIGEST_COUNT = 4;

/**
 * Returns when a new-table push is due. `lastDueAt` is the time of the convention's latest one,
 * which lies in the future while a digest is pending.
 */
function getDueAt(lastDueAt, now) {
  if (lastDueAt === undefined) return now;
  return lastDueAt > now ? lastDueAt : Math.max(now, lastDueAt + DIGEST_INTERVAL_MS);
}

/**
 * Marks a new-tables broadcast with `isImmediate`, or with the `dueAt` of the next digest, and
 * returns it. A repeat returns the first decision.
 */
function scheduleBroadcast({ firestore, getNow }, reference) {
  return runTransaction(firestore, async (transaction) => {
    const broadcast = await readRecord(transaction, reference);
    if (broadcast?.type !== 'new-tables' || broadcast.isImmediate || broadcast.dueAt) {
      return broadcast;
    }
    const { conventionId } = broadcast;
    const windowReference = firestore.doc(`digestWindows/${conventionId}`);
    const digestWindow = await readRecord(transaction, windowReference);
    const now = getNow();
    const dueAt = getDueAt(digestWindow?.lastDueAt, now);
    const decision = dueAt === now ? { isImmediate: true } : { dueAt };
    transaction.update(reference, toDocument(decision));
    transaction.set(
      windowReference,
      toDocument({ conventionId, lastDueAt: dueAt, expiresAt: dueAt + DIGEST_INTERVAL_MS }),
    );
    return { ...broadcast, ...decision };
  });
}

/** Pushes `broadcastId` now, or leaves it for the convention's next digest. */
export async function sendBroadcast(dependencies, broadcastId) {
  const reference = dependencies.firestore.doc(`broadcasts/${broadcastId}`);
  const broadcast = await scheduleBroadcast(dependencies, reference);
  if (broadcast && !broadcast.dueAt) await deliverBroadcasts(dependencies, [broadcast]);
}

/** Pushes every digest that is due. One that fails stays stored, and the next run retries it. */
export async function sendDueDigests(dependencies) {
  const { firestore, getNow } = dependencies;
  const snapshot = await firestore
    .collection('broadcasts')
    .where('dueAt', '<=', new Date(getNow()))
    .get();
  const digests = groupBy(
    toRecords(snapshot),
    ({ conventionId, dueAt }) => `${conventionId} ${dueAt}`,
  );
  const limit = pLimit(MAX_CONCURRENT_DIGEST_COUNT);
  const results = await Promise.allSettled(
    Object.values(digests).map((broadcasts) => limit(deliverBroadcasts, dependencies, broadcasts)),
  );
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${results.length} digests failed`);
  }
}
