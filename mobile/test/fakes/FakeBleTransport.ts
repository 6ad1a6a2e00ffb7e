import type { BluetoothState, DiscoveredDevice } from '../../src/domain/device';
import type {
  BleConnection,
  BleTransport,
  ConnectMode,
  ConnectRequest,
} from '../../src/interfaces/BleTransport';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import { FakeBleConnection, type BleRadio } from './FakeBleConnection';
import { FakeDevice } from './FakeDevice';
import type { FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';

const ADVERTISING_INTERVAL_MS = 1000;

export class FakeBleTransport implements BleTransport, BleRadio {
  readonly devices: FakeDevice[] = [];
  readonly connectionAttempts: { atMs: number; bleId: string; mode: ConnectMode }[] = [];
  readonly changes = new Emitter();
  private radioState: BluetoothState = 'on';
  private scanCount = 0;

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {
    environment.events.addListener(({ type }) => {
      if (type === 'status_changed') this.changes.emitValue();
    });
  }

  observeState(listener: (state: BluetoothState) => void): Unsubscribe {
    const isUndetermined = this.system.status.permissions.bluetooth === 'undetermined';
    if (this.environment.platform === 'ios' && isUndetermined) {
      void this.system.requestPermission('bluetooth');
    }
    let reportedState = this.getState();
    const removeListener = this.changes.addListener(() => {
      if (reportedState === this.getState()) return;
      reportedState = this.getState();
      listener(reportedState);
    });
    listener(reportedState);
    return this.environment.trackSubscription(removeListener);
  }

  startScan(
    onDevice: (device: DiscoveredDevice) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    const { responseClock } = this.environment;
    const reportDevices = (): void => {
      if (!this.isUsable()) return onError(new Error('Bluetooth is off or not permitted'));
      cancelTimer = responseClock.startTimer(ADVERTISING_INTERVAL_MS, reportDevices);
      for (const device of this.devices) {
        // A device serves one phone at a time, and does not advertise while it does.
        if (!device.isAvailable() || device.isSubscribed()) continue;
        onDevice({ bleId: device.bleId, name: device.name, rssi: device.rssi });
      }
    };
    let cancelTimer = responseClock.startTimer(0, reportDevices);
    this.scanCount += 1;
    return this.environment.trackSubscription(() => {
      this.scanCount -= 1;
      cancelTimer();
    });
  }

  connect(request: ConnectRequest): BleConnection {
    const atMs = this.environment.clock.getElapsedMs();
    this.connectionAttempts.push({ atMs, bleId: request.bleId, mode: request.mode });
    return new FakeBleConnection(this.environment, this, request);
  }

  addDevice(identity: Partial<DiscoveredDevice> = {}): FakeDevice {
    const device = Object.assign(new FakeDevice(this.environment.clock), identity);
    device.availabilityChanges.addListener(() => this.changes.emitValue());
    this.devices.push(device);
    return device;
  }

  findAvailableDevice(bleId: string): FakeDevice | undefined {
    return this.devices.find((device) => device.bleId === bleId && device.isAvailable());
  }

  /** Only iOS reports a missing permission as a state; on Android, scans and connections fail. */
  getState(): BluetoothState {
    const isIos = this.environment.platform === 'ios';
    return isIos && !this.system.isGranted('bluetooth') ? 'unauthorized' : this.radioState;
  }

  setState(state: BluetoothState): void {
    this.radioState = state;
    this.changes.emitValue();
  }

  isUsable(): boolean {
    return this.radioState === 'on' && this.system.isGranted('bluetooth');
  }

  isScanning(): boolean {
    return this.scanCount > 0;
  }
}
