import { createStore } from 'zustand/vanilla';

import type { DiscoveredDevice } from '../../domain/device';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';
import type { RuntimeContext } from '../RuntimeContext';
import type { AppState, PairingState, PairingStatus } from '../state';
import { observeChanges } from '../support/observeChanges';
import { Timer } from '../support/Timer';
import { CONNECT_TIMEOUT_MS, type DeviceConnection } from './DeviceConnection';
import { savePairedDevice } from './deviceRecord';

const SCAN_TIMEOUT_MS = 20 * SECOND_MS;

/** A screen left open on its results must not keep the radio scanning. The results stay usable. */
const MAX_SCAN_DURATION_MS = 5 * MINUTE_MS;

const IDLE_STATE: PairingState = { status: 'idle', devices: [], selectedDevice: null };

function findScanError({ phoneStatus, bluetoothState }: AppState): PairingStatus | null {
  const isPermitted = phoneStatus === null || phoneStatus.permissions.bluetooth === 'granted';
  if (!isPermitted || bluetoothState === 'unauthorized') return 'permission_missing';
  return bluetoothState === 'off' || bluetoothState === 'unsupported' ? 'bluetooth_off' : null;
}

export class DevicePairing {
  readonly store = createStore<PairingState>(() => IDLE_STATE);
  private readonly timer: Timer;
  private stopRadio: Unsubscribe | null = null;

  constructor(
    private readonly context: RuntimeContext,
    private readonly deviceConnection: DeviceConnection,
  ) {
    this.timer = new Timer(context.clock);
    observeChanges(
      context.appStore,
      (state) => [findScanError(state), state.bluetoothState],
      () => {
        const { status } = this.store.getState();
        if (status !== 'idle' && status !== 'paired') this.startScan();
      },
    );
  }

  startScan(): void {
    const { adapters, appStore } = this.context;
    this.endAttempt();
    const scanError = findScanError(appStore.getState());
    this.store.setState({ ...IDLE_STATE, status: scanError ?? 'scanning' });
    if (scanError !== null) return;

    this.timer.start(SCAN_TIMEOUT_MS, () =>
      this.failAttempt('not_found', `no device within ${SCAN_TIMEOUT_MS} ms`),
    );
    // While the radio's state is unknown, its first report starts the scan.
    if (appStore.getState().bluetoothState !== 'on') return;
    this.stopRadio = adapters.ble.startScan(
      (device) => this.addDevice(device),
      (error) => this.failAttempt('not_found', error),
    );
  }

  stopPairing(): void {
    this.endAttempt();
    this.store.setState(IDLE_STATE);
  }

  pairDevice(device: DiscoveredDevice): void {
    const { adapters, appStore } = this.context;
    this.releaseRadio();
    this.deviceConnection.setPaused(appStore.getState().device?.bleId === device.bleId);
    this.store.setState({ status: 'connecting', selectedDevice: device });

    const startTimeout = (): void =>
      this.timer.start(CONNECT_TIMEOUT_MS, () =>
        this.failAttempt('connection_failed', `not subscribed within ${CONNECT_TIMEOUT_MS} ms`),
      );
    startTimeout();
    const connection = adapters.ble.connect({
      bleId: device.bleId,
      mode: 'direct',
      onLinked: startTimeout,
      onSubscribed: () => void this.saveDevice(device),
      // Packets count only once the device is saved and `DeviceConnection` has taken over.
      onPacket: () => undefined,
      onClosed: (error) => this.failAttempt('connection_failed', error),
    });
    this.stopRadio = () => connection.close();
  }

  forgetDevice(): Promise<void> {
    return savePairedDevice(this.context, null);
  }

  private addDevice(device: DiscoveredDevice): void {
    const { devices } = this.store.getState();
    if (devices.length === 0) this.timer.start(MAX_SCAN_DURATION_MS, () => this.releaseRadio());
    const isKnown = devices.some(({ bleId }) => bleId === device.bleId);
    this.store.setState({
      devices: isKnown
        ? devices.map((known) => (known.bleId === device.bleId ? device : known))
        : [...devices, device],
    });
  }

  private async saveDevice({ bleId, name }: DiscoveredDevice): Promise<void> {
    const id = this.context.adapters.random.createId();
    const now = this.context.clock.getTime();
    this.releaseRadio();
    try {
      await savePairedDevice(this.context, {
        id,
        bleId,
        name,
        firmware: null,
        batteryPct: null,
        lastSeenAt: now,
        pairedAt: now,
      });
      this.finishAttempt('paired');
    } catch (error) {
      this.failAttempt('save_failed', error);
    }
  }

  private failAttempt(status: PairingStatus, error: unknown): void {
    this.context.adapters.logger.logFailure('pair device', error);
    this.finishAttempt(status);
  }

  private finishAttempt(status: PairingStatus): void {
    this.endAttempt();
    if (this.store.getState().status !== 'idle') this.store.setState({ status });
  }

  private endAttempt(): void {
    this.releaseRadio();
    this.deviceConnection.setPaused(false);
  }

  private releaseRadio(): void {
    this.timer.stop();
    this.stopRadio?.();
    this.stopRadio = null;
  }
}
