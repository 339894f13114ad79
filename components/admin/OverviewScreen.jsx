import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { listGamesByReserve, listSeatsPerHour, listUncancelledTables } from '../../domain/overview';
import { formatCount } from '../../domain/text';
import { getNearestConventionDay, listConventionDays, toDateMoment } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useTables } from '../../hooks/useTables';
import { useTheme } from '../../hooks/useTheme';
import { useZoneLabel } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Cover } from '../ui/Cover';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { useIsLargeText } from '../ui/useIsLargeText';
import { FreeSeatsChart } from './FreeSeatsChart';
import { OverviewSkeleton } from './OverviewSkeleton';
import { OverviewTotals } from './OverviewTotals';

const MAX_GAME_COUNT = 5;

function FreeSeatsSection({ tables }) {
  const { tw } = useTheme();
  const { convention } = useConvention();
  const now = useNow();
  const zoneLabel = useZoneLabel();
  const [selectedDay, setSelectedDay] = useState(() => getNearestConventionDay(convention, now));
  const hours = listSeatsPerHour(tables, selectedDay, convention.timezone);
  return (
    <>
      <SectionHeader title="Free seats per hour" detail={zoneLabel} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={tw`-mx-4 -my-1 grow-0`}
        contentContainerStyle={tw`gap-1.5 px-4`}
      >
        {listConventionDays(convention).map((day) => (
          <Chip
            key={day}
            label={toDateMoment(day).format('ddd D')}
            selected={day === selectedDay}
            onPress={() => setSelectedDay(day)}
          />
        ))}
      </ScrollView>
      <Card>
        {hours.length > 0 ? (
          <FreeSeatsChart hours={hours} />
        ) : (
          <AppText tone="muted">No tables on this day yet.</AppText>
        )}
      </Card>
    </>
  );
}

function ReserveSection({ tables }) {
  const isLargeText = useIsLargeText();
  const games = listGamesByReserve(tables, MAX_GAME_COUNT);
  return (
    <>
      <SectionHeader title="Longest reserve lists" />
      <Card padded={games.length === 0}>
        {games.length === 0 && <AppText tone="muted">Nobody is in reserve.</AppText>}
        {games.map((game, gameIndex) => (
          <ListRow
            key={game.key}
            accessible
            title={game.gameTitle}
            subtitle={`${game.reserveCount} in reserve at ${formatCount(game.tableCount, 'table')}`}
            leading={!isLargeText && <Cover title={game.gameTitle} uri={game.thumbUrl} size={44} />}
            divider={gameIndex > 0}
          />
        ))}
      </Card>
    </>
  );
}

function EmptyProgrammeState() {
  const router = useRouter();
  const { convention } = useConvention();
  return (
    <EmptyState
      inline
      icon="stats-chart-outline"
      title="No tables yet"
      message="Free seats and reserve lists appear here once there are tables."
      action={{
        label: 'Import a programme',
        onPress: () => router.push(`/conventions/${convention.id}/admin/import`),
      }}
    />
  );
}

export function OverviewScreen() {
  const { convention } = useConvention();
  const { tablesById, isPartial, status, retry } = useTables();
  const tables = listUncancelledTables(tablesById);
  return (
    <Screen scroll title="Overview" subtitle={convention.name}>
      <QueryState inline query={{ status, retry }} skeleton={<OverviewSkeleton />}>
        {isPartial && (
          <Notice
            tone="warning"
            message="Some tables aren’t downloaded yet, so these figures are incomplete."
          />
        )}
        <OverviewTotals tables={tables} />
        {tables.length === 0 && !isPartial ? (
          <EmptyProgrammeState />
        ) : (
          <>
            <FreeSeatsSection tables={tables} />
            <ReserveSection tables={tables} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
