import { useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';

export interface AsyncAction<Args extends unknown[]> {
  run: (...args: Args) => void;
  isPending: boolean;
  /** Whether the latest run rejected. */
  hasFailed: boolean;
}

/** Adapts `action` to an event handler. A rejection is logged under `operation`. */
export function useAsyncAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const { logger, services } = useRuntime();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  const run = (...args: Args): void => {
    setStatus('pending');
    action(...args).then(
      () => setStatus('idle'),
      (error: unknown) => {
        logger.logFailure(operation, error);
        services.haptics.playFeedback('warning');
        setStatus('failed');
      },
    );
  };

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
