import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { shortenTitle } from '../../domain/games';
import { getTablePath } from '../../domain/links';
import { getRoomName } from '../../domain/rooms';
import { getTableEndAt } from '../../domain/tableState';
import { formatCountdown } from '../../domain/timeFormat';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useIsLargeText';

function formatLeadText(table, now, { formatStartDay, formatTime }) {
  if (now >= table.startAt) return `Playing now, until ${formatTime(getTableEndAt(table))}`;
  const countdown = formatCountdown(table.startAt, now);
  if (countdown) return `Next up, ${countdown}`;
  return `Next up · ${formatStartDay(table.startAt, now)}, ${formatTime(table.startAt)}`;
}

export function NextUpCard({ table }) {
  const { tw } = useTheme();
  const router = useRouter();
  const { convention, rooms } = useConvention();
  const timeFormatter = useTimeFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const roomName = getRoomName(rooms, table.roomId);

  return (
    <Touchable
      onPress={() => router.push(getTablePath(convention.id, table.id))}
      style={tw`mb-1 flex-row items-center gap-3 rounded-card bg-success-fill p-3.5`}
    >
      {!isLargeText && <Icon name="alarm" size={26} tone="success" />}
      <View style={tw`flex-1`}>
        <AppText variant="caption" tone="success">
          {formatLeadText(table, now, timeFormatter)}
        </AppText>
        <AppText variant="heading" tone="success" numberOfLines={isLargeText ? 4 : 2}>
          {[shortenTitle(table.gameTitle), roomName]
            .filter(Boolean)
            .join(isLargeText ? '\n' : ' · ')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="success" />
    </Touchable>
  );
}
