import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionState,
  type PhoneStatus,
  type RegionInfo,
  type SettingsPage,
} from '../../src/domain/phoneStatus';
import type { PhoneSystem } from '../../src/interfaces/PhoneSystem';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import type { FakeEnvironment } from './FakeEnvironment';

/** Starts in the foreground, with every permission granted and every setting as the app needs it. */
export class FakePhoneSystem implements PhoneSystem {
  readonly status: PhoneStatus;
  regionInfo: RegionInfo;
  /** The state that each prompt ends in; `granted` when absent. */
  readonly promptAnswers: Partial<Record<PermissionName, PermissionState>> = {};
  readonly prompts: PermissionName[] = [];
  readonly openedSettings: SettingsPage[] = [];
  private isForeground = true;
  private readonly foregroundChanges = new Emitter<boolean>();

  constructor(
    private readonly environment: FakeEnvironment,
    region: string,
    locale: string,
  ) {
    const isAndroid = environment.platform === 'android';
    this.regionInfo = { networkCountry: isAndroid ? region : null, phoneRegion: region, locale };
    this.status = {
      permissions: {
        bluetooth: 'granted',
        location: 'granted',
        backgroundLocation: 'granted',
        sms: isAndroid ? 'granted' : 'unavailable',
        call: isAndroid ? 'granted' : 'unavailable',
        notifications: 'granted',
      },
      isLocationEnabled: true,
      isLocationPrecise: true,
      isServiceRunning: isAndroid ? false : null,
      isBatteryOptimized: isAndroid ? false : null,
      isUnusedAppResetEnabled: isAndroid ? false : null,
      canUseFullScreenAlerts: isAndroid ? true : null,
      isAirplaneModeOn: isAndroid ? false : null,
      simCount: isAndroid ? 1 : null,
      batteryPct: 80,
      isCharging: false,
    };
  }

  async readStatus(): Promise<PhoneStatus> {
    return { ...this.status, permissions: { ...this.status.permissions } };
  }

  getRegionInfo(): RegionInfo {
    return { ...this.regionInfo };
  }

  async requestPermission(name: PermissionName): Promise<void> {
    const state = this.status.permissions[name];
    if (state !== 'undetermined' && state !== 'denied') return;
    this.prompts.push(name);
    this.setPermission(name, this.promptAnswers[name] ?? 'granted');
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.openedSettings.push(page);
    this.environment.events.emitValue({ type: 'settings_opened', page });
  }

  isInForeground(): boolean {
    return this.isForeground;
  }

  observeForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.environment.trackSubscription(this.foregroundChanges.addListener(listener));
  }

  setForeground(isInForeground: boolean): void {
    if (isInForeground === this.isForeground) return;
    this.isForeground = isInForeground;
    this.foregroundChanges.emitValue(isInForeground);
    this.environment.events.emitValue({ type: 'status_changed' });
  }

  isGranted(name: PermissionName): boolean {
    return this.status.permissions[name] === 'granted';
  }

  /** The app gets no event. A permission that the platform lacks stays `unavailable`. */
  setPermission(name: PermissionName, state: PermissionState): void {
    if (this.status.permissions[name] === 'unavailable') return;
    this.status.permissions[name] = state;
    this.environment.events.emitValue({ type: 'status_changed' });
  }

  setAllPermissions(state: PermissionState): void {
    for (const name of PERMISSION_NAMES) this.setPermission(name, state);
  }
}
