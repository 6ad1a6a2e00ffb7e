import type { Timestamp } from '../../domain/time';
import type { SteadyClock } from './SteadyClock';
import { Timer } from './Timer';

/** Times a press-and-hold gesture. */
export class HoldTimer {
  private readonly timer: Timer;
  private hold: { completesAt: Timestamp; onComplete: () => void } | null = null;

  constructor(
    private readonly clock: SteadyClock,
    private readonly durationMs: number,
  ) {
    this.timer = new Timer(clock);
  }

  get isHeld(): boolean {
    return this.hold !== null;
  }

  startHold(onComplete: () => void): void {
    if (this.hold !== null) return;
    this.hold = { completesAt: this.clock.getTime() + this.durationMs, onComplete };
    this.timer.start(this.durationMs, () => {
      this.abortHold();
      onComplete();
    });
  }

  /** A hold that lasted long enough completes, even when its timer is late. */
  releaseHold(): void {
    const { hold } = this;
    this.abortHold();
    if (hold !== null && this.clock.getTime() >= hold.completesAt) hold.onComplete();
  }

  abortHold(): void {
    this.timer.stop();
    this.hold = null;
  }
}
