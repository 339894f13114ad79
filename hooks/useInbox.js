import { useIsFocused } from '@react-navigation/native';
import difference from 'lodash/difference';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import {
  getInboxQuery,
  getUnreadNotificationsQuery,
  markNotificationsRead,
} from '../firebase/notificationQueries';
import { useLiveQuery } from './useLiveQuery';

export function useUnreadNotifications() {
  const { userId } = useSession();
  return useLiveQuery(getUnreadNotificationsQuery(userId)).data ?? [];
}

/**
 * Marks read, once each, the unread notifications for which `isSeen(notification)` is true.
 * Returns the ids that it has marked since the component mounted.
 */
export function useReadMarks(isSeen) {
  const { firestore } = useServices();
  const seenIds = useUnreadNotifications()
    .filter(isSeen)
    .map(({ id }) => id);
  const [{ markedIds, latestIds }, setMarks] = useState({ markedIds: [], latestIds: [] });

  const unmarkedIds = difference(seenIds, markedIds);
  if (unmarkedIds.length > 0) {
    setMarks({ markedIds: [...markedIds, ...unmarkedIds], latestIds: unmarkedIds });
  }

  useEffect(() => {
    markNotificationsRead(firestore, latestIds);
  }, [firestore, latestIds]);

  return markedIds;
}

/**
 * Returns the inbox's live query result and marks its notifications read. `newIds` keeps those
 * that were unread during this visit, so that they stay highlighted.
 */
export function useInbox() {
  const { userId } = useSession();
  const inbox = useLiveQuery(getInboxQuery(userId));
  const isFocused = useIsFocused();
  const newIds = useReadMarks(() => isFocused && inbox.status === 'ready');
  return { ...inbox, newIds };
}
