import { View } from 'react-native';
import { getNotificationPath } from '../../domain/links';
import { useNotificationText } from '../../hooks/useNotificationText';
import { useOpenPath } from '../../hooks/usePendingLink';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { useIsLargeText } from '../ui/useIsLargeText';
import { NotificationIcon } from './NotificationIcon';

export function InboxRow({ notification, isNew }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const openPath = useOpenPath();
  const { title, body } = useNotificationText(notification);
  const time = useTimeFormatter().formatTime(notification.sentAt);
  const timeLabel = (
    <AppText variant="small" tone="muted" style={tw`pt-0.5`}>
      {time}
    </AppText>
  );

  return (
    <Card
      accessibilityLabel={`${isNew ? 'New. ' : ''}${title}. ${body}. Received ${time}`}
      onPress={() => openPath(getNotificationPath(notification))}
      style={tw.style(
        'mb-2.5',
        isLargeText ? 'gap-1' : 'flex-row gap-3',
        isNew && 'border-primary',
      )}
    >
      <View style={tw`flex-row items-start justify-between`}>
        <NotificationIcon type={notification.type} />
        {isNew && (
          <View
            style={tw`absolute -left-0.5 -top-0.5 h-4 w-4 rounded-full border-2 border-surface bg-primary`}
          />
        )}
        {isLargeText && timeLabel}
      </View>
      <View style={tw.style('gap-0.5', !isLargeText && 'flex-1')}>
        <View style={tw`flex-row items-start gap-2`}>
          <AppText variant="bodyStrong" style={tw`flex-1`}>
            {title}
          </AppText>
          {!isLargeText && timeLabel}
        </View>
        <AppText variant="caption" tone="muted" numberOfLines={4}>
          {body}
        </AppText>
      </View>
    </Card>
  );
}
