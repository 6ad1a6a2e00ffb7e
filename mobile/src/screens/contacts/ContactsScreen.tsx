import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TitleBar } from '../../components/TitleBar';
import { TitleBarButton } from '../../components/TitleBarButton';
import {
  DESIGNATED_CONTACT_LIMIT,
  findInsurer,
  getDesignatedContacts,
  selectSosContact,
  type ContactRole,
} from '../../domain/contact';
import { useAppState } from '../../hooks/useAppState';
import { useManualTextPredicate } from '../../hooks/useManualTextPredicate';
import { formatList } from '../../i18n/formatters';
import type { RootNavigation } from '../../navigation/types';
import { canAddContact } from './contactRoles';
import { ContactRow } from './ContactRow';
import { IntroductionBanner } from './IntroductionBanner';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const contacts = useAppState((state) => state.contacts);
  const designatedContacts = getDesignatedContacts(contacts);
  const needsManualText = useManualTextPredicate();
  const manualContactNames = designatedContacts
    .filter(({ phoneE164 }) => needsManualText(phoneE164))
    .map(({ name }) => name);
  const insurer = findInsurer(contacts);
  const sosContact = selectSosContact(contacts);
  const isEmpty = designatedContacts.length === 0;
  const isFull = !canAddContact(contacts, 'designated');
  const addContact = (role: ContactRole): void => navigation.navigate('ContactForm', { role });

  return (
    <Screen>
      <TitleBar
        title={t('contacts.title')}
        description={t('contacts.intro')}
        trailing={
          !isEmpty &&
          !isFull && (
            <TitleBarButton
              label={t('common.add')}
              accessibilityLabel={t('contacts.addContact')}
              icon="plus"
              compactIcon="plus"
              onPress={() => addContact('designated')}
            />
          )
        }
      />

      {isEmpty ? (
        <EmptyState
          icon="users"
          title={t('contacts.empty.title')}
          message={t('contacts.empty.body')}
        >
          <Button
            label={t('contacts.addContact')}
            icon="plus"
            onPress={() => addContact('designated')}
          />
        </EmptyState>
      ) : (
        <>
          <SectionLabel>
            {t('contacts.designatedSection', {
              total: designatedContacts.length,
              limit: DESIGNATED_CONTACT_LIMIT,
            })}
          </SectionLabel>
          <RowGroup>
            {designatedContacts.map((contact) => (
              <ContactRow key={contact.id} contact={contact} />
            ))}
          </RowGroup>
          {isFull && <Footnote>{t('contacts.full')}</Footnote>}
          {manualContactNames.length > 0 && (
            <Banner
              tone="warning"
              title={t('contacts.manualText.title', { names: formatList(t, manualContactNames) })}
              message={t('contacts.manualText.body')}
            />
          )}
        </>
      )}

      <SectionLabel>{t('contacts.insurerSection')}</SectionLabel>
      <RowGroup>
        {insurer ? (
          <ContactRow contact={insurer} />
        ) : (
          <Row
            icon="umbrella"
            title={t('contacts.addInsurer.title')}
            subtitle={t('contacts.addInsurer.body')}
            onPress={() => addContact('insurer')}
          />
        )}
      </RowGroup>
      {sosContact?.callOnSos === false && (
        <Footnote>{t('contacts.sosFallback', { name: sosContact.name })}</Footnote>
      )}

      {designatedContacts
        .filter(({ introducedAt }) => introducedAt === null)
        .map((contact) => (
          <IntroductionBanner key={contact.id} contact={contact} />
        ))}
    </Screen>
  );
}
