import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { getTablePath } from '../../domain/links';
import { getRoomName } from '../../domain/rooms';
import { getTableEndAt, isTableActive } from '../../domain/tableState';
import { getConventionDay } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { formatWeekdayMarker } from '../tables/formatWeekdayMarker';
import { getRoleBadge, getTableBadge } from '../tables/tableBadges';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Cover } from '../ui/Cover';
import { useIsCompact } from '../ui/useIsCompact';
import { TimelineRow } from './TimelineRow';

const SEATED_BADGE = { label: 'Seated', tone: 'success' };
const OVERLAP_BADGE = { label: 'Overlap', tone: 'danger', icon: 'warning' };

function listBadges({ table, role, position, hasOverlap }, now) {
  if (!isTableActive(table, now)) return [getTableBadge({ table, now })];
  const roleBadge = role === 'seated' ? SEATED_BADGE : getRoleBadge(role, position);
  return hasOverlap ? [roleBadge, OVERLAP_BADGE] : [roleBadge];
}

export function ScheduleEntryRow({ entry }) {
  const { tw } = useTheme();
  const router = useRouter();
  const { convention, rooms } = useConvention();
  const { formatTime, formatTimeRange, formatDateOffset } = useTimeFormatter();
  const now = useNow();
  const isCompact = useIsCompact();

  const { table } = entry;
  const { gameTitle, startAt } = table;
  const endAt = getTableEndAt(table);
  const day = getConventionDay(startAt, convention.timezone);
  const weekday = formatWeekdayMarker(startAt, day, convention.timezone);
  const dateMarker = weekday || formatDateOffset(startAt, endAt);
  const roomName = getRoomName(rooms, table.roomId);
  const badges = listBadges(entry, now);
  const rangeText = `${weekday} ${formatTimeRange(startAt, endAt)}`.trim();
  const labelParts = [gameTitle, rangeText, roomName, ...badges.map((badge) => badge.label)];

  return (
    <TimelineRow
      rangeText={rangeText}
      times={
        <>
          <AppText variant="bodyStrong">{formatTime(startAt)}</AppText>
          <AppText variant="caption" tone="muted">
            {formatTime(endAt)}
          </AppText>
          {dateMarker !== '' && (
            <AppText variant="smallStrong" tone="muted">
              {dateMarker}
            </AppText>
          )}
        </>
      }
    >
      <Card
        testID="schedule-entry"
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.push(getTablePath(convention.id, table.id))}
        style={tw.style('flex-row p-2.5', isCompact ? 'items-start gap-2' : 'items-center gap-3')}
      >
        <Cover
          title={gameTitle}
          uri={table.thumbUrl}
          size={isCompact ? 44 : 58}
          style={!isTableActive(table, now) && tw`opacity-50`}
        />
        <View style={tw`flex-1`}>
          <AppText
            variant="heading"
            numberOfLines={2}
            style={table.status === 'cancelled' && tw`text-muted line-through`}
          >
            {gameTitle}
          </AppText>
          {roomName && (
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {roomName}
            </AppText>
          )}
          <View style={tw`mt-1 flex-row flex-wrap gap-1`}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
      </Card>
    </TimelineRow>
  );
}
