import type { IncidentRecord } from '../../mobile/src/domain/incident';
import {
  canRetract,
  hasPendingMessages,
  isInCountdown,
} from '../../mobile/src/domain/incidentQueries';
import type { TestRuntime } from '../../mobile/test/createTestRuntime';
import type { ScenarioEvent } from './scenarioEvent';

/** The newest incident whose screen offers the action. A countdown covers every other screen. */
export function findActionTarget(
  type: ScenarioEvent['type'],
  incidents: IncidentRecord[],
): IncidentRecord | undefined {
  if (incidents.some(isInCountdown)) return undefined;
  if (type === 'stop_retries') return incidents.findLast(hasPendingMessages);
  if (type === 'retract_alert') return incidents.findLast(canRetract);
  return undefined;
}

/** Calls the runtime as the screens do. */
export class SimulatedDriver {
  private releaseHold: (() => void) | null = null;

  constructor(private readonly testRuntime: TestRuntime) {}

  performAction(event: ScenarioEvent): void {
    const { runtime, phone, getIncidents } = this.testRuntime;
    if (!phone.isProcessRunning()) return;
    const target = findActionTarget(event.type, getIncidents());
    switch (event.type) {
      case 'hold_cancel':
        return this.holdCancel(event.holdMs);
      case 'dispatch_alert':
        return runtime.countdown.dispatchAlert();
      case 'stop_retries':
        return target && runtime.alerts.stopRetries(target.id);
      case 'retract_alert':
        return target && runtime.alerts.retractAlert(target.id);
      case 'call_emergency':
        return runtime.calls.callEmergency();
      case 'start_test_alert':
        return runtime.testAlert.startTest();
      case 'delete_all_data':
        runtime.deleteAllData().catch((error) => phone.logger.logFailure(event.type, error));
    }
  }

  private holdCancel(holdMs: number): void {
    const { runtime, clock } = this.testRuntime;
    this.releaseHold?.();
    runtime.countdown.startCancelHold();
    // The second timer orders the release after each timer of the app that is due at the same time.
    let cancelTimer = clock.startTimer(holdMs, () => {
      cancelTimer = clock.startTimer(0, () => this.releaseHold?.());
    });
    this.releaseHold = () => {
      this.releaseHold = null;
      cancelTimer();
      runtime.countdown.releaseCancelHold();
    };
  }
}
