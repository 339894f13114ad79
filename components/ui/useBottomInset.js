import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;

const MIN_TAB_BAR_OFFSET = 12;

/** Returns the distance from the bottom of the window to the bottom of the tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, MIN_TAB_BAR_OFFSET);
}

/** Returns the height covered by the tab bar on a tab screen, and by the home bar elsewhere. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return isTabScreen ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom;
}
