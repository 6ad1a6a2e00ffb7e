import type { Repositories } from '../../storage/Repositories';
import type { StoredSettings } from '../../storage/SettingRepository';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';

/** For a driver's own edit, which must fail visibly when it cannot be stored. */
export function requireStorage({ appStore, database }: RuntimeContext): Repositories {
  const { storageStatus } = appStore.getState();
  if (storageStatus !== 'ready' || database.writable === null) {
    throw new Error(`storage is not writable: storageStatus is ${storageStatus}`);
  }
  return database.writable;
}

/** For values that the runtime measures again, so that a failed write loses nothing. */
export function saveSettingsDetached(
  context: RuntimeContext,
  changes: Partial<StoredSettings>,
): void {
  runDetached(context, 'save settings', () =>
    context.database.writable?.settings.saveSettings(changes),
  );
}

export function markHistoryChanged({ appStore }: RuntimeContext): void {
  appStore.setState(({ historyVersion }) => ({ historyVersion: historyVersion + 1 }));
}
