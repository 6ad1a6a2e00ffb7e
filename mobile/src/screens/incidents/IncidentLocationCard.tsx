import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { Incident } from '../../domain/incident';
import { getCompassPoint } from '../../domain/location';
import { formatPosition } from '../../i18n/formatters';
import { SPACING } from '../../theme/metrics';
import { describeLocation, getIncidentPosition } from './describeLocation';
import { MapThumbnail } from './MapThumbnail';

export function IncidentLocationCard({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const { address, headingDeg, locationQuality } = incident;
  const position = getIncidentPosition(incident);

  if (position === null) {
    return (
      <RowGroup>
        <Row
          icon="map-pin"
          tone="neutral"
          title={t('incidents.location.none')}
          subtitle={t('incidents.location.noneBody')}
        />
      </RowGroup>
    );
  }

  return (
    <Card style={styles.card}>
      <MapThumbnail position={position} />
      <View style={styles.caption}>
        <AppText variant="rowTitle" selectable>
          {address === null ? t('incidents.location.noAddress') : describeLocation(t, incident)}
        </AppText>
        <AppText variant="caption" color="textSubtle" selectable>
          {formatPosition(t, position)}
        </AppText>
        {headingDeg !== null && (
          <AppText variant="caption" color="textSubtle">
            {t(`incidents.location.headings.${getCompassPoint(headingDeg)}`)}
          </AppText>
        )}
        {locationQuality === 'approx' && (
          <AppText variant="caption" color="warning">
            {t('incidents.location.approximateBody')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caption: { gap: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
