import { readRecord } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { storeAppleToken } from './appleTokens.js';
import { getSessionReference } from './sessions.js';
import { computeHash } from './tokens.js';

function createExpiredRefusal(message) {
  return createRefusal('failed-precondition', 'sign-in-expired', message);
}

/** Releases the session's credential once, to the caller that holds both secrets. */
export function finishSignIn(
  { firestore, getNow },
  { sessionId, authorizationCode, codeVerifier },
) {
  const reference = getSessionReference(firestore, sessionId);
  return runTransaction(firestore, async (transaction) => {
    const session = await readRecord(transaction, reference);
    if (!session || session.expiresAt <= getNow()) {
      throw createExpiredRefusal('sessionId is unknown, expired or already used');
    }
    if (
      session.codeVerifierHash !== computeHash(codeVerifier) ||
      session.authorizationCodeHash !== computeHash(authorizationCode)
    ) {
      throw createRefusal(
        'permission-denied',
        'sign-in-refused',
        'codeVerifier or authorizationCode does not match the session',
      );
    }
    if (session.authorizationCodeExpiresAt <= getNow()) {
      throw createExpiredRefusal('authorizationCode has expired');
    }

    transaction.delete(reference);
    if (session.appleToken) storeAppleToken(firestore, transaction, session.appleToken);
    return { credential: session.credential };
  });
}
