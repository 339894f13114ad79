import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { defineCollectionQuery } from './liveQuery';

export const INBOX_LENGTH = 100;

function queryNotifications(firestore, userId, ...constraints) {
  return query(
    collection(firestore, 'notifications'),
    where('userId', '==', userId),
    ...constraints,
    orderBy('sentAt', 'desc'),
    limit(INBOX_LENGTH),
  );
}

export function getInboxQuery(userId) {
  return defineCollectionQuery('inbox', (firestore) => queryNotifications(firestore, userId));
}

export function getUnreadNotificationsQuery(userId) {
  return defineCollectionQuery('unreadNotifications', (firestore) =>
    queryNotifications(firestore, userId, where('readAt', '==', null)),
  );
}

/** Never rejects: a notification that cannot be marked stays unread. */
export function markNotificationsRead(firestore, notificationIds) {
  return Promise.allSettled(
    notificationIds.map((notificationId) =>
      updateDoc(doc(firestore, 'notifications', notificationId), { readAt: serverTimestamp() }),
    ),
  );
}
