import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

const MIN_SCALED_WINDOW_WIDTH = 340;

/** Places fields side by side, or in a column when the window is narrow for the text size. */
export function FieldRow({ children }) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_SCALED_WINDOW_WIDTH;
  return (
    <View style={isRow ? tw`flex-row gap-2.5` : tw`gap-4`}>
      {Children.map(children, (child) => child && <View style={isRow && tw`flex-1`}>{child}</View>)}
    </View>
  );
}
