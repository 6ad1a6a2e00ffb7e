export type PlatformName = 'android' | 'ios';

export const PERMISSION_NAMES = [
  'bluetooth',
  'location',
  'backgroundLocation',
  'sms',
  'call',
  'notifications',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * `denied` can be requested again, `blocked` only in the system settings, and `unavailable` does
 * not exist on the platform (`sms` and `call` on iOS).
 */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'unavailable';

/** A snapshot of the phone's settings. Null means that the platform has no such setting or value. */
export interface PhoneStatus {
  permissions: Record<PermissionName, PermissionState>;
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
  isServiceRunning: boolean | null;
  isBatteryOptimized: boolean | null;
  isUnusedAppResetEnabled: boolean | null;
  canUseFullScreenAlerts: boolean | null;
  isAirplaneModeOn: boolean | null;
  simCount: number | null;
  batteryPct: number | null;
  isCharging: boolean;
}

export interface RegionInfo {
  /** ISO 3166 alpha-2 country of the serving mobile network, in upper case. Null on iOS. */
  networkCountry: string | null;
  /** ISO 3166 alpha-2 region of the phone's settings, in upper case. */
  phoneRegion: string | null;
  /** BCP 47 tag of the phone's language. */
  locale: string;
}

export type SettingsPage =
  | 'app'
  | 'bluetooth'
  | 'location'
  | 'network'
  | 'batteryOptimization'
  | 'unusedAppReset'
  | 'fullScreenAlerts';
