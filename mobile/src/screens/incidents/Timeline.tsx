import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '../../components/Footnote';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { buildTimeline } from '../../domain/buildTimeline';
import type { IncidentRecord } from '../../domain/incident';
import type { Timestamp } from '../../domain/time';
import { SPACING } from '../../theme/metrics';
import { ErrorDetails } from '../alert/ErrorDetails';
import {
  describeTimelineEntry,
  describeTimelineLimits,
  formatTimelineOffset,
} from './describeTimelineEntry';
import { TimelineRow } from './TimelineRow';

/** The width that the time column reserves for each character of its longest label. */
const OFFSET_CHARACTER_WIDTH = 8;

export function Timeline({ incident }: { incident: IncidentRecord }): ReactElement {
  const { t } = useTranslation();
  const entries = useMemo(() => buildTimeline(incident), [incident]);
  const formatOffset = (at: Timestamp): string => formatTimelineOffset(at - incident.appReceivedAt);
  const offsetLength = Math.max(...entries.map(({ at }) => formatOffset(at).length));
  const failedDeliveries = incident.deliveries.filter(({ status }) => status === 'failed');
  const limits = describeTimelineLimits(t, entries);

  return (
    <>
      <SectionLabel>{t('incidents.timeline.title')}</SectionLabel>
      <RowGroup>
        <View style={styles.entries}>
          {entries.map((entry, index) => (
            <TimelineRow
              key={entry.id}
              {...describeTimelineEntry(t, entry, incident.type)}
              offsetLabel={formatOffset(entry.at)}
              offsetWidth={offsetLength * OFFSET_CHARACTER_WIDTH}
              isLast={index === entries.length - 1}
            />
          ))}
        </View>
        {failedDeliveries.length > 0 && <ErrorDetails failedDeliveries={failedDeliveries} />}
      </RowGroup>
      {limits !== '' && <Footnote>{limits}</Footnote>}
    </>
  );
}

const styles = StyleSheet.create({
  entries: { paddingVertical: SPACING.lg },
});
