import { z } from 'zod';

export const pairedDeviceSchema = z.object({
  id: z.string(),
  bleId: z.string(),
  name: z.string(),
  firmware: z.string().nullable(),
  batteryPct: z.number().nullable(),
  lastSeenAt: z.number().nullable(),
  pairedAt: z.number(),
});

/** The stored part of a `Device`. */
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/** `connected` means subscribed to notifications; `disconnected` means that no attempt can be made. */
export type DeviceState = 'disconnected' | 'connecting' | 'connected';

export interface Device extends PairedDevice {
  state: DeviceState;
}

export interface DiscoveredDevice {
  bleId: string;
  name: string;
  rssi: number;
}

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';
