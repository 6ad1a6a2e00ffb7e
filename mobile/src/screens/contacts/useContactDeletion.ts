import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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

interface ContactDeletion {
  confirmDeletion: (contact: Contact) => void;
  isDeleted: boolean;
  hasFailed: boolean;
}

export function useContactDeletion(): ContactDeletion {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirmation();
  const [isDeleted, setIsDeleted] = useState(false);
  const deletion = useAsyncAction('delete contact', async (contactId: string) => {
    await runtime.contacts.deleteContact(contactId);
    setIsDeleted(true);
  });

  const confirmDeletion = (contact: Contact): void => {
    requestConfirmation({
      icon: 'trash-2',
      title: t('contacts.deletion.title', { name: contact.name }),
      message: describeDeletion(t, contact, runtime.appStore.getState().contacts),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.run(contact.id),
    });
  };

  return { confirmDeletion, isDeleted, hasFailed: deletion.hasFailed };
}
