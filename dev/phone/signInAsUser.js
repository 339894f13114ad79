import { signInWithCustomToken } from 'firebase/auth';

/** The Auth emulator accepts plain JSON as a custom token, and creates a user that is missing. */
export function signInAsUser(auth, userId) {
  return signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}
