import type { BluetoothState, Device } from './device';
import { PERMISSION_NAMES, type PhoneStatus } from './phoneStatus';
import type { CheckId, Hop, ProtectionStatus, ReadinessCheck } from './readinessCheck';
import type { RoutedRecipient } from './recipient';
import { hasNativeRoute, type RouteConditions } from './route';

const LOW_DEVICE_BATTERY_PCT = 20;
const LOW_PHONE_BATTERY_PCT = 15;

export interface ReadinessInput extends RouteConditions {
  device: Device | null;
  bluetoothState: BluetoothState;
  isHeartbeatMissing: boolean;
  areContactTextsFailing: boolean;
}

export interface Readiness {
  status: ProtectionStatus;
  /** Every check that applies to this phone and whose result is known. */
  checks: ReadinessCheck[];
  /** The failing checks, critical ones first. */
  problems: ReadinessCheck[];
}

/** Returns no check when `isPassing` is null: the setting does not exist or is not known. */
function createCheck(
  id: CheckId,
  hop: Hop,
  isPassing: boolean | null,
  severity: 'warning' | 'critical',
): ReadinessCheck[] {
  return isPassing === null ? [] : [{ id, hop, result: isPassing ? 'ok' : severity }];
}

function invertFlag(flag: boolean | null): boolean | null {
  return flag === null ? null : !flag;
}

export function isDeviceReporting({ device, isHeartbeatMissing }: ReadinessInput): boolean {
  return device?.state === 'connected' && !isHeartbeatMissing;
}

function checkDevice(input: ReadinessInput): ReadinessCheck[] {
  const { device, bluetoothState } = input;
  const batteryPct = device?.batteryPct ?? null;
  const hasCharge = batteryPct === null ? null : batteryPct > LOW_DEVICE_BATTERY_PCT;
  const isRadioStateKnown = bluetoothState !== 'unknown' && bluetoothState !== 'unauthorized';
  const isRadioOn = isRadioStateKnown ? bluetoothState === 'on' : null;
  return [
    ...createCheck('bluetooth', 'phone', isRadioOn, 'critical'),
    // A parked car's device is out of range every day.
    ...createCheck('device', 'device', isDeviceReporting(input), device ? 'warning' : 'critical'),
    ...createCheck('deviceBattery', 'device', hasCharge, 'warning'),
  ];
}

function checkPermissions({ permissions }: PhoneStatus): ReadinessCheck[] {
  return PERMISSION_NAMES.filter((name) => permissions[name] !== 'unavailable').flatMap((name) =>
    createCheck(`${name}Permission`, 'phone', permissions[name] === 'granted', 'critical'),
  );
}

function checkPhoneSettings(status: PhoneStatus, isPaired: boolean): ReadinessCheck[] {
  const isPrecise = status.permissions.location === 'granted' ? status.isLocationPrecise : null;
  const hasCharge =
    status.batteryPct === null
      ? null
      : status.isCharging || status.batteryPct > LOW_PHONE_BATTERY_PCT;
  const isBatteryExempt = invertFlag(status.isBatteryOptimized);
  const isResetExempt = invertFlag(status.isUnusedAppResetEnabled);
  return [
    ...createCheck('locationServices', 'phone', status.isLocationEnabled, 'critical'),
    ...createCheck('preciseLocation', 'phone', isPrecise, 'critical'),
    ...createCheck('service', 'phone', isPaired ? status.isServiceRunning : null, 'critical'),
    ...createCheck('batteryOptimization', 'phone', isBatteryExempt, 'warning'),
    ...createCheck('unusedAppReset', 'phone', isResetExempt, 'warning'),
    ...createCheck('fullScreenAlerts', 'phone', status.canUseFullScreenAlerts, 'warning'),
    ...createCheck('phoneBattery', 'phone', hasCharge, 'warning'),
  ];
}

function checkNetwork({ phoneStatus, isOnline, serverCheck }: ReadinessInput): ReadinessCheck[] {
  const isRadioOn = invertFlag(phoneStatus?.isAirplaneModeOn ?? null);
  const simCount = phoneStatus?.simCount ?? null;
  const isServerReachable = isOnline && serverCheck ? serverCheck.isReachable : null;
  const gatewaySeverity = hasNativeRoute(phoneStatus) ? 'warning' : 'critical';
  return [
    ...createCheck('airplaneMode', 'network', isRadioOn, 'critical'),
    ...createCheck('sim', 'network', simCount === null ? null : simCount > 0, 'critical'),
    ...createCheck('data', 'network', isOnline, gatewaySeverity),
    ...createCheck('server', 'network', isServerReachable, gatewaySeverity),
  ];
}

function canTextContact(recipients: RoutedRecipient[]): boolean {
  return recipients.some(({ role, route }) => role === 'contact' && route !== null);
}

function isBluetoothUnavailable({ bluetoothState, phoneStatus }: ReadinessInput): boolean {
  if (phoneStatus !== null && phoneStatus.permissions.bluetooth !== 'granted') return true;
  return bluetoothState !== 'on' && bluetoothState !== 'unknown';
}

function getProtectionStatus(
  input: ReadinessInput,
  recipients: RoutedRecipient[],
  problems: ReadinessCheck[],
): ProtectionStatus {
  if (input.device === null) return 'no_device';
  if (isBluetoothUnavailable(input)) return 'bluetooth_unavailable';
  if (!recipients.some(({ role }) => role === 'contact')) return 'no_contacts';
  if (input.phoneStatus === null) return 'checking';
  if (!isDeviceReporting(input)) return 'out_of_range';
  // No check reads the radio's signal, so texts that are failing overrule the checks.
  if (!canTextContact(recipients) || input.areContactTextsFailing) return 'no_route';
  return problems.some(({ result }) => result === 'critical') ? 'limited' : 'protected';
}

export function evaluateReadiness(input: ReadinessInput, recipients: RoutedRecipient[]): Readiness {
  const { phoneStatus, device } = input;
  const checks = [
    ...checkDevice(input),
    ...(phoneStatus ? checkPermissions(phoneStatus) : []),
    ...(phoneStatus ? checkPhoneSettings(phoneStatus, device !== null) : []),
    ...checkNetwork(input),
    ...createCheck('contacts', 'recipients', canTextContact(recipients), 'critical'),
  ];
  const problems = [
    ...checks.filter(({ result }) => result === 'critical'),
    ...checks.filter(({ result }) => result === 'warning'),
  ];
  return { status: getProtectionStatus(input, recipients, problems), checks, problems };
}
