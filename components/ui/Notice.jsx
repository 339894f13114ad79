import { View } from 'react-native';
import { STATUS_TONES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const TONE_ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** Renders nothing without a `title` or `message`. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'danger', title, message, icon, action, style }) {
  const { tw, colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { text, fill } = STATUS_TONES[tone];
  const announcement = [title, message].filter(Boolean).join('. ');
  useAnnouncement(announcement);

  if (!announcement) return null;
  return (
    <View
      style={[tw`flex-row gap-2.5 rounded-button p-3.5`, { backgroundColor: colors[fill] }, style]}
    >
      {!isLargeText && <Icon name={icon ?? TONE_ICONS[tone]} tone={text} />}
      <View style={tw`flex-1`}>
        <View accessible accessibilityRole="alert">
          {Boolean(title) && (
            <AppText variant="bodyStrong" tone={text}>
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText tone={text}>{message}</AppText>}
        </View>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={tw`-mb-2.5 min-h-11 min-w-11 justify-center self-start py-2.5`}
          >
            <AppText variant="bodyStrong" tone={text} style={tw`underline`}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
