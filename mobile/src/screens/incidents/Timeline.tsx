import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { SectionLabel } from '../../components/SectionLabel';
import { buildTimeline } from '../../domain/buildTimeline';
import type { IncidentRecord } from '../../domain/incident';
import type { Timestamp } from '../../domain/time';
import {
  describeTimelineEntry,
  describeTimelineLimits,
  formatTimelineOffset,
  listRawErrors,
} from './describeTimelineEntry';
import { TimelineRow } from './TimelineRow';

/** The width that the time column reserves for each character of its longest label. */
const OFFSET_CHARACTER_WIDTH = 8;

export function Timeline({ incident }: { incident: IncidentRecord }): ReactElement {
  const { t } = useTranslation();
  const entries = useMemo(() => buildTimeline(incident), [incident]);
  const formatOffset = (at: Timestamp): string => formatTimelineOffset(at - incident.appReceivedAt);
  const offsetLength = Math.max(...entries.map(({ at }) => formatOffset(at).length));
  const limits = describeTimelineLimits(t, entries);

  return (
    <>
      <SectionLabel>{t('incidents.timeline.title')}</SectionLabel>
      <Card style={styles.card}>
        {entries.map((entry, index) => (
          <TimelineRow
            key={entry.id}
            {...describeTimelineEntry(t, entry, incident.type)}
            offsetLabel={formatOffset(entry.at)}
            offsetWidth={offsetLength * OFFSET_CHARACTER_WIDTH}
            rawErrors={listRawErrors(t, entry.attempts)}
            isLast={index === entries.length - 1}
          />
        ))}
      </Card>
      {limits !== '' && <Footnote>{limits}</Footnote>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
