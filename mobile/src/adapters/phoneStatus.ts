import type { PermissionResponse } from 'expo';
import * as Battery from 'expo-battery';
import * as Location from 'expo-location';

import type { PermissionState, PhoneStatus } from '../domain/phoneStatus';

interface SharedPhoneStatus extends Pick<
  PhoneStatus,
  'isLocationEnabled' | 'isLocationPrecise' | 'batteryPct' | 'isCharging'
> {
  permissions: Pick<PhoneStatus['permissions'], 'location' | 'backgroundLocation'>;
}

export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

/** The part of the status that both platforms read in the same way. */
export async function readSharedStatus(): Promise<SharedPhoneStatus> {
  const [location, backgroundLocation, isLocationEnabled, power] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
    Battery.getPowerStateAsync(),
  ]);
  const { CHARGING, FULL } = Battery.BatteryState;
  return {
    permissions: {
      location: toPermissionState(location),
      backgroundLocation: toPermissionState(backgroundLocation),
    },
    isLocationEnabled,
    isLocationPrecise: location.android?.accuracy === 'fine' || location.ios?.accuracy === 'full',
    batteryPct: power.batteryLevel < 0 ? null : Math.round(power.batteryLevel * 100),
    isCharging: power.batteryState === CHARGING || power.batteryState === FULL,
  };
}

/** Both platforms offer "all the time" only after "while in use" has been granted. */
export async function requestBackgroundLocation(): Promise<void> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted) await Location.requestBackgroundPermissionsAsync();
}
