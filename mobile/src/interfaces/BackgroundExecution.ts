import type { Unsubscribe } from './Unsubscribe';

export interface ServiceNotification {
  title: string;
  body: string;
}

export interface MonitoringNotification extends ServiceNotification {
  callActionLabel: string;
}

/** Calls take effect in the order in which they were made. */
export interface BackgroundExecution {
  /**
   * Starts or updates Android's sticky foreground service, with types from the current grants.
   * It holds no wake lock. Does nothing on iOS.
   */
  startMonitoring(notification: MonitoringNotification): Promise<void>;
  stopMonitoring(): Promise<void>;
  /** Keeps the process and its timers running during an incident. Does nothing while it runs. */
  startIncidentTask(notification: ServiceNotification): Promise<void>;
  stopIncidentTask(): Promise<void>;
  /** iOS is about to suspend the app. The incident task has ended and can be started again. */
  observeExpiration(listener: () => void): Unsubscribe;
  /** The driver tapped the call action of the monitoring notification. */
  observeCallAction(listener: () => void): Unsubscribe;
}
