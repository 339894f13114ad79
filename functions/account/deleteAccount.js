import { logger } from 'firebase-functions/logger';
import { DAY_MS } from '../../domain/time.js';
import { eraseUserFromTables } from '../seats/releaseUserTables.js';
import { toDocument } from '../shared/records.js';
import { revokeAppleToken } from '../signIn/appleTokens.js';
import { eraseTableNotes } from './eraseTableNotes.js';
import { eraseUserData } from './eraseUserData.js';
import { leaveAllConventions } from './leaveAllConventions.js';

export const DELETION_TIMEOUT_SECONDS = 540;

// The marker must outlive the user's last ID token (one hour) and any outage of the scheduled job.
const MARKER_LIFETIME_MS = 7 * DAY_MS;

/** While this document exists, the rules refuse profile writes and `requireProfile` refuses. */
async function writeMarker({ firestore, getNow }, userId, fields) {
  const document = toDocument({ ...fields, expiresAt: getNow() + MARKER_LIFETIME_MS });
  await firestore.doc(`deletedUsers/${userId}`).set(document, { merge: true });
}

async function deleteIdentity(dependencies, userId) {
  const { auth, firestore } = dependencies;
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length > 0) await revokeAppleToken(dependencies, users[0]);
  await firestore.doc(`users/${userId}`).delete();
  await auth.deleteUser(userId).catch((error) => {
    // A repeat, a concurrent retry or the scheduled job can have deleted the Auth user.
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

// Every step is idempotent. The Auth user is last, so that the user can sign in to retry.
async function runDeletion(dependencies, marker) {
  const userId = marker.id;
  await leaveAllConventions(dependencies, userId);
  await eraseTableNotes(dependencies, userId);
  await eraseUserFromTables(dependencies, userId);
  await eraseUserData(dependencies, userId, { eraseMessages: marker.get('eraseMessages') });
  await deleteIdentity(dependencies, userId);
}

export async function deleteAccount(dependencies, userId, { eraseMessages }) {
  // A retry can add `eraseMessages` to the marker, but cannot remove it.
  await writeMarker(dependencies, userId, {
    isPending: true,
    ...(eraseMessages && { eraseMessages }),
  });
  await runDeletion(dependencies, await dependencies.firestore.doc(`deletedUsers/${userId}`).get());
}

/** Finishes interrupted deletions, and removes what a trigger wrote during a complete one. */
export async function resumeAccountDeletions(dependencies) {
  const markers = await dependencies.firestore
    .collection('deletedUsers')
    .where('isPending', '==', true)
    .get();
  for (const marker of markers.docs) {
    try {
      await runDeletion(dependencies, marker);
      await writeMarker(dependencies, marker.id, { isPending: false });
    } catch (error) {
      logger.error(`deletion of user ${marker.id} failed and stays pending`, error);
    }
  }
}
