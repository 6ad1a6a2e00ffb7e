import type { Clock } from '../../interfaces/Clock';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';

/** A one-shot timer; starting it again replaces the running one. */
export class Timer {
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly clock: Pick<Clock, 'startTimer'>) {}

  get isRunning(): boolean {
    return this.cancelTimer !== null;
  }

  start(delayMs: number, callback: () => void): void {
    this.stop();
    this.cancelTimer = this.clock.startTimer(delayMs, () => {
      this.cancelTimer = null;
      callback();
    });
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
