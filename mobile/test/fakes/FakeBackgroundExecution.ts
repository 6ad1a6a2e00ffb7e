import type {
  BackgroundExecution,
  MonitoringNotification,
  ServiceNotification,
} from '../../src/interfaces/BackgroundExecution';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import type { FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';

export class FakeBackgroundExecution implements BackgroundExecution {
  /** When false, the system refuses to start the service and the incident task. */
  canStart = true;
  /** Null while the service is not running. */
  monitoringNotification: MonitoringNotification | null = null;
  /** Null while the incident task is not running. */
  incidentNotification: ServiceNotification | null = null;
  private readonly expirations = new Emitter();
  private readonly callActions = new Emitter();

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {}

  async startMonitoring(notification: MonitoringNotification): Promise<void> {
    if (this.environment.platform === 'ios') return;
    this.assertCanStart();
    this.monitoringNotification = notification;
    this.system.status.isServiceRunning = true;
  }

  async stopMonitoring(): Promise<void> {
    if (this.environment.platform === 'ios') return;
    this.monitoringNotification = null;
    this.system.status.isServiceRunning = false;
  }

  async startIncidentTask(notification: ServiceNotification): Promise<void> {
    this.assertCanStart();
    this.incidentNotification ??= notification;
  }

  async stopIncidentTask(): Promise<void> {
    this.incidentNotification = null;
  }

  observeExpiration(listener: () => void): Unsubscribe {
    return this.environment.trackSubscription(this.expirations.addListener(listener));
  }

  observeCallAction(listener: () => void): Unsubscribe {
    return this.environment.trackSubscription(this.callActions.addListener(listener));
  }

  /** iOS announces that it will suspend the app. Android has no such event. */
  expireTask(): void {
    if (this.environment.platform === 'android') return;
    this.incidentNotification = null;
    this.expirations.emitValue();
  }

  tapCallAction(): void {
    this.system.setForeground(true);
    this.callActions.emitValue();
  }

  private assertCanStart(): void {
    if (!this.canStart) throw new Error('background execution is not allowed');
  }
}
