import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';

const FAST_RETRY_COUNT = 100;
const SLOW_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Runs work that the caller continues without. A failure is logged and gives `undefined`. */
export async function tryOperation<Result>(
  { adapters }: RuntimeContext,
  operation: string,
  run: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await run();
  } catch (error) {
    adapters.logger.logFailure(operation, error);
    return undefined;
  }
}

/** Starts `run` now, without waiting for it. A failure is logged. */
export function runDetached(context: RuntimeContext, operation: string, run: () => unknown): void {
  void tryOperation(context, operation, run);
}

/**
 * Starts `run` now and repeats it after each failure, doubling the delay up to `maxDelayMs`. After
 * `FAST_RETRY_COUNT` failures the fault is a lasting one, and the delay is `SLOW_RETRY_DELAY_MS`.
 */
export function retryUntilSuccess(
  { adapters, clock }: RuntimeContext,
  operation: string,
  run: () => Promise<void>,
  maxDelayMs: number = MINUTE_MS,
): void {
  const runAttempt = (failureCount: number): void => {
    run().catch((error: unknown) => {
      adapters.logger.logFailure(operation, error);
      const delayMs =
        failureCount < FAST_RETRY_COUNT
          ? Math.min(SECOND_MS * 2 ** failureCount, maxDelayMs)
          : SLOW_RETRY_DELAY_MS;
      clock.startTimer(delayMs, () => runAttempt(failureCount + 1));
    });
  };
  runAttempt(0);
}

export function rejectAfterTimeout<Result>(
  { clock }: RuntimeContext,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () =>
      reject(new Error(`operation exceeded the timeout of ${timeoutMs} ms`)),
    );
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}
