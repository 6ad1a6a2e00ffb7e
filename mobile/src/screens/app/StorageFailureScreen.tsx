import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/useAppState';

export function StorageFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const problem = useAppState(({ isErasurePending }) =>
    isErasurePending ? 'erasureFailure' : 'storageFailure',
  );
  return (
    <Screen footer={<CallEmergencyButton />}>
      <EmptyState
        icon="hard-drive"
        tone="critical"
        title={t(`common.${problem}.title`)}
        message={t(`common.${problem}.message`)}
      />
    </Screen>
  );
}
