import type { IncidentRecord } from '../../domain/incident';
import { canRetract, getInitialMessages, isInCountdown } from '../../domain/incidentQueries';
import { endMessages } from '../../domain/incidentState';
import { mayHaveBeenSent } from '../../domain/outgoingMessage';
import type { ServerEraser } from '../persistence/ServerEraser';
import { STOP_HOLD_MS } from '../Runtime';
import type { RuntimeContext } from '../RuntimeContext';
import { HoldTimer } from '../support/HoldTimer';

/** The three ways in which a driver ends an alert: cancel, stop and retract. */
export class AlertStopper {
  private readonly stopHold: HoldTimer;

  constructor(
    private readonly context: RuntimeContext,
    private readonly serverEraser: ServerEraser,
  ) {
    this.stopHold = new HoldTimer(context.clock, STOP_HOLD_MS);
  }

  /** A repeated countdown can follow sent texts; its incident is then stopped, not cancelled. */
  cancelCountdown(incident: IncidentRecord): void {
    const now = this.context.clock.getTime();
    this.stopMessages(
      incident,
      incident.messages.some(mayHaveBeenSent)
        ? { state: 'sending', stoppedAt: now }
        : { state: 'cancelled', cancelledAt: now },
    );
  }

  /** Cancels the incident's countdown or stops its retries, whichever applies. */
  endIncident(incident: IncidentRecord): void {
    if (isInCountdown(incident)) this.cancelCountdown(incident);
    else this.stopRetries(incident.id);
  }

  startStopHold(incidentId: string): void {
    this.stopHold.startHold(() => this.stopRetries(incidentId));
  }

  releaseStopHold(): void {
    this.stopHold.releaseHold();
  }

  stopRetries(incidentId: string): void {
    const incident = this.context.incidents.findIncident(incidentId);
    if (incident === undefined || isInCountdown(incident) || incident.messages.length === 0) return;
    this.stopMessages(incident, { stoppedAt: incident.stoppedAt ?? this.context.clock.getTime() });
  }

  retractAlert(incidentId: string): void {
    const { incidents, clock } = this.context;
    const incident = incidents.findIncident(incidentId);
    if (incident === undefined || isInCountdown(incident) || incident.retractedAt !== null) return;
    if (!canRetract(incident)) {
      // The attempts in flight failed while the driver was confirming; the rest must still stop.
      this.stopRetries(incidentId);
      return;
    }
    this.stopMessages(incident, { retractedAt: clock.getTime() });
    const alerts = getInitialMessages(incident).filter(mayHaveBeenSent);
    incidents.addMessages(
      incidentId,
      alerts.map(({ recipient }) => ({ kind: 'alert_retraction', recipient })),
    );
  }

  private stopMessages({ id, messages }: IncidentRecord, changes: Partial<IncidentRecord>): void {
    this.context.incidents.updateIncident(id, {
      ...changes,
      messages: endMessages(messages, 'stopped'),
    });
    if (messages.some(({ gatewayAttemptCount }) => gatewayAttemptCount > 0)) {
      this.serverEraser.eraseIncident(id);
    }
  }
}
