import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';

export function ScreenFooter({ children, onLayout }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[
        tw`gap-2 border-t border-border bg-surface px-4 pt-3`,
        { paddingBottom: insets.bottom + 12 },
      ]}
    >
      {children}
    </View>
  );
}
