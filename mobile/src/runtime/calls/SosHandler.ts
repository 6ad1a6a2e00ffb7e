import { selectSosContact, toRecipient } from '../../domain/contact';
import type { IncidentRecord } from '../../domain/incident';
import { isEndedByDriver } from '../../domain/incidentQueries';
import { SECOND_MS } from '../../domain/time';
import { enqueueInitialMessages } from '../alert/initialMessages';
import type { RuntimeContext } from '../RuntimeContext';
import { selectContactRecipients } from '../selectors';
import type { CallPlacer } from './CallPlacer';

/** Another press within this time dials again and sends no new text. */
const REPEATED_PRESS_WINDOW_MS = 30 * SECOND_MS;

export class SosHandler {
  constructor(
    private readonly context: RuntimeContext,
    private readonly callPlacer: CallPlacer,
  ) {}

  /** Returns the id of the incident that handles the press: a recent SOS's, or its own. */
  handlePress(incident: IncidentRecord): string {
    const { incidents, appStore } = this.context;
    const previous = incidents.listIncidents().findLast(({ type }) => type === 'sos');
    // After "I'm OK" or a stop, a press is a new request for help and needs its own texts.
    const isRepeat =
      previous !== undefined &&
      !isEndedByDriver(previous) &&
      incident.appReceivedAt - previous.appReceivedAt < REPEATED_PRESS_WINDOW_MS &&
      incident.appReceivedAt >= previous.appReceivedAt;
    if (previous) incidents.updateIncident(previous.id, { isDismissed: !isRepeat });
    if (isRepeat) {
      this.callSosContact(previous.id);
      return previous.id;
    }
    incidents.addIncident(incident);
    this.callSosContact(incident.id);
    enqueueInitialMessages(
      this.context,
      incident.id,
      'sos_alert',
      selectContactRecipients(appStore.getState()),
    );
    return incident.id;
  }

  callSosContact(incidentId: string): void {
    const contact = selectSosContact(this.context.appStore.getState().contacts);
    if (contact) this.callPlacer.callRecipient(incidentId, toRecipient(contact));
  }
}
