import { createIncident } from '../../domain/incident';
import { isInCountdown } from '../../domain/incidentQueries';
import type { ReadinessMonitor } from '../readiness/ReadinessMonitor';
import { TEST_ALERT_DELAY_MS } from '../Runtime';
import type { RuntimeContext } from '../RuntimeContext';
import { Timer } from '../support/Timer';
import type { CrashCountdown } from './CrashCountdown';

export class TestAlert {
  private readonly delayTimer: Timer;

  constructor(
    private readonly context: RuntimeContext,
    private readonly countdown: CrashCountdown,
    private readonly readiness: ReadinessMonitor,
  ) {
    this.delayTimer = new Timer(context.clock);
  }

  startTest(): void {
    const { adapters, clock } = this.context;
    this.cancelScheduledTest();
    if (this.countdown.isRunning) return;
    this.readiness.runChecks();
    this.countdown.startCountdown(
      createIncident(adapters.random.createId(), 'test', clock.getTime()),
    );
  }

  scheduleTest(): void {
    const { appStore, clock } = this.context;
    appStore.setState({ testStartsAt: clock.getTime() + TEST_ALERT_DELAY_MS });
    this.delayTimer.start(TEST_ALERT_DELAY_MS, () => this.startTest());
  }

  cancelScheduledTest(): void {
    if (this.context.appStore.getState().testStartsAt === null) return;
    this.delayTimer.stop();
    this.context.appStore.setState({ testStartsAt: null });
  }

  /** Ends a scheduled or running test and closes its screen, because a real incident starts. */
  endTest(): void {
    const { incidents } = this.context;
    this.cancelScheduledTest();
    for (const test of incidents.listIncidents().filter(({ type }) => type === 'test')) {
      if (isInCountdown(test)) this.countdown.cancelIncident(test);
      incidents.updateIncident(test.id, { isDismissed: true });
    }
  }
}
