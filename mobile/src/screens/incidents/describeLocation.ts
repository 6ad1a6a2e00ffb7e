import type { TFunction } from 'i18next';

import type { Incident } from '../../domain/incident';
import { getCompassPoint, type Coordinates } from '../../domain/location';
import { formatCoordinates } from '../../i18n/formatters';

export type IncidentPosition = Coordinates & Pick<Incident, 'accuracyM'>;

export function getIncidentPosition({ lat, lon, accuracyM }: Incident): IncidentPosition | null {
  return lat === null || lon === null ? null : { lat, lon, accuracyM };
}

/** The address, else the coordinates, else the statement that there is no location. */
export function describeLocation(t: TFunction, incident: Incident): string {
  const position = getIncidentPosition(incident);
  if (position === null) return t('incidents.location.none');
  const location = incident.address ?? formatCoordinates(position);
  return incident.locationQuality === 'approx' ? t('alert.location.near', { location }) : location;
}

export function describeHeading(t: TFunction, { headingDeg }: Incident): string | null {
  if (headingDeg === null) return null;
  return t('call.heading', { direction: t(`call.compass.${getCompassPoint(headingDeg)}`) });
}
