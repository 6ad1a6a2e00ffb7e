import type { Address, Coordinates, LocationFix } from '../domain/location';
import type { Unsubscribe } from './Unsubscribe';

/** Fixes carry wall-clock timestamps and no address. No method shows a prompt. */
export interface LocationProvider {
  /** Rejects when location is off or not permitted. It may never settle. */
  getCurrentFix(power: 'high' | 'low'): Promise<LocationFix>;
  getLastKnownFix(): Promise<LocationFix | null>;
  findAddress(coordinates: Coordinates): Promise<Address | null>;
  /** Streams fixes in the background on iOS, where single requests stall. Does nothing on Android. */
  startBackgroundUpdates(listener: (fix: LocationFix) => void): Unsubscribe;
}
