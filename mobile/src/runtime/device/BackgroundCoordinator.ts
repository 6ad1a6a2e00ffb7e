import type { ReadinessMonitor } from '../readiness/ReadinessMonitor';
import type { RuntimeContext } from '../RuntimeContext';
import { selectLanguage, selectReadiness } from '../selectors';
import { runDetached } from '../support/async';
import { observeChanges } from '../support/observeChanges';
import { Reconciler } from '../support/Reconciler';

/** Runs the monitoring service while a device is paired, and the incident task during an incident. */
export class BackgroundCoordinator {
  private readonly reconciler: Reconciler;
  private activeIds: string[] = [];
  private isTaskRunning = false;

  constructor(
    private readonly context: RuntimeContext,
    private readonly readiness: ReadinessMonitor,
  ) {
    this.reconciler = new Reconciler(context, 'update incident task', () =>
      this.updateIncidentTask(),
    );
    observeChanges(
      context.appStore,
      ({ testStartsAt }) => [testStartsAt],
      () => this.reconciler.scheduleRun(),
    );
    observeChanges(
      context.appStore,
      (state) => [
        selectReadiness(state).status,
        selectLanguage(state),
        state.storageStatus,
        // The service's types depend on these grants.
        state.phoneStatus?.permissions.bluetooth,
        state.phoneStatus?.permissions.location,
        state.phoneStatus?.permissions.backgroundLocation,
      ],
      () => this.updateMonitoring(),
    );
  }

  updateMonitoring(): void {
    const { adapters, appStore, i18n } = this.context;
    const { status } = selectReadiness(appStore.getState());
    if (status === 'no_device') {
      // Until storage is read, a device may be paired and the running service must stay.
      if (appStore.getState().storageStatus !== 'ready') return;
      runDetached(this.context, 'stop monitoring', () => adapters.background.stopMonitoring());
      return;
    }
    runDetached(this.context, 'start monitoring', async () => {
      await adapters.background.startMonitoring({
        title: i18n.t(`notifications.monitoring.${status}.title`),
        body: i18n.t(`notifications.monitoring.${status}.body`),
        callActionLabel: i18n.t('notifications.callAction'),
      });
      await this.readiness.readPhoneStatus();
    });
  }

  /** iOS has ended the task. Starting it again at once would only expire again. */
  handleExpiration(): void {
    this.isTaskRunning = false;
  }

  /** The system allows from the foreground what it may have refused from the background. */
  handleForeground(): void {
    this.updateMonitoring();
    if (this.activeIds.length > 0) this.startIncidentTask();
  }

  private updateIncidentTask(): void {
    const { adapters, appStore, incidents } = this.context;
    const previousIds = this.activeIds;
    this.activeIds = incidents
      .listIncidents()
      .filter(({ phase }) => phase === 'active')
      .map(({ id }) => id);
    if (appStore.getState().testStartsAt !== null) this.activeIds.push('scheduled-test');

    if (this.activeIds.some((id) => !previousIds.includes(id))) this.startIncidentTask();
    if (this.activeIds.length === 0 && previousIds.length > 0) {
      this.isTaskRunning = false;
      runDetached(this.context, 'stop incident task', () => adapters.background.stopIncidentTask());
    }
  }

  private startIncidentTask(): void {
    const { adapters, i18n } = this.context;
    if (this.isTaskRunning) return;
    this.isTaskRunning = true;
    runDetached(this.context, 'start incident task', () =>
      adapters.background.startIncidentTask({
        title: i18n.t('notifications.incidentTask.title'),
        body: i18n.t('notifications.incidentTask.body'),
      }),
    );
  }
}
