import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';

const FIRST_RETRY_DELAY_MS = SECOND_MS;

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

/** Starts `run` now and repeats it after each failure, doubling the delay up to `maxDelayMs`. */
export function retryUntilSuccess(
  { adapters, clock }: RuntimeContext,
  operation: string,
  run: () => Promise<void>,
  maxDelayMs: number = MINUTE_MS,
): void {
  const runAttempt = (delayMs: number): void => {
    run().catch((error: unknown) => {
      adapters.logger.logFailure(operation, error);
      clock.startTimer(delayMs, () => runAttempt(Math.min(2 * delayMs, maxDelayMs)));
    });
  };
  runAttempt(FIRST_RETRY_DELAY_MS);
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
