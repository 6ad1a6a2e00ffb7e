import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useRuntime } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { PickedNumberChoices } from './PickedNumberChoices';
import type { ContactForm } from './useContactForm';

export function ContactFields({ form }: { form: ContactForm }): ReactElement {
  const { t } = useTranslation();
  const { services, readiness } = useRuntime();
  const [pickedNumbers, setPickedNumbers] = useState<string[] | null>(null);

  const fillField = (name: 'name' | 'phone', value: string): void =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });

  const picker = useAsyncAction('pick contact', async () => {
    const pickedContact = await services.contactPicker.pickContact();
    if (pickedContact === null) return;
    fillField('name', pickedContact.name);
    fillField('phone', pickedContact.phoneNumbers[0] ?? '');
    setPickedNumbers([...new Set(pickedContact.phoneNumbers)]);
  });

  return (
    <>
      <Button
        label={t('contacts.picker.action')}
        icon="book-open"
        variant="brandOutline"
        isBusy={picker.isPending}
        onPress={picker.run}
      />
      {picker.hasFailed && (
        <ErrorBanner
          tone="warning"
          title={t('contacts.picker.denied.title')}
          message={t('contacts.picker.denied.body')}
          action={{
            label: t('contacts.picker.denied.action'),
            onPress: () => readiness.openSettings('app'),
          }}
        />
      )}
      {pickedNumbers?.length === 0 && (
        <ErrorBanner
          tone="warning"
          title={t('contacts.picker.noNumber.title')}
          message={t('contacts.picker.noNumber.body')}
        />
      )}
      {/* iOS suggests people from the address book. Android's autofill would offer the driver. */}
      <FormTextField
        control={form.control}
        name="name"
        label={t('contacts.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        textContentType="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('contacts.form.phone')}
        hint={t('contacts.form.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        textContentType="telephoneNumber"
        returnKeyType="done"
      />
      {pickedNumbers !== null && pickedNumbers.length > 1 && (
        <PickedNumberChoices
          form={form}
          phoneNumbers={pickedNumbers}
          onSelect={(phone) => fillField('phone', phone)}
        />
      )}
    </>
  );
}
