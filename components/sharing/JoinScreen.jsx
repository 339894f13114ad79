import { Redirect, useRouter } from 'expo-router';
import { normalizeJoinCode } from '../../domain/joinCode';
import { useConventionDetails } from '../../hooks/useConventionDetails';
import { useMemberships } from '../../hooks/useMemberships';
import { JoinCodeForm } from '../conventions/JoinCodeForm';
import { EmptyState } from '../ui/EmptyState';
import { FormScreen } from '../ui/FormScreen';

function getTablesPath(conventionId) {
  return `/conventions/${conventionId}/tables`;
}

function MemberRedirect({ conventionId, joinCode }) {
  const { data: convention } = useConventionDetails(conventionId);
  if (convention?.joinCode !== normalizeJoinCode(joinCode)) return null;
  return <Redirect href={getTablesPath(conventionId)} />;
}

/** Asks before joining, because joining shows the user's name to the members. */
export function JoinScreen({ joinCode }) {
  const router = useRouter();
  const memberships = useMemberships().data ?? [];
  return (
    <FormScreen title="Invitation">
      {memberships.map(({ conventionId }) => (
        <MemberRedirect key={conventionId} conventionId={conventionId} joinCode={joinCode} />
      ))}
      <EmptyState
        inline
        icon="ticket-outline"
        title="You’re invited"
        message="Join the convention to see its tables and take a seat. Its members will see your name."
      />
      <JoinCodeForm
        initialJoinCode={joinCode}
        onJoined={(conventionId) => router.replace(getTablesPath(conventionId))}
      />
    </FormScreen>
  );
}
