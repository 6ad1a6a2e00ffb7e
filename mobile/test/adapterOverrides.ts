import type { Adapters } from '../src/interfaces/Adapters';

/** An adapter with some of its methods replaced. The fake phone's adapters cannot be spread. */
export function overrideMethods<Adapter extends object>(
  adapter: Adapter,
  methods: Partial<Adapter>,
): Adapter {
  return new Proxy(adapter, {
    get: (target, key) => methods[key as keyof Adapter] ?? target[key as keyof Adapter],
  });
}

export function waitForDelay({ clock }: Adapters, delayMs: number): Promise<void> {
  return new Promise((resolve) => void clock.startTimer(delayMs, resolve));
}

/** Holds back the app's timers while time passes, as iOS does for a suspended app. */
export class Suspension {
  private heldCallbacks: Set<() => void> | null = null;

  readonly wrapAdapters = (adapters: Adapters): Adapters => ({
    ...adapters,
    clock: overrideMethods(adapters.clock, {
      startTimer: (delayMs, callback) => {
        const cancelTimer = adapters.clock.startTimer(delayMs, () =>
          this.heldCallbacks ? this.heldCallbacks.add(callback) : callback(),
        );
        return () => {
          cancelTimer();
          this.heldCallbacks?.delete(callback);
        };
      },
    }),
  });

  suspendApp(): void {
    this.heldCallbacks = new Set();
  }

  resumeApp(): void {
    this.heldCallbacks?.forEach((callback) => callback());
    this.heldCallbacks = null;
  }
}
