import { Children } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useIsCompact } from './useIsCompact';

// At 390 points, this fits the longest date, "Wed 30 September", on one line.
const WIDE_FIELD_FLEX = 1.4;

/** Places fields side by side, or in a column when the window is narrow for the text size. */
export function FieldRow({ hasWideFirstField = false, children }) {
  const { tw } = useTheme();
  const isRow = !useIsCompact();
  return (
    <View style={isRow ? tw`flex-row gap-2.5` : tw`gap-4`}>
      {Children.map(children, (child, index) => {
        const flex = hasWideFirstField && index === 0 ? WIDE_FIELD_FLEX : 1;
        return child && <View style={isRow && { flex }}>{child}</View>;
      })}
    </View>
  );
}
