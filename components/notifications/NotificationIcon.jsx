import { View } from 'react-native';
import { STATUS_TONES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';

const DEFAULT_APPEARANCE = { icon: 'notifications', tone: 'info' };
const APPEARANCES = {
  promoted: { icon: 'checkmark-circle', tone: 'success' },
  'seated-by-host': { icon: 'checkmark-circle', tone: 'success' },
  'moved-to-reserve': { icon: 'hourglass', tone: 'warning' },
  removed: { icon: 'person-remove', tone: 'danger' },
  'table-changed': { icon: 'swap-horizontal', tone: 'warning' },
  'table-cancelled': { icon: 'close-circle', tone: 'danger' },
  'host-changed': { icon: 'people', tone: 'info' },
  'host-assigned': { icon: 'star', tone: 'info' },
  'post-table-opened': { icon: 'dice', tone: 'success' },
  'thread-message': { icon: 'chatbubble', tone: 'info' },
  'new-tables': { icon: 'dice', tone: 'success' },
  announcement: { icon: 'megaphone', tone: 'info' },
  'report-received': { icon: 'flag', tone: 'warning' },
  reminder: { icon: 'alarm', tone: 'success' },
};

export function NotificationIcon({ type }) {
  const { tw, colors } = useTheme();
  const { icon, tone } = APPEARANCES[type] ?? DEFAULT_APPEARANCE;
  const { text, fill } = STATUS_TONES[tone];
  return (
    <View
      style={[
        tw`h-11 w-11 items-center justify-center rounded-full`,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={22} tone={text} />
    </View>
  );
}
