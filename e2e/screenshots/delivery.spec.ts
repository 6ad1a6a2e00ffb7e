import { JON_NUMBER } from '../../mobile/test/builders';
import {
  disconnectNetworks,
  failTextsTo,
  LONG_NAMES_DRIVER,
  sendCrashAndWait,
} from '../support/alertActions';
import { captureState, test } from '../support/captureState';

test(
  'sending',
  captureState({ arrange: (app) => sendCrashAndWait(app, 20_000), expectedText: 'Sending alert' }),
);

test(
  'sent',
  captureState({ arrange: (app) => sendCrashAndWait(app, 25_000), expectedText: 'Alert sent' }),
);

test(
  'partial',
  captureState({
    arrange: async (app) => {
      await failTextsTo(app, JON_NUMBER);
      await sendCrashAndWait(app, 44_000);
      await app.pressButton('Details');
    },
    expectedText: 'Sent to 2 of 3',
  }),
);

test(
  'retrying',
  captureState({
    arrange: async (app) => {
      await disconnectNetworks(app);
      await sendCrashAndWait(app, 44_000);
    },
    expectedText: 'A call may still connect',
  }),
);

test(
  'unconfirmed',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ isOnline: false });
      await app.evaluate(({ phone }) => phone.smsSender.setMode('no_result'));
      await sendCrashAndWait(app, 34_000);
    },
    expectedText: 'Not confirmed yet',
  }),
);

test(
  'stopped',
  captureState({
    arrange: async (app) => {
      await disconnectNetworks(app);
      await sendCrashAndWait(app, 34_000);
      await app.holdButton('Stop trying', 2000);
      await app.releaseButton();
    },
    expectedText: 'Sending stopped',
  }),
);

test(
  'manual action needed',
  captureState({
    platform: 'ios',
    arrange: async (app) => {
      await app.evaluate(({ phone }) => phone.system.setForeground(false));
      await sendCrashAndWait(app, 23_000);
    },
    expectedText: 'Send it yourself',
  }),
);

test(
  'composer opened',
  captureState({
    platform: 'ios',
    arrange: (app) => sendCrashAndWait(app, 25_000),
    expectedText: 'Opened in Messages',
  }),
);

test(
  'no emergency texts',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ region: 'AU' });
      await sendCrashAndWait(app, 25_000);
    },
    expectedText: '000 doesn’t take texts here',
  }),
);

test(
  'retraction confirmation',
  captureState({
    arrange: (app) => sendCrashAndWait(app, 25_000),
    confirmationButton: 'Tell everyone I’m OK',
    expectedText: 'Are you sure you’re OK?',
  }),
);

test(
  'retraction sent',
  captureState({
    arrange: async (app) => {
      await sendCrashAndWait(app, 85_000);
      await app.pressButton('Tell everyone I’m OK');
      await app.pressButton('Yes, I’m OK');
      await app.advanceTime(5000);
    },
    expectedText: '“I’m OK” sent',
  }),
);

test(
  'long names',
  captureState({
    driver: LONG_NAMES_DRIVER,
    arrange: (app) => sendCrashAndWait(app, 25_000),
    expectedText: 'Alert sent',
  }),
);

test(
  'test passed',
  captureState({
    arrange: async (app) => {
      await app.evaluate(({ runtime }) => runtime.testAlert.startTest());
      await app.advanceTime(21_000);
    },
    expectedText: 'Test passed',
  }),
);

test(
  'test failed',
  captureState({
    platform: 'ios',
    arrange: async (app) => {
      await app.changeSettings({ isOnline: false, deviceBatteryPct: 9 });
      await app.evaluate(({ runtime }) => runtime.testAlert.startTest());
      await app.advanceTime(21_000);
    },
    expectedText: 'Fix these problems',
  }),
);
