import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

/** `progress` runs from 0 to 1. Nothing renders while it is null. */
export function ProgressBar({ label, progress }) {
  const { tw } = useTheme();
  if (progress === null) return null;

  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max: 100, now: percent }}
      style={tw`gap-1.5`}
    >
      <AppText variant="label" tone="muted">
        {label} · {percent}%
      </AppText>
      <View style={tw`h-2 overflow-hidden rounded-full bg-border`}>
        <View style={[tw`h-2 min-w-2 rounded-full bg-primary`, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}
