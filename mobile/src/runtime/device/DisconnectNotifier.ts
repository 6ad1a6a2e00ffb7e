import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { selectIsConnected } from '../selectors';
import type { AppState } from '../state';
import { removeNotification, scheduleNotification } from '../support/notifications';
import { observeChanges } from '../support/observeChanges';
import { Timer } from '../support/Timer';

const NOTICES = [
  { id: 'disconnected', priority: 'silent', delayMs: 5 * MINUTE_MS },
  { id: 'longDisconnected', priority: 'audible', delayMs: 7 * DAY_MS },
] as const;

/** While packets arrive, the notices are postponed this often. */
const POSTPONE_INTERVAL_MS = 30 * SECOND_MS;

function selectIsReporting(state: AppState): boolean {
  return selectIsConnected(state) && !state.isHeartbeatMissing;
}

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
      (state) => [selectIsReporting(state)],
      () => this.handleLinkChange(),
    );
    observeChanges(
      context.appStore,
      ({ device }) => [device === null],
      () => {
        if (context.appStore.getState().device === null) this.removeNotices();
      },
    );
  }

  private handleLinkChange(): void {
    const state = this.context.appStore.getState();
    this.timer.stop();
    if (selectIsReporting(state)) {
      this.removeNotices();
      this.postponeNotices();
    } else if (state.device !== null) {
      this.scheduleNotices(0);
    }
  }

  private postponeNotices(): void {
    this.scheduleNotices(POSTPONE_INTERVAL_MS);
    this.timer.start(POSTPONE_INTERVAL_MS, () => this.postponeNotices());
  }

  private scheduleNotices(extraDelayMs: number): void {
    const { i18n } = this.context;
    for (const { id, priority, delayMs } of NOTICES) {
      const title = i18n.t(`notifications.${id}.title`);
      const body = i18n.t(`notifications.${id}.body`);
      scheduleNotification(this.context, { id, priority, title, body }, delayMs + extraDelayMs);
    }
  }

  private removeNotices(): void {
    for (const { id } of NOTICES) removeNotification(this.context, id);
  }
}
