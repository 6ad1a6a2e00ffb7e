import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import type { IncidentRecord } from '../../domain/incident';
import { summarizeIncident } from '../../domain/incidentQueries';
import { formatAccuracy, formatCoordinates, joinDetails, joinLines } from '../../i18n/formatters';
import { SPACING } from '../../theme/metrics';
import { describeHeading, describeLocation, getIncidentPosition } from './describeLocation';
import { describeOutcome } from './describeOutcome';
import { MapThumbnail } from './MapThumbnail';

export function IncidentLocationCard({ incident }: { incident: IncidentRecord }): ReactElement {
  const { t } = useTranslation();
  const position = getIncidentPosition(incident);
  const outcomeBadge = <StatusBadge {...describeOutcome(t, summarizeIncident(incident))} />;

  if (position === null) {
    return (
      <RowGroup>
        <Row
          icon="map-pin"
          tone="neutral"
          title={t('incidents.location.none')}
          subtitle={t('incidents.location.noneBody')}
          trailing={outcomeBadge}
        />
      </RowGroup>
    );
  }

  const { accuracyM } = position;
  const isApproximate = incident.locationQuality === 'approx';
  const details = joinDetails(
    accuracyM !== null && !isApproximate && formatAccuracy(t, accuracyM),
    describeHeading(t, incident),
  );
  return (
    <>
      <Card style={styles.card}>
        <MapThumbnail position={position} />
        <View style={styles.caption}>
          <Row
            title={
              incident.address === null
                ? t('incidents.location.noAddress')
                : describeLocation(t, incident)
            }
            subtitle={joinLines(formatCoordinates(position), details)}
            trailing={outcomeBadge}
            minTextWidth="auto"
          />
        </View>
      </Card>
      {isApproximate && (
        <Banner
          tone="warning"
          icon="crosshair"
          title={t('incidents.location.approximate')}
          message={t('incidents.location.approximateBody')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACING.lg },
});
