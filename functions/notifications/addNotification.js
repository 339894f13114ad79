import { FieldValue } from 'firebase-admin/firestore';

/**
 * Adds one inbox document for `userId` to `writer`, a transaction or batch. `params` holds the
 * values from which domain/ builds the text; instants in it are epoch milliseconds. A trigger that
 * can run twice passes a deterministic `notificationId`.
 */
export function addNotification(
  firestore,
  writer,
  { notificationId, userId, conventionId, type, tableId = null, threadId = null, params },
) {
  const collection = firestore.collection('notifications');
  writer.create(notificationId ? collection.doc(notificationId) : collection.doc(), {
    userId,
    conventionId,
    type,
    tableId,
    threadId,
    params,
    sentAt: FieldValue.serverTimestamp(),
    readAt: null,
  });
}
