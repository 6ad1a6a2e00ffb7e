import type { Clock } from '../../src/interfaces/Clock';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import { encodePacket, type PacketFields } from './encodePacket';

export const INITIAL_UPTIME_MS = 600_000;
const HEARTBEAT_INTERVAL_MS = 5000;

/** `refused` is a device that serves another phone. The last two are attempts that never settle. */
export type ConnectBehavior = 'ok' | 'refused' | 'never_links' | 'never_subscribes';

/** The crash detector in the car. */
export class FakeDevice {
  bleId = 'D4:36:39:00:4F:21';
  name = 'Mileflare 4F21';
  rssi = -58;
  firmware: string | null = '1.4.2';
  batteryPct = 86;
  connectBehavior: ConnectBehavior = 'ok';
  sendsHeartbeats = true;
  readonly availabilityChanges = new Emitter();
  private isInRange = true;
  private readonly packets = new Emitter<Uint8Array>();
  private readonly bootAtMs: number;

  constructor(private readonly clock: Clock) {
    this.bootAtMs = clock.getElapsedMs() - INITIAL_UPTIME_MS;
  }

  isAvailable(): boolean {
    return this.isInRange;
  }

  /** False is out of range or without power. */
  setAvailable(isAvailable: boolean): void {
    this.isInRange = isAvailable;
    this.availabilityChanges.emitValue();
  }

  isSubscribed(): boolean {
    return this.packets.hasListeners();
  }

  /** The bytes are lost unless the app is subscribed. */
  sendPacket(bytes: Uint8Array): void {
    this.packets.emitValue(bytes);
  }

  /** Sends an event with the current uptime, and returns its packet for repeating it. */
  sendEvent(type: PacketFields['type']): Uint8Array {
    const packet = encodePacket({
      type,
      severity: type === 'crash' ? 200 : 0,
      uptimeMs: this.clock.getElapsedMs() - this.bootAtMs,
      batteryPct: this.batteryPct,
    });
    this.sendPacket(packet);
    return packet;
  }

  sendCrash(): Uint8Array {
    return this.sendEvent('crash');
  }

  sendSos(): Uint8Array {
    return this.sendEvent('sos');
  }

  /** The first heartbeat follows the subscription with no delay. */
  observePackets(listener: (bytes: Uint8Array) => void): Unsubscribe {
    const removeListener = this.packets.addListener(listener);
    const sendHeartbeat = (): void => {
      cancelHeartbeat = this.clock.startTimer(HEARTBEAT_INTERVAL_MS, sendHeartbeat);
      if (this.sendsHeartbeats) this.sendEvent('heartbeat');
    };
    let cancelHeartbeat = this.clock.startTimer(0, sendHeartbeat);
    return () => {
      cancelHeartbeat();
      removeListener();
    };
  }
}
