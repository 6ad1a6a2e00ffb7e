import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { StatusBadge } from '../../components/StatusBadge';
import {
  formatDegrees,
  getCompassPoint,
  PRECISE_FIX_MAX_ACCURACY_M,
  type Address,
} from '../../domain/location';
import { SECOND_MS } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatAccuracy, formatRelativeTime, joinDetails } from '../../i18n/formatters';
import { SPACING } from '../../theme/metrics';
import type { IncidentProps } from '../alert/IncidentProps';
import { useIncidentLocation } from '../alert/useIncidentLocation';
import { MissingLocation } from './MissingLocation';

function AddressLines({ address }: { address: Address }): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <View accessible>
        <AppText variant={isCompact ? 'heading' : 'title'}>{address.street}</AppText>
        {address.locality ? (
          <AppText variant="lead" color="textSubtle">
            {address.locality}
          </AppText>
        ) : null}
      </View>
      <Divider />
    </>
  );
}

/** Names the hemisphere, because a minus sign is easily left out when read aloud. */
function Coordinate({
  axis,
  degrees,
}: {
  axis: 'latitude' | 'longitude';
  degrees: number;
}): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const hemisphere = t(`call.${axis}.${degrees < 0 ? 'negative' : 'positive'}`);
  return (
    <View accessible style={styles.coordinate}>
      <AppText variant="caption" color="textSubtle">
        {t(`call.${axis}.label`)}
      </AppText>
      <AppText variant={isCompact ? 'action' : 'readout'} isTabular selectable>
        {`${formatDegrees(Math.abs(degrees))} ${hemisphere}`}
      </AppText>
    </View>
  );
}

export function LocationReadout({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS, incident.appReceivedAt);
  const { status, fix } = useIncidentLocation(incident, now);
  const headingBadge = incident.headingDeg !== null && (
    <StatusBadge
      icon="navigation-2"
      label={t('call.heading', {
        direction: t(`call.compass.${getCompassPoint(incident.headingDeg)}`),
      })}
    />
  );

  if (fix === null) {
    return (
      <Card>
        <MissingLocation status={status} />
        {headingBadge && <View style={styles.wrappingRow}>{headingBadge}</View>}
      </Card>
    );
  }

  const isFresh = status === 'fresh';
  const accuracy = isFresh ? formatAccuracy(t, fix.accuracyM) : t('alert.location.approximate');
  const isPrecise = isFresh && fix.accuracyM <= PRECISE_FIX_MAX_ACCURACY_M;
  return (
    <Card>
      {fix.address && <AddressLines address={fix.address} />}
      <View style={styles.wrappingRow}>
        <Coordinate axis="latitude" degrees={fix.lat} />
        <Coordinate axis="longitude" degrees={fix.lon} />
      </View>
      <View style={styles.wrappingRow}>
        <StatusBadge
          icon="crosshair"
          tone={isPrecise ? 'success' : 'warning'}
          label={joinDetails(accuracy, formatRelativeTime(t, fix.timestamp, now).toLowerCase())}
        />
        {headingBadge}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  coordinate: { flexGrow: 1 },
});
