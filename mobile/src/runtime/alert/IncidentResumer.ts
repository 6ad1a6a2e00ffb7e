import type { AlertJournal, ClockCheckpoint } from '../../domain/alertJournal';
import { INCIDENT_LIFETIME_MS, type IncidentRecord } from '../../domain/incident';
import { getInitialMessages, isInCountdown } from '../../domain/incidentQueries';
import { isPending } from '../../domain/outgoingMessage';
import { shiftTimestamps } from '../../domain/shiftTimestamps';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import { CHECKPOINT_INTERVAL_MS } from '../persistence/IncidentWriter';
import type { RuntimeContext } from '../RuntimeContext';
import { Reconciler } from '../support/Reconciler';
import type { AlertStopper } from './AlertStopper';
import type { CrashCountdown } from './CrashCountdown';
import type { TestAlert } from './TestAlert';

/** After a longer gap the driver may be fine, and gets another chance to cancel. */
const MAX_RESUME_GAP_MS = 5 * MINUTE_MS + CHECKPOINT_INTERVAL_MS;

export interface StoredAlerts {
  incidents: IncidentRecord[];
  journal: AlertJournal;
  checkpoint: ClockCheckpoint | null;
}

function mergeJournals(older: AlertJournal, newer: AlertJournal): AlertJournal {
  return {
    handledEvents: [...older.handledEvents, ...newer.handledEvents],
    nativeSubmissions: [...older.nativeSubmissions, ...newer.nativeSubmissions],
    serverDeletionIds: [...older.serverDeletionIds, ...newer.serverDeletionIds],
  };
}

function isUnsentCrash(incident: IncidentRecord, now: Timestamp): boolean {
  if (incident.type !== 'crash' || now >= incident.appReceivedAt + INCIDENT_LIFETIME_MS) {
    return false;
  }
  return isInCountdown(incident) || getInitialMessages(incident).some(isPending);
}

/** Continues incidents after a gap in which the app was dead or suspended. */
export class IncidentResumer {
  private lastRun: { at: Timestamp; activeIds: string[] } = { at: 0, activeIds: [] };

  constructor(
    private readonly context: RuntimeContext,
    private readonly countdown: CrashCountdown,
    private readonly stopper: AlertStopper,
    private readonly testAlert: TestAlert,
  ) {
    new Reconciler(context, 'detect suspension', (now) => this.resumeAfterSuspension(now));
  }

  /** Returns the stored journal in the time base that now applies. */
  resumeOpenIncidents(loaded: StoredAlerts): AlertJournal {
    const { incidents, clock } = this.context;
    // The stored time base continues, unless an incident of this process already uses the current one.
    const checkpointTime = loaded.checkpoint
      ? clock.getCheckpointTime(loaded.checkpoint)
      : clock.getTime();
    const now = incidents.listIncidents().length === 0 ? checkpointTime : clock.getTime();
    const stored = now === checkpointTime ? loaded : shiftTimestamps(loaded, now - checkpointTime);

    incidents.store.setState({
      incidents: [...stored.incidents, ...incidents.listIncidents()],
      journal: mergeJournals(stored.journal, incidents.getJournal()),
    });
    clock.setTime(now);
    for (const incident of stored.incidents) {
      if (isUnsentCrash(incident, now)) {
        this.resumeCrash(incident, now - (stored.checkpoint?.savedAt ?? 0));
      } else if (incident.type === 'test' || incident.state === 'cancelled') {
        this.closeIncident(incident);
      }
    }
    return stored.journal;
  }

  /** An active incident causes a run at least every minute, so a longer gap is a suspension. */
  private resumeAfterSuspension(now: Timestamp): void {
    const activeIncidents = this.context.incidents
      .listIncidents()
      .filter(({ phase }) => phase === 'active');
    const { at, activeIds } = this.lastRun;
    this.lastRun = { at: now, activeIds: activeIncidents.map(({ id }) => id) };
    if (now - at <= MAX_RESUME_GAP_MS) return;
    for (const incident of activeIncidents) {
      if (activeIds.includes(incident.id) && isUnsentCrash(incident, now)) {
        this.resumeCrash(incident, now - at);
      }
    }
  }

  private resumeCrash(incident: IncidentRecord, gapMs: number): void {
    if (gapMs > MAX_RESUME_GAP_MS) this.countdown.repeatCountdown(incident.id);
    else if (!isInCountdown(incident)) return;
    this.testAlert.endTest();
    this.context.incidents.updateIncident(incident.id, { resumedAt: this.context.clock.getTime() });
  }

  private closeIncident(incident: IncidentRecord): void {
    if (isInCountdown(incident)) this.stopper.cancelCountdown(incident);
    this.context.incidents.updateIncident(incident.id, { isDismissed: true });
  }
}
