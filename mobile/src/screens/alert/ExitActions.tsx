import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '../../components/ButtonPair';
import { useRuntime } from '../../context/RuntimeContext';
import { getCurrentMessages } from '../../domain/deliveryProgress';
import { isPending } from '../../domain/outgoingMessage';
import { STOP_HOLD_MS } from '../../runtime/Runtime';
import { CloseButton } from './CloseButton';
import { HoldButton } from './HoldButton';
import type { IncidentProps } from './IncidentProps';

interface ExitActionsProps extends IncidentProps {
  closeLabel: string;
}

/** Closing leaves unsent texts retrying. Stopping them takes a hold. */
export function ExitActions({ incident, closeLabel }: ExitActionsProps): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const closeButton = <CloseButton incident={incident} label={closeLabel} />;
  if (!getCurrentMessages(incident).some(isPending)) return closeButton;

  return (
    <ButtonPair>
      <HoldButton
        variant="text"
        label={t('alert.stop')}
        accessibilityLabel={t('alert.stopAction')}
        durationMs={STOP_HOLD_MS}
        onHoldStart={() => alerts.startStopHold(incident.id)}
        onHoldRelease={() => alerts.releaseStopHold()}
        onAccessibilityActivate={() => alerts.stopRetries(incident.id)}
      />
      {closeButton}
    </ButtonPair>
  );
}
