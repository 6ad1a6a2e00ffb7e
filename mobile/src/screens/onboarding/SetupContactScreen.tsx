import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDesignatedContacts } from '../../domain/contact';
import { useAppState } from '../../hooks/useAppState';
import { ContactFields } from '../contacts/ContactFields';
import { useContactForm } from '../contacts/useContactForm';
import { SetupFormStep } from './SetupFormStep';
import { useOnboardingStep } from './useOnboardingStep';

export function SetupContactScreen(): ReactElement {
  const { t } = useTranslation();
  const goToNextStep = useOnboardingStep('contact');
  // A driver who returns to this step edits the saved contact instead of adding a duplicate.
  const contact = useAppState((state) => getDesignatedContacts(state.contacts)[0]);
  const form = useContactForm({ role: 'designated', contact, onSaved: goToNextStep });
  return (
    <SetupFormStep
      step="contact"
      title={t('onboarding.contact.title')}
      description={t('onboarding.contact.description')}
      form={form}
      onSkip={goToNextStep}
    >
      <ContactFields form={form} />
    </SetupFormStep>
  );
}
