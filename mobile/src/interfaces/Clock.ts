import type { Timestamp } from '../domain/time';
import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** The phone's wall clock, which can jump. */
  getWallTime(): Timestamp;
  /** Monotonic milliseconds since the phone's boot or the process's start, including time in deep sleep. */
  getElapsedMs(): number;
  /** Calls back once after `delayMs` of monotonic time, also while the phone is locked. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}
