import type { CheckId, ReadinessCheck } from '../../domain/readinessCheck';
import { getCauseIds } from '../../domain/readinessProblems';
import { saveSettingsDetached } from '../persistence/storageAccess';
import type { RuntimeContext } from '../RuntimeContext';
import { selectReadiness } from '../selectors';
import { removeNotification, showNotification } from '../support/notifications';
import { observeChanges } from '../support/observeChanges';

/** `DisconnectNotifier` reports the device, and the system reports the phone's battery. */
const UNREPORTED_CHECK_IDS: CheckId[] = ['device', 'phoneBattery'];

/** These fail in every tunnel, flight or restart, so they are evaluated once per device connection. */
const TRANSIENT_CHECK_IDS: CheckId[] = [
  'airplaneMode',
  'data',
  'server',
  'sim',
  'contacts',
  'service',
];

/** False for a failure that another one in `lostIds` explains, or that has a fallback route. */
function shouldNotify(check: ReadinessCheck, lostIds: readonly CheckId[]): boolean {
  if (getCauseIds(check).some((causeId) => lostIds.includes(causeId))) return false;
  if (check.id === 'contacts') return lostIds.length === 1;
  return check.hop !== 'network' || check.result === 'critical';
}

/** Posts one notification when a check that used to pass fails, and removes it when it passes again. */
export class ProblemNotifier {
  constructor(private readonly context: RuntimeContext) {
    observeChanges(
      context.appStore,
      ({ phoneStatus, bluetoothState, device }) => [
        phoneStatus,
        bluetoothState,
        device?.batteryPct,
      ],
      () => this.reportFailedChecks([...UNREPORTED_CHECK_IDS, ...TRANSIENT_CHECK_IDS]),
    );
  }

  reportAllFailedChecks(): void {
    this.reportFailedChecks(UNREPORTED_CHECK_IDS);
  }

  private reportFailedChecks(skippedIds: readonly CheckId[]): void {
    const state = this.context.appStore.getState();
    if (state.device === null) return;
    const checks = selectReadiness(state).checks.filter(({ id }) => !skippedIds.includes(id));
    const wasPassing = ({ id }: ReadinessCheck): boolean => state.passingCheckIds.includes(id);
    const lostChecks = checks.filter((check) => check.result !== 'ok' && wasPassing(check));
    const lostIds = lostChecks.map(({ id }) => id);
    const restoredIds = checks
      .filter((check) => check.result === 'ok' && !wasPassing(check))
      .map(({ id }) => id);
    if (lostIds.length === 0 && restoredIds.length === 0) return;

    const passingCheckIds = [
      ...state.passingCheckIds.filter((id) => !lostIds.includes(id)),
      ...restoredIds,
    ];
    this.context.appStore.setState({ passingCheckIds });
    saveSettingsDetached(this.context, { passingCheckIds });
    for (const id of restoredIds) removeNotification(this.context, `check-${id}`);
    for (const check of lostChecks) {
      if (shouldNotify(check, lostIds)) this.notifyDriver(check.id);
    }
  }

  private notifyDriver(checkId: CheckId): void {
    showNotification(this.context, {
      id: `check-${checkId}`,
      priority: 'audible',
      title: this.context.i18n.t(`checks.${checkId}.problem`),
      body: this.context.i18n.t(`checks.${checkId}.consequence`),
    });
  }
}
