import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';

/** Calls `onChange(isReachable)` as the listener on the user's profile gains or loses the server. */
export function subscribeToReachability(firestore, userId, onChange) {
  return onSnapshot(
    doc(firestore, 'users', userId),
    { includeMetadataChanges: true },
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    // A refusal is also a reply from the server.
    () => onChange(true),
  );
}

/** Reopens Firestore's streams, which ends its reconnection backoff and exposes a dead link. */
export async function reconnectFirestore(firestore) {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
