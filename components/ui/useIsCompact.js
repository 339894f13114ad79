import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Returns true when the window is narrow for the user's text size. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
