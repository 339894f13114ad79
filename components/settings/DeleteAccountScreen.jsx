import { useState } from 'react';
import { getErrorMessage } from '../../constants/refusals';
import { DELETION_CONSEQUENCES } from '../../domain/policies';
import { useConnection } from '../../hooks/useConnection';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useMemberships } from '../../hooks/useMemberships';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { SwitchField } from '../ui/SwitchField';
import { SuccessorCard } from './SuccessorCard';

function getDisabledReason(isOffline, memberships) {
  if (isOffline) return 'Connect to delete your account.';
  return memberships.status === 'ready' ? null : 'Your conventions need to load first.';
}

function getDeletionErrorMessage(error) {
  if (error.reason === 'member-not-found') {
    return 'The person you chose to take over has left the convention. Choose someone else.';
  }
  return error.reason === 'offline'
    ? getErrorMessage(error)
    : 'Something interrupted the deletion, and it may have started. Try again to finish it.';
}

export function DeleteAccountScreen() {
  const { isOffline } = useConnection();
  const memberships = useMemberships();
  const deletion = useDeleteAccount();
  const [eraseMessages, setEraseMessages] = useState(false);
  const [successorsByConventionId, setSuccessorsByConventionId] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);
  const organizerMemberships = memberships.data?.filter(({ role }) => role === 'organizer') ?? [];

  function handleSelectSuccessor(successor) {
    setSuccessorsByConventionId({
      ...successorsByConventionId,
      [successor.conventionId]: successor,
    });
  }

  function handleConfirm() {
    // An interrupted deletion has already ended some memberships, and with them the right to choose.
    const successors = organizerMemberships.flatMap(
      ({ conventionId }) => successorsByConventionId[conventionId] ?? [],
    );
    deletion.mutate({ eraseMessages, successors });
  }

  function handleClose() {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <Screen
      title="Delete account"
      scroll
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabledReason={getDisabledReason(isOffline, memberships)}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <QueryState query={memberships} inline skeleton={<SkeletonList rowCount={1} imageSize={0} />}>
        {organizerMemberships.map((membership) => (
          <SuccessorCard
            key={membership.id}
            membership={membership}
            successor={successorsByConventionId[membership.conventionId]}
            onSelect={handleSelectSuccessor}
          />
        ))}
      </QueryState>

      <SectionHeader title="What happens" />
      <Card padded={false}>
        {DELETION_CONSEQUENCES.map(({ icon, title, text }, index) => (
          <ListRow key={title} icon={icon} title={title} subtitle={text} divider={index > 0} />
        ))}
      </Card>

      <ConfirmSheet
        visible={isConfirming}
        title="Delete your account?"
        message="This can’t be undone."
        confirmLabel="Delete for good"
        cancelLabel={deletion.isError ? 'Close' : 'Keep my account'}
        destructive
        pending={deletion.isPending}
        error={deletion.error && getDeletionErrorMessage(deletion.error)}
        onConfirm={handleConfirm}
        onClose={handleClose}
      >
        <SwitchField
          label="Erase my messages too"
          hint="Removes their text from every chat."
          value={eraseMessages}
          disabled={deletion.isPending}
          onChange={setEraseMessages}
        />
      </ConfirmSheet>
    </Screen>
  );
}
