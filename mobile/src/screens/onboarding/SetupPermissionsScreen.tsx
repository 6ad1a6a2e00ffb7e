import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PermissionsPanel } from '../connection/PermissionsPanel';
import { SetupStep } from './SetupStep';
import { useOnboardingStep } from './useOnboardingStep';

export function SetupPermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const goToNextStep = useOnboardingStep('permissions');
  return (
    <SetupStep
      step="permissions"
      title={t('onboarding.permissions.title')}
      description={t('connection.permissions.description')}
      onSkip={goToNextStep}
      footer={<Button label={t('common.continue')} onPress={goToNextStep} />}
    >
      <PermissionsPanel />
    </SetupStep>
  );
}
