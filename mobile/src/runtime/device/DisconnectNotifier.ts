import { isDeviceReporting } from '../../domain/evaluateReadiness';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { removeNotification, scheduleNotification } from '../support/notifications';
import { observeChanges } from '../support/observeChanges';
import { Timer } from '../support/Timer';

const NOTIFICATIONS = [
  { id: 'disconnected', priority: 'silent', delayMs: 5 * MINUTE_MS },
  { id: 'longDisconnected', priority: 'audible', delayMs: 7 * DAY_MS },
] as const;

/** While packets arrive, the notifications are postponed this often. */
const POSTPONE_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Keeps the disconnect notifications scheduled ahead while the device reports, so that they also
 * fire when the app is dead. Nothing reschedules them during a disconnection, so each fires once.
 */
export class DisconnectNotifier {
  private readonly timer: Timer;

  constructor(private readonly context: RuntimeContext) {
    this.timer = new Timer(context.clock);
    observeChanges(
      context.appStore,
      (state) => [isDeviceReporting(state)],
      () => this.handleLinkChange(),
    );
    observeChanges(
      context.appStore,
      ({ device }) => [device === null],
      () => {
        if (context.appStore.getState().device === null) this.removeNotifications();
      },
    );
  }

  private handleLinkChange(): void {
    const state = this.context.appStore.getState();
    this.timer.stop();
    if (isDeviceReporting(state)) {
      this.removeNotifications();
      this.postponeNotifications();
    } else if (state.device !== null) {
      this.scheduleNotifications(0);
    }
  }

  private postponeNotifications(): void {
    this.scheduleNotifications(POSTPONE_INTERVAL_MS);
    this.timer.start(POSTPONE_INTERVAL_MS, () => this.postponeNotifications());
  }

  private scheduleNotifications(extraDelayMs: number): void {
    const { i18n } = this.context;
    for (const { id, priority, delayMs } of NOTIFICATIONS) {
      const title = i18n.t(`notifications.${id}.title`);
      const body = i18n.t(`notifications.${id}.body`);
      scheduleNotification(this.context, { id, priority, title, body }, delayMs + extraDelayMs);
    }
  }

  private removeNotifications(): void {
    for (const { id } of NOTIFICATIONS) removeNotification(this.context, id);
  }
}
