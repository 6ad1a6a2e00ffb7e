import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';

export function RetryNowButton(): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  return (
    <Button
      label={t('alert.retryNow')}
      variant="secondary"
      size="large"
      onPress={() => alerts.retryNow()}
    />
  );
}
