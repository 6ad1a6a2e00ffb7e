import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '../context/RuntimeContext';
import { SECOND_MS, type Timestamp } from '../domain/time';
import type { Unsubscribe } from '../interfaces/Unsubscribe';

function observeAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Returns the runtime's time, and re-renders at each multiple of `intervalMs` from `origin`. */
export function useCurrentTime(intervalMs = SECOND_MS, origin: Timestamp = 0): Timestamp {
  const { clock } = useRuntime();
  const isInBackground = useSyncExternalStore(observeAppState, isAppInBackground);
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    // The runtime's timers also fire in the background, where screens stay mounted but unseen.
    if (isInBackground) return undefined;
    const getDelayMs = (): number => {
      const elapsedMs = clock.getTime() - origin;
      return (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs - elapsedMs;
    };
    let stopTimer = clock.startTimer(getDelayMs(), function handleTick() {
      requestRender();
      stopTimer = clock.startTimer(getDelayMs(), handleTick);
    });
    return () => stopTimer();
  }, [clock, intervalMs, isInBackground, origin]);

  return clock.getTime();
}
