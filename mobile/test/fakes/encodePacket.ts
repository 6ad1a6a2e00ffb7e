const PACKET_TYPE_CODES = { crash: 1, sos: 2, heartbeat: 3 };

export interface PacketFields {
  type: keyof typeof PACKET_TYPE_CODES;
  severity: number;
  uptimeMs: number;
  batteryPct: number;
}

/** Encodes a `DeviceEvent` as the firmware does. */
export function encodePacket({ type, severity, uptimeMs, batteryPct }: PacketFields): Uint8Array {
  const uptimeBytes = [0, 8, 16, 24].map((shift) => (uptimeMs >>> shift) & 0xff);
  const payload = [PACKET_TYPE_CODES[type], severity, ...uptimeBytes, batteryPct];
  return new Uint8Array([...payload, payload.reduce((checksum, byte) => checksum ^ byte)]);
}

export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
