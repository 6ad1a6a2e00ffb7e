import { useContext, type ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

/** Measures the safe area, unless the entry point already provides insets. */
export function SafeAreaRoot({ children }: { children: ReactNode }): ReactNode {
  if (useContext(SafeAreaInsetsContext)) return children;
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
