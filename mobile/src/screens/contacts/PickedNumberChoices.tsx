import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { SectionLabel } from '../../components/SectionLabel';
import type { ContactForm } from './useContactForm';

interface PickedNumberChoicesProps {
  form: ContactForm;
  phoneNumbers: string[];
  onSelect: (phoneNumber: string) => void;
}

export function PickedNumberChoices({
  form,
  phoneNumbers,
  onSelect,
}: PickedNumberChoicesProps): ReactElement {
  const { t } = useTranslation();
  const phone = useWatch({ control: form.control, name: 'phone' });
  return (
    <>
      <SectionLabel>{t('contacts.picker.chooseNumber')}</SectionLabel>
      <ChoiceGroup
        accessibilityLabel={t('contacts.picker.chooseNumber')}
        choices={phoneNumbers.map((value) => ({ value, title: value }))}
        value={phone}
        onChange={onSelect}
      />
    </>
  );
}
