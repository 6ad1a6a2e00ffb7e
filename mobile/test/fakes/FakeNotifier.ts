import type {
  LocalNotification,
  NotificationAction,
  Notifier,
} from '../../src/interfaces/Notifier';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import type { FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';
import type { NotificationRecord } from './phoneEvent';

/** Shown and scheduled notifications outlive the process. None is shown without the permission. */
export class FakeNotifier implements Notifier {
  /** Every notification that was ever shown. */
  readonly history: NotificationRecord[] = [];
  /** The notifications in the tray now. */
  visible: NotificationRecord[] = [];
  private readonly scheduledTimers = new Map<string, Unsubscribe>();
  private readonly actions = new Emitter<NotificationAction>();
  private launchAction: NotificationAction | null = null;

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {}

  async showNotification(notification: LocalNotification): Promise<void> {
    this.postNotification(notification);
  }

  async scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    this.clearNotification(notification.id);
    this.scheduledTimers.set(
      notification.id,
      this.environment.clock.startTimer(delayMs, () => this.postNotification(notification)),
    );
  }

  async removeNotification(id: string): Promise<void> {
    this.clearNotification(id);
  }

  async removeAllNotifications(): Promise<void> {
    const ids = [...this.scheduledTimers.keys(), ...this.visible.map(({ id }) => id)];
    for (const id of ids) this.clearNotification(id);
  }

  observeActions(listener: (action: NotificationAction) => void): Unsubscribe {
    const { launchAction } = this;
    this.launchAction = null;
    if (launchAction) listener(launchAction);
    return this.environment.trackSubscription(this.actions.addListener(listener));
  }

  /** Opens the app. With no process running, the next one gets the action. */
  tapNotification(id: string): void {
    const notification = this.visible.find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`no visible notification has id "${id}"`);
    this.clearNotification(id);
    this.system.setForeground(true);
    if (!notification.action) return;
    if (this.actions.hasListeners()) this.actions.emitValue(notification.action);
    else this.launchAction = notification.action;
  }

  private postNotification(content: LocalNotification): void {
    this.clearNotification(content.id);
    if (!this.system.isGranted('notifications')) return;
    const notification = { ...content, atMs: this.environment.clock.getElapsedMs() };
    this.history.push(notification);
    this.visible = [...this.visible, notification];
    this.environment.events.emitValue({ type: 'notification_shown', notification });
  }

  private clearNotification(id: string): void {
    this.scheduledTimers.get(id)?.();
    this.scheduledTimers.delete(id);
    if (!this.visible.some((notification) => notification.id === id)) return;
    this.visible = this.visible.filter((notification) => notification.id !== id);
    this.environment.events.emitValue({ type: 'notification_removed', id });
  }
}
