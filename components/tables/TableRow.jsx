import { useRouter } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { formatWeight } from '../../domain/games';
import { getTablePath } from '../../domain/links';
import { getRoomName } from '../../domain/rooms';
import { getTableEndAt, isTableActive } from '../../domain/tableState';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Cover } from '../ui/Cover';
import { Icon } from '../ui/Icon';
import { formatSeatCount, SeatMeter } from '../ui/SeatMeter';
import { useIsCompact } from '../ui/useIsCompact';
import { useIsLargeText } from '../ui/useIsLargeText';
import { formatWeekdayMarker } from './formatWeekdayMarker';
import { getTableBadge } from './tableBadges';

function Weight({ weight }) {
  const { tw } = useTheme();
  if (weight === null) return null;
  return (
    <View style={tw`flex-row items-center gap-1 pr-0.5 pt-0.5`}>
      <Icon name="barbell-outline" size={15} tone="muted" />
      <AppText variant="caption" tone="muted">
        {formatWeight(weight)}
      </AppText>
    </View>
  );
}

/**
 * `day` is the day that the list shows, or null; a table on another date is marked with its
 * weekday. Memoized because FlashList creates a new element for every visible row on each change.
 */
export const TableRow = memo(function TableRow({ table, day, role, position }) {
  const { tw } = useTheme();
  const router = useRouter();
  const { convention, rooms } = useConvention();
  const { formatTimeRange } = useTimeFormatter();
  const now = useNow();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();

  const { gameTitle, startAt, seats, seatedCount, reserveCount, weight } = table;
  const weekday = formatWeekdayMarker(startAt, day, convention.timezone);
  const timeRange = formatTimeRange(startAt, getTableEndAt(table));
  const timeText = `${weekday} ${timeRange}`.trim();
  const roomName = getRoomName(rooms, table.roomId);
  const reserveText = reserveCount > 0 ? `${reserveCount} in reserve` : null;
  const badge = getTableBadge({ table, now, role, position });
  const labelParts = [
    gameTitle,
    timeText,
    roomName,
    badge.label,
    formatSeatCount(seatedCount, seats),
    reserveText,
    weight !== null && `weight ${formatWeight(weight)}`,
  ];

  const timeAndRoom = (
    <AppText variant="caption" tone="muted" numberOfLines={isLargeText ? 3 : 2}>
      <AppText variant="label">{timeText}</AppText>
      {roomName && `${isLargeText ? '\n' : ' · '}${roomName}`}
    </AppText>
  );
  const seating = (
    <View style={tw`mt-0.5 flex-row flex-wrap items-center justify-between gap-1`}>
      <View
        style={tw.style(
          'shrink flex-row flex-wrap items-center',
          isLargeText ? 'gap-x-4' : 'gap-x-1',
        )}
      >
        <SeatMeter seatedCount={seatedCount} seats={seats} />
        {reserveText && (
          <AppText variant="caption" tone="muted">
            {isLargeText ? reserveText : `· ${reserveText}`}
          </AppText>
        )}
      </View>
      <Badge {...badge} />
    </View>
  );

  // As the space beside the cover shrinks, the lines move below it and take the card's width.
  return (
    <Card
      testID="table-row"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(getTablePath(convention.id, table.id))}
      style={tw`mb-2 gap-1 p-2.5`}
    >
      <View style={tw.style('flex-row items-center', isCompact ? 'gap-2' : 'gap-3')}>
        <Cover
          title={gameTitle}
          uri={table.thumbUrl}
          size={isCompact ? 44 : 68}
          style={!isTableActive(table, now) && tw`opacity-50`}
        />
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row items-start gap-2`}>
            <AppText
              variant="heading"
              numberOfLines={isLargeText ? 3 : 2}
              style={tw`min-w-0 flex-1`}
            >
              {gameTitle}
            </AppText>
            {!isLargeText && <Weight weight={weight} />}
          </View>
          {!isLargeText && timeAndRoom}
          {!isCompact && seating}
        </View>
      </View>
      {isLargeText && (
        <View style={tw`flex-row items-end justify-between gap-2`}>
          <View style={tw`shrink`}>{timeAndRoom}</View>
          <Weight weight={weight} />
        </View>
      )}
      {isCompact && seating}
    </Card>
  );
});
