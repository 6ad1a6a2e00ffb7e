import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ConfirmationProvider } from '../../context/ConfirmationContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppState } from '../../hooks/useAppState';
import { RootStack } from '../../navigation/RootStack';
import { SplashScreen } from './SplashScreen';
import { StorageFailureScreen } from './StorageFailureScreen';

/** Everything beneath the alert layer. */
export function AppContent({ isLoadingFonts }: { isLoadingFonts: boolean }): ReactElement {
  const { isDark } = useTheme();
  const storageStatus = useAppState((state) => state.storageStatus);
  if (isLoadingFonts || storageStatus === 'loading') return <SplashScreen />;
  return (
    <ConfirmationProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {storageStatus === 'failed' ? <StorageFailureScreen /> : <RootStack />}
    </ConfirmationProvider>
  );
}
