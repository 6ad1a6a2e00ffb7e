import type { LocationFix } from '../../domain/location';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { SteadyClock } from '../support/SteadyClock';

/** A fix can take this long to reach the app without the clocks differing. */
const MAX_FIX_LATENCY_MS = 5 * SECOND_MS;

/** Restamps requested fixes in the runtime's time base. GPS time and the phone's clock can differ. */
export class FixTimeConverter {
  private previous: { timestamp: Timestamp; ageMs: number } | null = null;

  constructor(private readonly clock: SteadyClock) {}

  convertFix(fix: LocationFix): LocationFix {
    const { previous } = this;
    const now = this.clock.getTime();
    const ageMs = Math.max(0, now - this.clock.convertWallTime(fix.timestamp));
    this.previous = { timestamp: fix.timestamp, ageMs };

    // A cached fix grows older between requests. New fixes of constant age mean a fast phone clock.
    const isClockAhead =
      ageMs > MAX_FIX_LATENCY_MS &&
      previous !== null &&
      fix.timestamp > previous.timestamp &&
      Math.abs(ageMs - previous.ageMs) < SECOND_MS;
    return { ...fix, timestamp: isClockAhead ? now : now - ageMs };
  }
}
