import * as Location from 'expo-location';

import type { BluetoothState } from '../../domain/device';
import type { BleTransport } from '../../interfaces/BleTransport';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';
import { observeForeground } from '../foreground';

/**
 * Reports `unauthorized` without the Bluetooth permission, as iOS does. The library reports `on`,
 * and cancelling the connection attempt that follows throws natively, which kills the process.
 */
export function addPermissionState(
  transport: BleTransport,
  isPermitted: () => boolean,
): BleTransport {
  return {
    ...transport,
    observeState(listener) {
      let radioState: BluetoothState = 'unknown';
      const reportState = (): void =>
        listener(radioState === 'on' && !isPermitted() ? 'unauthorized' : radioState);
      const stopObservingRadio = transport.observeState((state) => {
        radioState = state;
        reportState();
      });
      // A grant ends with a return to the foreground, and a revocation restarts the process.
      const stopObservingForeground = observeForeground(reportState);
      return () => {
        stopObservingRadio();
        stopObservingForeground();
      };
    },
  };
}

async function requestLocationAccess(): Promise<void> {
  const { granted, status } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error(`location permission must be granted to scan, got ${status}`);
  if (!(await Location.hasServicesEnabledAsync())) await Location.enableNetworkProviderAsync();
}

/** Below Android 12 a scan fails unless location is both permitted and turned on. */
export function addLocationPrompts(transport: BleTransport): BleTransport {
  return {
    ...transport,
    startScan(onDevice, onError) {
      let isStopped = false;
      let stopScan: Unsubscribe | undefined;
      requestLocationAccess()
        .then(() => {
          if (!isStopped) stopScan = transport.startScan(onDevice, onError);
        })
        .catch((error: unknown) => {
          if (!isStopped) onError(error);
        });
      return () => {
        isStopped = true;
        stopScan?.();
      };
    },
  };
}
