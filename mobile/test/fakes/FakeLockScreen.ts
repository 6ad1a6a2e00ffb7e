import type { LockScreen } from '../../src/interfaces/LockScreen';
import type { FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';

export class FakeLockScreen implements LockScreen {
  isAlertVisible = false;
  private isScreenLocked = false;

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {}

  isLocked(): boolean {
    return this.environment.platform === 'android' && this.isScreenLocked;
  }

  async setAlertVisible(isVisible: boolean): Promise<void> {
    if (this.environment.platform === 'ios' || isVisible === this.isAlertVisible) return;
    this.isAlertVisible = isVisible;
    this.environment.events.emitValue({ type: 'alert_visibility_changed' });
  }

  /** Locking moves the app to the background, and unlocking to the foreground. */
  setLocked(isLocked: boolean): void {
    this.isScreenLocked = isLocked;
    this.system.setForeground(!isLocked);
  }
}
