import { createDelivery, type CallMode, type FailureReason } from '../../domain/delivery';
import type { Recipient } from '../../domain/recipient';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';
import { removeNotification, showNotification } from '../support/notifications';

export const CALL_NOTIFICATION_ID = 'sos-call';

/** Starts a call in the most direct way that the platform allows, and records each attempt. */
export class CallPlacer {
  constructor(private readonly context: RuntimeContext) {}

  callRecipient(incidentId: string, recipient: Recipient): void {
    // Neither platform lets an app connect an emergency call by itself.
    runDetached(this.context, 'start call', () =>
      recipient.role === 'emergency'
        ? this.attemptCall(incidentId, recipient, 'dialer')
        : this.callContact(incidentId, recipient),
    );
  }

  private async callContact(incidentId: string, recipient: Recipient): Promise<void> {
    const { adapters, i18n } = this.context;
    if (
      adapters.dialer.canPlaceDirectCall() &&
      (await this.attemptCall(incidentId, recipient, 'direct'))
    ) {
      return;
    }
    if (adapters.phone.isInForeground()) {
      await this.attemptCall(incidentId, recipient, 'dialer');
      removeNotification(this.context, CALL_NOTIFICATION_ID);
      return;
    }
    const deliveryId = this.recordCall(incidentId, recipient, 'dialer');
    this.recordFailure(
      incidentId,
      deliveryId,
      'app_in_background',
      'the dialer needs a foreground app',
    );
    showNotification(this.context, {
      id: CALL_NOTIFICATION_ID,
      priority: 'urgent',
      title: i18n.t('notifications.sosCall.title', { name: recipient.name ?? recipient.number }),
      body: i18n.t('notifications.sosCall.body'),
      action: { type: 'call_sos_contact', incidentId },
    });
  }

  private async attemptCall(
    incidentId: string,
    recipient: Recipient,
    mode: CallMode,
  ): Promise<boolean> {
    const { dialer } = this.context.adapters;
    const deliveryId = this.recordCall(incidentId, recipient, mode);
    try {
      await (mode === 'direct'
        ? dialer.placeCall(recipient.number)
        : dialer.openDialer(recipient.number));
      return true;
    } catch (error) {
      this.recordFailure(incidentId, deliveryId, 'call_unavailable', String(error));
      return false;
    }
  }

  private recordCall(incidentId: string, recipient: Recipient, callMode: CallMode): string {
    const { adapters, clock, incidents } = this.context;
    const id = adapters.random.createId();
    incidents.addDelivery({
      ...createDelivery(id, incidentId, recipient, 'call', clock.getTime()),
      callMode,
    });
    return id;
  }

  private recordFailure(
    incidentId: string,
    deliveryId: string,
    failureReason: FailureReason,
    error: string,
  ): void {
    this.context.incidents.updateDelivery(incidentId, deliveryId, {
      status: 'failed',
      failureReason,
      error,
    });
  }
}
