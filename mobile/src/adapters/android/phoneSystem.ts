import * as Battery from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import type { MonitoringServiceModule } from '../../../modules/monitoring-service';
import type { PhoneStatusModule } from '../../../modules/phone-status';
import type { PhoneStatus, SettingsPage } from '../../domain/phoneStatus';
import type { PhoneSystem } from '../../interfaces/PhoneSystem';
import type { SmsSender } from '../../interfaces/SmsSender';
import { isInForeground, observeForeground } from '../foreground';
import { getLocaleInfo } from '../locale';
import { readSharedStatus } from '../phoneStatus';
import { ANDROID_12_API_LEVEL, createAndroidPermissions } from './permissions';

const ENABLE_BLUETOOTH_ACTION = 'android.bluetooth.adapter.action.REQUEST_ENABLE';
const AUTO_REVOKE_ACTION = 'android.intent.action.AUTO_REVOKE_PERMISSIONS';
const SYSTEM_WIDE_PAGES: SettingsPage[] = ['bluetooth', 'location', 'network'];

interface Dependencies {
  nativeStatus: PhoneStatusModule;
  service: MonitoringServiceModule;
  smsSender: SmsSender;
  apiLevel: number;
}

export function createAndroidPhoneSystem(dependencies: Dependencies): PhoneSystem {
  const { nativeStatus, service, smsSender, apiLevel } = dependencies;
  const permissions = createAndroidPermissions(nativeStatus, apiLevel);

  async function readStatus(): Promise<PhoneStatus> {
    const [sharedStatus, bluetooth, sms, call, notifications] = await Promise.all([
      readSharedStatus(),
      permissions.readState('bluetooth'),
      permissions.readState('sms'),
      permissions.readState('call'),
      permissions.readState('notifications'),
    ]);
    return {
      ...sharedStatus,
      permissions: { ...sharedStatus.permissions, bluetooth, sms, call, notifications },
      isBatteryOptimized: await Battery.isBatteryOptimizationEnabledAsync(),
      isServiceRunning: service.isRunning(),
      isUnusedAppResetEnabled: nativeStatus.isUnusedAppResetEnabled(),
      canUseFullScreenAlerts: nativeStatus.canUseFullScreenIntent(),
      isAirplaneModeOn: nativeStatus.isAirplaneModeOn(),
      simCount: smsSender.listSimIds().length,
    };
  }

  async function selectAction(page: SettingsPage): Promise<string> {
    switch (page) {
      case 'app':
        return ActivityAction.APPLICATION_DETAILS_SETTINGS;
      case 'bluetooth':
        // The one-tap dialog throws without the Bluetooth grant.
        return (await permissions.readState('bluetooth')) === 'granted'
          ? ENABLE_BLUETOOTH_ACTION
          : ActivityAction.BLUETOOTH_SETTINGS;
      case 'location':
        return ActivityAction.LOCATION_SOURCE_SETTINGS;
      case 'network':
        return ActivityAction.WIRELESS_SETTINGS;
      case 'batteryOptimization':
        return ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS;
      case 'unusedAppReset':
        return apiLevel >= ANDROID_12_API_LEVEL
          ? ActivityAction.APPLICATION_DETAILS_SETTINGS
          : AUTO_REVOKE_ACTION;
      case 'fullScreenAlerts':
        return ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT;
    }
  }

  return {
    readStatus,
    getRegionInfo: () => ({
      ...getLocaleInfo(),
      networkCountry: nativeStatus.getNetworkCountry().toUpperCase() || null,
    }),
    requestPermission: (name) => permissions.requestPermission(name),
    async openSettings(page) {
      const data = `package:${nativeStatus.getPackageName()}`;
      await startActivityAsync(
        await selectAction(page),
        SYSTEM_WIDE_PAGES.includes(page) ? {} : { data },
      );
    },
    isInForeground,
    // The activity can resume before the keyguard is gone, and stays resumed when the phone is
    // unlocked over an alert. Each unlock repeats the state, so that the lock is read again.
    observeForeground(listener) {
      const subscription = nativeStatus.addListener('onUnlock', () => listener(isInForeground()));
      const stopObservingForeground = observeForeground(listener);
      return () => {
        subscription.remove();
        stopObservingForeground();
      };
    },
  };
}
