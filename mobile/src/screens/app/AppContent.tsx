import type { ReactElement } from 'react';

import { ConfirmationProvider } from '../../context/ConfirmationContext';
import { useAppState } from '../../hooks/useAppState';
import { RootStack } from '../../navigation/RootStack';
import { SplashScreen } from './SplashScreen';
import { StorageFailureScreen } from './StorageFailureScreen';

/** Everything beneath the alert layer. */
export function AppContent({ isLoadingFonts }: { isLoadingFonts: boolean }): ReactElement {
  const storageStatus = useAppState((state) => state.storageStatus);
  if (isLoadingFonts || storageStatus === 'loading') return <SplashScreen />;
  return (
    <ConfirmationProvider>
      {storageStatus === 'failed' ? <StorageFailureScreen /> : <RootStack />}
    </ConfirmationProvider>
  );
}
