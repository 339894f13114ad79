import {
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { CallError } from './callFunction';

const REASONS_BY_AUTH_CODE = {
  'auth/network-request-failed': 'network',
  'auth/timeout': 'timeout',
  'auth/expired-action-code': 'sign-in-expired',
  'auth/invalid-action-code': 'sign-in-expired',
  'auth/too-many-requests': 'sign-in-rate-limited',
  'auth/account-exists-with-different-credential': 'sign-in-other-method',
};

function createAuthCredential({ providerId, idToken, rawNonce, email, emailLink }) {
  if (providerId === 'emailLink') return EmailAuthProvider.credentialWithLink(email, emailLink);
  if (providerId === 'google.com') return GoogleAuthProvider.credential(idToken);
  return new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

/** Signs in with the `credential` that `finishSignIn` returned. Rejects with a `CallError`. */
export async function signInUser(auth, credential) {
  try {
    await signInWithCredential(auth, createAuthCredential(credential));
  } catch (error) {
    const reason = REASONS_BY_AUTH_CODE[error.code] ?? 'sign-in-refused';
    throw new CallError(`signInWithCredential failed: ${error.message}`, reason);
  }
}
