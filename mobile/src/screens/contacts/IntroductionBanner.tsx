import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRuntime } from '../../context/RuntimeContext';
import type { Contact } from '../../domain/contact';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getShortName } from '../../i18n/formatters';

export function IntroductionBanner({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useRuntime();
  const introduction = useAsyncAction('introduce contact', () =>
    contacts.introduceContact(contact.id),
  );
  const failureMessage = introduction.hasFailed ? t('contacts.introduction.failed') : undefined;
  useAnnouncement(failureMessage);

  return (
    <Banner
      icon="message-circle"
      tone={introduction.hasFailed ? 'warning' : 'brand'}
      title={t('contacts.introduction.title', { name: getShortName(contact.name) })}
      message={failureMessage ?? t('contacts.introduction.body')}
      action={{
        label: t('common.text'),
        accessibilityLabel: t('contacts.introduction.action', { name: contact.name }),
        onPress: introduction.run,
      }}
    />
  );
}
