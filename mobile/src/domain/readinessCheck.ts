import type { PermissionName } from './phoneStatus';

/** The hops that an alert passes, in order. */
export const HOPS = ['device', 'phone', 'network', 'recipients'] as const;

export type Hop = (typeof HOPS)[number];

export type CheckId =
  | 'device'
  | 'deviceBattery'
  | 'bluetooth'
  | `${PermissionName}Permission`
  | 'locationServices'
  | 'preciseLocation'
  | 'service'
  | 'batteryOptimization'
  | 'unusedAppReset'
  | 'fullScreenAlerts'
  | 'phoneBattery'
  | 'airplaneMode'
  | 'sim'
  | 'data'
  | 'server'
  | 'contacts';

/** A battery that is already low at the first packet counts as a new problem. */
export const INITIALLY_PASSING_CHECK_IDS: CheckId[] = ['deviceBattery'];

/** `critical` means that a function is lost; `warning` that one is at risk or has no backup. */
export type CheckResult = 'ok' | 'warning' | 'critical';

export interface ReadinessCheck {
  id: CheckId;
  hop: Hop;
  result: CheckResult;
}

export type ProtectionStatus =
  | 'protected'
  /** A contact would be texted, but another function, such as location, is lost. */
  | 'limited'
  | 'checking'
  | 'no_device'
  | 'bluetooth_unavailable'
  | 'out_of_range'
  | 'no_contacts'
  | 'no_route';
