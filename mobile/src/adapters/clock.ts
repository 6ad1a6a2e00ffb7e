import type { MonotonicClockModule } from '../../modules/monotonic-clock';
import type { Clock } from '../interfaces/Clock';
import type { Logger } from '../interfaces/Logger';

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

/** Runs every timer from one native timeout, because `setTimeout` stops on a locked Android phone. */
export function createClock(nativeClock: MonotonicClockModule, logger: Logger): Clock {
  const timers = new Set<Timer>();

  // Deep sleep delays the native timeout, so it is recomputed even if the deadline is unchanged.
  function scheduleEarliestTimer(): void {
    if (timers.size === 0) return nativeClock.cancelTimeout();
    const deadlineMs = Math.min(...Array.from(timers, (timer) => timer.deadlineMs));
    nativeClock.scheduleTimeout(Math.max(0, Math.ceil(deadlineMs - nativeClock.getElapsedMs())));
  }

  function runDueTimers(): void {
    const elapsedMs = nativeClock.getElapsedMs();
    const dueTimers = [...timers]
      .filter((timer) => timer.deadlineMs <= elapsedMs)
      .sort((first, second) => first.deadlineMs - second.deadlineMs);
    for (const timer of dueTimers) {
      try {
        if (timers.delete(timer)) timer.callback();
      } catch (error) {
        logger.logFailure('run timer callback', error);
      }
    }
    scheduleEarliestTimer();
  }

  nativeClock.addListener('onTimeout', runDueTimers);

  return {
    getWallTime: () => Date.now(),
    getElapsedMs: () => nativeClock.getElapsedMs(),
    startTimer(delayMs, callback) {
      const timer = { deadlineMs: nativeClock.getElapsedMs() + delayMs, callback };
      timers.add(timer);
      scheduleEarliestTimer();
      return () => {
        if (timers.delete(timer)) scheduleEarliestTimer();
      };
    },
  };
}

/** Settles as `operation` does, or resolves after `timeoutMs`, whichever is first. */
export async function waitAtMost(
  clock: Clock,
  timeoutMs: number,
  operation: Promise<unknown>,
): Promise<void> {
  await new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => resolve(undefined));
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
