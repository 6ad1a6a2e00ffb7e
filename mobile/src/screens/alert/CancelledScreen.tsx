import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { Screen } from '../../components/Screen';
import { StatusHeader } from '../../components/StatusHeader';
import { CloseButton } from './CloseButton';
import type { IncidentProps } from './IncidentProps';

export function CancelledScreen({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const isTest = incident.type === 'test';
  const namespace = isTest ? 'alert.testCancelled' : 'alert.cancelled';
  return (
    <Screen
      contentStyle={styles.content}
      footer={<CloseButton incident={incident} variant="primary" />}
    >
      <StatusHeader
        icon="bell-off"
        title={t(`${namespace}.title`)}
        message={t(`${namespace}.message`)}
      />
      {/* Outside the footer, where the finger that held Cancel still is. */}
      {!isTest && <CallEmergencyButton variant="emergencyOutline" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
