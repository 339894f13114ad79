import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { usePhoneTimeSettings } from '../../hooks/useTimeFormatter';

const MIN_SCALED_WINDOW_WIDTH = 300;

/** Lays out `times` in a column beside `children`, or above them when the text is large. */
export function TimelineRow({ times, children }) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { uses24HourClock } = usePhoneTimeSettings();

  if (width / fontScale < MIN_SCALED_WINDOW_WIDTH) {
    return (
      <View style={tw`mb-2 gap-1`}>
        {times && <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>{times}</View>}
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
