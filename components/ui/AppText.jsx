import { Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-2xl tracking-[-0.5px]',
  title: 'font-extrabold text-xl tracking-[-0.3px]',
  heading: 'font-bold text-lg',
  body: 'font-medium text-base',
  bodyStrong: 'font-bold text-base',
  caption: 'font-medium text-sm',
  label: 'font-bold text-sm',
  small: 'font-medium text-xs',
  smallStrong: 'font-bold text-xs',
};

// Text that is already large grows less, as in both systems' own type scales.
const MAX_FONT_SCALES = { display: 1.35, title: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `tone` is the name of a colour token. */
export function AppText({ variant = 'body', tone = 'text', style, ...textProps }) {
  const { tw, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[tw.style(VARIANT_CLASSES[variant]), { color: colors[tone] }, style]}
      {...textProps}
    />
  );
}
