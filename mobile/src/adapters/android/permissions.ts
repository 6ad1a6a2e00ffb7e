import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { PhoneStatusModule } from '../../../modules/phone-status';
import type { PermissionName, PermissionState } from '../../domain/phoneStatus';
import { requestBackgroundLocation, toPermissionState } from '../phoneStatus';

export const ANDROID_12_API_LEVEL = 31;

/** The manifest permissions behind each prompt, and the API level that introduced the prompt. */
const RUNTIME_PERMISSIONS = {
  bluetooth: { minApiLevel: 31, names: ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'] },
  sms: { minApiLevel: 23, names: ['SEND_SMS'] },
  call: { minApiLevel: 23, names: ['CALL_PHONE', 'READ_PHONE_STATE'] },
  notifications: { minApiLevel: 33, names: ['POST_NOTIFICATIONS'] },
};

type RuntimePermissionName = keyof typeof RUNTIME_PERMISSIONS;

export interface AndroidPermissions {
  readState(name: RuntimePermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<void>;
}

function getManifestNames(name: RuntimePermissionName): string[] {
  return RUNTIME_PERMISSIONS[name].names.map((suffix) => `android.permission.${suffix}`);
}

export function createAndroidPermissions(
  nativeStatus: PhoneStatusModule,
  apiLevel: number,
): AndroidPermissions {
  const hasPrompt = (name: RuntimePermissionName): boolean =>
    apiLevel >= RUNTIME_PERMISSIONS[name].minApiLevel;

  return {
    async readState(name) {
      if (hasPrompt(name)) {
        return toPermissionState(await nativeStatus.getPermissions(getManifestNames(name)));
      }
      if (name !== 'notifications') return 'granted';
      return toPermissionState(await Notifications.getPermissionsAsync());
    },
    async requestPermission(name) {
      if (name === 'location') await Location.requestForegroundPermissionsAsync();
      else if (name === 'backgroundLocation') await requestBackgroundLocation();
      else if (hasPrompt(name)) await nativeStatus.requestPermissions(getManifestNames(name));
    },
  };
}
