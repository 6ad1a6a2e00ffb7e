import type { AttemptResult } from '../../domain/delivery';
import type { QueueEntry } from '../../domain/pendingMessages';
import { canGatewayReach } from '../../domain/route';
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

  isAvailable({ incident, message }: QueueEntry, isOnlyChannel: boolean): boolean {
    const { isOnline, gatewayCapabilities } = this.context.appStore.getState();
    // A retraction waits for the deletion of the incident's queued texts, which would erase it too.
    if (this.context.incidents.getJournal().serverDeletionIds.includes(incident.id)) return false;
    // As the only channel it is always tried: `isOnline` can be stale after an iOS suspension.
    if (isOnlyChannel) return true;
    // A request that cannot succeed can still time out, and the text could then no longer change.
    const isExcluded =
      gatewayCapabilities !== null &&
      !canGatewayReach(message.recipient.number, gatewayCapabilities);
    return isOnline && !isExcluded;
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
    const { isOnline } = appStore.getState();
    const result = await gateway.sendSms(this.token.getToken(), request);
    const isOffline = !isOnline && result.status === 'failed' && result.reason === 'no_result';
    recordResult(this.context, message, attempt, isOffline ? OFFLINE_RESULT : result);
  }
}
