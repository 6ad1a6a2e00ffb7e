import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useRuntime } from '../../context/RuntimeContext';
import type { OutgoingMessage } from '../../domain/outgoingMessage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../theme/metrics';

export function ManualSendActions({ message }: { message: OutgoingMessage }): ReactElement {
  const { t } = useTranslation();
  const { alerts, calls } = useRuntime();
  const { id, incidentId, recipient } = message;
  const name = recipient.name ?? recipient.number;
  const isEmergency = recipient.role === 'emergency';
  const openComposer = useAsyncAction('open composer', () => alerts.openComposer(incidentId, id));

  return (
    <View style={styles.actions}>
      <ButtonPair>
        <Button
          label={t('common.text')}
          accessibilityLabel={t('alert.textName', { name })}
          icon="message-square"
          size="large"
          onPress={() => openComposer.run()}
        />
        <Button
          label={t('common.call')}
          accessibilityLabel={
            isEmergency ? t('common.callEmergency') : t('alert.callName', { name })
          }
          icon="phone"
          variant="secondary"
          size="large"
          // An emergency text number, such as France's 114, may take no calls.
          onPress={() =>
            isEmergency ? calls.callEmergency() : calls.callRecipient(incidentId, recipient)
          }
        />
      </ButtonPair>
      {openComposer.hasFailed && <ErrorBanner title={t('alert.composerFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
