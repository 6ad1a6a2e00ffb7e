import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import { PermissionsPanel } from '../connection/PermissionsPanel';
import { SetupStep } from './SetupStep';
import { useOnboardingStep } from './useOnboardingStep';

export function SetupPermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const goToNextStep = useOnboardingStep('permissions');
  // No later check can detect the iPhone's limits, so Continue comes only after their text.
  const isButtonPinned = useRuntime().platform !== 'ios';
  const continueButton = <Button label={t('common.continue')} onPress={goToNextStep} />;
  return (
    <SetupStep
      step="permissions"
      title={t('onboarding.permissions.title')}
      description={t('connection.permissions.description')}
      onSkip={goToNextStep}
      footer={isButtonPinned && continueButton}
    >
      <PermissionsPanel />
      {!isButtonPinned && continueButton}
    </SetupStep>
  );
}
