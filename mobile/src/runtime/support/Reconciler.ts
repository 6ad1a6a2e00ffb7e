import type { Timestamp } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { Timer } from './Timer';

const FAILURE_RETRY_DELAY_MS = 1000;

/**
 * Runs `reconcile` once after each burst of changes to the incident store, and again at the
 * earliest of the times that it returns. Either trigger runs every `Reconciler`, in the order of
 * their creation. An exception is logged and the run repeated, so that a fault in one part of the
 * runtime stops no other part.
 */
export class Reconciler {
  private readonly timer: Timer;
  private wakeAt = Infinity;
  private isScheduled = false;

  constructor(
    private readonly context: RuntimeContext,
    private readonly operation: string,
    private readonly reconcile: (now: Timestamp) => Timestamp[] | void,
  ) {
    this.timer = new Timer(context.clock);
    context.incidents.store.subscribe(() => this.scheduleRun());
  }

  private scheduleRun(): void {
    if (this.isScheduled) return;
    this.isScheduled = true;
    void Promise.resolve().then(() => {
      this.isScheduled = false;
      const now = this.context.clock.getTime();
      this.setWakeTime(Math.min(...this.runReconcile(now)), now);
    });
  }

  private runReconcile(now: Timestamp): Timestamp[] {
    try {
      return this.reconcile(now) ?? [];
    } catch (error) {
      this.context.adapters.logger.logFailure(this.operation, error);
      return [now + FAILURE_RETRY_DELAY_MS];
    }
  }

  private setWakeTime(wakeAt: Timestamp, now: Timestamp): void {
    if (wakeAt === this.wakeAt && this.timer.isRunning) return;
    this.wakeAt = wakeAt;
    if (wakeAt === Infinity) this.timer.stop();
    else this.timer.start(wakeAt - now, () => this.context.incidents.notifySubscribers());
  }
}
