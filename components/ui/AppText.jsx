import { createContext, use } from 'react';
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
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.35, title: 1.6 };

export const DEFAULT_MAX_FONT_SCALE = 2;

/** The largest font scale of the text inside. A bar that does not scroll away lowers it. */
export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

/** `tone` is the name of a colour token. */
export function AppText({ variant = 'body', tone = 'text', style, ...textProps }) {
  const { tw, colors } = useTheme();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_FONT_SCALE_BY_VARIANT[variant] ?? Infinity,
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[tw.style(VARIANT_CLASSES[variant]), { color: colors[tone] }, style]}
      {...textProps}
    />
  );
}
