import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageBubble } from '../../components/MessageBubble';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusHeader } from '../../components/StatusHeader';
import type { TestResult } from '../../domain/incident';
import { CloseButton } from './CloseButton';
import { EmergencyTextBanner } from './EmergencyTextBanner';
import type { IncidentProps } from './IncidentProps';
import { OpenRouteButton } from './OpenRouteButton';
import { RecipientRow } from './RecipientRow';

interface TestResultScreenProps extends IncidentProps {
  result: TestResult;
}

export function TestResultScreen({ incident, result }: TestResultScreenProps): ReactElement {
  const { t } = useTranslation();
  const problemCount = result.failedCheckIds.length;
  const hasPassed = problemCount === 0;

  return (
    <Screen
      footer={
        <CloseButton
          incident={incident}
          label={t('common.done')}
          variant={hasPassed ? 'primary' : 'secondary'}
        />
      }
    >
      <StatusHeader
        icon={hasPassed ? 'check' : 'alert-triangle'}
        tone={hasPassed ? 'success' : 'warning'}
        title={
          hasPassed
            ? t('alert.testResult.passed')
            : t('alert.testResult.failed', { count: problemCount })
        }
        message={t(
          incident.state === 'cancelled'
            ? 'alert.testResult.cancelledMessage'
            : 'alert.testResult.message',
        )}
      />
      {!hasPassed && (
        <>
          <RowGroup>
            {result.failedCheckIds.map((checkId) => (
              <Row
                key={checkId}
                icon="alert-triangle"
                tone="warning"
                title={t(`checks.${checkId}.problem`)}
              />
            ))}
          </RowGroup>
          <OpenRouteButton
            incident={incident}
            routeName="Connection"
            label={t('alert.testResult.fix', { count: problemCount })}
          />
        </>
      )}
      <SectionLabel>{t('alert.testResult.recipients')}</SectionLabel>
      <RowGroup>
        {result.recipients.map((recipient) => (
          <RecipientRow
            key={recipient.number}
            recipient={recipient}
            detail={t(
              recipient.route
                ? `alert.channel.${recipient.route}`
                : 'alert.testResult.manualDetail',
            )}
            badge={
              recipient.route
                ? { label: t('alert.testResult.automatic'), tone: 'success' }
                : { label: t('alert.testResult.manual'), tone: 'warning' }
            }
          />
        ))}
      </RowGroup>
      <EmergencyTextBanner isTest />
      <SectionLabel>{t('alert.testResult.text')}</SectionLabel>
      <MessageBubble text={incident.messageText} />
    </Screen>
  );
}
