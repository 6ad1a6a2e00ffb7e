import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IphoneGuidance } from '../connection/IphoneGuidance';
import { PermissionsPanel } from '../connection/PermissionsPanel';
import { SetupStep } from './SetupStep';
import { useOnboardingStep } from './useOnboardingStep';

/** On iOS the step has a second page, for the limits and settings that no check can detect. */
export function SetupPermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useRuntime();
  const goToNextStep = useOnboardingStep('permissions');
  const [isGuidanceVisible, setIsGuidanceVisible] = useState(false);
  const guidanceTitle = t('onboarding.iphone.title');
  useAnnouncement(isGuidanceVisible ? guidanceTitle : undefined);

  if (isGuidanceVisible) {
    return (
      <SetupStep
        // The key resets the scroll position.
        key="guidance"
        step="permissions"
        title={guidanceTitle}
        onBack={() => setIsGuidanceVisible(false)}
        onSkip={goToNextStep}
        footer={<Button label={t('onboarding.iphone.acknowledge')} onPress={goToNextStep} />}
      >
        <IphoneGuidance />
      </SetupStep>
    );
  }

  const goToNextPage = platform === 'ios' ? () => setIsGuidanceVisible(true) : goToNextStep;
  return (
    <SetupStep
      step="permissions"
      title={t('onboarding.permissions.title')}
      description={t('connection.permissions.description')}
      onSkip={goToNextPage}
      footer={<Button label={t('common.continue')} onPress={goToNextPage} />}
    >
      <PermissionsPanel />
    </SetupStep>
  );
}
