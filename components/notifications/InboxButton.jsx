import { useRouter } from 'expo-router';
import { useUnreadNotifications } from '../../hooks/useInbox';
import { IconButton } from '../ui/IconButton';

export function InboxButton() {
  const router = useRouter();
  const unreadCount = useUnreadNotifications().length;
  return (
    <IconButton
      icon="notifications"
      tone="accent"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      hasDot={unreadCount > 0}
      onPress={() => router.push('/inbox')}
    />
  );
}
