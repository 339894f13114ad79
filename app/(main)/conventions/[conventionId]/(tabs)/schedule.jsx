import { useRouter } from 'expo-router';
import { ConventionTabScreen } from '../../../../../components/conventions/ConventionTabScreen';
import { ScheduleList } from '../../../../../components/schedule/ScheduleList';
import { ScheduleSkeleton } from '../../../../../components/schedule/ScheduleSkeleton';
import { EmptyState } from '../../../../../components/ui/EmptyState';
import { QueryState } from '../../../../../components/ui/QueryState';
import { useConvention } from '../../../../../context/ConventionContext';
import { formatCount } from '../../../../../domain/text';
import { useSchedule } from '../../../../../hooks/useSchedule';

export default function ScheduleScreen() {
  const router = useRouter();
  const { convention } = useConvention();
  const { entries, status, retry } = useSchedule();
  const gameCount = entries.filter(({ table }) => table.status !== 'cancelled').length;

  return (
    <ConventionTabScreen
      title="My Schedule"
      subtitle={
        status === 'ready' && gameCount > 0
          ? `${formatCount(gameCount, 'game')} at ${convention.name}`
          : convention.name
      }
    >
      <QueryState query={{ status, retry }} skeleton={<ScheduleSkeleton />}>
        {entries.length > 0 ? (
          <ScheduleList entries={entries} />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title="Your schedule is free"
            message="No games yet — browse tables."
            action={{
              label: 'Browse tables',
              onPress: () => router.navigate(`/conventions/${convention.id}/tables`),
            }}
          />
        )}
      </QueryState>
    </ConventionTabScreen>
  );
}
