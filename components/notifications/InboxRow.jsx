import { View } from 'react-native';
import { getNotificationPath } from '../../domain/links';
import { useNotificationText } from '../../hooks/useNotificationText';
import { useOpenPath } from '../../hooks/usePendingLink';
import { useTheme } from '../../hooks/useTheme';
import { usePhoneTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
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
      <NotificationIcon type={notification.type} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={4}>
          {body}
        </AppText>
      </View>
      <View style={tw`items-end gap-1.5 pt-0.5`}>
        <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
          {time}
        </AppText>
        {isNew && <Badge label="New" tone="success" />}
      </View>
    </Card>
  );
}
