import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { useAppState } from '../../hooks/useAppState';
import { useManualTextPredicate } from '../../hooks/useManualTextPredicate';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import type { ProfileForm } from './useProfileForms';

export function MedicalNoteFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const { smsNumber } = useAppState(selectEmergencyNumbers);
  const needsManualText = useManualTextPredicate();
  const number = formatPhoneNumber(smsNumber);
  const { field: sharing } = useController({ control: form.control, name: 'sharesMedicalNote' });
  return (
    <>
      <FormTextField
        control={form.control}
        name="medicalNote"
        label={t('profile.medicalNote')}
        placeholder={t('profile.medicalNotePlaceholder')}
        hint={t('profile.medicalNoteHint')}
        multiline
        // On iOS, the screen scrolls to a multiline field only when the field itself cannot scroll.
        scrollEnabled={false}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <RowGroup>
        <SwitchRow
          title={t('profile.shareNote', { number })}
          subtitle={
            needsManualText(smsNumber)
              ? t('profile.shareNoteUnavailable', { number })
              : t('profile.shareNoteHint')
          }
          value={sharing.value}
          onValueChange={sharing.onChange}
        />
      </RowGroup>
    </>
  );
}
