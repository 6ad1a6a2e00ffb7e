import type { ReadinessMonitor } from '../readiness/ReadinessMonitor';
import type { RuntimeContext } from '../RuntimeContext';
import { selectLanguage, selectReadiness } from '../selectors';
import { runDetached } from '../support/async';
import { observeChanges } from '../support/observeChanges';
import { Reconciler } from '../support/Reconciler';

/** Runs the monitoring service while a device is paired, and the incident task during an incident. */
export class BackgroundCoordinator {
  /** One entry for each reason to run the incident task. */
  private taskKeys: string[] = [];

  constructor(
    private readonly context: RuntimeContext,
    private readonly readiness: ReadinessMonitor,
  ) {
    new Reconciler(context, 'update incident task', () => this.updateIncidentTask());
    observeChanges(
      context.appStore,
      ({ testStartsAt }) => [testStartsAt],
      () => context.incidents.notifySubscribers(),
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

  /** The system allows from the foreground what it may have refused from the background. */
  handleForeground(): void {
    this.updateMonitoring();
    if (this.taskKeys.length > 0) this.startIncidentTask();
  }

  /** Each new reason starts the task again, because iOS may have ended it since the last one. */
  private updateIncidentTask(): void {
    const previousKeys = this.taskKeys;
    this.taskKeys = this.listTaskKeys();
    if (this.taskKeys.some((key) => !previousKeys.includes(key))) this.startIncidentTask();
    if (this.taskKeys.length === 0 && previousKeys.length > 0) {
      runDetached(this.context, 'stop incident task', () =>
        this.context.adapters.background.stopIncidentTask(),
      );
    }
  }

  private listTaskKeys(): string[] {
    const { testStartsAt } = this.context.appStore.getState();
    const incidentKeys = this.context.incidents
      .listIncidents()
      .filter(({ phase }) => phase === 'active')
      .map(({ id, deadlineAt, retractedAt }) => `incident ${id} ${deadlineAt} ${retractedAt}`);
    return testStartsAt === null ? incidentKeys : [...incidentKeys, `test ${testStartsAt}`];
  }

  private startIncidentTask(): void {
    const { adapters, i18n } = this.context;
    runDetached(this.context, 'start incident task', () =>
      adapters.background.startIncidentTask({
        title: i18n.t('notifications.incidentTask.title'),
        body: i18n.t('notifications.incidentTask.body'),
      }),
    );
  }
}
