import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';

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

/** Doubles from one second to one minute. */
export function getBackoffDelayMs(retryIndex: number): number {
  return Math.min(SECOND_MS * 2 ** retryIndex, MINUTE_MS);
}

/** Starts `run` now and repeats it after each failure. */
export function retryUntilSuccess(
  { adapters, clock }: RuntimeContext,
  operation: string,
  run: () => Promise<void>,
  getDelayMs: (retryIndex: number) => number = getBackoffDelayMs,
): void {
  const runAttempt = (retryIndex: number): void => {
    run().catch((error: unknown) => {
      adapters.logger.logFailure(operation, error);
      clock.startTimer(getDelayMs(retryIndex), () => runAttempt(retryIndex + 1));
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
