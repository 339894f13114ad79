import { logger } from 'firebase-functions/logger';
import { readRecord } from '../shared/access.js';
import { APPLE_PROVIDER_ID, revokeRefreshToken } from './providers/apple.js';
import { computeHash } from './tokens.js';

// The key is Apple's user id, because the Firebase uid does not exist yet at the first sign-in.
function getAppleTokenReference(firestore, appleUserId) {
  return firestore.doc(`appleTokens/${computeHash(appleUserId)}`);
}

export function storeAppleToken(firestore, transaction, { appleUserId, refreshToken }) {
  transaction.set(getAppleTokenReference(firestore, appleUserId), {
    refreshToken,
    isRevocationPending: false,
  });
}

// A failure at Apple must not block an account deletion, so the token stays queued instead.
async function attemptRevocation({ getSignInConfig }, reference, refreshToken) {
  try {
    await revokeRefreshToken(getSignInConfig(), refreshToken);
    await reference.delete();
  } catch (error) {
    logger.warn(`revocation of ${reference.path} failed and stays queued: ${error.message}`);
  }
}

/** Revokes the Apple refresh token of `authUser`, an Admin SDK user record, if it has one. */
export async function revokeAppleToken(dependencies, authUser) {
  const appleUser = authUser.providerData.find(
    ({ providerId }) => providerId === APPLE_PROVIDER_ID,
  );
  if (!appleUser) return;
  const reference = getAppleTokenReference(dependencies.firestore, appleUser.uid);
  const token = await readRecord(dependencies.firestore, reference);
  if (!token) return;

  // `update` would fail after a concurrent deletion of the same account has removed the document.
  const { refreshToken } = token;
  await reference.set({ refreshToken, isRevocationPending: true });
  await attemptRevocation(dependencies, reference, refreshToken);
}

export async function retryAppleRevocations(dependencies) {
  const tokens = await dependencies.firestore
    .collection('appleTokens')
    .where('isRevocationPending', '==', true)
    .get();
  for (const token of tokens.docs) {
    await attemptRevocation(dependencies, token.ref, token.get('refreshToken'));
  }
}
