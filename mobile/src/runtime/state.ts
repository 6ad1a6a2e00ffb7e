import type { Contact } from '../domain/contact';
import type { BluetoothState, Device, DiscoveredDevice } from '../domain/device';
import type { GatewayCapabilities, ServerCheck } from '../domain/gatewayCapabilities';
import type { LocationFix } from '../domain/location';
import type { PhoneStatus, RegionInfo } from '../domain/phoneStatus';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { Profile } from '../domain/profile';
import { INITIALLY_PASSING_CHECK_IDS, type CheckId } from '../domain/readinessCheck';
import type { Timestamp } from '../domain/time';

/** What "Delete all my data" resets. */
export interface DriverData {
  profile: Profile | null;
  contacts: Contact[];
  device: Device | null;
  preferences: Preferences;
  gatewayCapabilities: GatewayCapabilities | null;
  /** The checks that passed at the latest evaluation, so that a newly failing one is noticed. */
  passingCheckIds: CheckId[];
  /** Null until the server has been asked. */
  serverCheck: ServerCheck | null;
  /** The newest fix, and the newest with a direction of travel. Neither is stored. */
  recentFix: LocationFix | null;
  recentMovingFix: LocationFix | null;
}

export const EMPTY_DRIVER_DATA: DriverData = {
  profile: null,
  contacts: [],
  device: null,
  preferences: DEFAULT_PREFERENCES,
  gatewayCapabilities: null,
  passingCheckIds: INITIALLY_PASSING_CHECK_IDS,
  serverCheck: null,
  recentFix: null,
  recentMovingFix: null,
};

/** Everything that the runtime knows apart from incidents and pairing. */
export interface AppState extends DriverData {
  /** `failed`: stored data could not be read. Loading is retried, and alerts still run. */
  storageStatus: 'loading' | 'ready' | 'failed';
  /** True from "Delete all my data" until both of the phone's stores are erased. */
  isErasurePending: boolean;
  isServerDeletionPending: boolean;
  /** Increases whenever the stored incident history changes. */
  historyVersion: number;

  bluetoothState: BluetoothState;
  /** True from a heartbeat timeout until the next packet. */
  isHeartbeatMissing: boolean;
  deviceRssi: number | null;
  droppedPacketCount: number;

  /** Null until the first check. */
  phoneStatus: PhoneStatus | null;
  regionInfo: RegionInfo;
  /** True while every text of one alert to the contacts is being retried. */
  areContactTextsFailing: boolean;
  isOnline: boolean;
  isLocked: boolean;
  isChecking: boolean;
  /** When a delayed test alert starts. */
  testStartsAt: Timestamp | null;
}

export function createInitialAppState(regionInfo: RegionInfo): AppState {
  return {
    ...EMPTY_DRIVER_DATA,
    storageStatus: 'loading',
    isErasurePending: false,
    isServerDeletionPending: false,
    historyVersion: 0,
    bluetoothState: 'unknown',
    isHeartbeatMissing: false,
    deviceRssi: null,
    droppedPacketCount: 0,
    phoneStatus: null,
    regionInfo,
    areContactTextsFailing: false,
    isOnline: true,
    isLocked: false,
    isChecking: false,
    testStartsAt: null,
  };
}

export type PairingStatus =
  | 'idle'
  | 'permission_missing'
  | 'bluetooth_off'
  | 'scanning'
  | 'not_found'
  | 'connecting'
  | 'connection_failed'
  | 'save_failed'
  | 'paired';

export interface PairingState {
  status: PairingStatus;
  /** In order of discovery, so that rows do not move under the driver's finger. */
  devices: DiscoveredDevice[];
  /** The device that is connecting, has failed or was paired. */
  selectedDevice: DiscoveredDevice | null;
}
