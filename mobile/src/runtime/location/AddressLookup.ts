import { getDistanceM, type Address, type Coordinates } from '../../domain/location';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';

/** An address also describes a fix this close to where it was looked up. */
const ADDRESS_RADIUS_M = 30;

// Both platforms throttle an app that calls their geocoder often.
const NEW_POSITION_INTERVAL_MS = SECOND_MS;
const SAME_POSITION_INTERVAL_MS = 60 * SECOND_MS;

function isNearby(first: Coordinates, second: Coordinates): boolean {
  return getDistanceM(first, second) <= ADDRESS_RADIUS_M;
}

/** Best-effort reverse geocoding that remembers its latest answer. */
export class AddressLookup {
  private lastRequest: { position: Coordinates; at: Timestamp } | null = null;
  private lastResult: { position: Coordinates; address: Address } | null = null;

  constructor(
    private readonly context: RuntimeContext,
    private readonly onAddress: () => void,
  ) {}

  findCachedAddress(position: Coordinates): Address | null {
    return this.lastResult && isNearby(this.lastResult.position, position)
      ? this.lastResult.address
      : null;
  }

  requestAddress({ lat, lon }: Coordinates): void {
    const position = { lat, lon };
    const now = this.context.clock.getTime();
    if (this.isThrottled(position, now)) return;
    this.lastRequest = { position, at: now };
    runDetached(this.context, 'find address', async () => {
      const address = await this.context.adapters.location.findAddress(position);
      if (address === null) return;
      this.lastResult = { position, address };
      this.onAddress();
    });
  }

  clearCache(): void {
    this.lastRequest = null;
    this.lastResult = null;
  }

  private isThrottled(position: Coordinates, now: Timestamp): boolean {
    if (this.lastRequest === null) return false;
    const intervalMs = isNearby(this.lastRequest.position, position)
      ? SAME_POSITION_INTERVAL_MS
      : NEW_POSITION_INTERVAL_MS;
    return now - this.lastRequest.at < intervalMs;
  }
}
