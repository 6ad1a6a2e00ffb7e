import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { MessageBubble } from '../../components/MessageBubble';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusBadge } from '../../components/StatusBadge';
import { useRuntime } from '../../context/RuntimeContext';
import type { IncidentRecord } from '../../domain/incident';
import { hasPendingMessages, summarizeIncident } from '../../domain/incidentQueries';
import type { CheckId } from '../../domain/readinessCheck';
import { formatClockTime } from '../../domain/time';
import { formatDate } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatters';
import { SPACING } from '../../theme/metrics';
import { RetractionButton } from '../alert/RetractionButton';
import { describeOutcome } from './describeOutcome';
import { IncidentLocationCard } from './IncidentLocationCard';
import { Timeline } from './Timeline';

function FailedChecks({ checkIds }: { checkIds: CheckId[] }): ReactElement | null {
  const { t } = useTranslation();
  if (checkIds.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('incidents.testProblems')}</SectionLabel>
      <RowGroup>
        {checkIds.map((id) => (
          <Row
            key={id}
            icon="alert-triangle"
            tone="warning"
            title={t(`checks.${id}.problem`)}
            subtitle={t(`checks.${id}.consequence`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function IncidentDetails({ incident }: { incident: IncidentRecord }): ReactElement {
  const { t, i18n } = useTranslation();
  const { alerts } = useRuntime();
  const { id, type, appReceivedAt, messageText, testResult } = incident;
  const date = formatDate(appReceivedAt, 'weekdayAndYear', i18n.language);

  return (
    <>
      <View style={styles.summary}>
        <AppText color="textSubtle">{joinDetails(date, formatClockTime(appReceivedAt))}</AppText>
        <StatusBadge {...describeOutcome(t, summarizeIncident(incident))} />
      </View>
      {hasPendingMessages(incident) && (
        <Banner
          tone="warning"
          icon="refresh-cw"
          title={t('incidents.pending.title')}
          message={t('incidents.pending.body')}
          action={{ label: t('incidents.pending.action'), onPress: () => alerts.showIncident(id) }}
        />
      )}
      <IncidentLocationCard incident={incident} />
      <RetractionButton incident={incident} />
      {testResult && <FailedChecks checkIds={testResult.failedCheckIds} />}
      {messageText !== '' && (
        <>
          <SectionLabel>{t('incidents.message.title')}</SectionLabel>
          <MessageBubble
            text={messageText}
            caption={type === 'test' ? t('incidents.message.testCaption') : undefined}
          />
        </>
      )}
      <Timeline incident={incident} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
});
