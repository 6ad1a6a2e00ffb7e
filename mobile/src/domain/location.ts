import type { Timestamp } from './time';

export interface Address {
  /** House number and street, such as `1200 Shoreline Blvd`. */
  street: string;
  /** City and state, such as `Mountain View, California`. */
  locality: string | null;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  timestamp: Timestamp;
  headingDeg: number | null;
  speedMps: number | null;
  address: Address | null;
}

export type LocationQuality = 'fresh' | 'approx' | 'none';

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

const FRESH_FIX_MAX_AGE_MS = 1000;
const APPROXIMATE_FIX_MAX_AGE_MS = 120_000;
const EARTH_RADIUS_M = 6_371_000;

/** A fix with a larger `accuracyM` is worth a `location_update` when a better one arrives. */
export const PRECISE_FIX_MAX_ACCURACY_M = 100;

/** Grades a fix by its age at `appReceivedAt`. A fix graded `none` is too old to report. */
export function getLocationQuality(
  fix: LocationFix | null,
  appReceivedAt: Timestamp,
): LocationQuality {
  if (fix === null) return 'none';
  const ageMs = appReceivedAt - fix.timestamp;
  if (ageMs <= FRESH_FIX_MAX_AGE_MS) return 'fresh';
  return ageMs < APPROXIMATE_FIX_MAX_AGE_MS ? 'approx' : 'none';
}

/** Returns the newest reportable candidate; the later one wins a tie. */
export function selectLocation(
  candidates: readonly (LocationFix | null)[],
  appReceivedAt: Timestamp,
): LocationFix | null {
  let newestFix: LocationFix | null = null;
  for (const fix of candidates) {
    if (fix === null || getLocationQuality(fix, appReceivedAt) === 'none') continue;
    if (newestFix === null || fix.timestamp >= newestFix.timestamp) newestFix = fix;
  }
  return newestFix;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getCompassPoint(headingDeg: number): CompassPoint {
  // From 337.5 degrees the index is 8, which is north again.
  return COMPASS_POINTS[Math.round(headingDeg / 45)] ?? 'north';
}

/** Five decimals, a decimal point and ASCII digits in every locale, and never `-0.00000`. */
export function formatDegrees(degrees: number): string {
  return Number(degrees.toFixed(5)).toFixed(5);
}

/** Whole meters, rounded up so that a text never claims more precision than the fix has. */
export function roundAccuracyM(accuracyM: number): number {
  return Math.max(1, Math.ceil(accuracyM));
}
