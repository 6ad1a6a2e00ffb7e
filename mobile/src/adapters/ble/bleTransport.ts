import { BleManager, ScanMode, type Device, type State } from 'react-native-ble-plx';

import type { BluetoothState, DiscoveredDevice } from '../../domain/device';
import type { BleTransport } from '../../interfaces/BleTransport';
import type { Clock } from '../../interfaces/Clock';
import type { Logger } from '../../interfaces/Logger';
import { waitAtMost } from '../clock';
import { GattConnection } from './GattConnection';
import { DEVICE_SERVICE_UUID } from './uuids';

const DISCONNECT_TIMEOUT_MS = 2000;
/** What Core Bluetooth reports for an advertisement whose signal strength it could not measure. */
const UNAVAILABLE_RSSI = 127;

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
  Resetting: 'unknown',
  Unknown: 'unknown',
};

function toDiscoveredDevice({ id, localName, name, rssi }: Device): DiscoveredDevice | null {
  if (rssi === null || rssi === UNAVAILABLE_RSSI) return null;
  return { bleId: id, name: localName ?? name ?? id, rssi };
}

export function createBleTransport(clock: Clock, logger: Logger): BleTransport {
  let manager: BleManager | undefined;
  const disconnections = new Map<string, Promise<void>>();

  // Created on first use, because on iOS that shows the permission prompt.
  function getManager(): BleManager {
    manager ??= new BleManager({
      // Lets iOS relaunch the app. A restored device then takes the ordinary `connect` path.
      restoreStateIdentifier: 'mileflare-central',
      restoreStateFunction: () => undefined,
    });
    return manager;
  }

  return {
    observeState(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(BLUETOOTH_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },

    startScan(onDevice, onError) {
      let isScanning = true;
      const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
      getManager()
        .startDeviceScan([DEVICE_SERVICE_UUID], options, (error, device) => {
          if (error) return onError(error);
          const discoveredDevice = device && toDiscoveredDevice(device);
          if (discoveredDevice) onDevice(discoveredDevice);
        })
        .catch((error: unknown) => {
          if (isScanning) onError(error);
        });
      return () => {
        if (!isScanning) return;
        isScanning = false;
        getManager()
          .stopDeviceScan()
          .catch((error: unknown) => logger.logFailure('stop scan', error));
      };
    },

    connect(request) {
      const connection = new GattConnection(getManager(), request, (disconnection) => {
        disconnections.set(request.bleId, waitAtMost(clock, DISCONNECT_TIMEOUT_MS, disconnection));
      });
      // Cancellation is by device, so one that is still running would end the new attempt.
      connection.open(disconnections.get(request.bleId) ?? Promise.resolve());
      return connection;
    },
  };
}
