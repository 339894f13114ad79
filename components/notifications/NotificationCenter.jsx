import { useDeviceRegistration } from '../../hooks/useDeviceRegistration';
import { useIncomingNotifications } from '../../hooks/useIncomingNotifications';
import { usePendingLink } from '../../hooks/usePendingLink';
import { useReminders } from '../../hooks/useReminders';
import { NotificationBanner } from './NotificationBanner';

/** Runs push, reminders and links for the signed-in user. Render it after the navigator. */
export function NotificationCenter() {
  useDeviceRegistration();
  useReminders();
  usePendingLink();
  const { notification, openNotification, dismissNotification } = useIncomingNotifications();

  if (!notification) return null;
  return (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onOpen={openNotification}
      onDismiss={dismissNotification}
    />
  );
}
