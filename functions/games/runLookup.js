import * as logger from 'firebase-functions/logger';
import { MINUTE_MS } from '../../domain/time.js';
import { readRateLimit } from '../shared/rateLimit.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';

const MAX_LOOKUPS_PER_MINUTE = 30;

/** Counts a lookup that missed the cache, so that one user cannot use up the token's quota. */
function recordLookup({ firestore, getNow }, userId) {
  return runTransaction(firestore, async (transaction) => {
    const rateLimit = await readRateLimit(firestore, transaction, {
      key: `gameLookups_${userId}`,
      userId,
      maxCount: MAX_LOOKUPS_PER_MINUTE,
      windowMs: MINUTE_MS,
      now: getNow(),
    });
    if (rateLimit.isExceeded) {
      throw createRefusal(
        'resource-exhausted',
        'too-many-game-lookups',
        `user ${userId} exceeded ${MAX_LOOKUPS_PER_MINUTE} game lookups per minute`,
      );
    }
    rateLimit.recordAttempt();
  });
}

/** Returns `fetchData(bggConfig)` on behalf of `userId`. Logs a failure and throws it as a refusal. */
export async function runLookup(dependencies, userId, fetchData) {
  await recordLookup(dependencies, userId);
  try {
    return await fetchData(dependencies.getBggConfig());
  } catch (error) {
    logger.warn(`BoardGameGeek lookup failed: ${error.message}`);
    throw createRefusal('unavailable', 'game-data-unavailable', 'BoardGameGeek lookup failed');
  }
}
