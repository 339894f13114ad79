import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Wordmark } from '../ui/Wordmark';

export function NotMemberScreen() {
  return (
    <Screen title={<Wordmark />}>
      <EmptyState icon="ticket-outline" title="You’re not in this convention" />
    </Screen>
  );
}
