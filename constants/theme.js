import { PALETTE } from './palette.mjs';

export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 2px rgba(17, 24, 39, 0.06)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)' },
};

export const COVER_GRADIENTS = [
  ['#7c3aed', '#4c1d95'],
  ['#ea580c', '#9a3412'],
  ['#0d9488', '#134e4a'],
  ['#2563eb', '#1e3a8a'],
  ['#db2777', '#831843'],
  ['#ca8a04', '#713f12'],
  ['#0891b2', '#164e63'],
  ['#dc2626', '#7f1d1d'],
];

/** Maps each status tone to the tokens of its text and its fill. */
export const STATUS_TONES = {
  neutral: { text: 'muted', fill: 'subtle' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  info: { text: 'info', fill: 'infoFill' },
};

function getClassName(tokenName) {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the twrnc configuration of `scheme`, in which `onPrimary` is named `on-primary`. */
export function createTailwindConfig(scheme) {
  const colorEntries = Object.entries(PALETTE[scheme]).map(([tokenName, color]) => [
    getClassName(tokenName),
    color,
  ]);
  return {
    theme: {
      colors: { ...Object.fromEntries(colorEntries), transparent: 'transparent' },
      fontFamily: FONT_FAMILIES,
      fontSize: {
        xs: ['12px', '16px'],
        sm: ['13px', '18px'],
        base: ['15px', '21px'],
        lg: ['16px', '22px'],
        xl: ['22px', '28px'],
        '2xl': ['28px', '35px'],
      },
      extend: { borderRadius: { sheet: '28px', card: '18px', button: '16px', cover: '12px' } },
    },
  };
}
