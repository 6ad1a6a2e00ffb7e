import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, type Choice } from '../../components/ChoiceGroup';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { DESIGNATED_CONTACT_LIMIT, type Contact, type ContactRole } from '../../domain/contact';
import { canAddContact, CONTACT_ROLES } from './contactRoles';
import type { ContactForm } from './useContactForm';

interface ContactRoleFieldsProps {
  form: ContactForm;
  otherContacts: readonly Contact[];
}

export function ContactRoleFields({ form, otherContacts }: ContactRoleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: role } = useController({ control: form.control, name: 'role' });
  const { field: callOnSos } = useController({ control: form.control, name: 'callOnSos' });
  const markedContact = otherContacts.find((contact) => contact.callOnSos);

  const createChoice = (value: ContactRole): Choice<ContactRole> => {
    const isDisabled = !canAddContact(otherContacts, value);
    return {
      value,
      isDisabled,
      icon: value === 'insurer' ? 'umbrella' : 'user',
      title: t(`contacts.form.roles.${value}.title`),
      subtitle: isDisabled
        ? t(`contacts.form.roleTaken.${value}`, { limit: DESIGNATED_CONTACT_LIMIT })
        : t(`contacts.form.roles.${value}.body`),
    };
  };

  return (
    <>
      <SectionLabel>{t('contacts.form.role')}</SectionLabel>
      <ChoiceGroup
        accessibilityLabel={t('contacts.form.role')}
        choices={CONTACT_ROLES.map(createChoice)}
        value={role.value}
        onChange={role.onChange}
      />
      <RowGroup>
        <SwitchRow
          icon="phone"
          title={t('contacts.callOnSos')}
          subtitle={
            markedContact
              ? t('contacts.form.callOnSosReplaces', { name: markedContact.name })
              : t('contacts.form.callOnSosBody')
          }
          value={callOnSos.value}
          onValueChange={callOnSos.onChange}
        />
      </RowGroup>
    </>
  );
}
