import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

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

/** A count always makes a request of its own, and costs one read. */
export function pingFirestore(firestore, userId) {
  return getCountFromServer(
    query(collection(firestore, 'memberships'), where('userId', '==', userId)),
  );
}

/** Reopens Firestore's streams, which ends its reconnection backoff and exposes a dead link. */
export async function reconnectFirestore(firestore) {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
