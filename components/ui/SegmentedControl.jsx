import { View } from 'react-native';
import { SHADOWS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. The track is shorter than the 44-point touch targets. */
export function SegmentedControl({ options, value, onChange }) {
  const { tw } = useTheme();
  return (
    <View accessibilityRole="radiogroup" style={tw`flex-row px-[3px]`}>
      <View style={tw`absolute inset-x-0 inset-y-[5px] rounded-full bg-subtle`} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`py-2`}
          >
            <View
              style={[
                tw.style('rounded-full px-3 py-[5px]', isSelected && 'bg-surface'),
                isSelected && SHADOWS.card,
              ]}
            >
              <AppText variant="label" tone={isSelected ? 'text' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
