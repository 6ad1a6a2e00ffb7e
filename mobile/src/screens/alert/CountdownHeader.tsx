import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Recipient } from '../../domain/recipient';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatList, formatRecipientNames } from '../../i18n/formatters';
import { selectRoutedRecipients } from '../../runtime/selectors';
import type { AppState } from '../../runtime/state';

/** A longer list would push the countdown's number off a small screen. */
const MAX_NAME_LIST_LENGTH = 40;

type Namespace = 'alert.countdown' | 'alert.testCountdown';

function summarizeRecipients(t: TFunction, recipients: Recipient[]): string {
  const names = formatRecipientNames(t, recipients);
  if (names.length <= MAX_NAME_LIST_LENGTH) return names;
  const numbers = recipients.filter(({ role }) => role === 'emergency').map(({ number }) => number);
  const count = recipients.length - numbers.length;
  return formatList(t, [...numbers, t('alert.countdown.contactCount', { count })]);
}

function describeRecipients(t: TFunction, namespace: Namespace, state: AppState): string {
  if (state.phoneStatus === null || state.storageStatus === 'loading') {
    return t('alert.countdown.checkingRoutes');
  }
  const recipients = selectRoutedRecipients(state).filter(({ route }) => route !== null);
  if (recipients.length === 0) return t(`${namespace}.noRoute`);
  return t(`${namespace}.recipients`, { names: summarizeRecipients(t, recipients) });
}

export function CountdownHeader({ isTest }: { isTest: boolean }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const namespace = isTest ? 'alert.testCountdown' : 'alert.countdown';
  const title = t(`${namespace}.title`);
  const description = useAppState((state) => describeRecipients(t, namespace, state));
  useAnnouncement(title);

  return (
    <View>
      <AppText role="heading" variant={isCompact ? 'title' : 'display'} isCentered>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'body' : 'lead'} isCentered maxFontSizeMultiplier={1.5}>
        {description}
      </AppText>
    </View>
  );
}
