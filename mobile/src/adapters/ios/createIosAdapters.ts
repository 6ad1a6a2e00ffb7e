import { reverseGeocodeAsync } from 'expo-location';

import { loadBluetoothAuthorization } from '../../../modules/bluetooth-authorization';
import type { Clock } from '../../interfaces/Clock';
import type { Logger } from '../../interfaces/Logger';
import { observeLocationTask } from '../../tasks/locationTask';
import { createBleTransport } from '../ble/bleTransport';
import { createDialer } from '../dialer';
import { createIncidentTask } from '../incidentTask';
import { getCurrentFix, getLastKnownFix, toAddress } from '../location';
import type { PlatformAdapters } from '../PlatformAdapters';
import { createIosAlarm } from './alarm';
import { createIosPhoneSystem } from './phoneSystem';

export function createIosAdapters(
  clock: Clock,
  logger: Logger,
  hasCriticalAlerts: boolean,
): PlatformAdapters {
  const ble = createBleTransport(clock, logger);
  const bluetoothAuthorization = loadBluetoothAuthorization();

  return {
    platform: 'ios',
    alarm: createIosAlarm(clock, logger),
    background: {
      ...createIncidentTask(clock),
      startMonitoring: () => Promise.resolve(),
      stopMonitoring: () => Promise.resolve(),
      observeCallAction: () => () => undefined,
    },
    ble,
    dialer: createDialer(null),
    location: {
      getCurrentFix,
      getLastKnownFix,
      async findAddress({ lat, lon }) {
        const [result] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
        return toAddress(result);
      },
      startBackgroundUpdates: (listener) => observeLocationTask(listener, logger),
    },
    lockScreen: { isLocked: () => false, setAlertVisible: () => Promise.resolve() },
    phone: createIosPhoneSystem({ bluetoothAuthorization, ble, hasCriticalAlerts }),
    smsSender: null,
  };
}
