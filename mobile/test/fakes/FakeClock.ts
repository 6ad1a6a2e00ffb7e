import type { Timestamp } from '../../src/domain/time';
import type { Clock } from '../../src/interfaces/Clock';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';

export const DEFAULT_START_TIME: Timestamp = Date.parse('2027-03-04T14:32:00Z');

const MAX_SIMULTANEOUS_TIMER_COUNT = 10_000;

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

// Captured at import, so that timers which a test fakes later do not stall `flushPromises`.
const scheduleTask: (callback: () => void) => void = globalThis.process?.nextTick ?? setTimeout;
const RESOLVED_PROMISE = Promise.resolve();

/** Resolves once the microtask queue is empty: a task scheduled from a microtask runs after it. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => void RESOLVED_PROMISE.then(() => scheduleTask(resolve)));
}

/** A virtual clock. Timers with equal due times run in the order in which they were started. */
export class FakeClock implements Clock {
  private elapsedMs = 0;
  /** Sorted by `dueAtMs`. */
  private readonly timers: Timer[] = [];

  constructor(private wallTimeOrigin: Timestamp = DEFAULT_START_TIME) {}

  getWallTime(): Timestamp {
    return this.wallTimeOrigin + this.elapsedMs;
  }

  getElapsedMs(): number {
    return this.elapsedMs;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueAtMs: this.elapsedMs + (delayMs > 0 ? delayMs : 0), callback };
    const previousIndex = this.timers.findLastIndex(({ dueAtMs }) => dueAtMs <= timer.dueAtMs);
    this.timers.splice(previousIndex + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  changeWallTime(offsetMs: number): void {
    this.wallTimeOrigin += offsetMs;
  }

  /** Runs every timer that is due within `durationMs`, and each one's promise continuations. */
  advanceTime(durationMs: number): Promise<void> {
    const targetMs = this.elapsedMs + durationMs;
    return this.runTimers(targetMs, (dueAtMs) => dueAtMs <= targetMs);
  }

  /** Advances to the elapsed time `targetMs`, and leaves the timers due at that time pending. */
  advanceUntil(targetMs: number): Promise<void> {
    return this.runTimers(targetMs, (dueAtMs) => dueAtMs < targetMs);
  }

  private async runTimers(targetMs: number, isDue: (dueAtMs: number) => boolean): Promise<void> {
    await flushPromises();
    let simultaneousTimerCount = 0;
    for (let timer = this.timers[0]; timer && isDue(timer.dueAtMs); timer = this.timers[0]) {
      simultaneousTimerCount = timer.dueAtMs === this.elapsedMs ? simultaneousTimerCount + 1 : 0;
      if (simultaneousTimerCount > MAX_SIMULTANEOUS_TIMER_COUNT) {
        throw new Error(`infinite loop of zero-delay timers at elapsedMs ${this.elapsedMs}`);
      }
      this.timers.shift();
      this.elapsedMs = timer.dueAtMs;
      timer.callback();
      await flushPromises();
    }
    if (targetMs > this.elapsedMs) this.elapsedMs = targetMs;
  }
}
