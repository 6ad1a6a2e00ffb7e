import { formatDegrees, roundAccuracyM, type LocationFix } from './location';
import { SECOND_MS } from './time';

const CHECKSUM_MULTIPLIER = 31;
const CHECKSUM_MODULUS = 9973;

/** The position is in the fragment, which a browser never sends to the server. */
export function buildLocationLink(
  apiUrl: string,
  fix: LocationFix,
  emergencyNumber: string,
): string {
  const payload = [
    formatDegrees(fix.lat),
    formatDegrees(fix.lon),
    roundAccuracyM(fix.accuracyM),
    Math.floor(fix.timestamp / SECOND_MS),
    emergencyNumber,
  ].join(',');
  return `${apiUrl.replace(/\/+$/, '')}/l#${payload},${computeChecksum(payload)}`;
}

/** The location page computes the same four digits to detect a damaged or truncated link. */
function computeChecksum(payload: string): string {
  let sum = 0;
  for (const character of payload) {
    sum = (sum * CHECKSUM_MULTIPLIER + character.charCodeAt(0)) % CHECKSUM_MODULUS;
  }
  return String(sum).padStart(4, '0');
}
