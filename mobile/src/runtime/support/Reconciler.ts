import type { Timestamp } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { Timer } from './Timer';

const FAILURE_RETRY_DELAY_MS = 1000;

/**
 * Runs `reconcile` once after each burst of changes to the incident store, and again at the
 * earliest of the times that it returns. An exception is logged and the run repeated, so that a
 * fault in one part of the runtime stops no other part.
 */
export class Reconciler {
  private readonly timer: Timer;
  private isScheduled = false;

  constructor(
    private readonly context: RuntimeContext,
    private readonly operation: string,
    private readonly reconcile: (now: Timestamp) => Timestamp[] | void,
  ) {
    this.timer = new Timer(context.clock);
    context.incidents.store.subscribe(() => this.scheduleRun());
  }

  scheduleRun(): void {
    if (this.isScheduled) return;
    this.isScheduled = true;
    void Promise.resolve().then(() => {
      this.isScheduled = false;
      this.runNow();
    });
  }

  runNow(): void {
    const { clock, adapters } = this.context;
    this.timer.stop();
    try {
      const wakeTimes = this.reconcile(clock.getTime()) ?? [];
      if (wakeTimes.length === 0) return;
      this.timer.start(Math.min(...wakeTimes) - clock.getTime(), () => this.runNow());
    } catch (error) {
      adapters.logger.logFailure(this.operation, error);
      this.timer.start(FAILURE_RETRY_DELAY_MS, () => this.runNow());
    }
  }
}
