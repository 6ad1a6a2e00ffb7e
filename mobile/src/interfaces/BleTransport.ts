import type { BluetoothState, DiscoveredDevice } from '../domain/device';
import type { Unsubscribe } from './Unsubscribe';

/** `direct` fails when the device is out of range; `pending` waits until it is in range. */
export type ConnectMode = 'direct' | 'pending';

/** No callback runs during `connect` itself, or after `BleConnection.close` or `onClosed`. */
export interface ConnectRequest {
  bleId: string;
  mode: ConnectMode;
  /** The radio link is up; service discovery and the subscription follow. */
  onLinked: () => void;
  onSubscribed: () => void;
  onPacket: (bytes: Uint8Array) => void;
  /** The attempt failed or the connection dropped. Its resources are already released. */
  onClosed: (error: unknown) => void;
}

export interface BleConnection {
  /** Null when the device has no Device Information service. */
  readFirmware(): Promise<string | null>;
  readRssi(): Promise<number | null>;
  /** Cancels the attempt, or unsubscribes and disconnects. A new `connect` may follow at once. */
  close(): void;
}

export interface BleTransport {
  /** Reports the current state, then each change. On iOS the first call can show the permission prompt. */
  observeState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports each advertisement of the device service, repeats included. */
  startScan(
    onDevice: (device: DiscoveredDevice) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  connect(request: ConnectRequest): BleConnection;
}
