import { MINUTE_MS } from '../../domain/time.js';
import { readRateLimit } from '../shared/rateLimit.js';
import { runTransaction } from '../shared/transaction.js';
import { computeHash } from './tokens.js';

const SESSION_LIMIT = { maxCount: 30, windowMs: 10 * MINUTE_MS };
const EMAIL_LIMIT = { maxCount: 5, windowMs: 15 * MINUTE_MS };

/** Counts one attempt against every key, unless one is at its limit. Returns whether it counted. */
function consumeQuota({ firestore, getNow }, keys, limit) {
  return runTransaction(firestore, async (transaction) => {
    const counters = await Promise.all(
      keys.map((key) =>
        readRateLimit(firestore, transaction, {
          ...limit,
          key: `signIn-${computeHash(key)}`,
          now: getNow(),
        }),
      ),
    );
    if (counters.some((counter) => counter.isExceeded)) return false;
    counters.forEach((counter) => counter.recordAttempt());
    return true;
  });
}

/**
 * A venue shares one `ipAddress`, and a client can change its `clientKey`. Hashing `clientKey` into
 * 256 counters per address separates the venue's users and still bounds the address as a whole.
 */
export function consumeSessionQuota(dependencies, ipAddress, clientKey) {
  const bucket = computeHash(clientKey).slice(0, 2);
  return consumeQuota(dependencies, [`session ${ipAddress} ${bucket}`], SESSION_LIMIT);
}

export function consumeEmailQuota(dependencies, sessionId, email) {
  return consumeQuota(dependencies, [`sender ${sessionId}`, `recipient ${email}`], EMAIL_LIMIT);
}
