import {
  BleError,
  BleErrorCode,
  type BleManager,
  type ConnectionOptions,
  type Subscription,
} from 'react-native-ble-plx';

import type { BleConnection, ConnectMode, ConnectRequest } from '../../interfaces/BleTransport';
import {
  DEVICE_INFORMATION_SERVICE_UUID,
  DEVICE_SERVICE_UUID,
  EVENT_CHARACTERISTIC_UUID,
  FIRMWARE_REVISION_CHARACTERISTIC_UUID,
} from './uuids';

const CONNECTION_OPTIONS: Record<ConnectMode, ConnectionOptions> = {
  direct: { timeout: 10_000 },
  // iOS ignores `autoConnect`: there, any request without a timeout stays pending.
  pending: { autoConnect: true },
};

const NOT_FOUND_ERROR_CODES = [BleErrorCode.ServiceNotFound, BleErrorCode.CharacteristicNotFound];

/** One attempt to connect and subscribe, and the connection that results from it. */
export class GattConnection implements BleConnection {
  private state: 'waiting' | 'connecting' | 'linked' | 'closed' = 'waiting';
  private readonly subscriptions: Subscription[] = [];

  constructor(
    private readonly manager: BleManager,
    private readonly request: ConnectRequest,
    private readonly onDisconnecting: (disconnection: Promise<void>) => void,
  ) {}

  /** Connects once `previousDisconnection` has settled. */
  open(previousDisconnection: Promise<void>): void {
    previousDisconnection
      .then(() => this.connectAndSubscribe())
      .catch((error: unknown) => this.closeWithError(error));
  }

  async readFirmware(): Promise<string | null> {
    try {
      const { value } = await this.manager.readCharacteristicForDevice(
        this.request.bleId,
        DEVICE_INFORMATION_SERVICE_UUID,
        FIRMWARE_REVISION_CHARACTERISTIC_UUID,
      );
      return value ? atob(value) : null;
    } catch (error) {
      if (error instanceof BleError && NOT_FOUND_ERROR_CODES.includes(error.errorCode)) return null;
      throw error;
    }
  }

  async readRssi(): Promise<number | null> {
    return (await this.manager.readRSSIForDevice(this.request.bleId)).rssi;
  }

  close(): void {
    const previousState = this.state;
    this.state = 'closed';
    if (previousState === 'waiting' || previousState === 'closed') return;
    for (const subscription of this.subscriptions) subscription.remove();
    this.onDisconnecting(this.disconnect(previousState === 'connecting'));
  }

  private isClosed(): boolean {
    return this.state === 'closed';
  }

  private async connectAndSubscribe(): Promise<void> {
    const { manager, request } = this;
    if (this.isClosed()) return;
    this.state = 'connecting';
    await manager.connectToDevice(request.bleId, CONNECTION_OPTIONS[request.mode]);
    if (this.isClosed()) return;
    this.state = 'linked';
    // An earlier subscription would also receive the previous connection's disconnection.
    this.subscriptions.push(
      manager.onDeviceDisconnected(request.bleId, (error) =>
        this.closeWithError(error ?? new Error('device disconnected')),
      ),
    );
    request.onLinked();
    // The library clears its service cache on every connection.
    await manager.discoverAllServicesAndCharacteristicsForDevice(request.bleId);
    if (this.isClosed()) return;
    this.subscriptions.push(this.monitorEvents());
    request.onSubscribed();
  }

  private monitorEvents(): Subscription {
    return this.manager.monitorCharacteristicForDevice(
      this.request.bleId,
      DEVICE_SERVICE_UUID,
      EVENT_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (this.isClosed()) return;
        if (error) return this.closeWithError(error);
        const binaryValue = atob(characteristic?.value ?? '');
        this.request.onPacket(Uint8Array.from(binaryValue, (byte) => byte.charCodeAt(0)));
      },
    );
  }

  private closeWithError(error: unknown): void {
    if (this.isClosed()) return;
    this.close();
    this.request.onClosed(error);
  }

  /** Never rejects: the library rejects a cancellation whenever there is no link to end. */
  private async disconnect(wasConnecting: boolean): Promise<void> {
    const cancelConnection = (): Promise<unknown> =>
      Promise.allSettled([this.manager.cancelDeviceConnection(this.request.bleId)]);
    await cancelConnection();
    // On Android `connectToDevice` awaits another call first, so one cancellation can overtake it.
    if (wasConnecting) await cancelConnection();
  }
}
