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
 * Returns the inbox's live query result and marks its notifications read. `newIds` keeps those
 * that were unread during this visit, so that they stay highlighted.
 */
export function useInbox() {
  const { firestore } = useServices();
  const { userId } = useSession();
  const inbox = useLiveQuery(getInboxQuery(userId));
  const unreadIds = useUnreadNotifications().map(({ id }) => id);
  const isFocused = useIsFocused();
  const [{ newIds, idsToMark }, setVisit] = useState({ newIds: [], idsToMark: [] });

  const unseenIds = isFocused && inbox.status === 'ready' ? difference(unreadIds, newIds) : [];
  if (unseenIds.length > 0) setVisit({ newIds: [...newIds, ...unseenIds], idsToMark: unseenIds });

  useEffect(() => {
    markNotificationsRead(firestore, idsToMark);
  }, [firestore, idsToMark]);

  return { ...inbox, newIds };
}
