import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };
const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
