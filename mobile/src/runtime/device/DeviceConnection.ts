import type { Device } from '../../domain/device';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { BleConnection } from '../../interfaces/BleTransport';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';
import { observeChanges } from '../support/observeChanges';
import { Timer } from '../support/Timer';
import { updateDevice } from './deviceRecord';
import type { PacketHandler } from './PacketHandler';

const RECONNECT_DELAYS_MS = [1, 2, 5, 10].map((seconds) => seconds * SECOND_MS);
const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

// A suspended iOS app runs no timer, so it renews its request at once. Only requests that keep
// failing instantly, and so cannot stay pending anyway, are slowed down.
const IOS_INSTANT_FAILURE_MS = 250;
const IOS_INSTANT_RETRY_COUNT = 10;

/** Three missed heartbeats at 5 s each, and a margin for jitter. */
const HEARTBEAT_TIMEOUT_MS = 16 * SECOND_MS;

export const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;

/** Keeps exactly one connection, or one attempt at it, to the paired device. */
export class DeviceConnection {
  /** Times the backoff, the connect timeout or the heartbeat timeout; only one applies at a time. */
  private readonly timer: Timer;
  private connection: BleConnection | null = null;
  private failureCount = 0;
  private attemptStartedAt: Timestamp = 0;
  private expectsHeartbeats = false;
  private isPaused = false;

  constructor(
    private readonly context: RuntimeContext,
    private readonly packetHandler: PacketHandler,
  ) {
    this.timer = new Timer(context.clock);
    observeChanges(
      context.appStore,
      ({ device }) => [device?.id],
      () => this.resetDeviceState(),
    );
    observeChanges(
      context.appStore,
      ({ device, bluetoothState }) => [device?.id, bluetoothState === 'on'],
      () => this.restartConnection(),
    );
    observeChanges(
      context.appStore,
      ({ device, isChecking }) => [device?.state, isChecking],
      () => this.readSignalStrength(),
    );
  }

  /** Frees the device, which serves one connection, for a pairing attempt. */
  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    this.restartConnection();
  }

  private readSignalStrength(): void {
    const { connection } = this;
    if (connection === null || this.context.appStore.getState().device?.state !== 'connected') {
      return;
    }
    runDetached(this.context, 'read signal strength', async () => {
      const deviceRssi = await connection.readRssi();
      if (connection === this.connection) this.context.appStore.setState({ deviceRssi });
    });
  }

  private resetDeviceState(): void {
    this.expectsHeartbeats = false;
    this.packetHandler.clearHeartbeat();
    this.context.appStore.setState({ isHeartbeatMissing: false });
  }

  private restartConnection(): void {
    const { device, bluetoothState } = this.context.appStore.getState();
    this.closeConnection();
    this.failureCount = 0;
    if (device === null) return;
    const canConnect = bluetoothState === 'on' && !this.isPaused;
    updateDevice(this.context, { state: canConnect ? 'connecting' : 'disconnected' });
    if (canConnect) this.openConnection(device);
  }

  private openConnection(device: Device): void {
    const isPending = this.isIos() || this.failureCount > RECONNECT_DELAYS_MS.length;
    const mode = isPending ? 'pending' : 'direct';
    this.attemptStartedAt = this.context.clock.getTime();
    const startTimeout = (): void =>
      this.timer.start(CONNECT_TIMEOUT_MS, () =>
        this.reconnectDevice(device, new Error(`not subscribed within ${CONNECT_TIMEOUT_MS} ms`)),
      );
    if (mode === 'direct') startTimeout();
    this.connection = this.context.adapters.ble.connect({
      bleId: device.bleId,
      mode,
      onLinked: startTimeout,
      onSubscribed: () => this.handleSubscription(device),
      onPacket: (bytes) => this.handlePacket(device, bytes),
      onClosed: (error) => this.reconnectDevice(device, error),
    });
  }

  private handleSubscription(device: Device): void {
    const { connection } = this;
    this.failureCount = 0;
    this.watchHeartbeats(device);
    const { isHeartbeatMissing } = this.context.appStore.getState();
    if (!isHeartbeatMissing) {
      updateDevice(this.context, { lastSeenAt: this.context.clock.getTime() });
    }
    updateDevice(this.context, { state: 'connected' });
    runDetached(this.context, 'read firmware', async () => {
      const firmware = await connection?.readFirmware();
      if (firmware && connection === this.connection) updateDevice(this.context, { firmware });
    });
  }

  private handlePacket(device: Device, bytes: Uint8Array): void {
    const event = this.packetHandler.handlePacket(device.bleId, bytes);
    if (event === null) return;
    if (event.type === 'heartbeat') this.expectsHeartbeats = true;
    this.watchHeartbeats(device);
    const { appStore, clock } = this.context;
    updateDevice(this.context, { lastSeenAt: clock.getTime(), batteryPct: event.batteryPct });
    if (appStore.getState().isHeartbeatMissing) appStore.setState({ isHeartbeatMissing: false });
  }

  private watchHeartbeats(device: Device): void {
    this.timer.stop();
    if (!this.expectsHeartbeats) return;
    this.timer.start(HEARTBEAT_TIMEOUT_MS, () => {
      this.context.appStore.setState({ isHeartbeatMissing: true });
      this.reconnectDevice(device, new Error(`no packet within ${HEARTBEAT_TIMEOUT_MS} ms`));
    });
  }

  private reconnectDevice(device: Device, error: unknown): void {
    this.context.adapters.logger.logFailure('hold device connection', error);
    this.closeConnection();
    updateDevice(this.context, { state: 'connecting' });

    const attemptMs = this.context.clock.getTime() - this.attemptStartedAt;
    if (this.isIos() && attemptMs >= IOS_INSTANT_FAILURE_MS) this.failureCount = 0;
    const delayMs = this.getReconnectDelayMs(this.failureCount);
    this.failureCount += 1;
    if (delayMs === 0) this.openConnection(device);
    else this.timer.start(delayMs, () => this.openConnection(device));
  }

  private getReconnectDelayMs(retryIndex: number): number {
    if (this.isIos()) return retryIndex < IOS_INSTANT_RETRY_COUNT ? 0 : SECOND_MS;
    const isFirstPendingRequest = retryIndex === RECONNECT_DELAYS_MS.length;
    return isFirstPendingRequest ? 0 : (RECONNECT_DELAYS_MS[retryIndex] ?? MAX_RECONNECT_DELAY_MS);
  }

  private closeConnection(): void {
    this.timer.stop();
    this.connection?.close();
    this.connection = null;
    this.packetHandler.handleDisconnect();
    this.context.appStore.setState({ deviceRssi: null });
  }

  private isIos(): boolean {
    return this.context.adapters.platform === 'ios';
  }
}
