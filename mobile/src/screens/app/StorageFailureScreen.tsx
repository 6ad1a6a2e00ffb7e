import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function StorageFailureScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<CallEmergencyButton />}>
      <EmptyState
        icon="hard-drive"
        tone="critical"
        title={t('common.storageFailure.title')}
        message={t('common.storageFailure.message')}
      />
    </Screen>
  );
}
