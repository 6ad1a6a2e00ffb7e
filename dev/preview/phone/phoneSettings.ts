import {
  PERMISSION_NAMES,
  type PhoneStatus,
  type PlatformName,
} from '../../../mobile/src/domain/phoneStatus';
import { SAMPLE_POSITION } from '../../../mobile/test/builders';
import type { Position } from '../../../mobile/test/fakes/FakeLocationProvider';
import type { FakePhone } from '../../../mobile/test/fakes/FakePhone';

/** What the control panel sets. */
export interface PhoneSettings {
  platform: PlatformName;
  isDevicePowered: boolean;
  deviceBatteryPct: number;
  isBluetoothOn: boolean;
  gps: { mode: 'fix' | 'no_signal' | 'off'; position: Position };
  hasCellularService: boolean;
  isOnline: boolean;
  hasSim: boolean;
  permissions: PhoneStatus['permissions'];
  isLocationPrecise: boolean;
  isBatteryOptimized: boolean;
  isUnusedAppResetEnabled: boolean;
  canUseFullScreenAlerts: boolean;
  isStorageAvailable: boolean;
  phoneBatteryPct: number;
  region: string;
  locale: string;
}

export type SettingChanges = Partial<Omit<PhoneSettings, 'platform'>>;

export const DEFAULT_SETTINGS: Required<SettingChanges> = {
  isDevicePowered: true,
  deviceBatteryPct: 86,
  isBluetoothOn: true,
  gps: { mode: 'fix', position: SAMPLE_POSITION },
  hasCellularService: true,
  isOnline: true,
  hasSim: true,
  permissions: {
    bluetooth: 'undetermined',
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    sms: 'undetermined',
    call: 'undetermined',
    notifications: 'undetermined',
  },
  isLocationPrecise: true,
  isBatteryOptimized: false,
  isUnusedAppResetEnabled: false,
  canUseFullScreenAlerts: true,
  isStorageAvailable: true,
  phoneBatteryPct: 80,
  region: 'US',
  locale: 'en-US',
};

type SettingName = keyof SettingChanges;
type Setter<Value> = (phone: FakePhone, value: Value) => void;

/** A field that is null does not exist on the phone's platform, and stays null. */
function createStatusSetter<Name extends keyof PhoneStatus>(name: Name): Setter<PhoneStatus[Name]> {
  return ({ system }, value) => {
    if (system.status[name] !== null) system.status[name] = value;
  };
}

const SETTERS: { [Name in SettingName]: Setter<PhoneSettings[Name]> } = {
  isDevicePowered: ({ device }, isPowered) => device.setAvailable(isPowered),
  deviceBatteryPct: ({ device }, batteryPct) => {
    device.batteryPct = batteryPct;
    device.sendEvent('heartbeat');
  },
  isBluetoothOn: ({ ble }, isOn) => ble.setState(isOn ? 'on' : 'off'),
  gps: ({ location }, { mode, position }) => {
    location.setPosition(position);
    if (mode === 'no_signal') location.loseSignal();
    if (mode === 'off') location.disableLocation();
  },
  hasCellularService: ({ smsSender }, hasService) => {
    smsSender.hasService = hasService;
  },
  isOnline: ({ connectivity }, isOnline) => connectivity.setOnline(isOnline),
  hasSim: ({ smsSender }, hasSim) => smsSender.setSims(hasSim ? [{ id: 1 }] : []),
  permissions: ({ system }, permissions) => {
    for (const name of PERMISSION_NAMES) system.setPermission(name, permissions[name]);
  },
  isLocationPrecise: createStatusSetter('isLocationPrecise'),
  isBatteryOptimized: createStatusSetter('isBatteryOptimized'),
  isUnusedAppResetEnabled: createStatusSetter('isUnusedAppResetEnabled'),
  canUseFullScreenAlerts: createStatusSetter('canUseFullScreenAlerts'),
  isStorageAvailable: (phone, isAvailable) => phone.setStorageAvailable(isAvailable),
  phoneBatteryPct: createStatusSetter('batteryPct'),
  region: ({ system: { regionInfo } }, region) => {
    regionInfo.phoneRegion = region;
    regionInfo.networkCountry &&= region;
  },
  locale: ({ system }, locale) => {
    system.regionInfo.locale = locale;
  },
};

function applySetting<Name extends SettingName>(
  phone: FakePhone,
  name: Name,
  value: PhoneSettings[Name] | undefined,
): void {
  if (value !== undefined) SETTERS[name](phone, value);
}

export function applySettings(phone: FakePhone, changes: SettingChanges): void {
  for (const name of Object.keys(SETTERS) as SettingName[]) {
    applySetting(phone, name, changes[name]);
  }
}

/** A permission that iOS lacks keeps its stored state, for a switch back to Android. */
export function readPermissions(
  { system }: FakePhone,
  settings: PhoneSettings,
): PhoneSettings['permissions'] {
  const entries = Object.entries(system.status.permissions);
  const availableEntries = entries.filter(([, state]) => state !== 'unavailable');
  return { ...settings.permissions, ...Object.fromEntries(availableEntries) };
}
