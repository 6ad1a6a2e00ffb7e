import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { toLocationFix } from '../adapters/location';
import { createSerialQueue } from '../adapters/serialQueue';
import type { LocationFix } from '../domain/location';
import type { Logger } from '../interfaces/Logger';
import type { Unsubscribe } from '../interfaces/Unsubscribe';

const TASK_NAME = 'incident-location';

const listeners = new Set<(fix: LocationFix) => void>();
const enqueue = createSerialQueue();

async function startOrStopUpdates(): Promise<void> {
  if (listeners.size > 0) {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      // The native default is true, and a crashed car is stationary.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

function synchronizeUpdates(logger: Logger): void {
  enqueue(startOrStopUpdates).catch((error: unknown) =>
    logger.logFailure('start or stop location updates', error),
  );
}

export function defineLocationTask(logger: Logger): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      if (error) return logger.logFailure('receive location update', error);
      for (const fix of data.locations.map(toLocationFix)) {
        if (fix) listeners.forEach((listener) => listener(fix));
      }
    },
  );
  // A registration outlives the process, so updates that a killed process started are stopped.
  synchronizeUpdates(logger);
}

/** Background updates run while there is at least one listener. */
export function observeLocationTask(
  listener: (fix: LocationFix) => void,
  logger: Logger,
): Unsubscribe {
  listeners.add(listener);
  synchronizeUpdates(logger);
  return () => {
    if (listeners.delete(listener)) synchronizeUpdates(logger);
  };
}
