import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from '../context/ThemeContext';

/** The status bar that was mounted last takes effect. */
export function ThemedStatusBar(): ReactElement {
  const { isDark } = useTheme();
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
