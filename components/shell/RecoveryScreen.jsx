import { StatusBar } from 'expo-status-bar';
import { useSession } from '../../context/SessionContext';
import { useConnection } from '../../hooks/useConnection';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Wordmark } from '../ui/Wordmark';

const TITLE = 'Something went wrong';

/** The error boundary of the routes. `retry` renders them again. */
export function RecoveryScreen({ retry }) {
  const { cache, resources } = useSession();
  const { isOffline } = useConnection();
  useAnnouncement(TITLE);

  // Cached data can be what failed to render. Offline it is the only copy, so it stays.
  function handleRetry() {
    if (cache && !isOffline) {
      cache.removeValues(() => true);
      resources.resetResources(() => true);
    }
    retry();
  }

  return (
    <Screen title={<Wordmark />} leading="none">
      <StatusBar style="light" />
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={TITLE}
        message="This screen couldn’t be shown. Your seats and unsent messages are safe."
        action={{ label: 'Try again', onPress: handleRetry }}
      />
    </Screen>
  );
}
