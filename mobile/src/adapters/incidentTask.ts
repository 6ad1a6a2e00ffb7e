import BackgroundActions from 'react-native-background-actions';

import type { BackgroundExecution, ServiceNotification } from '../interfaces/BackgroundExecution';
import type { Clock } from '../interfaces/Clock';
import { waitAtMost } from './clock';
import { createSerialQueue } from './serialQueue';

/** The task never runs when Android refuses the service, and the library does not report that. */
const TASK_START_TIMEOUT_MS = 10_000;

export type IncidentTask = Pick<
  BackgroundExecution,
  'startIncidentTask' | 'stopIncidentTask' | 'observeExpiration'
>;

/**
 * Resolves when the task runs. The library's own promise resolves before Android's service is in
 * the foreground, and stopping the service in that interval crashes the app.
 */
function launchTask({ title, body }: ServiceNotification): Promise<void> {
  return new Promise((resolve, reject) => {
    const runUntilStopped = (): Promise<void> => {
      resolve();
      return new Promise(() => undefined);
    };
    BackgroundActions.start(runUntilStopped, {
      taskName: 'MileflareIncident',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      // The `location` type would crash the service when that permission is missing.
      foregroundServiceType: ['connectedDevice'],
    }).catch(reject);
  });
}

export function createIncidentTask(clock: Clock): IncidentTask {
  const enqueue = createSerialQueue();
  // The library's `isRunning` stays true after iOS has ended the task.
  let isStarted = false;
  BackgroundActions.on('expiration', () => {
    isStarted = false;
  });

  return {
    startIncidentTask: (notification) =>
      enqueue(async () => {
        if (isStarted) return;
        const launch = launchTask(notification).then(() => {
          isStarted = true;
        });
        await waitAtMost(clock, TASK_START_TIMEOUT_MS, launch);
      }),
    stopIncidentTask: () =>
      enqueue(() => {
        isStarted = false;
        return BackgroundActions.stop();
      }),
    observeExpiration(listener) {
      BackgroundActions.on('expiration', listener);
      return () => void BackgroundActions.off('expiration', listener);
    },
  };
}
