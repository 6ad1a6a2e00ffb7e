import type { AlertJournal } from '../../domain/alertJournal';
import { isDuplicateEvent } from '../../domain/deviceEvent';
import type { IncidentRecord } from '../../domain/incident';
import { isEndedByDriver, isInCountdown } from '../../domain/incidentQueries';
import type { SosHandler } from '../calls/SosHandler';
import type { RuntimeContext } from '../RuntimeContext';
import { selectContactRecipients } from '../selectors';
import type { AlertStopper } from './AlertStopper';
import { enqueueInitialMessages } from './initialMessages';

/** Corrects an incident that started before the database was readable, once it is. */
export class EarlyIncidentMerger {
  constructor(
    private readonly context: RuntimeContext,
    private readonly stopper: AlertStopper,
    private readonly sosHandler: SosHandler,
  ) {}

  mergeIncident(incident: IncidentRecord, storedJournal: AlertJournal): void {
    const originalId = this.findOriginalId(incident, storedJournal);
    if (originalId === undefined) this.alertLoadedContacts(incident);
    else this.mergeDuplicate(incident, originalId);
  }

  /** The id of an earlier process's incident, if every packet of `incident` was a repeat. */
  private findOriginalId(
    incident: IncidentRecord,
    storedJournal: AlertJournal,
  ): string | undefined {
    const { handledEvents } = this.context.incidents.getJournal();
    const originalEvents = handledEvents
      .filter(({ incidentId }) => incidentId === incident.id)
      .map((event) =>
        storedJournal.handledEvents.find((stored) => isDuplicateEvent(event, stored)),
      );
    return originalEvents.includes(undefined) ? undefined : originalEvents[0]?.incidentId;
  }

  private mergeDuplicate(duplicate: IncidentRecord, originalId: string): void {
    const { incidents } = this.context;
    if (isInCountdown(duplicate)) {
      incidents.removeIncident(duplicate.id);
      return;
    }
    const original = incidents.findIncident(originalId);
    if (original && isInCountdown(original) && original.messages.length === 0) {
      // The duplicate has already been dispatched or cancelled, so it replaces the original.
      incidents.removeIncident(originalId);
      this.alertLoadedContacts(duplicate);
      return;
    }
    if (original && isEndedByDriver(duplicate)) this.stopper.endIncident(original);
    this.stopper.endIncident(duplicate);
  }

  private alertLoadedContacts(incident: IncidentRecord): void {
    if (isInCountdown(incident) || isEndedByDriver(incident)) return;
    if (incident.type !== 'crash' && incident.type !== 'sos') return;
    const { appStore, clock } = this.context;
    if (incident.type === 'sos' && clock.getTime() < incident.deadlineAt) {
      this.sosHandler.callSosContact(incident.id);
    }
    enqueueInitialMessages(
      this.context,
      incident.id,
      `${incident.type}_alert`,
      selectContactRecipients(appStore.getState()),
    );
  }
}
