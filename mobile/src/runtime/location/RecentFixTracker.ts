import { hasHeading } from '../../domain/locationTracking';
import { SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { selectIsConnected } from '../selectors';
import { runDetached } from '../support/async';
import { observeChanges } from '../support/observeChanges';
import { Timer } from '../support/Timer';
import { FixTimeConverter } from './FixTimeConverter';

/** Well under the 2 minutes for which a fix can serve as the fallback. */
const REQUEST_INTERVAL_MS = 30 * SECOND_MS;

/** Keeps a low-power fix in memory while the device is connected, for a crash in a tunnel. */
export class RecentFixTracker {
  private readonly timer: Timer;
  private readonly timeConverter: FixTimeConverter;

  constructor(private readonly context: RuntimeContext) {
    this.timer = new Timer(context.clock);
    this.timeConverter = new FixTimeConverter(context.clock);
    observeChanges(
      context.appStore,
      () => [this.isEnabled()],
      () => this.requestFix(),
    );
  }

  private isEnabled(): boolean {
    const state = this.context.appStore.getState();
    const { phoneStatus } = state;
    return (
      selectIsConnected(state) &&
      phoneStatus?.permissions.location === 'granted' &&
      phoneStatus.isLocationEnabled
    );
  }

  private requestFix(): void {
    const { adapters, appStore } = this.context;
    this.timer.stop();
    if (!this.isEnabled()) return;
    this.timer.start(REQUEST_INTERVAL_MS, () => this.requestFix());
    runDetached(this.context, 'request recent location', async () => {
      const fix = this.timeConverter.convertFix(await adapters.location.getCurrentFix('low'));
      if (!this.isEnabled()) return;
      appStore.setState(
        hasHeading(fix) ? { recentFix: fix, recentMovingFix: fix } : { recentFix: fix },
      );
    });
  }
}
