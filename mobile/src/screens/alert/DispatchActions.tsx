import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '../../components/ButtonPair';
import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { SEND_HOLD_MS } from '../../runtime/Runtime';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { HoldButton } from './HoldButton';

/** The two ways to end the countdown early by asking for help. */
export function DispatchActions({ isTest }: { isTest: boolean }): ReactElement {
  const { t } = useTranslation();
  const { countdown } = useRuntime();
  const { callNumber } = useAppState(selectEmergencyNumbers);
  const isNarrow = useIsNarrowLayout();
  const variant = isTest ? 'brandOutline' : 'emergencyOutline';
  const namespace = isTest ? 'alert.testCountdown' : 'alert.countdown';

  return (
    <ButtonPair>
      <CallEmergencyButton
        label={t('alert.callNumber', { number: callNumber })}
        variant={variant}
        icon={isNarrow ? undefined : 'phone-call'}
        isDisabled={isTest}
      />
      <HoldButton
        variant={variant}
        icon={isNarrow ? undefined : 'send'}
        label={t(`${namespace}.send`)}
        accessibilityLabel={t(`${namespace}.sendAction`)}
        durationMs={SEND_HOLD_MS}
        onHoldStart={() => countdown.startSendHold()}
        onHoldRelease={() => countdown.releaseSendHold()}
        onAccessibilityActivate={() => countdown.dispatchAlert()}
      />
    </ButtonPair>
  );
}
