import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { useIsLargeText } from './useIsLargeText';

/** With large text, a `detail` that does not fit beside the title moves under it. */
export function SectionHeader({ title, detail, style }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        tw.style('flex-row items-center justify-between gap-x-2 pt-2', isLargeText && 'flex-wrap'),
        style,
      ]}
    >
      <View style={tw`max-w-full shrink flex-row items-center gap-2`}>
        <View style={tw`h-4.5 w-1 rounded-full bg-primary`} />
        <AppText accessibilityRole="header" variant="heading" numberOfLines={2} style={tw`shrink`}>
          {title}
        </AppText>
      </View>
      {Boolean(detail) && (
        <AppText
          variant="caption"
          tone="muted"
          style={!isLargeText && tw`max-w-2/3 shrink-0 text-right`}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
}
