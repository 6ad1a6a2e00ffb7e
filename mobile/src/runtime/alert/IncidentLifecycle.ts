import { DUPLICATE_WINDOW_MS } from '../../domain/deviceEvent';
import { INCIDENT_LIFETIME_MS, type IncidentRecord } from '../../domain/incident';
import { getExpiryChanges } from '../../domain/incidentState';
import { getTrackingEndsAt } from '../../domain/locationTracking';
import type { Timestamp } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { Reconciler } from '../support/Reconciler';

/** Applies the changes that time alone causes: the 30 s deadline, the end of locating, and expiry. */
export class IncidentLifecycle {
  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'advance incidents', (now) =>
      context.incidents
        .listIncidents()
        .filter(({ phase }) => phase !== 'archived')
        .flatMap((incident) => this.advanceIncident(incident, now)),
    );
    new Reconciler(context, 'prune handled events', (now) => this.pruneHandledEvents(now));
  }

  private pruneHandledEvents(now: Timestamp): Timestamp[] {
    const { handledEvents } = this.context.incidents.getJournal();
    const recentEvents = handledEvents.filter(
      ({ receivedAt }) => now - receivedAt < DUPLICATE_WINDOW_MS,
    );
    if (recentEvents.length < handledEvents.length) {
      this.context.incidents.updateJournal({ handledEvents: recentEvents });
    }
    return recentEvents.map(({ receivedAt }) => receivedAt + DUPLICATE_WINDOW_MS);
  }

  private advanceIncident(incident: IncidentRecord, now: Timestamp): Timestamp[] {
    const expiresAt = incident.appReceivedAt + INCIDENT_LIFETIME_MS;
    if (now >= expiresAt) {
      this.context.incidents.updateIncident(incident.id, getExpiryChanges);
      return [];
    }
    // The emergency call screen closes when locating ends, so that it never shows an old position.
    const trackingEndsAt = getTrackingEndsAt(incident);
    const isFinishedCall =
      incident.type === 'manual' && incident.messages.length === 0 && now >= trackingEndsAt;
    if (isFinishedCall) this.context.incidents.updateIncident(incident.id, { isDismissed: true });
    this.context.incidents.refreshDerivedState(incident.id);
    return [incident.deadlineAt, trackingEndsAt, expiresAt].filter((time) => time > now);
  }
}
