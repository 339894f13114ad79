import { onAuthStateChanged, signOut } from 'firebase/auth';

/** Calls `onChange` with the signed-in uid, or null, once the SDK has restored its session. */
export function subscribeToUserId(auth, onChange) {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export function signOutUser(auth) {
  return signOut(auth);
}
