import { getImmediateRetryChanges } from '../../domain/attempt';
import { isInitialMessage, isRetraction } from '../../domain/outgoingMessage';
import {
  compareByPriority,
  compareByPriorityAndDueTime,
  listPendingMessages,
  type QueueEntry,
} from '../../domain/pendingMessages';
import {
  getRetryIntervalMs,
  planNextAttempt,
  type AttemptPlan,
} from '../../domain/planNextAttempt';
import { canGatewayReach } from '../../domain/route';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { InstallToken } from '../persistence/InstallToken';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';
import { observeChanges } from '../support/observeChanges';
import { Reconciler } from '../support/Reconciler';
import { GatewayChannel } from './GatewayChannel';
import { NativeSmsChannel } from './NativeSmsChannel';

/** How long after `appReceivedAt` a text may wait for a fresh fix. */
const LOCATION_WAIT_MS = 3 * SECOND_MS;

/** Sends every pending message of every incident, over whichever channel is due. */
export class DeliveryQueue {
  private readonly native: NativeSmsChannel | null;
  private readonly gateway: GatewayChannel;
  private locationWaitSkippedIds: string[] = [];

  constructor(
    private readonly context: RuntimeContext,
    token: InstallToken,
  ) {
    const { smsSender } = context.adapters;
    this.native = smsSender && new NativeSmsChannel(context, smsSender);
    this.gateway = new GatewayChannel(context, token);
    new Reconciler(context, 'send messages', (now) => this.processQueue(now));
    observeChanges(
      context.appStore,
      ({ isOnline, phoneStatus }) => [isOnline, phoneStatus?.permissions.sms],
      () => context.incidents.notifySubscribers(),
    );
  }

  retryNow(): void {
    const { clock, incidents } = this.context;
    this.native?.probeNow();
    for (const { message } of listPendingMessages(incidents.listIncidents())) {
      incidents.updateMessage(message, getImmediateRetryChanges(message, clock.getTime()));
    }
    incidents.notifySubscribers();
  }

  /** Submits the current incidents' messages now, without waiting for a fix. */
  flushMessages(): void {
    this.locationWaitSkippedIds = this.context.incidents.listIncidents().map(({ id }) => id);
    this.context.incidents.notifySubscribers();
  }

  private processQueue(now: Timestamp): Timestamp[] {
    const entries = listPendingMessages(this.context.incidents.listIncidents());
    if (entries.length === 0) return [];
    const native = this.native?.refreshAccess() ? this.native : null;
    entries.sort(native?.isOutOfService ? compareByPriority : compareByPriorityAndDueTime);
    return entries.map((entry) => {
      const nextAttemptAt = this.processEntry(entry, native, now) ?? Infinity;
      // A permission can be granted with no event, so a message with no route is checked again.
      return Math.min(nextAttemptAt, now + getRetryIntervalMs(entry.message, now));
    });
  }

  /** Submits the message if it is due. Otherwise returns when it will be, or null with no route. */
  private processEntry(
    entry: QueueEntry,
    native: NativeSmsChannel | null,
    now: Timestamp,
  ): Timestamp | null {
    const { message } = entry;
    const plan = this.planAttempt(entry, native, now);
    if (plan !== null && plan.at <= now) {
      const channel = plan.channel === 'native_sms' ? native : this.gateway;
      runDetached(this.context, 'submit message', () => channel?.submitMessage(entry));
      return null;
    }
    const nextAttemptAt = plan?.at ?? null;
    // On Android the SMS permission can still be granted, so a rejection is final only on iOS.
    const isRejected = message.isGatewayRejected && this.context.adapters.smsSender === null;
    this.context.incidents.updateMessage(message, {
      nextAttemptAt,
      needsManualSend: native === null && this.needsComposer(entry, now),
      status: isRejected ? 'rejected' : 'pending',
    });
    return nextAttemptAt;
  }

  private planAttempt(
    entry: QueueEntry,
    native: NativeSmsChannel | null,
    now: Timestamp,
  ): AttemptPlan | null {
    const { incident, message } = entry;
    const plan = planNextAttempt(message, {
      nativeAt: native?.getAvailableAt(entry, now) ?? null,
      gatewayAt: this.gateway.isAvailable(entry, native === null) ? 0 : null,
    });
    const waitsForFix =
      incident.locationQuality !== 'fresh' && !this.locationWaitSkippedIds.includes(incident.id);
    if (plan === null || !waitsForFix) return plan;
    return { ...plan, at: Math.max(plan.at, incident.appReceivedAt + LOCATION_WAIT_MS) };
  }

  /** Whether the gateway, as the only channel, cannot be expected to send this text. */
  private needsComposer({ incident, message }: QueueEntry, now: Timestamp): boolean {
    const { isOnline, gatewayCapabilities } = this.context.appStore.getState();
    if (isRetraction(message)) {
      const isOverdue = now - message.createdAt >= getRetryIntervalMs(message, now);
      return message.isGatewayRejected || !isOnline || isOverdue;
    }
    if (!isInitialMessage(message) || message.lastFailureReason === null) return false;
    return (
      message.isGatewayRejected ||
      !isOnline ||
      !canGatewayReach(message.recipient.number, gatewayCapabilities) ||
      now >= incident.deadlineAt
    );
  }
}
