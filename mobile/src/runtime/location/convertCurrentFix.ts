import type { LocationFix } from '../../domain/location';
import type { SteadyClock } from '../support/SteadyClock';

/** Restamps a new fix in the runtime's time base. GPS time can be ahead of the phone's clock. */
export function convertCurrentFix(fix: LocationFix, clock: SteadyClock): LocationFix {
  return { ...fix, timestamp: Math.min(clock.convertWallTime(fix.timestamp), clock.getTime()) };
}
