import type { IncidentRecord } from '../../domain/incident';
import { formatDegrees, getLocationQuality, roundAccuracyM } from '../../domain/location';
import type { RuntimeContext } from '../RuntimeContext';
import { removeNotification, showNotification } from '../support/notifications';
import { Reconciler } from '../support/Reconciler';

const NOTIFICATION_ID = 'call-location';

/** Shows the position in a notification, which the driver can read while the dialer is in front. */
export class CallLocationNotifier {
  private shownBody: string | null = null;

  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'update location notification', () => this.updateNotification());
  }

  private updateNotification(): void {
    const incident = this.context.incidents
      .listIncidents()
      .findLast(
        ({ type, phase, isDismissed }) => type === 'manual' && phase === 'active' && !isDismissed,
      );
    const body = incident ? this.describeLocation(incident) : null;
    if (body === this.shownBody) return;
    this.shownBody = body;
    if (incident === undefined || body === null) {
      removeNotification(this.context, NOTIFICATION_ID);
      return;
    }
    showNotification(this.context, {
      id: NOTIFICATION_ID,
      priority: 'silent',
      title: this.context.i18n.t('notifications.location.title'),
      body,
      action: { type: 'show_incident', incidentId: incident.id },
    });
  }

  private describeLocation({ latestFix, appReceivedAt }: IncidentRecord): string | null {
    const quality = getLocationQuality(latestFix, appReceivedAt);
    if (latestFix === null || quality === 'none') return null;
    const position = this.context.i18n.t(`notifications.location.${quality}`, {
      coordinates: `${formatDegrees(latestFix.lat)}, ${formatDegrees(latestFix.lon)}`,
      accuracy: roundAccuracyM(latestFix.accuracyM),
    });
    const address = [latestFix.address?.street, latestFix.address?.locality]
      .filter(Boolean)
      .join(', ');
    return address ? `${address}\n${position}` : position;
  }
}
