import { Platform } from 'react-native';

import { loadCrashAlarm } from '../../../modules/crash-alarm';
import { loadDirectCall } from '../../../modules/direct-call';
import { loadMonitoringService } from '../../../modules/monitoring-service';
import { loadWakeLocks } from '../../../modules/monotonic-clock';
import { loadPhoneStatus } from '../../../modules/phone-status';
import { loadReverseGeocoder } from '../../../modules/reverse-geocoder';
import { loadSilentSms } from '../../../modules/silent-sms';
import type { Clock } from '../../interfaces/Clock';
import type { Logger } from '../../interfaces/Logger';
import { createBleTransport } from '../ble/bleTransport';
import { createDialer } from '../dialer';
import { createIncidentTask } from '../incidentTask';
import { getCurrentFix, getLastKnownFix, toAddress } from '../location';
import type { PlatformAdapters } from '../PlatformAdapters';
import { randomSource } from '../randomSource';
import { createAndroidAlarm } from './alarm';
import { createAndroidBackgroundExecution } from './backgroundExecution';
import { addLocationPrompts, addPermissionState } from './blePrerequisites';
import { addWakeLocks } from './bleWakeLocks';
import { ANDROID_12_API_LEVEL } from './permissions';
import { createAndroidPhoneSystem } from './phoneSystem';
import { createSmsSender } from './smsSender';

export function createAndroidAdapters(clock: Clock, logger: Logger): PlatformAdapters {
  const apiLevel = Number(Platform.Version);
  const geocoder = loadReverseGeocoder();
  const nativeAlarm = loadCrashAlarm();
  const nativeStatus = loadPhoneStatus();
  const service = loadMonitoringService();
  const wakeLocks = loadWakeLocks();
  const incidentTask = createIncidentTask(clock);
  const smsSender = createSmsSender(loadSilentSms(), randomSource);
  const ble = addWakeLocks(
    addPermissionState(createBleTransport(clock, logger), () => service.canStartService()),
    wakeLocks,
  );

  return {
    platform: 'android',
    alarm: createAndroidAlarm(nativeAlarm, clock, logger),
    background: createAndroidBackgroundExecution({ service, wakeLocks, incidentTask, clock }),
    ble: apiLevel < ANDROID_12_API_LEVEL ? addLocationPrompts(ble) : ble,
    dialer: createDialer(loadDirectCall()),
    location: {
      getCurrentFix,
      getLastKnownFix,
      findAddress: async ({ lat, lon }) => toAddress(await geocoder.findAddress(lat, lon)),
      startBackgroundUpdates: () => () => undefined,
    },
    lockScreen: {
      isLocked: () => nativeStatus.isLocked(),
      setAlertVisible: (isVisible) => nativeAlarm.setShowWhenLocked(isVisible),
    },
    phone: createAndroidPhoneSystem({ nativeStatus, service, smsSender, apiLevel }),
    smsSender,
  };
}
