import type { PermissionName, SettingsPage } from '../../domain/phoneStatus';
import type { CheckId } from '../../domain/readinessCheck';
import { findCheckPermission } from '../../domain/readinessProblems';
import type { BackgroundCoordinator } from '../device/BackgroundCoordinator';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';
import type { ReadinessMonitor } from './ReadinessMonitor';

const SETTINGS_PAGES: Partial<Record<CheckId, SettingsPage>> = {
  bluetooth: 'bluetooth',
  locationServices: 'location',
  preciseLocation: 'app',
  batteryOptimization: 'batteryOptimization',
  unusedAppReset: 'unusedAppReset',
  fullScreenAlerts: 'fullScreenAlerts',
  airplaneMode: 'network',
  sim: 'network',
  data: 'network',
};

/** Opens the system prompt or settings page that fixes a failing check. */
export class ProblemFixer {
  constructor(
    private readonly context: RuntimeContext,
    private readonly monitor: ReadinessMonitor,
    private readonly background: BackgroundCoordinator,
  ) {}

  runChecks(): void {
    this.monitor.runChecks();
  }

  requestPermission(name: PermissionName): void {
    const { adapters, appStore } = this.context;
    if (appStore.getState().phoneStatus?.permissions[name] === 'blocked') {
      this.openSettings('app');
      return;
    }
    runDetached(this.context, `request ${name} permission`, async () => {
      await adapters.phone.requestPermission(name);
      await this.monitor.readPhoneStatus();
    });
  }

  openSettings(page: SettingsPage): void {
    runDetached(this.context, `open ${page} settings`, async () => {
      await this.context.adapters.phone.openSettings(page);
      await this.monitor.readPhoneStatus();
    });
  }

  fixProblem(checkId: CheckId): void {
    const permissionName = findCheckPermission(checkId);
    const page = SETTINGS_PAGES[checkId];
    if (permissionName) this.requestPermission(permissionName);
    else if (page) this.openSettings(page);
    else if (checkId === 'service') this.background.updateMonitoring();
    else this.runChecks();
  }
}
