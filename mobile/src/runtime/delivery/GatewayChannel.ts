import type { AttemptResult } from '../../domain/delivery';
import type { QueueEntry } from '../../domain/pendingMessages';
import type { InstallToken } from '../persistence/InstallToken';
import type { RuntimeContext } from '../RuntimeContext';
import { recordResult, recordSubmission } from './attemptLog';

const OFFLINE_RESULT: AttemptResult = {
  status: 'failed',
  reason: 'offline',
  error: 'the phone has no data connection',
};

/** Submits texts to the server. */
export class GatewayChannel {
  constructor(
    private readonly context: RuntimeContext,
    private readonly token: InstallToken,
  ) {}

  /** As the only channel it stays available offline, so that each skipped attempt is logged. */
  isAvailable({ incident }: QueueEntry, isOnlyChannel: boolean): boolean {
    const { appStore, incidents } = this.context;
    // A retraction waits for the deletion of the incident's queued texts, which would erase it too.
    if (incidents.getJournal().serverDeletionIds.includes(incident.id)) return false;
    return appStore.getState().isOnline || isOnlyChannel;
  }

  async submitMessage(entry: QueueEntry): Promise<void> {
    const { appStore, gateway } = this.context;
    const { message } = entry;
    const attempt = recordSubmission(this.context, entry, 'gateway_sms');
    const request = {
      incidentId: message.incidentId,
      to: message.recipient.number,
      text: attempt.text,
    };
    const result = appStore.getState().isOnline
      ? await gateway.sendSms(this.token.getToken(), request)
      : OFFLINE_RESULT;
    recordResult(this.context, message, attempt, result);
  }
}
