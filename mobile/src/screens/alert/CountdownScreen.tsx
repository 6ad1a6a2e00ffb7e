import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { SECOND_MS } from '../../domain/time';
import { useAppState } from '../../hooks/useAppState';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { CANCEL_HOLD_MS, SEND_HOLD_MS } from '../../runtime/Runtime';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { ButtonPair } from './ButtonPair';
import { CountdownGlow } from './CountdownGlow';
import { CountdownHeader } from './CountdownHeader';
import { CountdownTimer } from './CountdownTimer';
import { HoldButton } from './HoldButton';
import type { IncidentProps } from './IncidentProps';
import { LocationCard } from './LocationCard';

export function CountdownScreen({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const { countdown } = useRuntime();
  const { callNumber } = useAppState(selectEmergencyNumbers);
  const isCompact = useIsCompactLayout();
  const isTest = incident.type === 'test';
  const actionVariant = isTest ? 'brandOutline' : 'emergencyOutline';
  const cancelLabel = t('alert.countdown.cancel');

  return (
    <Screen
      background={<CountdownGlow color={isTest ? 'testGlow' : 'countdownGlow'} />}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      footer={
        <HoldButton
          variant="cancel"
          label={cancelLabel}
          hint={t('alert.countdown.cancelHint', { seconds: CANCEL_HOLD_MS / SECOND_MS })}
          accessibilityLabel={cancelLabel}
          durationMs={CANCEL_HOLD_MS}
          onHoldStart={() => countdown.startCancelHold()}
          onHoldRelease={() => countdown.releaseCancelHold()}
          onAccessibilityActivate={() => countdown.cancelAlert()}
          style={isCompact ? styles.compactCancel : styles.cancel}
        />
      }
    >
      <CountdownHeader isTest={isTest} />
      <CountdownTimer incident={incident} />
      <ButtonPair>
        <CallEmergencyButton
          label={t('alert.callNumber', { number: callNumber })}
          variant={actionVariant}
          icon={isCompact ? undefined : 'phone-call'}
          isDisabled={isTest}
        />
        <HoldButton
          variant={actionVariant}
          icon={isCompact ? undefined : 'send'}
          label={t(isTest ? 'alert.testCountdown.send' : 'alert.countdown.send')}
          accessibilityLabel={t(
            isTest ? 'alert.testCountdown.sendAction' : 'alert.countdown.sendAction',
          )}
          durationMs={SEND_HOLD_MS}
          onHoldStart={() => countdown.startSendHold()}
          onHoldRelease={() => countdown.releaseSendHold()}
          onAccessibilityActivate={() => countdown.dispatchAlert()}
        />
      </ButtonPair>
      {/* The card keeps the two buttons that dispatch away from Cancel. */}
      <LocationCard incident={incident} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xl },
  compactContent: { gap: SPACING.sm },
  cancel: { minHeight: 112, borderRadius: CORNER_RADIUS.sheet },
  compactCancel: { minHeight: 80, borderRadius: CORNER_RADIUS.card },
});
