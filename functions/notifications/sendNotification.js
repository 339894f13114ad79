import { CONVENTION_NOTICE_TYPES } from '../../domain/push.js';
import { SCHEDULE_CHANGE_TYPES, SEAT_LOSS_TYPES } from '../../domain/reminders.js';
import { getMembershipReference, readRecord } from '../shared/access.js';
import { toDocument, toRecords } from '../shared/records.js';
import { isPushStale } from './staleness.js';

/**
 * Triggers run in no fixed order and a retry can be minutes late. A push must not follow a newer
 * one that contradicts it, such as "You got a seat" after "Catan was cancelled".
 */
async function isSuperseded(firestore, { userId, tableId, type, sentAt }) {
  if (!SCHEDULE_CHANGE_TYPES.includes(type)) return false;
  const snapshot = await firestore
    .collection('notifications')
    .where('userId', '==', userId)
    .where('tableId', '==', tableId)
    .where('type', 'in', [...new Set([type, 'promoted', ...SEAT_LOSS_TYPES])])
    .get();
  return toRecords(snapshot).some((other) => other.pushedAt && other.sentAt > sentAt);
}

/** Text and name are read at send time, so that the inbox stores no copy that outlives a deletion. */
async function createThreadPayload(firestore, notification) {
  const { conventionId, params } = notification;
  const message = await readRecord(firestore, firestore.doc(`messages/${params.messageId}`));
  if (!message?.userId || message.deleted) return null;
  const authorReference = getMembershipReference(firestore, conventionId, message.userId);
  const author = await readRecord(firestore, authorReference);
  return {
    ...notification,
    params: { ...params, authorName: author?.displayName, messageText: message.text },
  };
}

/** Returns what to push for `notification`, or null when nothing is due. */
async function createPayload(firestore, notification) {
  const profile = await readRecord(firestore, firestore.doc(`users/${notification.userId}`));
  if (!profile || (await isSuperseded(firestore, notification))) return null;

  if (!profile.pushMyGames && !CONVENTION_NOTICE_TYPES.includes(notification.type)) {
    // Without a silent push, the reminder of a game that was cancelled or moved would still fire.
    const affectsReminders =
      profile.remindersEnabled !== false && SCHEDULE_CHANGE_TYPES.includes(notification.type);
    return affectsReminders ? { ...notification, isSilent: true } : null;
  }
  return notification.type === 'thread-message'
    ? createThreadPayload(firestore, notification)
    : notification;
}

/** Pushes the inbox document `notificationId` once. Throws when the push must be retried. */
export async function sendNotification({ firestore, getNow, pushService }, notificationId) {
  const reference = firestore.doc(`notifications/${notificationId}`);
  const notification = await readRecord(firestore, reference);
  if (!notification || notification.pushedAt || isPushStale(notification.sentAt, getNow())) return;

  const payload = await createPayload(firestore, notification);
  if (!payload) return;
  await pushService.send(notification.userId, payload);
  await reference.update(toDocument({ pushedAt: getNow() }));
}
