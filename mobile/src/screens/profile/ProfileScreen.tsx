import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { SectionLabel } from '../../components/SectionLabel';
import type { RootScreenProps } from '../../navigation/types';
import { IdentityFields } from './IdentityFields';
import { MedicalNoteFields } from './MedicalNoteFields';
import { LiveMessagePreview } from './MessagePreview';
import { IDENTITY_FIELDS, useProfileForm } from './useProfileForms';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm(
    { ...IDENTITY_FIELDS, driverPhoneE164: true, medicalNote: true, sharesMedicalNote: true },
    () => navigation.goBack(),
  );

  return (
    <FormScreen title={t('profile.title')} form={form}>
      <IdentityFields form={form} nextFieldName="driverPhoneE164" />
      <LiveMessagePreview form={form} />
      <SectionLabel>{t('profile.optional')}</SectionLabel>
      <FormTextField
        control={form.control}
        name="driverPhoneE164"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('medicalNote')}
      />
      <MedicalNoteFields form={form} />
    </FormScreen>
  );
}
