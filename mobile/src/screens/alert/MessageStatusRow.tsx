import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isInitialMessage, isPending, type OutgoingMessage } from '../../domain/outgoingMessage';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { useAppState } from '../../hooks/useAppState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { joinLines } from '../../i18n/formatters';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { describeCall } from './describeCall';
import { describeMessage } from './describeMessage';
import type { IncidentProps } from './IncidentProps';
import { ManualSendActions } from './ManualSendActions';
import { RecipientRow } from './RecipientRow';

interface MessageStatusRowProps extends IncidentProps {
  message: OutgoingMessage;
}

export function MessageStatusRow({ incident, message }: MessageStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(isPending(message) ? SECOND_MS : MINUTE_MS);
  const { smsNumber, textStatus } = useAppState(selectEmergencyNumbers);
  const { recipient } = message;
  const acceptsTexts = recipient.number !== smsNumber || textStatus !== 'unavailable';
  const { badge, detail } = describeMessage(t, message, now, acceptsTexts);
  const showsCall = recipient.role === 'contact' && isInitialMessage(message);

  return (
    <>
      <RecipientRow
        recipient={recipient}
        detail={joinLines(showsCall && describeCall(t, incident, recipient.number), detail)}
        badge={badge}
      />
      {message.needsManualSend && <ManualSendActions message={message} />}
    </>
  );
}
