import type { BleConnection, ConnectRequest } from '../../src/interfaces/BleTransport';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import type { Emitter } from './Emitter';
import type { FakeDevice } from './FakeDevice';
import type { FakeEnvironment } from './FakeEnvironment';

export interface BleRadio {
  /** Emits when the radio's state or a device's availability may have changed. */
  changes: Emitter;
  isUsable(): boolean;
  findAvailableDevice(bleId: string): FakeDevice | undefined;
}

export class FakeBleConnection implements BleConnection {
  private state: 'starting' | 'pending' | 'linked' | 'closed' = 'starting';
  private readonly resources: Unsubscribe[];
  private readonly releaseResources: Unsubscribe;

  constructor(
    environment: FakeEnvironment,
    private readonly radio: BleRadio,
    private readonly request: ConnectRequest,
  ) {
    this.resources = [
      radio.changes.addListener(() => this.updateState()),
      environment.responseClock.startTimer(0, () => {
        this.state = 'pending';
        this.updateState();
      }),
    ];
    this.releaseResources = environment.trackSubscription(() => {
      this.state = 'closed';
      for (const releaseResource of this.resources) releaseResource();
    });
  }

  async readFirmware(): Promise<string | null> {
    return this.getLinkedDevice().firmware;
  }

  async readRssi(): Promise<number | null> {
    return this.getLinkedDevice().rssi;
  }

  close(): void {
    this.releaseResources();
  }

  private getLinkedDevice(): FakeDevice {
    const device = this.radio.findAvailableDevice(this.request.bleId);
    if (device && this.state === 'linked') return device;
    throw new Error(`device ${this.request.bleId} is not connected`);
  }

  private updateState(): void {
    if (this.state === 'starting') return;
    if (!this.radio.isUsable()) return this.failConnection('Bluetooth is off or not permitted');
    const device = this.radio.findAvailableDevice(this.request.bleId);
    if (device) {
      if (this.state === 'pending') this.linkDevice(device);
    } else if (this.state === 'linked' || this.request.mode === 'direct') {
      this.failConnection(`device ${this.request.bleId} is out of range`);
    }
  }

  private linkDevice(device: FakeDevice): void {
    if (device.connectBehavior === 'never_links') return;
    if (device.connectBehavior === 'refused') {
      return this.failConnection(`device ${device.bleId} refused the connection`);
    }
    this.state = 'linked';
    this.request.onLinked();
    // `onLinked` may have closed the connection.
    if (this.state !== 'linked' || device.connectBehavior === 'never_subscribes') return;
    this.resources.push(device.observePackets(this.request.onPacket));
    this.request.onSubscribed();
  }

  private failConnection(message: string): void {
    this.close();
    this.request.onClosed(new Error(message));
  }
}
