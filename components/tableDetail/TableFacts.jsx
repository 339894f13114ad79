import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { getRoomName } from '../../domain/rooms';
import { getTableEndAt, isTableActive } from '../../domain/tableState';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { formatDuration } from '../../domain/timeFormat';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter, useZoneLabel } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const COUNTDOWN_WINDOW_MS = 3 * HOUR_MS;

function Fact({ icon, title, details }) {
  const { tw } = useTheme();
  return (
    <View accessible style={tw`max-w-full grow flex-row items-center gap-2`}>
      <Icon name={icon} size={22} tone="primary" />
      <View style={tw`shrink`}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

/** Returns "in 40 min" for a start that is near, otherwise null. */
function formatCountdown(table, now) {
  const remainingMs = table.startAt - now;
  const isNear = isTableActive(table, now) && remainingMs > 0 && remainingMs <= COUNTDOWN_WINDOW_MS;
  return isNear ? `in ${formatDuration(remainingMs / MINUTE_MS)}` : null;
}

function describeHost(table, host, now) {
  if (table.hostId) return host && `Hosted by ${host.displayName}`;
  // A past table also has no host when its host has left the convention.
  return table.importId || isTableActive(table, now) ? 'Run by the organizers' : null;
}

export function TableFacts({ table }) {
  const { tw } = useTheme();
  const { rooms } = useConvention();
  const { formatDay, formatTimeRange } = useTimeFormatter();
  const zoneLabel = useZoneLabel();
  const now = useNow();
  const host = useMember(table.hostId);

  return (
    <>
      <Card style={tw`flex-row flex-wrap gap-3`}>
        <Fact
          icon="time-outline"
          title={formatTimeRange(table.startAt, getTableEndAt(table))}
          details={[formatDay(table.startAt, now), formatCountdown(table, now), zoneLabel]}
        />
        <Fact
          icon="location-outline"
          title={getRoomName(rooms, table.roomId) ?? 'Room removed'}
          details={[describeHost(table, host, now)]}
        />
      </Card>
      {table.note && (
        <Card>
          <AppText selectable>{`“${table.note}”`}</AppText>
        </Card>
      )}
    </>
  );
}
