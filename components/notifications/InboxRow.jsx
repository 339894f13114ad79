import { View } from 'react-native';
import { getNotificationPath } from '../../domain/links';
import { useNotificationText } from '../../hooks/useNotificationText';
import { useOpenPath } from '../../hooks/usePendingLink';
import { useTheme } from '../../hooks/useTheme';
import { usePhoneTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { NotificationIcon } from './NotificationIcon';

export function InboxRow({ notification, isNew }) {
  const { tw } = useTheme();
  const openPath = useOpenPath();
  const { title, body } = useNotificationText(notification);
  const time = usePhoneTimeFormatter().formatTime(notification.sentAt);

  return (
    <Card
      accessibilityLabel={`${isNew ? 'New. ' : ''}${title}. ${body}. Received ${time}`}
      onPress={() => openPath(getNotificationPath(notification))}
      style={tw.style('mb-2.5 flex-row gap-3', isNew && 'border-primary')}
    >
      <View>
        <NotificationIcon type={notification.type} />
        {isNew && (
          <View
            style={tw`absolute -left-0.5 -top-0.5 h-4 w-4 rounded-full border-2 border-surface bg-primary`}
          />
        )}
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-start gap-2`}>
          <AppText variant="bodyStrong" style={tw`flex-1`}>
            {title}
          </AppText>
          <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.3} style={tw`pt-0.5`}>
            {time}
          </AppText>
        </View>
        <AppText variant="caption" tone="muted" numberOfLines={4}>
          {body}
        </AppText>
      </View>
    </Card>
  );
}
