import { captureState, test } from '../support/captureState';
import { changePermissions, resumeOnboarding } from '../support/setupActions';

test('welcome', captureState({ driver: null, expectedText: 'Get started' }));

test(
  'welcome deletion pending',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ isOnline: false });
      await app.openTab('Settings');
      await app.pressButton('Delete all my data');
      await app.pressButton('Delete everything');
    },
    expectedText: 'Get started',
  }),
);

test(
  'permissions not asked',
  captureState({
    driver: null,
    arrange: async (app) => {
      await app.changeSettings({
        isBatteryOptimized: true,
        isUnusedAppResetEnabled: true,
        canUseFullScreenAlerts: false,
      });
      await app.pressButton('Get started');
    },
    expectedText: 'Hears your device',
  }),
);

test(
  'permissions granted',
  captureState({ arrange: (app) => resumeOnboarding(app, 'permissions'), expectedText: 'Allowed' }),
);

test(
  'permissions denied blocked and approximate',
  captureState({
    arrange: async (app) => {
      await resumeOnboarding(app, 'permissions');
      await app.changeSettings({ isLocationPrecise: false });
      await changePermissions(app, {
        backgroundLocation: 'undetermined',
        sms: 'blocked',
        call: 'denied',
      });
    },
    expectedText: 'Off: this phone can’t text by itself',
  }),
);

test(
  'permissions iphone',
  captureState({
    platform: 'ios',
    driver: null,
    arrange: async (app) => {
      await app.pressButton('Get started');
      await app.pressButton('Allow: Bluetooth');
    },
    expectedText: 'Allowed',
  }),
);

test(
  'iphone guidance',
  captureState({
    platform: 'ios',
    driver: null,
    arrange: async (app) => {
      await app.pressButton('Get started');
      await app.pressButton('Continue');
    },
    expectedText: 'What an iPhone can’t do by itself',
  }),
);

test(
  'pairing results',
  captureState({
    driver: { isPaired: false },
    arrange: async (app) => {
      await app.evaluate(
        ({ phone }) =>
          void phone.ble.addDevice({ bleId: 'distant', name: 'Mileflare 91C0', rssi: -86 }),
      );
      await resumeOnboarding(app, 'pairing');
      await app.getText('Searching').waitFor();
      await app.advanceTime(1000);
    },
    expectedText: 'Closest',
  }),
);

test(
  'pairing paired',
  captureState({
    arrange: (app) => resumeOnboarding(app, 'pairing'),
    expectedText: 'Device paired',
  }),
);

test(
  'profile empty',
  captureState({
    driver: null,
    arrange: (app) => resumeOnboarding(app, 'profile'),
    expectedText: 'Who should they look for?',
  }),
);

test(
  'profile filled',
  captureState({
    arrange: (app) => resumeOnboarding(app, 'profile'),
    expectedText: 'Driver: Dana Reyes',
  }),
);

test(
  'contact empty',
  captureState({
    driver: null,
    arrange: (app) => resumeOnboarding(app, 'contact'),
    expectedText: 'Who should we tell?',
  }),
);

test(
  'contact skip confirmation',
  captureState({
    driver: null,
    arrange: async (app) => {
      await resumeOnboarding(app, 'contact');
      await app.screen.getByRole('textbox', { name: 'Name', exact: true }).fill('Maya');
    },
    confirmationButton: 'Skip',
    expectedText: 'Skip without saving?',
  }),
);

test(
  'test offer',
  captureState({
    arrange: (app) => resumeOnboarding(app, 'test'),
    expectedText: 'Try it before you need it',
  }),
);
