import { getFixedText } from '../../domain/attempt';
import { formatMessage, type MessageContext } from '../../domain/formatMessage';
import { selectMessageLanguage } from '../../domain/messageLanguage';
import type { MessageKind } from '../../domain/outgoingMessage';
import type { QueueEntry } from '../../domain/pendingMessages';
import type { Recipient } from '../../domain/recipient';
import { TRANSLATIONS } from '../../i18n/createI18n';
import type { RuntimeContext } from '../RuntimeContext';
import { selectEmergencyNumbers, selectLanguage, selectProfile } from '../selectors';
import type { AppState } from '../state';

export function formatText(
  { adapters, appStore, clock }: RuntimeContext,
  incident: MessageContext['incident'],
  kind: MessageKind,
  role: Recipient['role'],
  state: AppState = appStore.getState(),
): string {
  const { callNumber, region } = selectEmergencyNumbers(state);
  const language = selectMessageLanguage(role, selectLanguage(state), region);
  const messageContext: MessageContext = {
    profile: selectProfile(state),
    incident,
    now: clock.getTime(),
    emergencyNumber: callNumber,
    apiUrl: adapters.apiUrl,
  };
  return formatMessage(kind, messageContext, TRANSLATIONS[language].messages);
}

/** The text for the message's next automatic attempt. */
export function getAttemptText(context: RuntimeContext, { incident, message }: QueueEntry): string {
  return (
    getFixedText(message) ?? formatText(context, incident, message.kind, message.recipient.role)
  );
}
