import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import type { Contact } from '../../domain/contact';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import type { RootNavigation } from '../../navigation/types';

export function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Row
      title={contact.name}
      subtitle={formatPhoneNumber(contact.phoneE164)}
      leading={
        contact.role === 'insurer' ? (
          <IconTile icon="umbrella" isRound />
        ) : (
          <Avatar name={contact.name} />
        )
      }
      trailing={
        contact.callOnSos && (
          <StatusBadge label={t('contacts.callOnSos')} icon="phone" tone="brand" />
        )
      }
      minTextWidth="auto"
      onPress={() => navigation.navigate('ContactForm', { contactId: contact.id })}
    />
  );
}
