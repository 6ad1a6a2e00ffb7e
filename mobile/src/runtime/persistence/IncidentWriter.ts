import type { AlertJournal } from '../../domain/alertJournal';
import type { IncidentRecord } from '../../domain/incident';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { Repositories } from '../../storage/Repositories';
import type { RuntimeContext } from '../RuntimeContext';
import { Reconciler } from '../support/Reconciler';
import { markHistoryChanged } from './storageAccess';

/** The checkpoint tells the next process, to this precision, how long the app was not running. */
export const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;

/** Writes each change of the incident store to SQLite. Its `Reconciler` retries a failed write. */
export class IncidentWriter {
  private savedIncidents: IncidentRecord[] = [];
  private savedJournal: AlertJournal | null = null;
  private savedAt: Timestamp = 0;

  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'save incidents', (now) => this.saveChanges(now));
  }

  markSaved(incidents: IncidentRecord[]): void {
    this.savedIncidents = incidents;
  }

  private saveChanges(now: Timestamp): Timestamp[] {
    const { database, incidents } = this.context;
    if (database.writable === null) return [];
    const state = incidents.store.getState();
    const needsCheckpoints = incidents.hasRunningDeadlines(now);
    const isCheckpointDue = needsCheckpoints && now >= this.savedAt + CHECKPOINT_INTERVAL_MS;
    const hasIncidentChanges = state.incidents !== this.savedIncidents;

    if (hasIncidentChanges || state.journal !== this.savedJournal || isCheckpointDue) {
      this.writeState(database.writable, state.incidents, state.journal);
      this.savedIncidents = state.incidents;
      this.savedJournal = state.journal;
      this.savedAt = now;
    }
    if (hasIncidentChanges) markHistoryChanged(this.context);
    for (const { id, phase } of state.incidents) {
      if (phase === 'archived') incidents.removeIncident(id);
    }
    return needsCheckpoints ? [this.savedAt + CHECKPOINT_INTERVAL_MS] : [];
  }

  private writeState(
    repositories: Repositories,
    incidents: IncidentRecord[],
    journal: AlertJournal,
  ): void {
    repositories.runTransaction(() => {
      for (const incident of incidents) {
        const saved = this.savedIncidents.find(({ id }) => id === incident.id);
        if (incident !== saved) repositories.incidents.saveIncident(incident, saved);
      }
      for (const saved of this.savedIncidents) {
        const isRemoved =
          saved.phase !== 'archived' && !incidents.some(({ id }) => id === saved.id);
        if (isRemoved) repositories.incidents.deleteIncident(saved.id);
      }
      repositories.settings.saveSettings({
        journal,
        checkpoint: this.context.clock.createCheckpoint(),
      });
    });
  }
}
