import type { ConnectBehavior } from '../../mobile/test/fakes/FakeDevice';
import { captureState, test } from '../support/captureState';
import type { PreviewPage } from '../support/PreviewPage';
import { changePermissions, resumeOnboarding } from '../support/setupActions';

const driver = { isPaired: false };

async function openPairing(app: PreviewPage, elapsedMs = 0) {
  await app.pressButton(/^Pair$/);
  await app.getText('Pair your device').waitFor();
  await app.advanceTime(elapsedMs);
}

async function selectDevice(app: PreviewPage, connectBehavior: ConnectBehavior) {
  await app.evaluate(({ phone }, behavior) => {
    phone.device.connectBehavior = behavior;
  }, connectBehavior);
  await openPairing(app);
  await app.pressButton('Mileflare 4F21');
  await app.advanceTime(1000);
}

test(
  'scanning',
  captureState({
    driver,
    arrange: async (app) => {
      await app.changeSettings({ isDevicePowered: false });
      await openPairing(app);
    },
    expectedText: 'Searching…',
  }),
);

test(
  'results',
  captureState({ driver, arrange: openPairing, expectedText: 'Searching · 1 found' }),
);

test(
  'connecting',
  captureState({
    driver,
    arrange: (app) => selectDevice(app, 'never_links'),
    expectedText: 'Connecting to',
  }),
);

test(
  'paired',
  captureState({
    driver,
    arrange: (app) => selectDevice(app, 'ok'),
    expectedText: 'Firmware 1.4.2',
  }),
);

test(
  'connection failed',
  captureState({
    driver,
    arrange: (app) => selectDevice(app, 'refused'),
    expectedText: 'Couldn’t connect',
  }),
);

test(
  'save failed',
  captureState({
    driver,
    arrange: async (app) => {
      await app.changeSettings({ isStorageAvailable: false });
      await selectDevice(app, 'ok');
    },
    expectedText: 'Couldn’t save',
  }),
);

test(
  'not found',
  captureState({
    driver,
    arrange: async (app) => {
      await app.changeSettings({ isDevicePowered: false });
      await openPairing(app, 20_000);
    },
    expectedText: 'No device found',
  }),
);

test(
  'bluetooth off',
  captureState({
    driver,
    arrange: async (app) => {
      await app.changeSettings({ isBluetoothOn: false });
      await openPairing(app);
    },
    expectedText: 'Turn on Bluetooth',
  }),
);

test(
  'permission missing',
  captureState({
    driver,
    arrange: async (app) => {
      await changePermissions(app, { bluetooth: 'denied' });
      await openPairing(app);
    },
    expectedText: 'Bluetooth access needed',
  }),
);

test(
  'replacing a device',
  captureState({
    arrange: async (app) => {
      await resumeOnboarding(app, 'pairing');
      await app.pressButton('Pair a different device');
    },
    expectedText: 'stays paired for now',
  }),
);

test(
  'not found with location blocked',
  captureState({
    driver,
    arrange: async (app) => {
      await app.changeSettings({ isDevicePowered: false });
      await changePermissions(app, { location: 'blocked' });
      await openPairing(app, 20_000);
    },
    expectedText: 'Older phones need location access',
  }),
);
