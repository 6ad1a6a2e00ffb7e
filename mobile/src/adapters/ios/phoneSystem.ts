import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { BluetoothAuthorizationModule } from '../../../modules/bluetooth-authorization';
import type { PermissionName, PhoneStatus } from '../../domain/phoneStatus';
import type { BleTransport } from '../../interfaces/BleTransport';
import type { PhoneSystem } from '../../interfaces/PhoneSystem';
import { isInForeground, observeForeground } from '../foreground';
import { getLocaleInfo } from '../locale';
import { readSharedStatus, requestBackgroundLocation, toPermissionState } from '../phoneStatus';

interface Dependencies {
  bluetoothAuthorization: BluetoothAuthorizationModule;
  ble: BleTransport;
  hasCriticalAlerts: boolean;
}

/** iOS prompts on the first use of Bluetooth, and the state is unknown until the driver answers. */
function requestBluetooth(ble: BleTransport): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = ble.observeState((state) => {
      if (state === 'unknown') return;
      unsubscribe();
      resolve();
    });
  });
}

export function createIosPhoneSystem(dependencies: Dependencies): PhoneSystem {
  const { bluetoothAuthorization, ble, hasCriticalAlerts } = dependencies;

  const permissionRequests: Partial<Record<PermissionName, () => Promise<unknown>>> = {
    bluetooth: () => requestBluetooth(ble),
    location: Location.requestForegroundPermissionsAsync,
    backgroundLocation: requestBackgroundLocation,
    notifications: () =>
      Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlerts },
      }),
  };

  async function readStatus(): Promise<PhoneStatus> {
    const sharedStatus = await readSharedStatus();
    return {
      ...sharedStatus,
      permissions: {
        ...sharedStatus.permissions,
        bluetooth: bluetoothAuthorization.getPermissionState(),
        notifications: toPermissionState(await Notifications.getPermissionsAsync()),
        sms: 'unavailable',
        call: 'unavailable',
      },
      isServiceRunning: null,
      isBatteryOptimized: null,
      isUnusedAppResetEnabled: null,
      canUseFullScreenAlerts: null,
      isAirplaneModeOn: null,
      simCount: null,
    };
  }

  return {
    readStatus,
    getRegionInfo: () => ({ ...getLocaleInfo(), networkCountry: null }),
    async requestPermission(name) {
      await permissionRequests[name]?.();
    },
    // An app may link only to its own page in Settings.
    openSettings: () => Linking.openSettings(),
    isInForeground,
    observeForeground,
  };
}
