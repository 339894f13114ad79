import { AppText } from './AppText';

const LARGE_STYLE = { fontSize: 40, lineHeight: 50, letterSpacing: -1.2 };

/** The logo, for use on the brand colour. */
export function Wordmark({ large = false }) {
  const textProps = { variant: 'title', allowFontScaling: false, style: large && LARGE_STYLE };
  return (
    <AppText accessibilityRole="header" tone="onBrand" {...textProps}>
      Table
      <AppText tone="brandHighlight" {...textProps}>
        call
      </AppText>
    </AppText>
  );
}
