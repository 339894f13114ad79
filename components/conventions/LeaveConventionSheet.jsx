import { useRouter } from 'expo-router';
import { getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { useConventionExit } from '../../hooks/useConventionExit';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function LeaveConventionSheet({ visible, onClose }) {
  const router = useRouter();
  const { convention, isOrganizer } = useConvention();
  const call = useConventionExit('leaveConvention');
  const isLastOrganizer = isOrganizer && convention.organizerIds.length === 1;

  function openMembers() {
    onClose();
    router.push(`/conventions/${convention.id}/admin/members`);
  }

  if (isLastOrganizer) {
    return (
      <ConfirmSheet
        visible={visible}
        title="You’re the only organizer"
        subtitle={convention.name}
        message={getRefusalMessage('last-organizer')}
        confirmLabel="Choose a member"
        onConfirm={openMembers}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      visible={visible}
      title="Leave this convention?"
      subtitle={convention.name}
      message="Your seats go to other players, the tables you host are cancelled, and your posts are closed. You can join again with the code."
      confirmLabel="Leave convention"
      destructive
      pending={call.isPending}
      error={call.errorMessage}
      onConfirm={() => call.exitConvention()}
      onClose={onClose}
      onClosed={call.reset}
    />
  );
}
