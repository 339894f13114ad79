import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { usePhoneTimeSettings } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';

const MIN_SCALED_WINDOW_WIDTH = 300;

/** Shows `times` in a column beside `children` or, when the text is large, `rangeText` above them. */
export function TimelineRow({ times, rangeText, children }) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { uses24HourClock } = usePhoneTimeSettings();

  if (width / fontScale < MIN_SCALED_WINDOW_WIDTH) {
    return (
      <View style={tw`mb-2 gap-1`}>
        {rangeText && <AppText variant="bodyStrong">{rangeText}</AppText>}
        {children}
      </View>
    );
  }
  return (
    <View style={tw`mb-2 flex-row`}>
      <View style={[tw`pt-3`, { width: (uses24HourClock ? 56 : 78) * fontScale }]}>{times}</View>
      <View style={tw`flex-1`}>{children}</View>
    </View>
  );
}
