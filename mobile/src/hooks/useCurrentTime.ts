import { useEffect, useReducer } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { SECOND_MS, type Timestamp } from '../domain/time';

/** Returns the runtime's time, and re-renders at each multiple of `intervalMs` from `origin`. */
export function useCurrentTime(intervalMs = SECOND_MS, origin: Timestamp = 0): Timestamp {
  const { clock } = useRuntime();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const getDelayMs = (): number => {
      const elapsedMs = clock.getTime() - origin;
      return (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs - elapsedMs;
    };
    let stopTimer = clock.startTimer(getDelayMs(), function handleTick() {
      requestRender();
      stopTimer = clock.startTimer(getDelayMs(), handleTick);
    });
    return () => stopTimer();
  }, [clock, intervalMs, origin]);

  return clock.getTime();
}
