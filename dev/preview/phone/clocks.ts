import type { Timestamp } from '../../../mobile/src/domain/time';
import type { Clock } from '../../../mobile/src/interfaces/Clock';
import type { Unsubscribe } from '../../../mobile/src/interfaces/Unsubscribe';
import { DEFAULT_START_TIME, FakeClock } from '../../../mobile/test/fakes/FakeClock';
import { createPersistentStore } from './persistentStore';

export interface PreviewClock extends Clock {
  /** Resolves once `durationMs` has passed: a fake clock jumps, and the real one waits. */
  advanceTime(durationMs: number): Promise<void>;
}

export class RealTimeClock implements PreviewClock {
  getWallTime(): Timestamp {
    return Date.now();
  }

  getElapsedMs(): number {
    return Math.round(performance.now());
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  }

  advanceTime(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.startTimer(durationMs, resolve));
  }
}

/** Continues from the same time after a reload. */
export function createPersistentFakeClock(): PreviewClock {
  const store = createPersistentStore('clock', { wallTime: DEFAULT_START_TIME });
  const clock = new FakeClock(store.getState().wallTime);
  window.addEventListener('pagehide', () => store.setState({ wallTime: clock.getWallTime() }));
  return clock;
}
