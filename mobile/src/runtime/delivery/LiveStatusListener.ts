import { isQueuedOnServer } from '../../domain/attempt';
import type { OutgoingMessage } from '../../domain/outgoingMessage';
import { listPendingMessages } from '../../domain/pendingMessages';
import type { SmsStatusChange } from '../../interfaces/StatusSocket';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';
import type { InstallToken } from '../persistence/InstallToken';
import type { RuntimeContext } from '../RuntimeContext';
import { Reconciler } from '../support/Reconciler';

/** Holds the status socket open while the server has a queued text. */
export class LiveStatusListener {
  private disconnect: Unsubscribe | null = null;

  constructor(
    private readonly context: RuntimeContext,
    private readonly token: InstallToken,
  ) {
    new Reconciler(context, 'update status socket', () => this.updateConnection());
  }

  private updateConnection(): void {
    if (this.listQueuedMessages().length === 0) {
      this.disconnect?.();
      this.disconnect = null;
      return;
    }
    this.disconnect ??= this.context.adapters.statusSocket.connect(
      this.token.getToken(),
      (change) => this.confirmStatus(change),
    );
  }

  /** The event does not say which text was sent, so repeating the request confirms it. */
  private confirmStatus({ incidentId, to, status }: SmsStatusChange): void {
    if (status !== 'sent') return;
    for (const message of this.listQueuedMessages()) {
      if (message.incidentId !== incidentId || message.recipient.number !== to) continue;
      this.context.incidents.updateMessage(message, { gatewayDueAt: this.context.clock.getTime() });
    }
  }

  private listQueuedMessages(): OutgoingMessage[] {
    return listPendingMessages(this.context.incidents.listIncidents())
      .filter(({ incident, message }) => isQueuedOnServer(message, incident.deliveries))
      .map(({ message }) => message);
  }
}
