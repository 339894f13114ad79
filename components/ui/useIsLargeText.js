import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 260;

/** Returns true when the user's text size leaves a line room for only one or two words. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
