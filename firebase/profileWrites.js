import {
  arrayRemove,
  arrayUnion,
  doc,
  runTransaction,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { CallError } from './callFunction';

const DEFAULT_SETTINGS = {
  pushNewTables: true,
  pushMyGames: true,
  remindersEnabled: true,
  blockedUserIds: [],
};

function getProfileReference(firestore, userId) {
  return doc(firestore, 'users', userId);
}

// The rules refuse a valid write by the owner only when the account's deletion has started.
function throwCallError({ code, message }) {
  const reason = code === 'permission-denied' ? 'account-deleted' : 'network';
  throw new CallError(`profile write failed: ${message}`, reason);
}

/**
 * Creates the profile with `fields`, or updates them in it. Unlike a plain write, a transaction
 * fails without a connection and is invisible to listeners until the server accepts it.
 */
export function saveProfile(firestore, userId, fields) {
  const reference = getProfileReference(firestore, userId);
  return runTransaction(firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists()) transaction.update(reference, fields);
    else
      transaction.set(reference, { ...DEFAULT_SETTINGS, ...fields, createdAt: serverTimestamp() });
  }).catch(throwCallError);
}

/** Listeners see `settings` at once, and the previous values again if the server refuses them. */
export function updateSettings(firestore, userId, settings) {
  return updateDoc(getProfileReference(firestore, userId), settings).catch(throwCallError);
}

export function addBlockedUser(firestore, userId, blockedUserId) {
  return updateSettings(firestore, userId, { blockedUserIds: arrayUnion(blockedUserId) });
}

export function removeBlockedUser(firestore, userId, blockedUserId) {
  return updateSettings(firestore, userId, { blockedUserIds: arrayRemove(blockedUserId) });
}
