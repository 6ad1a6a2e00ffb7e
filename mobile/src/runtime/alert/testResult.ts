import type { IncidentRecord } from '../../domain/incident';
import { formatText } from '../delivery/messageText';
import type { RuntimeContext } from '../RuntimeContext';
import { selectReadiness, selectRoutedRecipients } from '../selectors';

/** What a real crash would send now, to whom, and which checks fail. */
export function getTestResultChanges(
  context: RuntimeContext,
  incident: IncidentRecord,
): Partial<IncidentRecord> {
  const state = context.appStore.getState();
  return {
    messageText: formatText(context, incident, 'crash_alert', 'contact'),
    testResult: {
      recipients: selectRoutedRecipients(state),
      failedCheckIds: selectReadiness(state).problems.map(({ id }) => id),
    },
  };
}
