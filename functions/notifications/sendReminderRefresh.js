import { readRecord } from '../shared/access.js';

/** Wakes the phones of `userId` with a silent push, so that a closed app reloads its reminders. */
async function pushSilently({ firestore, pushService }, type, { conventionId, userId }) {
  const profile = await readRecord(firestore, firestore.doc(`users/${userId}`));
  if (!profile || profile.remindersEnabled === false) return;
  await pushService.sendToMany([userId], { id: conventionId, type, conventionId, isSilent: true });
}

/**
 * Sends the refresh when a membership stops being active. `before` and `after` are undefined when
 * the membership does not exist.
 */
export async function sendReminderRefresh(dependencies, before, after) {
  if (before?.status !== 'active' || after?.status === 'active') return;
  await pushSilently(dependencies, 'membership-ended', before);
}

/** Sends the refresh that `snapshot`, a document of `addReminderRefresh`, requests. */
export async function sendRequestedReminderRefresh(dependencies, snapshot) {
  // The trigger does not retry, so a failed push must not leave the request behind.
  await snapshot.ref.delete();
  await pushSilently(dependencies, 'own-change', snapshot.data());
}
