import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from '../../components/BackBar';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { formatClockTime, type Timestamp } from '../../domain/time';
import { formatDate } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatters';
import type { RootScreenProps } from '../../navigation/types';
import { IncidentDetails } from './IncidentDetails';
import { ShareReportButton } from './ShareReportButton';
import { useIncidentDeletion } from './useIncidentDeletion';
import { useIncidentRecord } from './useIncidentRecord';

function formatDateAndTime(timestamp: Timestamp, language: string): string {
  return joinDetails(formatDate(timestamp, 'dayAndYear', language), formatClockTime(timestamp));
}

export function IncidentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'IncidentDetail'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { incidentId } = route.params;
  const { incident, hasFailed, reloadIncident } = useIncidentRecord(incidentId);
  const deletion = useIncidentDeletion(incidentId, () => navigation.goBack());

  const header = (
    <>
      <BackBar
        title={incident ? t(`incidents.types.${incident.type}`) : t('incidents.detailTitle')}
        subtitle={incident ? formatDateAndTime(incident.appReceivedAt, i18n.language) : undefined}
        trailing={
          incident && (
            <IconButton
              icon="trash-2"
              tone="neutral"
              accessibilityLabel={t('incidents.deletion.one.action')}
              onPress={deletion.confirmDeletion}
            />
          )
        }
      />
      {deletion.hasFailed && <ErrorBanner title={t('incidents.deletion.failed')} />}
    </>
  );

  return (
    <Screen header={header} footer={incident && <ShareReportButton incident={incident} />}>
      {hasFailed && (
        <ErrorBanner
          title={t('incidents.loadFailed')}
          action={{ label: t('common.retry'), onPress: reloadIncident }}
        />
      )}
      {incident === null && (
        <EmptyState icon="trash-2" tone="neutral" title={t('incidents.missing')} />
      )}
      {incident && <IncidentDetails incident={incident} />}
    </Screen>
  );
}
