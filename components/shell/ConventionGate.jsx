import { ConventionContext } from '../../context/ConventionContext';
import { useConventionData } from '../../hooks/useConventionData';
import { useLastConventionRecord } from '../../hooks/useLastConvention';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Wordmark } from '../ui/Wordmark';
import { NotMemberScreen } from './NotMemberScreen';
import { ScheduleDownloader } from './ScheduleDownloader';

/** Renders `children` inside the convention's context once its member has its data. */
export function ConventionGate({ conventionId, children }) {
  const { convention, rooms, membership, status, retry } = useConventionData(conventionId);
  useLastConventionRecord(membership ? conventionId : null);

  if (status === 'not-member') return <NotMemberScreen conventionId={conventionId} />;
  if (status !== 'ready') {
    return (
      <Screen title={<Wordmark />}>
        <QueryState query={{ status, retry }} />
      </Screen>
    );
  }

  const isOrganizer = membership.role === 'organizer';
  return (
    <ConventionContext value={{ convention, rooms, membership, isOrganizer }}>
      <ScheduleDownloader />
      {children}
    </ConventionContext>
  );
}
