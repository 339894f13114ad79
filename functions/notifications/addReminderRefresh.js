/**
 * Adds to `writer`, a transaction or batch, a request for a silent push to the phones of `userId`.
 * A user's own change produces no notification, and their other phones hold reminders too.
 */
export function addReminderRefresh(firestore, writer, { userId, conventionId }) {
  writer.create(firestore.collection('reminderRefreshes').doc(), { userId, conventionId });
}
