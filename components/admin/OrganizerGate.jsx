import { useRouter } from 'expo-router';
import { useConvention } from '../../context/ConventionContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function OrganizerGate({ children }) {
  const router = useRouter();
  const { convention, isOrganizer } = useConvention();

  if (isOrganizer) return children;
  return (
    <Screen title="Convention admin" subtitle={convention.name}>
      <EmptyState
        icon="lock-closed-outline"
        title="For organizers only"
        message="If you help run this convention, ask an organizer to make you one too."
        action={{
          label: 'Browse tables',
          onPress: () => router.dismissTo(`/conventions/${convention.id}/tables`),
        }}
      />
    </Screen>
  );
}
