import { DAY_MS, MINUTE_MS, type Timestamp } from './time';

export type DeviceEventType = 'crash' | 'sos' | 'heartbeat';

export interface DeviceEvent {
  type: DeviceEventType;
  severity: number;
  uptimeMs: number;
  batteryPct: number | null;
}

export type DecodeResult =
  { isValid: true; event: DeviceEvent } | { isValid: false; error: string };

/** A crash or SOS packet that has been acted on. */
export interface HandledEvent {
  bleId: string;
  type: DeviceEventType;
  uptimeMs: number;
  receivedAt: Timestamp;
}

export interface Heartbeat {
  uptimeMs: number;
  receivedAt: Timestamp;
  isFromCurrentConnection: boolean;
}

const PACKET_LENGTH = 8;
const EVENT_TYPES: Partial<Record<number, DeviceEventType>> = {
  1: 'crash',
  2: 'sos',
  3: 'heartbeat',
};

export const DUPLICATE_WINDOW_MS = DAY_MS;

/** The 10 minutes for which the device repeats a crash packet, and a margin. */
export const PACKET_REPEAT_WINDOW_MS = 15 * MINUTE_MS;

export function decodeDeviceEvent(packet: Uint8Array): DecodeResult {
  if (packet.length !== PACKET_LENGTH) {
    return { isValid: false, error: `packet length must be 8 bytes, got ${packet.length}` };
  }
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const expectedChecksum = packet.subarray(0, 7).reduce((checksum, byte) => checksum ^ byte);
  if (view.getUint8(7) !== expectedChecksum) {
    return {
      isValid: false,
      error: `checksum must be ${expectedChecksum}, got ${view.getUint8(7)}`,
    };
  }
  const type = EVENT_TYPES[view.getUint8(0)];
  if (type === undefined) {
    return { isValid: false, error: `packet type must be 1 to 3, got ${view.getUint8(0)}` };
  }
  const batteryByte = view.getUint8(6);
  return {
    isValid: true,
    event: {
      type,
      severity: view.getUint8(1),
      uptimeMs: view.getUint32(2, true),
      batteryPct: batteryByte <= 100 ? batteryByte : null,
    },
  };
}

export function isDuplicateEvent(event: HandledEvent, earlierEvent: HandledEvent): boolean {
  return (
    event.bleId === earlierEvent.bleId &&
    event.type === earlierEvent.type &&
    event.uptimeMs === earlierEvent.uptimeMs &&
    event.receivedAt - earlierEvent.receivedAt < DUPLICATE_WINDOW_MS
  );
}

export function classifyDeviceEvent(
  event: HandledEvent,
  handledEvents: readonly HandledEvent[],
): DeviceEventType | 'duplicate' {
  const isDuplicate = handledEvents.some((handled) => isDuplicateEvent(event, handled));
  return isDuplicate ? 'duplicate' : event.type;
}

/** Converts a packet's uptime to a time, using the latest heartbeat as the reference point. */
export function estimateEventTime(
  uptimeMs: number,
  heartbeat: Heartbeat | null,
  receivedAt: Timestamp,
): Timestamp {
  if (heartbeat === null) return receivedAt;
  // Signed 32-bit subtraction stays correct when the uptime counter wraps after 49.7 days.
  const sinceHeartbeatMs = (uptimeMs - heartbeat.uptimeMs) | 0;
  const ageMs = Math.max(0, receivedAt - (heartbeat.receivedAt + sinceHeartbeatMs));
  const hasRebooted =
    !heartbeat.isFromCurrentConnection && (sinceHeartbeatMs < 0 || ageMs > PACKET_REPEAT_WINDOW_MS);
  return hasRebooted || ageMs > DAY_MS ? receivedAt : receivedAt - ageMs;
}
