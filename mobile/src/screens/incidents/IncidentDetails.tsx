import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MessageBubble } from '../../components/MessageBubble';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useRuntime } from '../../context/RuntimeContext';
import type { IncidentRecord } from '../../domain/incident';
import { hasPendingMessages } from '../../domain/incidentQueries';
import type { CheckId } from '../../domain/readinessCheck';
import { RetractionButton } from '../alert/RetractionButton';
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
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const { id, type, messageText, testResult } = incident;

  return (
    <>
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
