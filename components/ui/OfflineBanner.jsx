import { View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from './AppText';
import { Icon } from './Icon';

function formatUpdateTime(updatedAt, now, { formatDay, formatTime, formatDateTime }) {
  const isToday = formatDay(updatedAt, now) === formatDay(now, now);
  return isToday ? formatTime(updatedAt) : formatDateTime(updatedAt);
}

export function OfflineBanner() {
  const { tw } = useTheme();
  const { isOffline, lastUpdatedAt } = useConnection();
  const timeFormatter = useTimeFormatter();
  const now = useNow();

  if (!isOffline) return null;
  return (
    <View
      accessible
      accessibilityRole="alert"
      style={tw`flex-row flex-wrap items-center gap-x-2 rounded-cover bg-warning-fill px-3 py-2`}
    >
      <Icon name="cloud-offline" size={16} tone="warning" />
      <AppText variant="label" tone="warning">
        You’re offline.
      </AppText>
      {Boolean(lastUpdatedAt) && (
        <AppText variant="caption" tone="warning">
          Last updated {formatUpdateTime(lastUpdatedAt, now, timeFormatter)}
        </AppText>
      )}
    </View>
  );
}
