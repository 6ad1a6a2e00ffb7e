import {
  disconnectNetworks,
  LONG_NAMES_DRIVER,
  loseGpsSignal,
  sendCrashAndWait,
} from '../support/alertActions';
import { captureState, test } from '../support/captureState';

test(
  'locating',
  captureState({
    arrange: async (app) => {
      await loseGpsSignal(app);
      await sendCrashAndWait(app, 2000);
    },
    expectedText: 'Finding your location',
  }),
);

test(
  'fresh',
  captureState({
    arrange: (app) => sendCrashAndWait(app, 7000),
    expectedText: '1200 Shoreline Blvd',
  }),
);

test(
  'approximate',
  captureState({
    arrange: async (app) => {
      await loseGpsSignal(app, 45_000);
      await sendCrashAndWait(app, 11_000);
    },
    expectedText: 'Last known position',
  }),
);

test(
  'no location',
  captureState({
    arrange: async (app) => {
      await loseGpsSignal(app);
      await sendCrashAndWait(app, 19_000);
    },
    expectedText: 'No location yet',
  }),
);

test(
  'holding',
  captureState({
    arrange: async (app) => {
      await sendCrashAndWait(app, 6000);
      await app.holdButton('Cancel', 1000);
    },
    expectedText: 'Keep holding',
  }),
);

test(
  'cancelled',
  captureState({
    arrange: async (app) => {
      await app.sendCrash();
      await app.holdButton('Cancel', 2000);
      await app.releaseButton();
    },
    expectedText: 'Alert cancelled',
  }),
);

test(
  'resumed',
  captureState({
    arrange: async (app) => {
      await sendCrashAndWait(app, 3000);
      await app.restartProcess(600_000);
      await app.advanceTime(2000);
    },
    expectedText: 'Resumed after a restart',
  }),
);

test(
  'no route',
  captureState({
    platform: 'ios',
    arrange: async (app) => {
      await disconnectNetworks(app);
      await sendCrashAndWait(app, 4000);
    },
    expectedText: 'Texts may not go out',
  }),
);

test(
  'long names',
  captureState({
    driver: LONG_NAMES_DRIVER,
    arrange: (app) => sendCrashAndWait(app, 4000),
    expectedText: '911 and 5 contacts',
  }),
);

test(
  'test',
  captureState({
    arrange: async (app) => {
      await app.evaluate(({ runtime }) => runtime.testAlert.startTest());
      await app.advanceTime(7000);
    },
    expectedText: 'this test sends and dials nothing',
  }),
);
