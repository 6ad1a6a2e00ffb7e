import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useTheme } from '../../context/ThemeContext';
import type { Recipient } from '../../domain/recipient';
import { useAppState } from '../../hooks/useAppState';
import { formatRecipientNames } from '../../i18n/formatters';
import type { RootNavigation } from '../../navigation/types';
import { selectRoutedRecipients } from '../../runtime/selectors';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';

const MAX_AVATAR_COUNT = 2;

/** Names only the recipients that have an automatic route. */
export function RecipientsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const recipients = useAppState(selectRoutedRecipients);
  const reachableRecipients = recipients.filter(({ route }) => route !== null);

  if (!recipients.some(({ role }) => role === 'contact')) {
    return (
      <Row
        leading={<IconTile icon="user-plus" isRound />}
        title={t('home.recipients.addTitle')}
        subtitle={t('home.recipients.addHint')}
        onPress={() => navigation.navigate('ContactForm')}
      />
    );
  }
  if (reachableRecipients.length === 0) {
    return (
      <Row
        leading={<IconTile icon="user-x" tone="critical" isRound />}
        title={t('home.recipients.unreachableTitle')}
        subtitle={t('home.recipients.unreachableHint')}
        onPress={() => navigation.navigate('Connection')}
      />
    );
  }
  return (
    <Row
      leading={
        <AvatarStack contacts={reachableRecipients.filter(({ role }) => role === 'contact')} />
      }
      title={t('home.recipients.title')}
      subtitle={formatRecipientNames(t, reachableRecipients)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Contacts' })}
    />
  );
}

function AvatarStack({ contacts }: { contacts: Recipient[] }): ReactElement {
  const { colors } = useTheme();
  if (contacts.length === 0) return <IconTile icon="message-square" isRound />;
  return (
    <View style={styles.stack}>
      {contacts.slice(0, MAX_AVATAR_COUNT).map(({ number, name }) => (
        <View key={number} style={[styles.avatar, { borderColor: colors.surface }]}>
          <Avatar name={name ?? ''} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingLeft: SPACING.md - 2 },
  avatar: { marginLeft: -SPACING.md, borderRadius: CORNER_RADIUS.full, borderWidth: 2 },
});
