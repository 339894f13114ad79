import { useRouter } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { AppText, MaxFontScaleContext } from './AppText';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

// The header does not scroll, so its text scales less than the content's.
const MAX_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onBack,
  actions,
  headerContent,
}) {
  const { tw } = useTheme();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isCrowded = Boolean(actions) && width < MIN_WIDTH_FOR_LARGE_TITLE;

  function handleBack() {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={[tw`gap-3 px-4 pb-4`, { paddingTop: insets.top + 8 }]}>
        <View style={tw`min-h-11 flex-row items-center gap-2`}>
          {leading !== 'none' && (
            <IconButton {...LEADING_BUTTONS[leading]} onPress={onBack ?? handleBack} />
          )}
          <View style={tw`flex-1`}>
            {typeof title === 'string' ? (
              <AppText
                accessibilityRole="header"
                variant={isCrowded ? 'heading' : 'title'}
                tone="onBrand"
                numberOfLines={isCrowded ? 2 : 1}
                adjustsFontSizeToFit
                minimumFontScale={0.75}
              >
                {title}
              </AppText>
            ) : (
              title
            )}
            {Boolean(subtitle) && (
              <AppText
                variant={isCrowded ? 'small' : 'caption'}
                tone="onBrandMuted"
                numberOfLines={1}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {headerContent}
        <OfflineBanner />
      </View>
    </MaxFontScaleContext>
  );
}
