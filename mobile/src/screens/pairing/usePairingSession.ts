import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';
import { usePairingState } from '../../hooks/usePairingState';
import type { PairingStatus } from '../../runtime/state';

export type PairingView = Exclude<PairingStatus, 'idle'> | 'bluetooth_unsupported';

interface PairingSessionOptions {
  /** False shows an already paired device instead of searching for its replacement. */
  scansWhenPaired: boolean;
}

/** Scans while the screen is focused, and returns the view to show. */
export function usePairingSession({ scansWhenPaired }: PairingSessionOptions): PairingView {
  const { appStore, pairing, services } = useRuntime();
  const { status } = usePairingState();
  const isPaired = useAppState((state) => state.device !== null);
  const isUnsupported = useAppState((state) => state.bluetoothState === 'unsupported');

  useFocusEffect(
    useCallback(() => {
      // A dependency on isPaired would restart the session at the moment that pairing succeeds.
      if (scansWhenPaired || appStore.getState().device === null) pairing.startScan();
      return () => pairing.stopPairing();
    }, [appStore, pairing, scansWhenPaired]),
  );

  useEffect(() => {
    if (status === 'paired') services.haptics.playFeedback('success');
  }, [services, status]);

  if (isUnsupported) return 'bluetooth_unsupported';
  if (status !== 'idle') return status;
  return isPaired && !scansWhenPaired ? 'paired' : 'scanning';
}
