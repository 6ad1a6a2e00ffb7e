import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppState } from '../hooks/useAppState';
import { PALETTES, type Palette } from '../theme/palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  areFontsLoaded: boolean;
}

interface ThemeProviderProps {
  areFontsLoaded: boolean;
  children: ReactNode;
}

function createTheme(isDark: boolean, areFontsLoaded: boolean): Theme {
  return { colors: isDark ? PALETTES.dark : PALETTES.light, isDark, areFontsLoaded };
}

const ThemeContext = createContext(createTheme(false, false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ areFontsLoaded, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useAppState((state) => state.preferences.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(() => createTheme(isDark, areFontsLoaded), [isDark, areFontsLoaded]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Renders its children in the dark scheme, whatever the driver's preference. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { areFontsLoaded } = useTheme();
  const theme = useMemo(() => createTheme(true, areFontsLoaded), [areFontsLoaded]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
