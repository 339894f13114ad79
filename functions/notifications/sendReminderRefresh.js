import { readRecord } from '../shared/access.js';

/**
 * Sends a silent push to the user of the deleted `membership`, so that a closed app cancels the
 * convention's reminders. An active membership is deleted only with its convention.
 */
export async function sendReminderRefresh({ firestore, pushService }, membership) {
  const { conventionId, userId, status } = membership;
  if (status !== 'active') return;
  const profile = await readRecord(firestore, firestore.doc(`users/${userId}`));
  if (!profile || profile.remindersEnabled === false) return;

  const payload = { id: conventionId, type: 'convention-deleted', conventionId, isSilent: true };
  await pushService.sendToMany([userId], payload);
}
