import { router } from 'expo-router';
import { JoinCodeForm } from '../conventions/JoinCodeForm';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormScreen } from '../ui/FormScreen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Wordmark } from '../ui/Wordmark';

const TITLE = 'You’re not in this convention';

/** After a join with this convention's code, the gate opens the screen that the link names. */
export function NotMemberScreen({ conventionId }) {
  // A removal replaces whichever screen of the convention is open.
  useAnnouncement(TITLE);

  function handleJoined(joinedConventionId) {
    if (joinedConventionId === conventionId) return;
    // From inside one convention, the router would keep that convention's stack.
    router.dismissTo('/conventions');
    router.push(`/conventions/${joinedConventionId}/tables`);
  }

  return (
    <FormScreen title={<Wordmark />} leading="back">
      <EmptyState
        inline
        icon="ticket-outline"
        title={TITLE}
        message="To join, enter its code. If you were a member, your membership has ended."
      />
      <JoinCodeForm onJoined={handleJoined} />
      <Button
        label="See your conventions"
        variant="secondary"
        onPress={() => router.dismissTo('/conventions')}
      />
    </FormScreen>
  );
}
