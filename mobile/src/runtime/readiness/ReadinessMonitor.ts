import { isEveryContactTextFailing } from '../../domain/deliveryProgress';
import { MINUTE_MS } from '../../domain/time';
import type { InstallToken } from '../persistence/InstallToken';
import { saveSettingsDetached } from '../persistence/storageAccess';
import { refreshRegionAndLock, type RuntimeContext } from '../RuntimeContext';
import { selectIsConnected } from '../selectors';
import type { AppState } from '../state';
import { runDetached, tryOperation } from '../support/async';
import { observeChanges } from '../support/observeChanges';
import { Reconciler } from '../support/Reconciler';
import { Timer } from '../support/Timer';
import { ProblemNotifier } from './ProblemNotifier';

const RECHECK_INTERVAL_MS = MINUTE_MS;

/** `GET /me` registers the token, so it waits for the stored one, and for a device or contact. */
function selectNeedsServer({ device, contacts, storageStatus }: AppState): boolean {
  return storageStatus === 'ready' && (device !== null || contacts.length > 0);
}

/** Reads the phone, server and delivery statuses that `evaluateReadiness` takes as input. */
export class ReadinessMonitor {
  private readonly problemNotifier: ProblemNotifier;
  private readonly recheckTimer: Timer;
  private runningCheckCount = 0;
  private serverRequestCount = 0;

  constructor(
    private readonly context: RuntimeContext,
    private readonly token: InstallToken,
  ) {
    this.problemNotifier = new ProblemNotifier(context);
    this.recheckTimer = new Timer(context.clock);
    observeChanges(
      context.appStore,
      (state) => [selectIsConnected(state)],
      () => this.handleConnectionChange(),
    );
    observeChanges(
      context.appStore,
      (state) => [selectNeedsServer(state), state.isOnline],
      () => void this.checkServer(),
    );
    // Airplane mode has no event of its own here, but it changes the data connection.
    observeChanges(
      context.appStore,
      ({ isOnline }) => [isOnline],
      () => void this.readPhoneStatus(),
    );
    new Reconciler(context, 'read delivery status', () => this.readDeliveryStatus());
  }

  runChecks(): void {
    runDetached(this.context, 'run checks', () => this.readAllStatuses());
  }

  async readPhoneStatus(): Promise<void> {
    refreshRegionAndLock(this.context);
    const phoneStatus = await tryOperation(this.context, 'read phone status', () =>
      this.context.adapters.phone.readStatus(),
    );
    if (phoneStatus) this.context.appStore.setState({ phoneStatus });
  }

  private readDeliveryStatus(): void {
    const { appStore, incidents } = this.context;
    const areContactTextsFailing = incidents.listIncidents().some(isEveryContactTextFailing);
    if (areContactTextsFailing === appStore.getState().areContactTextsFailing) return;
    appStore.setState({ areContactTextsFailing });
  }

  private async readAllStatuses(): Promise<void> {
    this.runningCheckCount += 1;
    this.context.appStore.setState({ isChecking: true });
    await Promise.all([this.readPhoneStatus(), this.checkServer()]);
    this.runningCheckCount -= 1;
    this.context.appStore.setState({ isChecking: this.runningCheckCount > 0 });
  }

  private handleConnectionChange(): void {
    this.recheckTimer.stop();
    if (!selectIsConnected(this.context.appStore.getState())) return;
    this.scheduleRecheck();
    runDetached(this.context, 'run connection checks', async () => {
      await this.readAllStatuses();
      this.problemNotifier.reportAllFailedChecks();
    });
  }

  private scheduleRecheck(): void {
    this.recheckTimer.start(RECHECK_INTERVAL_MS, () => {
      this.scheduleRecheck();
      void this.readPhoneStatus();
      if (!this.context.appStore.getState().serverCheck?.isReachable) void this.checkServer();
    });
  }

  private async checkServer(): Promise<void> {
    const { appStore, clock, gateway } = this.context;
    this.serverRequestCount += 1;
    const requestNumber = this.serverRequestCount;
    if (!appStore.getState().isOnline || !selectNeedsServer(appStore.getState())) return;

    const startedAt = clock.getTime();
    const gatewayCapabilities = await tryOperation(this.context, 'check server', () =>
      gateway.getCapabilities(this.token.getToken()),
    );
    if (!selectNeedsServer(appStore.getState())) return;
    if (gatewayCapabilities) {
      const latencyMs = clock.getTime() - startedAt;
      appStore.setState({ gatewayCapabilities, serverCheck: { isReachable: true, latencyMs } });
      saveSettingsDetached(this.context, { gatewayCapabilities });
    } else if (requestNumber === this.serverRequestCount) {
      appStore.setState({ serverCheck: { isReachable: false } });
    }
  }
}
