import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyNumberField } from './EmergencyNumberField';
import { EmergencyTextingNote } from './EmergencyTextingNote';
import { IdentityFields } from './IdentityFields';
import { LiveMessagePreview } from './MessagePreview';
import type { ProfileForm } from './useProfileForms';

export function ProfileSetupFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IdentityFields form={form} nextFieldName="emergencyNumber" />
      <EmergencyNumberField form={form} label={t('profile.emergencyNumber')} />
      <EmergencyTextingNote form={form} />
      <LiveMessagePreview form={form} />
    </>
  );
}
