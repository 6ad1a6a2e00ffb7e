import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { getDesignatedContacts, selectSosContact, type Contact } from '../../domain/contact';
import { useAsyncAction } from '../../hooks/useAsyncAction';

function describeDeletion(t: TFunction, contact: Contact, contacts: Contact[]): string {
  const remainingContacts = contacts.filter(({ id }) => id !== contact.id);
  const isLastDesignated =
    contact.role === 'designated' && getDesignatedContacts(remainingContacts).length === 0;
  const consequence = t(`contacts.deletion.${isLastDesignated ? 'lastDesignated' : contact.role}`);

  const nextSosContact = selectSosContact(remainingContacts);
  if (nextSosContact === null || nextSosContact === selectSosContact(contacts)) return consequence;
  return `${consequence} ${t('contacts.deletion.nextSosContact', { name: nextSosContact.name })}`;
}

interface DeleteContactButtonProps {
  contact: Contact;
  onDeleted: () => void;
}

export function DeleteContactButton({
  contact,
  onDeleted,
}: DeleteContactButtonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirmation();
  const deletion = useAsyncAction('delete contact', async () => {
    await runtime.contacts.deleteContact(contact.id);
    onDeleted();
  });

  const confirmDeletion = (): void => {
    Keyboard.dismiss();
    requestConfirmation({
      icon: 'trash-2',
      title: t('contacts.deletion.title', { name: contact.name }),
      message: describeDeletion(t, contact, runtime.appStore.getState().contacts),
      confirmLabel: t('common.delete'),
      onConfirm: deletion.run,
    });
  };

  return (
    <>
      {deletion.hasFailed && (
        <ErrorBanner
          title={t('contacts.deletion.failed.title')}
          message={t('contacts.deletion.failed.body')}
        />
      )}
      <Button
        label={t('contacts.deletion.action')}
        icon="trash-2"
        variant="destructive"
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
