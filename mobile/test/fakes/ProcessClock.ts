import type { Timestamp } from '../../src/domain/time';
import type { Clock } from '../../src/interfaces/Clock';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';

/** A view of `clock` whose timers can be counted and cancelled together. */
export class ProcessClock implements Clock {
  private readonly timers = new Set<Unsubscribe>();

  constructor(private readonly clock: Clock) {}

  getWallTime(): Timestamp {
    return this.clock.getWallTime();
  }

  getElapsedMs(): number {
    return this.clock.getElapsedMs();
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const cancelTimer = this.clock.startTimer(delayMs, () => {
      this.timers.delete(cancelTimer);
      callback();
    });
    this.timers.add(cancelTimer);
    return () => {
      this.timers.delete(cancelTimer);
      cancelTimer();
    };
  }

  getTimerCount(): number {
    return this.timers.size;
  }

  cancelTimers(): void {
    for (const cancelTimer of this.timers) cancelTimer();
    this.timers.clear();
  }
}
