import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { markNotificationsRead } from '../firebase/notificationQueries';
import { setPendingLink } from '../services/pendingLink';
import { useUnreadNotifications } from './useInbox';

const DISPLAY_DURATION_MS = 7000;
const MESSAGE_TYPES = ['thread-message', 'announcement'];

/** A newer notification replaces one of its kind, so that a busy thread builds no backlog. */
function enqueueNotification(queue, notification) {
  const { type, path } = notification.data;
  return [...queue.filter(({ data }) => data.type !== type || data.path !== path), notification];
}

/**
 * Opens each notification that the user taps, and queues those that arrive in the foreground.
 * Returns `{ notification, openNotification, dismissNotification }` for the head of the queue.
 */
export function useIncomingNotifications() {
  const { firestore, pushService } = useServices();
  const pathname = usePathname();
  const unreadNotifications = useUnreadNotifications();
  const receivedIds = useRef(new Set());
  const [queue, setQueue] = useState([]);
  const [openedId, setOpenedId] = useState(null);
  const [notification = null] = queue;

  useEffect(
    () =>
      pushService.onNotification((incoming) => {
        const { id, data, isOpened } = incoming;
        if (!data?.path) return;
        if (isOpened) {
          setOpenedId(id);
          setPendingLink(data.path);
          return;
        }
        // A push is delivered at least once. A reminder's id recurs when its game moves.
        const isRepeat = data.type !== 'reminder' && receivedIds.current.has(id);
        const isAlreadyVisible = MESSAGE_TYPES.includes(data.type) && data.path === pathname;
        receivedIds.current.add(id);
        if (!isRepeat && !isAlreadyVisible)
          setQueue((queued) => enqueueNotification(queued, incoming));
      }),
    [pushService, pathname],
  );

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setQueue((queued) => queued.slice(1)), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  // After a cold start the inbox document arrives later than the tap.
  const isOpenedUnread = unreadNotifications.some(({ id }) => id === openedId);
  useEffect(() => {
    if (!isOpenedUnread) return;
    markNotificationsRead(firestore, [openedId]).then(() => setOpenedId(null));
  }, [firestore, openedId, isOpenedUnread]);

  function dismissNotification() {
    setQueue((queued) => queued.slice(1));
  }

  function openNotification() {
    dismissNotification();
    setOpenedId(notification.id);
    setPendingLink(notification.data.path);
  }

  return { notification, openNotification, dismissNotification };
}
