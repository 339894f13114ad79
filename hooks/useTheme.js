import { useColorScheme } from 'react-native';
import { create } from 'twrnc';
import { PALETTE } from '../constants/palette.mjs';
import { createTailwindConfig } from '../constants/theme';

function createTheme(scheme) {
  return { tw: create(createTailwindConfig(scheme)), colors: PALETTE[scheme], scheme };
}

// One twrnc instance per scheme: a new `tw` identity invalidates memoized styles.
const LIGHT_THEME = createTheme('light');
const DARK_THEME = createTheme('dark');

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
