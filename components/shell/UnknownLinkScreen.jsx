import { router } from 'expo-router';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Wordmark } from '../ui/Wordmark';

export function UnknownLinkScreen() {
  return (
    <Screen title={<Wordmark />} leading="none">
      <EmptyState
        icon="unlink-outline"
        title="This link doesn’t lead anywhere"
        message="It may be incomplete, or made for a newer version of Tablecall."
        action={{ label: 'Go to Tablecall', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
