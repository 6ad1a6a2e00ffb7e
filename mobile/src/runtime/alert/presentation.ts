import { isInCountdown } from '../../domain/incidentQueries';
import type { RuntimeContext } from '../RuntimeContext';

/** Brings an incident's screen to the front by closing the others. A countdown stays in front. */
export function showIncident({ incidents }: RuntimeContext, incidentId: string): void {
  if (incidents.findIncident(incidentId) === undefined) return;
  for (const incident of incidents.listIncidents()) {
    incidents.updateIncident(incident.id, {
      isDismissed: incident.id !== incidentId && !isInCountdown(incident),
    });
  }
}

/** Closes an incident's screen; its messages continue. A countdown cannot be closed. */
export function dismissIncident({ incidents }: RuntimeContext, incidentId: string): void {
  incidents.updateIncident(incidentId, (incident) => ({ isDismissed: !isInCountdown(incident) }));
}
