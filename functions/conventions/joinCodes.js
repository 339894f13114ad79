import { randomInt } from 'node:crypto';
import times from 'lodash/times.js';
import { JOIN_CODE_ALPHABET } from '../../domain/joinCode.js';
import { LIMITS } from '../../domain/limits.js';
import { MINUTE_MS } from '../../domain/time.js';
import { readRecord } from '../shared/access.js';
import { readRateLimit } from '../shared/rateLimit.js';
import { createRefusal } from '../shared/refusal.js';

export function getJoinCodeReference(firestore, joinCode) {
  return firestore.doc(`joinCodes/${joinCode}`);
}

/** Returns the id of the convention that has `joinCode`, or null. */
export async function findConventionId(firestore, transaction, joinCode) {
  const record = await readRecord(transaction, getJoinCodeReference(firestore, joinCode));
  return record?.conventionId ?? null;
}

/** Returns a random code that no convention has. */
export async function generateJoinCode(firestore, transaction) {
  const joinCode = times(
    LIMITS.joinCodeLength,
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');
  const isTaken = (await findConventionId(firestore, transaction, joinCode)) !== null;
  return isTaken ? generateJoinCode(firestore, transaction) : joinCode;
}

/** Returns the counter of the join code guesses of `userId`, or refuses when it is at its limit. */
export async function requireJoinCodeAttempt({ firestore, getNow }, transaction, userId) {
  const rateLimit = await readRateLimit(firestore, transaction, {
    key: `joinCode_${userId}`,
    userId,
    maxCount: LIMITS.wrongJoinCodeCount,
    windowMs: LIMITS.wrongJoinCodeWindowMin * MINUTE_MS,
    now: getNow(),
  });
  if (rateLimit.isExceeded) {
    throw createRefusal(
      'resource-exhausted',
      'join-code-rate-limit',
      `user ${userId} tried ${LIMITS.wrongJoinCodeCount} join codes in ${LIMITS.wrongJoinCodeWindowMin} minutes`,
    );
  }
  return rateLimit;
}
