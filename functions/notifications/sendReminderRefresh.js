import { readRecord } from '../shared/access.js';

/**
 * Sends a silent push when a membership stops being active, so that a closed app cancels the
 * convention's reminders. `before` and `after` are undefined when the document does not exist.
 */
export async function sendReminderRefresh({ firestore, pushService }, before, after) {
  if (before?.status !== 'active' || after?.status === 'active') return;
  const { conventionId, userId } = before;
  const profile = await readRecord(firestore, firestore.doc(`users/${userId}`));
  if (!profile || profile.remindersEnabled === false) return;

  const payload = { id: conventionId, type: 'membership-ended', conventionId, isSilent: true };
  await pushService.sendToMany([userId], payload);
}
