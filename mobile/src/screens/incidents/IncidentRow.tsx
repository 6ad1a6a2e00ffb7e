import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useTheme } from '../../context/ThemeContext';
import { formatClockTime } from '../../domain/time';
import { formatDate } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatters';
import type { RootNavigation } from '../../navigation/types';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { isSingleDay, type IncidentItem } from './buildHistoryItems';
import { describeLocation } from './describeLocation';
import { describeOutcome } from './describeOutcome';
import { INCIDENT_ICONS } from './incidentIcons';

/** On a 320-point screen every badge then sits below its text, whatever its length. */
const MIN_TEXT_WIDTH = 140;

/** Draws its own slice of the group's card, because the list recycles rows one by one. */
export function IncidentRow({ item }: { item: IncidentItem }): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const { incident, period, isFirstInGroup, isLastInGroup } = item;
  const time = formatClockTime(incident.appReceivedAt);
  const dateTime = isSingleDay(period)
    ? time
    : `${formatDate(incident.appReceivedAt, 'day', i18n.language)}, ${time}`;

  return (
    <View
      style={[
        styles.slice,
        isFirstInGroup && styles.first,
        isLastInGroup ? styles.last : styles.overlap,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {!isFirstInGroup && <Divider />}
      <Row
        {...INCIDENT_ICONS[incident.type]}
        title={t(`incidents.types.${incident.type}`)}
        subtitle={joinDetails(dateTime, describeLocation(t, incident))}
        trailing={<StatusBadge {...describeOutcome(t, incident)} />}
        minTextWidth={MIN_TEXT_WIDTH}
        hasChevron={false}
        onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  // The list rounds each row's position, which can open a gap between slices.
  overlap: { paddingBottom: 1, marginBottom: -1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
});
