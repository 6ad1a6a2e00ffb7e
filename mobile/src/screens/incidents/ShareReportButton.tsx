import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useRuntime } from '../../context/RuntimeContext';
import type { IncidentRecord } from '../../domain/incident';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectProfile } from '../../runtime/selectors';
import { formatIncidentReport } from './formatIncidentReport';

export function ShareReportButton({ incident }: { incident: IncidentRecord }): ReactElement {
  const { t } = useTranslation();
  const { appStore, i18n, services } = useRuntime();
  const sharing = useAsyncAction('share report', () =>
    services.shareSheet.shareText(
      t('incidents.report.title'),
      formatIncidentReport(i18n, incident, selectProfile(appStore.getState())),
    ),
  );
  return (
    <>
      {sharing.hasFailed && <ErrorBanner title={t('incidents.report.failed')} />}
      <Button
        label={t('incidents.report.action')}
        icon="share"
        variant="secondary"
        onPress={sharing.run}
      />
    </>
  );
}
