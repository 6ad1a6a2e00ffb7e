import type { PlatformName } from '../../src/domain/phoneStatus';
import type { Clock } from '../../src/interfaces/Clock';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import type { PhoneEvent } from './phoneEvent';
import { ProcessClock } from './ProcessClock';

export function createPendingPromise<Value>(): Promise<Value> {
  return new Promise(() => undefined);
}

/** What the fakes of one phone share, and what they release when the app's process dies. */
export class FakeEnvironment {
  readonly events = new Emitter<PhoneEvent>();
  /** Times the fakes' responses to the app. Timers on `clock` outlive the process instead. */
  readonly responseClock: ProcessClock;
  private readonly subscriptions = new Set<Unsubscribe>();

  constructor(
    readonly platform: PlatformName,
    readonly clock: Clock,
  ) {
    this.responseClock = new ProcessClock(clock);
  }

  /** Never resolves if the process dies first. A `delayMs` of 0 needs no advance of the clock. */
  delayResponse(delayMs: number): Promise<void> {
    if (delayMs === 0) return Promise.resolve();
    return new Promise((resolve) => this.responseClock.startTimer(delayMs, resolve));
  }

  trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    this.subscriptions.add(unsubscribe);
    return () => {
      if (this.subscriptions.delete(unsubscribe)) unsubscribe();
    };
  }

  getSubscriptionCount(): number {
    return this.subscriptions.size;
  }

  releaseProcessResources(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions.clear();
    this.responseClock.cancelTimers();
  }
}
