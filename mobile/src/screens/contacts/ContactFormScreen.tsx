import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { useRuntime } from '../../context/RuntimeContext';
import type { RootScreenProps } from '../../navigation/types';
import { ContactFields } from './ContactFields';
import { ContactRoleFields } from './ContactRoleFields';
import { useContactDeletion } from './useContactDeletion';
import { useContactForm } from './useContactForm';

export function ContactFormScreen({
  navigation,
  route,
}: RootScreenProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation();
  const { appStore } = useRuntime();
  const { contactId, role: initialRole = 'designated' } = route.params ?? {};
  // A snapshot, so that a save or deletion does not change the screen during its exit transition.
  const [contacts] = useState(() => appStore.getState().contacts);
  const contact = contacts.find(({ id }) => id === contactId);
  const form = useContactForm({ role: initialRole, contact, onSaved: () => navigation.goBack() });
  const role = useWatch({ control: form.control, name: 'role' });

  const { confirmDeletion, isDeleted, hasFailed: hasDeletionFailed } = useContactDeletion();
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <FormScreen
      title={t(`contacts.form.${contact ? 'editTitle' : 'newTitle'}.${role}`)}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleted }}
      headerAction={
        contact && (
          <IconButton
            icon="trash-2"
            tone="critical"
            accessibilityLabel={t('contacts.deletion.action')}
            onPress={() => confirmDeletion(contact)}
          />
        )
      }
      error={hasDeletionFailed ? t('contacts.deletion.failed') : undefined}
    >
      <ContactFields form={form} />
      <ContactRoleFields
        form={form}
        otherContacts={contacts.filter(({ id }) => id !== contactId)}
      />
    </FormScreen>
  );
}
