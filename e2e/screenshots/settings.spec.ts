import { captureState, test } from '../support/captureState';

const openSettings = (app) => app.openTab('Settings');

/** Returns an `arrange` function that opens Settings and presses each button in turn. */
function pressInSettings(...buttonNames) {
  return async (app) => {
    await openSettings(app);
    for (const name of buttonNames) await app.pressButton(name);
  };
}

function openNumberInRegion(region, emergencyNumber) {
  return async (app) => {
    await app.changeSettings({ region });
    await app.advanceTime(200);
    await app.evaluate(({ runtime }, changes) => runtime.settings.saveProfile(changes), {
      emergencyNumber,
    });
    await pressInSettings('Emergency number')(app);
  };
}

async function deleteWhileServerFails(app) {
  await app.evaluate(({ phone }) => phone.gateway.setMode('error'));
  await pressInSettings('Delete all my data', 'Delete everything')(app);
  await app.advanceTime(1000);
}

test('main', captureState({ arrange: openSettings, expectedText: 'Time to cancel' }));

test(
  'main before setup',
  captureState({
    driver: { profile: { driverName: '', vehicleDesc: '', plate: '' }, isPaired: false },
    arrange: async (app) => {
      await app.evaluate(({ phone, runtime }) => {
        phone.system.setPermission('sms', 'denied');
        runtime.readiness.runChecks();
      });
      await app.advanceTime(200);
      await openSettings(app);
    },
    expectedText: '1 is off',
  }),
);

test(
  'emergency number',
  captureState({ arrange: pressInSettings('Emergency number'), expectedText: 'In the US' }),
);

test(
  'emergency number on iOS',
  captureState({
    platform: 'ios',
    arrange: pressInSettings('Emergency number'),
    expectedText: 'On iPhone',
  }),
);

test(
  'emergency number needs registration',
  captureState({ arrange: openNumberInRegion('GB', '999'), expectedText: 'In the UK' }),
);

test(
  'emergency number abroad',
  captureState({ arrange: openNumberInRegion('DE', '911'), expectedText: 'so we use 112' }),
);

test(
  'emergency number invalid',
  captureState({
    arrange: async (app) => {
      await pressInSettings('Emergency number')(app);
      await app.screen.getByLabel('Number to call').fill('9');
      await app.screen.getByLabel('Number to text').fill('1234567');
      await app.pressButton('Save');
    },
    expectedText: 'Enter 2 to 6 digits',
  }),
);

test(
  'message preview',
  captureState({ arrange: pressInSettings('Message preview'), expectedText: 'fits one text' }),
);

test(
  'device',
  captureState({
    arrange: pressInSettings('Re-pair or forget'),
    expectedText: 'Forget this device',
  }),
);

test(
  'forget confirmation',
  captureState({
    arrange: pressInSettings('Re-pair or forget'),
    confirmationButton: 'Forget this device',
    expectedText: 'Forget this device?',
  }),
);

test(
  'device forgotten',
  captureState({
    arrange: pressInSettings('Re-pair or forget', 'Forget this device', /^Forget$/),
    expectedText: 'Pair a device',
  }),
);

test(
  'language and appearance',
  captureState({ arrange: pressInSettings('Language and look'), expectedText: 'Match my phone' }),
);

test(
  'stored data',
  captureState({ arrange: pressInSettings('What we store'), expectedText: 'On this phone' }),
);

test(
  'delete confirmation',
  captureState({
    arrange: openSettings,
    confirmationButton: 'Delete all my data',
    expectedText: 'Delete all your data?',
  }),
);

test(
  'server deletion pending',
  captureState({
    arrange: async (app) => {
      await deleteWhileServerFails(app);
      await app.evaluate(({ runtime }) =>
        runtime.settings.savePreferences({ onboardingStep: 'done' }),
      );
      await app.restartProcess();
      await openSettings(app);
    },
    expectedText: 'Still deleting from our server',
  }),
);
