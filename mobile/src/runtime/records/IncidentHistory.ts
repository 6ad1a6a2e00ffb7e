import {
  INCIDENT_LIFETIME_MS,
  type IncidentRecord,
  type IncidentSummary,
} from '../../domain/incident';
import { HOUR_MS } from '../../domain/time';
import type { IncidentRepository } from '../../storage/IncidentRepository';
import type { AlertStopper } from '../alert/AlertStopper';
import { CALL_NOTIFICATION_ID } from '../calls/CallPlacer';
import type { ServerEraser } from '../persistence/ServerEraser';
import { markHistoryChanged, requireStorage } from '../persistence/storageAccess';
import type { RuntimeContext } from '../RuntimeContext';
import { removeNotification } from '../support/notifications';

/** The server erases a message row by itself after this time. */
const SERVER_RETENTION_MS = 48 * HOUR_MS;

export class IncidentHistory {
  constructor(
    private readonly context: RuntimeContext,
    private readonly stopper: AlertStopper,
    private readonly serverEraser: ServerEraser,
  ) {}

  async listIncidents(limit: number, after?: IncidentSummary): Promise<IncidentSummary[]> {
    return requireStorage(this.context).incidents.listSummaries(limit, after);
  }

  async getIncident(incidentId: string): Promise<IncidentRecord | null> {
    return (
      this.context.incidents.findIncident(incidentId) ??
      requireStorage(this.context).incidents.getIncident(incidentId)
    );
  }

  async deleteIncident(incidentId: string): Promise<void> {
    this.deleteIncidents(
      (id) => id === incidentId,
      (repository) => repository.deleteIncident(incidentId),
    );
  }

  async deleteAllIncidents(): Promise<void> {
    this.deleteIncidents(
      () => true,
      (repository) => repository.deleteAllIncidents(),
    );
  }

  private deleteIncidents(
    isSelected: (incidentId: string) => boolean,
    deleteRows: (repository: IncidentRepository) => void,
  ): void {
    const { clock, incidents } = this.context;
    // Sending stops first, so that it also stops when the rows cannot be deleted.
    const openIncidents = incidents.listIncidents().filter(({ id }) => isSelected(id));
    for (const incident of openIncidents) this.stopper.endIncident(incident);

    const repositories = requireStorage(this.context);
    const since = clock.getTime() - INCIDENT_LIFETIME_MS - SERVER_RETENTION_MS;
    const serverIds = repositories.incidents.listGatewayIncidentIds(since).filter(isSelected);
    deleteRows(repositories.incidents);
    for (const { id } of openIncidents) incidents.removeIncident(id);
    for (const id of serverIds) this.serverEraser.eraseIncident(id);
    if (openIncidents.some(({ type }) => type === 'sos'))
      removeNotification(this.context, CALL_NOTIFICATION_ID);
    markHistoryChanged(this.context);
    repositories.truncateLog();
  }
}
