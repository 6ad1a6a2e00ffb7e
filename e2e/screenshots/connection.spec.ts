import type { SettingChanges } from '../../dev/preview/phone/phoneSettings';
import { SAMPLE_POSITION } from '../../mobile/test/builders';
import { captureState, test } from '../support/captureState';
import type { PreviewPage } from '../support/PreviewPage';
import { changePermissions, CHECK_DURATION_MS, resumeOnboarding } from '../support/setupActions';

async function openConnection(app: PreviewPage, changes: SettingChanges = {}) {
  await app.changeSettings(changes);
  await app.pressButton(/^Connection/);
  await app.getText('Check again').waitFor();
  await app.advanceTime(CHECK_DURATION_MS);
}

test('all checks pass', captureState({ arrange: openConnection, expectedText: 'SIM ready' }));

test(
  'checking',
  captureState({ arrange: (app) => app.pressButton(/^Connection/), expectedText: 'Checking…' }),
);

test(
  'battery saver',
  captureState({
    arrange: (app) => openConnection(app, { isBatteryOptimized: true }),
    expectedText: 'Battery saver may stop alerts',
  }),
);

test(
  'nothing set up',
  captureState({
    driver: null,
    arrange: async (app) => {
      await resumeOnboarding(app, 'done');
      await openConnection(app);
    },
    expectedText: 'No device paired',
  }),
);

test(
  'device problems',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ deviceBatteryPct: 9 });
      await openConnection(app, { isDevicePowered: false, phoneBatteryPct: 8 });
    },
    expectedText: 'Device not connected',
  }),
);

test(
  'location problems',
  captureState({
    arrange: async (app) => {
      await changePermissions(app, { backgroundLocation: 'blocked' });
      await openConnection(app, {
        isLocationPrecise: false,
        gps: { mode: 'off', position: SAMPLE_POSITION },
      });
    },
    expectedText: '3 things to fix',
  }),
);

test(
  'background problems',
  captureState({
    arrange: async (app) => {
      await app.evaluate(({ phone }) => {
        phone.background.canStart = false;
        return phone.background.stopMonitoring();
      });
      await openConnection(app, { isUnusedAppResetEnabled: true, canUseFullScreenAlerts: false });
    },
    expectedText: 'Background protection stopped',
  }),
);

test(
  'airplane mode',
  captureState({
    arrange: async (app) => {
      await app.evaluate(({ phone }) => void (phone.system.status.isAirplaneModeOn = true));
      await openConnection(app, { hasCellularService: false, isOnline: false });
    },
    expectedText: 'Airplane mode is on',
  }),
);

test(
  'network problems',
  captureState({
    arrange: (app) => openConnection(app, { hasSim: false, isOnline: false }),
    expectedText: 'No contact can be texted',
  }),
);

test(
  'iphone server unreachable',
  captureState({
    platform: 'ios',
    arrange: async (app) => {
      await app.evaluate(({ phone }) => phone.gateway.setMode('error'));
      await openConnection(app);
    },
    expectedText: 'Text service isn’t answering',
  }),
);

test(
  'permissions',
  captureState({
    arrange: async (app) => {
      await changePermissions(app, {
        location: 'denied',
        backgroundLocation: 'denied',
        notifications: 'blocked',
      });
      await app.pressButton(/^Review/);
    },
    expectedText: 'Off: you may miss the countdown',
  }),
);

test(
  'bluetooth off',
  captureState({
    arrange: (app) => openConnection(app, { isBluetoothOn: false }),
    expectedText: '1 thing to fix',
  }),
);
