import { DISPATCH_DEADLINE_MS, type IncidentRecord } from '../../domain/incident';
import { isInCountdown } from '../../domain/incidentQueries';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import { CANCEL_HOLD_MS, SEND_HOLD_MS } from '../Runtime';
import type { RuntimeContext } from '../RuntimeContext';
import { selectCrashRecipients, selectProfile } from '../selectors';
import { HoldTimer } from '../support/HoldTimer';
import { Reconciler } from '../support/Reconciler';
import type { AlertStopper } from './AlertStopper';
import { enqueueInitialMessages } from './initialMessages';
import { getTestResultChanges } from './testResult';

function canJoinCountdown(countdown: IncidentRecord, receivedAt: Timestamp): boolean {
  // A repeated countdown belongs to an earlier crash, whose time and recipients are fixed.
  const isRepeated = countdown.countdownStartedAt !== countdown.appReceivedAt;
  // A cancel hold or a suspension can keep a countdown running after its window has ended.
  const isWindowOpen = receivedAt <= (countdown.countdownEndsAt ?? 0);
  return countdown.type === 'crash' && !isRepeated && isWindowOpen;
}

/**
 * Runs the cancel window of crashes and tests. Two can run at once after a restart; the driver's
 * cancel or dispatch then applies to both.
 */
export class CrashCountdown {
  private readonly cancelHold: HoldTimer;
  private readonly sendHold: HoldTimer;
  /** Countdowns that started after the latest cancel hold did. That hold does not cancel them. */
  private readonly idsStartedAfterHold = new Set<string>();

  constructor(
    private readonly context: RuntimeContext,
    private readonly stopper: AlertStopper,
  ) {
    this.cancelHold = new HoldTimer(context.clock, CANCEL_HOLD_MS);
    this.sendHold = new HoldTimer(context.clock, SEND_HOLD_MS);
    new Reconciler(context, 'run countdown', (now) => this.dispatchDueIncidents(now));
  }

  get isRunning(): boolean {
    return this.listCountdowns().length > 0;
  }

  /** Returns the id of the incident that handles the crash: a running countdown's, or its own. */
  handleCrash(incident: IncidentRecord): string {
    const running = this.listCountdowns().find((countdown) =>
      canJoinCountdown(countdown, incident.appReceivedAt),
    );
    if (running === undefined) {
      this.startCountdown(incident);
      return incident.id;
    }
    const severity = Math.max(running.severity ?? 0, incident.severity ?? 0);
    this.context.incidents.updateIncident(running.id, { severity });
    return running.id;
  }

  startCountdown(incident: IncidentRecord): void {
    this.sendHold.abortHold();
    this.idsStartedAfterHold.add(incident.id);
    this.context.incidents.addIncident({
      ...incident,
      ...this.planCountdown(incident.appReceivedAt),
    });
  }

  repeatCountdown(incidentId: string): void {
    this.context.incidents.updateIncident(
      incidentId,
      this.planCountdown(this.context.clock.getTime()),
    );
  }

  startCancelHold(): void {
    if (!this.isRunning || this.cancelHold.isHeld) return;
    this.idsStartedAfterHold.clear();
    this.cancelHold.startHold(() => this.completeCancelHold());
  }

  releaseCancelHold(): void {
    this.cancelHold.releaseHold();
    this.dispatchDueIncidents(this.context.clock.getTime());
    this.context.incidents.notifySubscribers();
  }

  startSendHold(): void {
    if (this.isRunning) this.sendHold.startHold(() => this.dispatchAlert());
  }

  releaseSendHold(): void {
    this.sendHold.releaseHold();
  }

  cancelAlert(): void {
    for (const incident of this.listCountdowns()) this.cancelIncident(incident);
  }

  cancelIncident(incident: IncidentRecord): void {
    this.abortHolds();
    if (incident.type === 'test') this.recordTestResult(incident);
    this.stopper.cancelCountdown(incident);
  }

  dispatchAlert(): void {
    this.abortHolds();
    for (const incident of this.listCountdowns()) this.dispatchIncident(incident);
  }

  private completeCancelHold(): void {
    for (const incident of this.listCountdowns()) {
      if (!this.idsStartedAfterHold.has(incident.id)) this.cancelIncident(incident);
    }
    this.context.incidents.notifySubscribers();
  }

  private dispatchDueIncidents(now: Timestamp): Timestamp[] {
    // The hold ends within `CANCEL_HOLD_MS`, and both its completion and its release run this again.
    if (this.cancelHold.isHeld) return [];
    for (const incident of this.listCountdowns()) {
      if (now >= (incident.countdownEndsAt ?? now)) this.dispatchIncident(incident);
    }
    return this.listCountdowns().map(({ countdownEndsAt }) => countdownEndsAt ?? now);
  }

  private dispatchIncident(incident: IncidentRecord): void {
    const { appStore, incidents } = this.context;
    if (incident.type === 'test') {
      this.recordTestResult(incident);
      incidents.updateIncident(incident.id, { state: 'received' });
      return;
    }
    enqueueInitialMessages(
      this.context,
      incident.id,
      'crash_alert',
      selectCrashRecipients(appStore.getState()),
    );
    incidents.updateIncident(incident.id, { state: 'sending' });
  }

  private recordTestResult(incident: IncidentRecord): void {
    this.context.incidents.updateIncident(
      incident.id,
      getTestResultChanges(this.context, incident),
    );
  }

  private planCountdown(startedAt: Timestamp): Partial<IncidentRecord> {
    const { cancelWindowSec } = selectProfile(this.context.appStore.getState());
    return {
      state: 'countdown',
      isDismissed: false,
      countdownStartedAt: startedAt,
      countdownEndsAt: startedAt + cancelWindowSec * SECOND_MS,
      deadlineAt: startedAt + DISPATCH_DEADLINE_MS,
    };
  }

  private abortHolds(): void {
    this.cancelHold.abortHold();
    this.sendHold.abortHold();
  }

  private listCountdowns(): IncidentRecord[] {
    return this.context.incidents.listIncidents().filter(isInCountdown);
  }
}
