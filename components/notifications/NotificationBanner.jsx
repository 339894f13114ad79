import { Fragment } from 'react';
import { Platform, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { SHADOWS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useIsLargeText } from '../ui/useIsLargeText';
import { NotificationIcon } from './NotificationIcon';

// At a larger scale the banner covers half of a small phone and truncates the time and room.
const MAX_FONT_SCALE = 1.4;

// iOS presents modal screens and sheets above every ordinary view.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;
const OVERLAY_PROPS = Platform.select({
  ios: { unstable_accessibilityContainerViewIsModal: false },
});

export function NotificationBanner({ notification, onOpen, onDismiss }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const { title, body, data } = notification;
  useAnnouncement(`${title}. ${body}`);

  return (
    <Overlay {...OVERLAY_PROPS}>
      <Animated.View
        entering={FadeInUp.duration(200)}
        style={[
          tw`absolute inset-x-3 flex-row items-center rounded-card border border-primary bg-surface`,
          SHADOWS.floating,
          { top: insets.top + 8 },
        ]}
      >
        <Touchable onPress={onOpen} style={tw`flex-1 flex-row items-center gap-3 py-3 pl-3`}>
          {!isLargeText && <NotificationIcon type={data.type} />}
          <View style={tw`flex-1`}>
            <AppText
              variant="bodyStrong"
              numberOfLines={isLargeText ? 3 : 2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            <AppText
              variant="caption"
              tone="muted"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {body}
            </AppText>
          </View>
        </Touchable>
        <IconButton variant="plain" icon="close" size={20} label="Dismiss" onPress={onDismiss} />
      </Animated.View>
    </Overlay>
  );
}
