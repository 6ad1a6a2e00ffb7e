import type { IncidentRecord } from '../../domain/incident';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { Reconciler } from '../support/Reconciler';
import { markHistoryChanged } from './storageAccess';

/** The checkpoint tells the next process, to this precision, how long the app was not running. */
export const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;

/** Writes each change of the incident store to SQLite. Its `Reconciler` retries a failed write. */
export class IncidentWriter {
  private savedIncidents: IncidentRecord[] = [];

  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'save incidents', (now) => this.saveChanges(now));
  }

  markSaved(incidents: IncidentRecord[]): void {
    this.savedIncidents = incidents;
  }

  private saveChanges(now: Timestamp): Timestamp[] {
    const repositories = this.context.database.writable;
    if (repositories === null) return [];

    const { incidents, journal } = this.context.incidents.store.getState();
    const changedIncidents = incidents.filter(
      (incident) => !this.savedIncidents.includes(incident),
    );
    repositories.runTransaction(() => {
      for (const incident of changedIncidents) {
        repositories.incidents.saveIncident(
          incident,
          this.savedIncidents.find(({ id }) => id === incident.id),
        );
      }
      repositories.settings.saveSettings({
        journal,
        checkpoint: this.context.clock.createCheckpoint(),
      });
    });
    this.markSaved(incidents);

    if (changedIncidents.length > 0) markHistoryChanged(this.context);
    for (const { id, phase } of incidents) {
      if (phase === 'archived') this.context.incidents.removeIncident(id);
    }
    return this.context.incidents.hasRunningDeadlines(now) ? [now + CHECKPOINT_INTERVAL_MS] : [];
  }
}
