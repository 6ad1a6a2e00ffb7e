import type { DiscoveredDevice } from './device';

export type SignalStrength = 'strong' | 'fair' | 'weak';

const STRONG_SIGNAL_MIN_DBM = -65;
const FAIR_SIGNAL_MIN_DBM = -80;

/** RSSI varies by several dB between advertisements, so a smaller margin says nothing about distance. */
const CLOSEST_DEVICE_MIN_MARGIN_DB = 6;

export function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= STRONG_SIGNAL_MIN_DBM) return 'strong';
  return rssi >= FAIR_SIGNAL_MIN_DBM ? 'fair' : 'weak';
}

/** Returns the device that is clearly nearer than all others; null for a single device or a near tie. */
export function findClosestDevice(devices: readonly DiscoveredDevice[]): DiscoveredDevice | null {
  const [strongest, secondStrongest] = [...devices].sort((left, right) => right.rssi - left.rssi);
  if (!strongest || !secondStrongest) return null;
  return strongest.rssi - secondStrongest.rssi >= CLOSEST_DEVICE_MIN_MARGIN_DB ? strongest : null;
}
