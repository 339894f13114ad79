import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getNotificationPath } from '../domain/links';
import { setPendingLink } from '../services/pendingLink';
import { useReadMarks } from './useInbox';

const DISPLAY_DURATION_MS = 7000;
const MESSAGE_TYPES = ['thread-message', 'announcement'];

/** A newer notification replaces one of its kind, so that a busy thread builds no backlog. */
function enqueueNotification(queue, notification) {
  const { type, path } = notification.data;
  return [...queue.filter(({ data }) => data.type !== type || data.path !== path), notification];
}

function isMessageVisible({ type, path }, pathname) {
  return MESSAGE_TYPES.includes(type) && path === pathname;
}

/**
 * Opens each notification that the user taps, and queues those that arrive in the foreground.
 * Returns `{ notification, openNotification, dismissNotification }` for the head of the queue.
 */
export function useIncomingNotifications() {
  const { pushService } = useServices();
  const pathname = usePathname();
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
        receivedIds.current.add(id);
        if (isRepeat || isMessageVisible(data, pathname)) return;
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
  useReadMarks(
    (unread) =>
      unread.id === openedId ||
      isMessageVisible({ type: unread.type, path: getNotificationPath(unread) }, pathname),
  );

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
