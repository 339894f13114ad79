import { Children } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useIsCompact } from './useIsCompact';

/** Places fields side by side, or in a column when the window is narrow for the text size. */
export function FieldRow({ children }) {
  const { tw } = useTheme();
  const isRow = !useIsCompact();
  return (
    <View style={isRow ? tw`flex-row gap-2.5` : tw`gap-4`}>
      {Children.map(children, (child) => child && <View style={isRow && tw`flex-1`}>{child}</View>)}
    </View>
  );
}
