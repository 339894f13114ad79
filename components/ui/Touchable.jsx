import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

/** A Pressable with the button role and visible press feedback. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
