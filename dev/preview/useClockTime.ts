import { useSyncExternalStore } from 'react';

import { formatClockTime } from '../../mobile/src/domain/time';
import type { Clock } from '../../mobile/src/interfaces/Clock';
import type { Unsubscribe } from '../../mobile/src/interfaces/Unsubscribe';

const POLL_INTERVAL_MS = 200;

function startPolling(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

export function useClockTime(clock: Clock): string {
  return useSyncExternalStore(startPolling, () => formatClockTime(clock.getWallTime()));
}
