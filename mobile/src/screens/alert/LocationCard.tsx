import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import {
  formatAccuracy,
  formatCoordinates,
  formatPosition,
  formatRelativeTime,
  joinDetails,
  joinLines,
} from '../../i18n/formatters';
import type { IncidentProps } from './IncidentProps';
import { useIncidentLocation, type IncidentLocation } from './useIncidentLocation';

function describeLocation(
  t: TFunction,
  { status, fix }: IncidentLocation,
  now: Timestamp,
  isNarrow: boolean,
): RowProps {
  if (fix === null) {
    return {
      icon: status === 'locating' ? 'crosshair' : 'map-pin',
      tone: status === 'locating' ? 'neutral' : 'warning',
      title: t(`alert.location.${status}.title`),
      subtitle: t(`alert.location.${status}.message`),
    };
  }
  const locationText = fix.address?.street ?? formatCoordinates(fix);
  if (status === 'approx') {
    return {
      icon: 'map-pin',
      tone: 'warning',
      title: t('alert.location.near', { location: locationText }),
      subtitle: joinDetails(
        t('alert.location.approximate'),
        formatRelativeTime(t, fix.timestamp, now).toLowerCase(),
      ),
    };
  }
  const accuracy = formatAccuracy(t, fix.accuracyM);
  const position = isNarrow ? joinLines(formatCoordinates(fix), accuracy) : formatPosition(t, fix);
  return { icon: 'map-pin', title: locationText, subtitle: fix.address ? position : accuracy };
}

export function LocationCard({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS, incident.appReceivedAt);
  const location = useIncidentLocation(incident, now);
  const isNarrow = useIsNarrowLayout();
  return (
    <RowGroup accessible>
      <Row {...describeLocation(t, location, now, isNarrow)} />
    </RowGroup>
  );
}
