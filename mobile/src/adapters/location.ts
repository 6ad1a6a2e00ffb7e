import * as Location from 'expo-location';

import type { GeocodedAddress } from '../../modules/reverse-geocoder';
import type { Address, LocationFix } from '../domain/location';

/** Returns null for an invalid position, which iOS marks with a negative accuracy. */
export function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix | null {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  if (accuracy === null || accuracy < 0) return null;
  // An unknown speed or heading is -1 on iOS and 0 on Android, where it would read as north.
  const speedMps = speed !== null && speed >= 0 ? speed : null;
  const hasHeading = heading !== null && heading > 0 && speedMps !== 0;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    timestamp: Math.round(timestamp),
    headingDeg: hasHeading ? heading : null,
    speedMps,
    address: null,
  };
}

export function toAddress(result: GeocodedAddress | null | undefined): Address | null {
  if (!result?.street) return null;
  return {
    street: [result.streetNumber, result.street].filter(Boolean).join(' '),
    locality: [result.city, result.region].filter(Boolean).join(', ') || null,
  };
}

export async function getCurrentFix(power: 'high' | 'low'): Promise<LocationFix> {
  const position = await Location.getCurrentPositionAsync({
    accuracy: power === 'high' ? Location.Accuracy.Highest : Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
  const fix = toLocationFix(position);
  if (!fix) throw new Error(`accuracy must be 0 or more, got ${position.coords.accuracy}`);
  return fix;
}

export async function getLastKnownFix(): Promise<LocationFix | null> {
  const position = await Location.getLastKnownPositionAsync();
  return position && toLocationFix(position);
}
