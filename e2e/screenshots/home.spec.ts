import { PERMISSION_NAMES } from '../../mobile/src/domain/phoneStatus';
import { checks } from '../../mobile/src/i18n/en/checks';
import {
  disconnectNetworks,
  LONG_NAMES_DRIVER,
  loseGpsSignal,
  sendCrashAndWait,
} from '../support/alertActions';
import { captureState, test } from '../support/captureState';
import { changePermissions, resumeOnboarding } from '../support/setupActions';

test('protected', captureState({ expectedText: 'You’re protected' }));

test('iphone', captureState({ platform: 'ios', expectedText: /^Maya and Jon$/ }));

test(
  'no device',
  captureState({ driver: { isPaired: false, contacts: [] }, expectedText: 'No device' }),
);

test(
  'every step skipped',
  captureState({
    driver: null,
    arrange: (app) => resumeOnboarding(app, 'done'),
    expectedText: '6 permissions are off',
  }),
);

test(
  'reconnecting',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ isDevicePowered: false });
      await app.advanceTime(130_000);
    },
    expectedText: 'Reconnecting',
  }),
);

test(
  'disconnected',
  captureState({
    arrange: (app) => app.changeSettings({ isBluetoothOn: false }),
    expectedText: 'Disconnected',
  }),
);

for (const name of PERMISSION_NAMES) {
  test(
    `${name} denied`,
    captureState({
      arrange: (app) => changePermissions(app, { [name]: 'denied' }),
      expectedText: checks[`${name}Permission`].problem,
    }),
  );
}

test(
  'several problems',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ deviceBatteryPct: 12, isLocationPrecise: false, region: 'ES' });
      await changePermissions(app, { sms: 'denied', call: 'blocked', notifications: 'denied' });
    },
    expectedText: '3 permissions are off',
  }),
);

test(
  'low device battery',
  captureState({
    arrange: (app) => app.changeSettings({ deviceBatteryPct: 12 }),
    expectedText: 'Device battery is low',
  }),
);

test(
  'no gps fix',
  captureState({
    arrange: loseGpsSignal,
    expectedText: 'Searching…',
  }),
);

test(
  'no contacts',
  captureState({ driver: { contacts: [] }, expectedText: 'So SOS presses reach someone' }),
);

test(
  'no route',
  captureState({
    platform: 'ios',
    arrange: (app) => app.changeSettings({ isOnline: false }),
    expectedText: 'Nobody can be texted',
  }),
);

test(
  'alert in progress',
  captureState({
    arrange: async (app) => {
      await disconnectNetworks(app);
      await sendCrashAndWait(app, 35_000);
      await app.evaluate(({ runtime }) =>
        runtime.alerts.dismissIncident(runtime.incidentStore.getState().incidents[0].id),
      );
    },
    expectedText: 'Alert in progress',
  }),
);

test(
  'abroad',
  captureState({
    arrange: (app) => app.changeSettings({ region: 'ES' }),
    expectedText: 'You’re abroad',
  }),
);

test(
  'test alert choice',
  captureState({ confirmationButton: 'Test alert', expectedText: 'Start now' }),
);

test(
  'test alert scheduled',
  captureState({
    arrange: async (app) => {
      await app.pressButton('Test alert');
      await app.pressButton('Start in 10 seconds');
      await app.advanceTime(3000);
    },
    expectedText: 'Test starts in 7 s',
  }),
);

test(
  'long names',
  captureState({
    driver: {
      ...LONG_NAMES_DRIVER,
      profile: { ...LONG_NAMES_DRIVER.profile, emergencyNumber: '102030' },
    },
    expectedText: 'You’re protected',
  }),
);
