import type { Incident } from '../../domain/incident';
import { getLocationQuality, type LocationFix } from '../../domain/location';
import type { PhoneStatus } from '../../domain/phoneStatus';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import { useAppState } from '../../hooks/useAppState';

const LOCATING_TIMEOUT_MS = 10 * SECOND_MS;

/** The failing check that prevents any fix. */
export type LocationBlocker = 'locationPermission' | 'locationServices';

export type MissingLocationStatus = 'locating' | 'notFound' | 'unavailable' | LocationBlocker;

export type IncidentLocation =
  { status: 'fresh' | 'approx'; fix: LocationFix } | { status: MissingLocationStatus; fix: null };

function findLocationBlocker(phoneStatus: PhoneStatus | null): LocationBlocker | null {
  if (phoneStatus === null) return null;
  if (!phoneStatus.isLocationEnabled) return 'locationServices';
  return phoneStatus.permissions.location === 'granted' ? null : 'locationPermission';
}

export function useIncidentLocation(incident: Incident, now: Timestamp): IncidentLocation {
  const blocker = useAppState((state) => findLocationBlocker(state.phoneStatus));
  const fix = incident.latestFix;
  const quality = getLocationQuality(fix, incident.appReceivedAt);
  if (fix !== null && quality !== 'none') return { status: quality, fix };
  if (incident.phase !== 'active') return { status: 'unavailable', fix: null };
  if (blocker !== null) return { status: blocker, fix: null };
  const searchDurationMs = now - (incident.resumedAt ?? incident.appReceivedAt);
  return { status: searchDurationMs < LOCATING_TIMEOUT_MS ? 'locating' : 'notFound', fix: null };
}
