import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface RenderErrorScreenProps {
  onRetry: () => void;
  /** Further actions. */
  children?: ReactNode;
}

export function RenderErrorScreen({ onRetry, children }: RenderErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<CallEmergencyButton />}>
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
      >
        {children}
        <Button label={t('common.retry')} icon="refresh-cw" variant="secondary" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
