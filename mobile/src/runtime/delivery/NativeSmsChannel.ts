import { getNativeRetryChanges, type Attempt } from '../../domain/attempt';
import { isInCountdown } from '../../domain/incidentQueries';
import { isInitialMessage, isSupplement, type OutgoingMessage } from '../../domain/outgoingMessage';
import { listPendingMessages, type QueueEntry } from '../../domain/pendingMessages';
import { FAILOVER_DELAY_MS, getRetryIntervalMs } from '../../domain/planNextAttempt';
import { countSmsParts } from '../../domain/smsText';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import type { NativeSmsResult, SmsSender } from '../../interfaces/SmsSender';
import type { RuntimeContext } from '../RuntimeContext';
import { recordResult, recordSubmission } from './attemptLog';
import { getAttemptText } from './messageText';
import { SmsRateLimiter } from './SmsRateLimiter';

/** Submits texts to the phone's radio, within Android's SMS limit. */
export class NativeSmsChannel {
  private readonly rateLimiter: SmsRateLimiter;
  private simIds: number[] = [];
  /** While the radio reports no service, one retry at this time probes for all pending messages. */
  private nextProbeAt: Timestamp | null = null;

  constructor(
    private readonly context: RuntimeContext,
    private readonly sender: SmsSender,
  ) {
    this.rateLimiter = new SmsRateLimiter(context.incidents);
  }

  get isOutOfService(): boolean {
    return this.nextProbeAt !== null;
  }

  /** Rereads the permission and the SIMs, and returns whether a text can be submitted. */
  refreshAccess(): boolean {
    this.simIds = this.readSimIds();
    try {
      return this.sender.isPermitted();
    } catch (error) {
      this.context.adapters.logger.logFailure('read SMS permission', error);
      return false;
    }
  }

  getAvailableAt(entry: QueueEntry, now: Timestamp): Timestamp | null {
    const { message } = entry;
    const availableAt = this.rateLimiter.getAvailableAt(
      { partCount: this.countParts(entry), isSupplement: isSupplement(message) },
      isInitialMessage(message) ? 0 : this.countReservedParts(now),
      now,
    );
    const isFirstAlertAttempt = isInitialMessage(message) && message.nativeAttemptCount === 0;
    if (availableAt === null || isFirstAlertAttempt) return availableAt;
    return Math.max(availableAt, this.nextProbeAt ?? 0);
  }

  probeNow(): void {
    if (this.isOutOfService) this.nextProbeAt = 0;
  }

  async submitMessage(entry: QueueEntry): Promise<void> {
    const { message } = entry;
    const attemptNumber = message.nativeAttemptCount + 1;
    const attempt = recordSubmission(this.context, entry, 'native_sms');
    this.rateLimiter.recordSubmission({
      at: attempt.submittedAt,
      partCount: countSmsParts(attempt.text),
      isSupplement: isSupplement(message),
    });
    if (this.isOutOfService) this.nextProbeAt = attempt.submittedAt + FAILOVER_DELAY_MS;

    const { simIds } = this;
    const simId = simIds.find((id) => id === message.simId) ?? simIds[0] ?? null;
    const result = await this.sendText(message, attempt, simId);

    recordResult(this.context, message, attempt, result);
    if (result.status === 'failed') {
      this.context.incidents.updateMessage(message, (current) =>
        // A late failure must not shorten the delay of a newer attempt that has no result yet.
        current.nativeAttemptCount === attemptNumber
          ? getNativeRetryChanges(current, attempt, simIds, simId)
          : {},
      );
    }
    if (result.status === 'failed' && result.reason === 'no_service') {
      this.scheduleProbe(attempt, attemptNumber < simIds.length);
    } else {
      this.restoreService(simId, message);
    }
  }

  /** An empty list selects the default SIM, which may be the only route to the emergency number. */
  private readSimIds(): number[] {
    try {
      return this.sender.listSimIds();
    } catch (error) {
      this.context.adapters.logger.logFailure('list SIMs', error);
      return [];
    }
  }

  private async sendText(
    message: OutgoingMessage,
    attempt: Attempt,
    simId: number | null,
  ): Promise<NativeSmsResult> {
    const cancelTimer = this.context.clock.startTimer(FAILOVER_DELAY_MS, () => {
      const error = `the radio gave no result within ${FAILOVER_DELAY_MS} ms`;
      recordResult(this.context, message, attempt, {
        status: 'failed',
        reason: 'no_result',
        error,
      });
      this.restoreService(simId, message);
    });
    try {
      return await this.sender.sendText({
        to: message.recipient.number,
        text: attempt.text,
        simId,
        onDelivered: () => recordResult(this.context, message, attempt, { status: 'delivered' }),
      });
    } catch (error) {
      return { status: 'failed', reason: 'radio_error', error: String(error) };
    } finally {
      cancelTimer();
    }
  }

  private scheduleProbe({ submittedAt }: Attempt, hasUntriedSim: boolean): void {
    const intervalsMs = this.listPending().map(({ message }) =>
      getRetryIntervalMs(message, submittedAt),
    );
    this.nextProbeAt = hasUntriedSim
      ? submittedAt
      : submittedAt + Math.min(MINUTE_MS, ...intervalsMs);
  }

  /** Releases the messages that waited for the probe, on the SIM that has service. */
  private restoreService(simId: number | null, probe: OutgoingMessage): void {
    if (!this.isOutOfService) return;
    this.nextProbeAt = null;
    for (const { message } of this.listPending()) {
      if (message.id !== probe.id) this.context.incidents.updateMessage(message, { simId });
    }
  }

  /** The parts that unsent initial messages may need in the next minute, which no follow-up may use. */
  private countReservedParts(now: Timestamp): number {
    const countdowns = this.context.incidents.listIncidents().filter(isInCountdown);
    if (countdowns.some(({ type }) => type === 'crash')) return Infinity;
    return this.listPending()
      .filter(({ message }) => isInitialMessage(message))
      .map((entry) => this.countParts(entry) * (MINUTE_MS / getRetryIntervalMs(entry.message, now)))
      .reduce((sum, partCount) => sum + partCount, 0);
  }

  private countParts(entry: QueueEntry): number {
    return countSmsParts(getAttemptText(this.context, entry));
  }

  private listPending(): QueueEntry[] {
    return listPendingMessages(this.context.incidents.listIncidents());
  }
}
