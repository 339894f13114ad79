import { useRouter } from 'expo-router';
import noop from 'lodash/noop';
import { getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { useCallable } from '../../hooks/useCallable';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function LeaveConventionSheet({ visible, onClose }) {
  const router = useRouter();
  const { convention, isOrganizer } = useConvention();
  const leaveConvention = useCallable('leaveConvention');
  const isLastOrganizer = isOrganizer && convention.organizerIds.length === 1;

  // The lost membership can unmount this sheet before the reply, which cancels `onSuccess`.
  function handleConfirm() {
    leaveConvention
      .mutateAsync({ conventionId: convention.id })
      .then(() => router.dismissTo('/conventions'), noop);
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Leave this convention?"
      subtitle={convention.name}
      message="Your seats go to other players, the tables you host are cancelled, and your posts are closed. You can join again with the code."
      confirmLabel="Leave convention"
      destructive
      disabledReason={isLastOrganizer ? getRefusalMessage('last-organizer') : null}
      pending={leaveConvention.isPending}
      error={leaveConvention.errorMessage}
      onConfirm={handleConfirm}
      onClose={onClose}
      onClosed={leaveConvention.reset}
    />
  );
}
