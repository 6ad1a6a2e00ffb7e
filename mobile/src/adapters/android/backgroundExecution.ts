import type { MonitoringServiceModule } from '../../../modules/monitoring-service';
import type { WakeLocks } from '../../../modules/monotonic-clock';
import { INCIDENT_LIFETIME_MS } from '../../domain/incident';
import type { BackgroundExecution } from '../../interfaces/BackgroundExecution';
import type { Clock } from '../../interfaces/Clock';
import { isInForeground, observeForeground } from '../foreground';
import type { IncidentTask } from '../incidentTask';
import { getChannelName } from '../locale';

const SERVICE_POLL_INTERVAL_MS = 100;
const SERVICE_START_TIMEOUT_MS = 3000;

interface Dependencies {
  service: MonitoringServiceModule;
  wakeLocks: WakeLocks;
  incidentTask: IncidentTask;
  clock: Clock;
}

export function createAndroidBackgroundExecution(dependencies: Dependencies): BackgroundExecution {
  const { service, wakeLocks, incidentTask, clock } = dependencies;

  // Android starts the service asynchronously. A status read before then would report it stopped.
  async function waitForService(): Promise<void> {
    const deadlineMs = clock.getElapsedMs() + SERVICE_START_TIMEOUT_MS;
    while (!service.isRunning() && clock.getElapsedMs() < deadlineMs) {
      await new Promise<void>((resolve) => clock.startTimer(SERVICE_POLL_INTERVAL_MS, resolve));
    }
  }

  return {
    async startMonitoring(notification) {
      await service.startService({ ...notification, channelName: getChannelName('monitoring') });
      if (service.canStartService()) await waitForService();
    },
    stopMonitoring: () => service.stopService(),

    async startIncidentTask(notification) {
      wakeLocks.acquireWakeLock('incident', INCIDENT_LIFETIME_MS);
      // Without the Bluetooth grant the task's service throws natively, which kills the process.
      if (service.canStartService()) await incidentTask.startIncidentTask(notification);
    },
    stopIncidentTask() {
      wakeLocks.releaseWakeLock('incident');
      return incidentTask.stopIncidentTask();
    },
    observeExpiration: (listener) => incidentTask.observeExpiration(listener),

    // The tap brings the app to the foreground, and only from there can the dialer open.
    observeCallAction(listener) {
      const reportCallRequest = (isActive: boolean): void => {
        if (isActive && service.consumeCallRequest()) listener();
      };
      reportCallRequest(isInForeground());
      return observeForeground(reportCallRequest);
    },
  };
}
