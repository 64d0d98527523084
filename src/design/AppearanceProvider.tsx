import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from './useTheme';
import { classifyWindow, WindowClassContext } from './useWindowClass';

/** Subscribes to the colour scheme and window size once, instead of once per text and icon. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { width, height, fontScale } = useWindowDimensions();
  const windowClass = useMemo(
    () => classifyWindow(width, height, fontScale),
    [fontScale, height, width]
  );
  return (
    <ThemeContext value={theme}>
      <WindowClassContext value={windowClass}>{children}</WindowClassContext>
    </ThemeContext>
  );
}
