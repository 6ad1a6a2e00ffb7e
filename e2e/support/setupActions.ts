import type { PermissionName, PermissionState } from '../../mobile/src/domain/phoneStatus';
import type { Preferences } from '../../mobile/src/domain/preferences';
import type { PreviewPage } from './PreviewPage';

/** The fake gateway's response time, after which the readiness checks have finished. */
export const CHECK_DURATION_MS = 200;

export async function changePermissions(
  app: PreviewPage,
  changes: Partial<Record<PermissionName, PermissionState>>,
): Promise<void> {
  const permissions = await app.evaluate(({ phone }) => phone.system.status.permissions);
  await app.changeSettings({ permissions: { ...permissions, ...changes } });
  await app.advanceTime(CHECK_DURATION_MS);
}

/** Restarts the app at `step` of onboarding. */
export async function resumeOnboarding(
  app: PreviewPage,
  step: Preferences['onboardingStep'],
): Promise<void> {
  // The first screen stores its own step when it gains focus.
  await app.screen.getByRole('heading').first().waitFor();
  await app.waitForPaint();
  await app.evaluate(
    ({ runtime }, onboardingStep) => runtime.settings.savePreferences({ onboardingStep }),
    step,
  );
  await app.restartProcess();
}
