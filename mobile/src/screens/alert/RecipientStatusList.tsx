import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { getInitialMessages } from '../../domain/incidentQueries';
import { isRetraction, isSent, type OutgoingMessage } from '../../domain/outgoingMessage';
import { ErrorDetails } from './ErrorDetails';
import type { IncidentProps } from './IncidentProps';
import { MessageStatusRow } from './MessageStatusRow';

interface RecipientStatusListProps extends IncidentProps {
  /** Follows the alert's rows in the same card. */
  extraRow?: ReactNode;
}

interface MessageGroupProps extends RecipientStatusListProps {
  messages: OutgoingMessage[];
}

function MessageGroup({ incident, messages, extraRow }: MessageGroupProps): ReactElement | null {
  if (messages.length === 0 && !extraRow) return null;
  const unsentMessages = messages.filter((message) => !isSent(message));
  const failedDeliveries = incident.deliveries.filter(
    ({ error, messageId }) => error !== null && unsentMessages.some(({ id }) => id === messageId),
  );
  return (
    <RowGroup>
      {messages.map((message) => (
        <MessageStatusRow key={message.id} incident={incident} message={message} />
      ))}
      {extraRow}
      {failedDeliveries.length > 0 && <ErrorDetails failedDeliveries={failedDeliveries} />}
    </RowGroup>
  );
}

/** One row for each recipient of the alert, preceded by those of its retraction. */
export function RecipientStatusList({
  incident,
  extraRow,
}: RecipientStatusListProps): ReactElement {
  const { t } = useTranslation();
  const retractions = incident.messages.filter(isRetraction);
  return (
    <>
      {retractions.length > 0 && (
        <>
          <SectionLabel>{t('alert.retraction.section')}</SectionLabel>
          <MessageGroup incident={incident} messages={retractions} />
          <SectionLabel>{t('alert.retraction.alertSection')}</SectionLabel>
        </>
      )}
      <MessageGroup
        incident={incident}
        messages={getInitialMessages(incident)}
        extraRow={extraRow}
      />
    </>
  );
}
