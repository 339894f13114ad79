import { PALETTE } from '../../constants/palette.mjs';
import { STATUS_TONES } from '../../constants/theme.js';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_FILL_PAIRS = [
  ...['background', 'surface'].flatMap((fill) =>
    ['text', 'muted', 'primary', 'success', 'warning', 'danger', 'info'].map((text) => [
      text,
      fill,
    ]),
  ),
  ...Object.values(STATUS_TONES).map(({ text, fill }) => [text, fill]),
  ['text', 'subtle'],
  ['text', 'successFill'],
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
  ['brandHighlight', 'brand'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];

/** Returns the relative luminance that WCAG 2 defines for `hexColor`. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both schemes define the same tokens', () => {
  expect(Object.keys(PALETTE.dark)).toEqual(Object.keys(PALETTE.light));
});

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  test.each(TEXT_ON_FILL_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, fill) => {
    const colors = PALETTE[scheme];

    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
