import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { getRoomName } from '../../domain/rooms';
import { getTableEndAt, isTableActive } from '../../domain/tableState';
import { formatCountdown } from '../../domain/timeFormat';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter, useZoneLabel } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { useIsCompact } from '../ui/useIsCompact';

// A longer name would take more than two lines beside the time.
const MAX_INLINE_ROOM_NAME_LENGTH = 30;

function Fact({ icon, title, detail, detailLineCount, style }) {
  const { tw } = useTheme();
  return (
    <View accessible style={[tw`max-w-full flex-row items-center gap-2`, style]}>
      <Icon name={icon} tone="primary" />
      <View style={tw`shrink`}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" tone="muted" numberOfLines={detailLineCount}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

function describeHost(table, host, now) {
  if (table.hostId) return host && `Hosted by ${host.displayName}`;
  // A past table also has no host when its host has left the convention.
  return table.importId || isTableActive(table, now) ? 'Run by the organizers' : null;
}

export function TableFacts({ table }) {
  const { tw } = useTheme();
  const { rooms } = useConvention();
  const { formatStartDay, formatTimeRange } = useTimeFormatter();
  const zoneLabel = useZoneLabel();
  const now = useNow();
  const isCompact = useIsCompact();
  const hostText = describeHost(table, useMember(table.hostId), now);
  useChangeAnnouncement(table.hostId, hostText);

  const roomName = getRoomName(rooms, table.roomId) ?? 'Room deleted';
  const isRoomInline = !isCompact && roomName.length <= MAX_INLINE_ROOM_NAME_LENGTH;
  const timeDetails = [
    formatStartDay(table.startAt, now),
    isTableActive(table, now) && formatCountdown(table.startAt, now),
    zoneLabel,
  ];

  return (
    <Card style={tw`flex-row flex-wrap gap-3 px-3`}>
      <Fact
        icon="time-outline"
        title={formatTimeRange(table.startAt, getTableEndAt(table))}
        detail={timeDetails.filter(Boolean).join(' · ')}
      />
      {/* The host's name can be truncated here, because the player list shows it in full. */}
      <Fact
        icon="location-outline"
        title={roomName}
        detail={hostText}
        detailLineCount={isRoomInline ? 1 : undefined}
        style={isRoomInline ? tw`grow basis-40` : tw`w-full`}
      />
    </Card>
  );
}
