import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { MaxFontScaleContext } from './AppText';

// These limits leave the content room beside a long refusal in large text.
const MAX_FONT_SCALE = 1.4;
const MAX_WINDOW_FRACTION = 0.55;

export function ScreenFooter({ children, onLayout }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View
      onLayout={onLayout}
      style={[tw`border-t border-border bg-surface`, { paddingBottom: insets.bottom + 12 }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: height * MAX_WINDOW_FRACTION }}
        contentContainerStyle={tw`gap-2 px-4 pt-3`}
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </ScrollView>
    </View>
  );
}
