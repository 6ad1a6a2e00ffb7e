import type { AlertJournal, ClockCheckpoint } from '../../domain/alertJournal';
import { classifyDeviceEvent } from '../../domain/deviceEvent';
import { INCIDENT_LIFETIME_MS, type IncidentRecord } from '../../domain/incident';
import { getInitialMessages, isEndedByDriver, isInCountdown } from '../../domain/incidentQueries';
import { isPending } from '../../domain/outgoingMessage';
import { shiftTimestamps } from '../../domain/shiftTimestamps';
import { MINUTE_MS } from '../../domain/time';
import { CHECKPOINT_INTERVAL_MS } from '../persistence/IncidentWriter';
import type { RuntimeContext } from '../RuntimeContext';
import { selectContactRecipients } from '../selectors';
import type { AlertStopper } from './AlertStopper';
import type { CrashCountdown } from './CrashCountdown';
import { enqueueInitialMessages } from './initialMessages';
import type { TestAlert } from './TestAlert';

/** After a longer gap the driver may be fine, and gets another chance to cancel. */
const MAX_RESUME_GAP_MS = 5 * MINUTE_MS + CHECKPOINT_INTERVAL_MS;

export interface StoredAlerts {
  incidents: IncidentRecord[];
  journal: AlertJournal;
  checkpoint: ClockCheckpoint | null;
}

/** Continues the incidents of an earlier process once the database is readable. */
export class IncidentResumer {
  constructor(
    private readonly context: RuntimeContext,
    private readonly countdown: CrashCountdown,
    private readonly stopper: AlertStopper,
    private readonly testAlert: TestAlert,
  ) {}

  resumeOpenIncidents(loaded: StoredAlerts): void {
    const { incidents, clock } = this.context;
    const unsaved = incidents.store.getState();
    // The earlier time base continues, unless an incident of this process already uses the current one.
    const earlierNow = loaded.checkpoint
      ? clock.getCheckpointTime(loaded.checkpoint)
      : clock.getTime();
    const now = unsaved.incidents.length === 0 ? earlierNow : clock.getTime();
    const stored = now === earlierNow ? loaded : shiftTimestamps(loaded, now - earlierNow);
    incidents.store.setState({
      incidents: [...stored.incidents, ...unsaved.incidents],
      journal: {
        handledEvents: [...stored.journal.handledEvents, ...unsaved.journal.handledEvents],
        nativeSubmissions: [
          ...stored.journal.nativeSubmissions,
          ...unsaved.journal.nativeSubmissions,
        ],
        serverDeletionIds: [
          ...stored.journal.serverDeletionIds,
          ...unsaved.journal.serverDeletionIds,
        ],
      },
    });
    clock.setTime(now);

    const gapMs = now - (stored.checkpoint?.savedAt ?? 0);
    for (const incident of stored.incidents) this.resumeIncident(incident, gapMs);
    for (const incident of unsaved.incidents) {
      const events = unsaved.journal.handledEvents.filter(
        ({ incidentId }) => incidentId === incident.id,
      );
      const originals = events.map((event) =>
        stored.journal.handledEvents.find(
          (handled) => classifyDeviceEvent(event, [handled]) === 'duplicate',
        ),
      );
      const [original] = originals;
      if (original && originals.every(Boolean)) this.mergeDuplicate(incident, original.incidentId);
      else this.addLoadedContacts(incident);
    }
  }

  private resumeIncident(incident: IncidentRecord, gapMs: number): void {
    const { incidents, clock } = this.context;
    const now = clock.getTime();
    if (incident.type === 'test' || incident.state === 'cancelled') {
      if (isInCountdown(incident)) this.stopper.cancelCountdown(incident);
      incidents.updateIncident(incident.id, { isDismissed: true });
      return;
    }
    const isUnsent = isInCountdown(incident) || getInitialMessages(incident).some(isPending);
    const isExpired = now >= incident.appReceivedAt + INCIDENT_LIFETIME_MS;
    const needsRepeat =
      incident.type === 'crash' && isUnsent && !isExpired && gapMs > MAX_RESUME_GAP_MS;
    if (needsRepeat) this.countdown.repeatCountdown(incident.id);
    if (!needsRepeat && !isInCountdown(incident)) return;
    this.testAlert.endTest();
    incidents.updateIncident(incident.id, { resumedAt: now });
  }

  /** A repeated packet started `duplicate` before the journal that lists it could be read. */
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
      this.addLoadedContacts(duplicate);
      return;
    }
    if (original && isEndedByDriver(duplicate)) this.stopper.endIncident(original);
    this.stopper.endIncident(duplicate);
  }

  /** An alert that was dispatched before the contacts were readable has not reached them yet. */
  private addLoadedContacts(incident: IncidentRecord): void {
    if (isInCountdown(incident) || isEndedByDriver(incident)) return;
    if (incident.type !== 'crash' && incident.type !== 'sos') return;
    const recipients = selectContactRecipients(this.context.appStore.getState());
    enqueueInitialMessages(this.context, incident.id, `${incident.type}_alert`, recipients);
  }
}
