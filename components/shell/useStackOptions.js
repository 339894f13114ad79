import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';

/** Returns the `screenOptions` of every stack. Screens draw their own headers. */
export function useStackOptions() {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    contentStyle: tw`bg-background`,
    animation: isMotionReduced ? 'none' : 'default',
  };
}
