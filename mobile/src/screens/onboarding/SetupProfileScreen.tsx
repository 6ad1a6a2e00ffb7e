import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSetupFields } from '../profile/ProfileSetupFields';
import { useProfileSetupForm } from '../profile/useProfileForms';
import { SetupFormStep } from './SetupFormStep';
import { useOnboardingStep } from './useOnboardingStep';

export function SetupProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const goToNextStep = useOnboardingStep('profile');
  const form = useProfileSetupForm(goToNextStep);
  return (
    <SetupFormStep
      step="profile"
      title={t('onboarding.profile.title')}
      form={form}
      onSkip={goToNextStep}
    >
      <ProfileSetupFields form={form} />
    </SetupFormStep>
  );
}
