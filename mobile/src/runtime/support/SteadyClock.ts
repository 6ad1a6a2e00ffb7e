import type { ClockCheckpoint } from '../../domain/alertJournal';
import type { Timestamp } from '../../domain/time';
import type { Clock } from '../../interfaces/Clock';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';

/** A smaller difference between the two clocks is jitter, not a change of the wall clock. */
const CLOCK_TOLERANCE_MS = 250;

/**
 * The runtime's time base. It follows the wall clock, except while `isPinned` holds: then it
 * advances with monotonic time alone, so that setting the phone's clock moves no deadline.
 */
export class SteadyClock {
  private originAt: Timestamp;

  constructor(
    private readonly clock: Clock,
    private readonly isPinned: (now: Timestamp) => boolean,
    private readonly onJump: (offsetMs: number) => void,
  ) {
    this.originAt = clock.getWallTime() - clock.getElapsedMs();
  }

  getTime(): Timestamp {
    const steadyTime = Math.round(this.originAt + this.clock.getElapsedMs());
    const wallTime = this.clock.getWallTime();
    if (Math.abs(wallTime - steadyTime) <= CLOCK_TOLERANCE_MS || this.isPinned(steadyTime)) {
      return steadyTime;
    }
    this.originAt += wallTime - steadyTime;
    this.onJump(wallTime - steadyTime);
    return wallTime;
  }

  convertWallTime(wallTime: Timestamp): Timestamp {
    return Math.round(wallTime) + this.createCheckpoint().offsetMs;
  }

  createCheckpoint(): ClockCheckpoint {
    const savedAt = this.getTime();
    return {
      savedAt,
      offsetMs: savedAt - this.clock.getWallTime(),
      elapsedMs: this.clock.getElapsedMs(),
    };
  }

  /** The current time in an earlier process's time base, which is never before its last write. */
  getCheckpointTime({ savedAt, offsetMs, elapsedMs }: ClockCheckpoint): Timestamp {
    // A reboot restarts the monotonic clock, so its difference is only a lower bound.
    const minGapMs = Math.max(0, Math.floor(this.clock.getElapsedMs() - elapsedMs));
    return Math.max(savedAt + minGapMs, this.clock.getWallTime() + offsetMs);
  }

  setTime(now: Timestamp): void {
    this.originAt = now - this.clock.getElapsedMs();
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    return this.clock.startTimer(Math.max(0, delayMs), callback);
  }
}
