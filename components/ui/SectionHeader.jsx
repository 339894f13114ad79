import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function SectionHeader({ title, detail, action, style }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`flex-row items-center gap-2 pt-2`, style]}>
      <View style={tw`h-4.5 w-1 rounded-full bg-primary`} />
      <AppText accessibilityRole="header" variant="heading" numberOfLines={2} style={tw`flex-1`}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" tone="muted" style={tw`max-w-2/3 text-right`}>
          {detail}
        </AppText>
      )}
      {action}
    </View>
  );
}
