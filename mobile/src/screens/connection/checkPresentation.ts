import type { IconName } from '../../components/Icon';
import type { CheckId, CheckResult } from '../../domain/readinessCheck';
import type { connection } from '../../i18n/en/connection';
import type { Tone } from '../../theme/palettes';

export type FixAction = keyof typeof connection.actions;

export const RESULT_TONES: Record<CheckResult, Tone> = {
  ok: 'success',
  warning: 'warning',
  critical: 'critical',
};

/** `action` is null where nothing on the phone can fix the problem. */
export const CHECK_PRESENTATION: Record<CheckId, { icon: IconName; action: FixAction | null }> = {
  device: { icon: 'cpu', action: null },
  deviceBattery: { icon: 'battery', action: null },
  bluetooth: { icon: 'bluetooth', action: 'turnOn' },
  bluetoothPermission: { icon: 'bluetooth', action: 'allow' },
  locationPermission: { icon: 'map-pin', action: 'allow' },
  backgroundLocationPermission: { icon: 'navigation', action: 'allow' },
  smsPermission: { icon: 'message-square', action: 'allow' },
  callPermission: { icon: 'phone', action: 'allow' },
  notificationsPermission: { icon: 'bell', action: 'allow' },
  locationServices: { icon: 'map-pin', action: 'turnOn' },
  preciseLocation: { icon: 'crosshair', action: 'fix' },
  service: { icon: 'activity', action: 'restart' },
  batteryOptimization: { icon: 'battery', action: 'fix' },
  unusedAppReset: { icon: 'pause-circle', action: 'fix' },
  fullScreenAlerts: { icon: 'maximize', action: 'allow' },
  phoneBattery: { icon: 'battery', action: null },
  airplaneMode: { icon: 'slash', action: 'settings' },
  sim: { icon: 'bar-chart', action: 'settings' },
  data: { icon: 'wifi-off', action: 'settings' },
  server: { icon: 'cloud-off', action: 'retry' },
  contacts: { icon: 'users', action: 'review' },
};
