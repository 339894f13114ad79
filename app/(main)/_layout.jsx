import { Stack } from 'expo-router';
import { NotificationCenter } from '../../components/notifications/NotificationCenter';
import { useStackOptions } from '../../components/shell/useStackOptions';
import { OfflineAnnouncer } from '../../components/ui/OfflineAnnouncer';
import { useFormerConventionCleanup } from '../../hooks/useFormerConventionCleanup';

// The list of conventions lies under whichever screen a link opens.
export const unstable_settings = { anchor: 'conventions/index' };

export default function MainLayout() {
  const stackOptions = useStackOptions();
  useFormerConventionCleanup();

  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="conventions/index" />
        <Stack.Screen name="index" options={{ animation: 'none' }} />
      </Stack>
      <NotificationCenter />
      <OfflineAnnouncer />
    </>
  );
}
