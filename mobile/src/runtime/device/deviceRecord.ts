import { pairedDeviceSchema, type Device, type PairedDevice } from '../../domain/device';
import { MINUTE_MS } from '../../domain/time';
import { requireStorage, saveSettingsDetached } from '../persistence/storageAccess';
import type { RuntimeContext } from '../RuntimeContext';
import { observeChanges } from '../support/observeChanges';

/** `lastSeenAt` changes with each heartbeat; the stored value may lag by this much. */
const LAST_SEEN_SAVE_INTERVAL_MS = 10 * MINUTE_MS;

export function updateDevice({ appStore }: RuntimeContext, changes: Partial<Device>): void {
  const { device } = appStore.getState();
  if (device !== null) appStore.setState({ device: { ...device, ...changes } });
}

/** Pairs `device` in both stores, or forgets the paired one when it is null. */
export async function savePairedDevice(
  context: RuntimeContext,
  device: PairedDevice | null,
): Promise<void> {
  const { settings } = requireStorage(context);
  await context.secrets.saveSecret('device', device);
  settings.saveSettings({ device });
  context.appStore.setState({ device: device && { ...device, state: 'disconnected' } });
}

export function persistDeviceStatus(context: RuntimeContext): void {
  observeChanges(
    context.appStore,
    ({ device }) => [
      device?.state,
      device?.firmware,
      device?.batteryPct,
      Math.floor((device?.lastSeenAt ?? 0) / LAST_SEEN_SAVE_INTERVAL_MS),
    ],
    () => {
      const { device } = context.appStore.getState();
      if (device !== null) {
        saveSettingsDetached(context, { device: pairedDeviceSchema.parse(device) });
      }
    },
  );
}
