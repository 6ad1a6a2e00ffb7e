import type { PermissionName, PhoneStatus, RegionInfo, SettingsPage } from '../domain/phoneStatus';
import type { Unsubscribe } from './Unsubscribe';

export interface PhoneSystem {
  /** Shows no prompt, and works with no activity. */
  readStatus(): Promise<PhoneStatus>;
  /** Synchronous, because an emergency call cannot wait for it. */
  getRegionInfo(): RegionInfo;
  /** Resolves when the system prompt has closed. */
  requestPermission(name: PermissionName): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  isInForeground(): boolean;
  /** On Android it also repeats the current state after each unlock. */
  observeForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
