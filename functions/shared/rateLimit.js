import { readRecord } from './access.js';
import { toDocument } from './records.js';

/**
 * Reads the fixed-window counter `rateLimits/{key}` in `transaction`. The result's `isExceeded` is
 * true once `maxCount` attempts are recorded within `windowMs`; `recordAttempt` adds one. Pass
 * `userId` when `key` identifies a user, so that account deletion finds the counter.
 */
export async function readRateLimit(
  firestore,
  transaction,
  { key, userId = null, maxCount, windowMs, now },
) {
  const reference = firestore.doc(`rateLimits/${key}`);
  const stored = await readRecord(transaction, reference);
  const { count, expiresAt } =
    stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + windowMs };
  return {
    isExceeded: count >= maxCount,
    recordAttempt() {
      transaction.set(reference, toDocument({ userId, count: count + 1, expiresAt }));
    },
  };
}
