import { Timestamp } from 'firebase-admin/firestore';
import { signInTokenSchema } from '../../domain/schemas/signIn.js';
import { MINUTE_MS } from '../../domain/time.js';
import { readRecord } from '../shared/access.js';
import { deleteDocuments } from '../shared/bulkWrites.js';
import { toDocument } from '../shared/records.js';
import { computeHash, generateToken } from './tokens.js';

export const SESSION_LIFETIME_MIN = 15;
const AUTHORIZATION_CODE_LIFETIME_MIN = 2;

export function getSessionReference(firestore, sessionId) {
  return firestore.doc(`signInSessions/${sessionId}`);
}

/** Stores a session with `fields` and returns its id. `fields.purpose` is "sign-in" or "deletion". */
export async function createSession({ firestore, getNow }, fields) {
  const sessionId = generateToken();
  await getSessionReference(firestore, sessionId).create(
    toDocument({ email: null, ...fields, expiresAt: getNow() + SESSION_LIFETIME_MIN * MINUTE_MS }),
  );
  return sessionId;
}

/** Returns the session, or null when `sessionId` is malformed, unknown, expired or not for `purpose`. */
export async function readSession({ firestore, getNow }, sessionId, purpose) {
  if (!signInTokenSchema.safeParse(sessionId).success) return null;
  const session = await readRecord(firestore, getSessionReference(firestore, sessionId));
  return session?.purpose === purpose && session.expiresAt > getNow() ? session : null;
}

/**
 * Stores `credential` and returns the one-time code that releases it. Both are replaced in one
 * write, so a code never releases a credential that another browser supplied.
 */
export async function authorizeSession(
  { firestore, getNow },
  sessionId,
  { credential, appleToken = null },
) {
  const authorizationCode = generateToken();
  await getSessionReference(firestore, sessionId).update(
    toDocument({
      credential,
      appleToken,
      authorizationCodeHash: computeHash(authorizationCode),
      authorizationCodeExpiresAt: getNow() + AUTHORIZATION_CODE_LIFETIME_MIN * MINUTE_MS,
    }),
  );
  return authorizationCode;
}

/** Sessions hold credentials, and Firestore's TTL deletion can be a day late. */
export function purgeSessions({ firestore, getNow }) {
  return deleteDocuments(
    firestore.collection('signInSessions').where('expiresAt', '<=', Timestamp.fromMillis(getNow())),
  );
}
