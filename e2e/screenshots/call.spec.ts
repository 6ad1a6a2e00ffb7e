import { SAMPLE_POSITION } from '../../mobile/test/builders';
import { loseGpsSignal, sendCrashAndWait } from '../support/alertActions';
import { captureState, test } from '../support/captureState';

test(
  'located',
  captureState({
    driver: { profile: { medicalNote: 'Allergic to penicillin' } },
    arrange: async (app) => {
      await app.evaluate(({ phone }, position) => phone.location.setPosition(position), {
        ...SAMPLE_POSITION,
        headingDeg: 4,
        speedMps: 20,
      });
      await app.pressButton('Call emergency');
      await app.advanceTime(2000);
    },
    expectedText: 'Was heading north',
  }),
);

test(
  'locating',
  captureState({
    arrange: async (app) => {
      await loseGpsSignal(app);
      await app.pressButton('Call emergency');
    },
    expectedText: 'Finding your location',
  }),
);

test(
  'no location',
  captureState({
    arrange: async (app) => {
      await loseGpsSignal(app);
      await app.pressButton('Call emergency');
      await app.advanceTime(11_000);
    },
    expectedText: 'No location yet',
  }),
);

test(
  'location off',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ gps: { mode: 'off', position: SAMPLE_POSITION } });
      await app.advanceTime(180_000);
      await app.pressButton('Call emergency');
      await app.advanceTime(2000);
    },
    expectedText: 'Turn on location',
  }),
);

test(
  'before setup',
  captureState({
    driver: null,
    arrange: async (app) => {
      await app.pressButton('Call emergency');
      await app.advanceTime(2000);
    },
    expectedText: 'Allow location',
  }),
);

test(
  'cannot place calls',
  captureState({
    arrange: async (app) => {
      await app.evaluate(({ phone }) => {
        phone.dialer.isAvailable = false;
      });
      await app.pressButton('Call emergency');
      await app.advanceTime(2000);
    },
    expectedText: 'This phone can’t place calls',
  }),
);

test(
  'during a crash alert',
  captureState({
    arrange: async (app) => {
      await sendCrashAndWait(app, 3000);
      await app.pressButton('Call 911');
      await app.advanceTime(2000);
    },
    expectedText: 'Alert sent',
  }),
);

test(
  'text confirmation',
  captureState({
    arrange: async (app) => {
      await app.pressButton('Call emergency');
      await app.advanceTime(2000);
    },
    confirmationButton: 'Can’t speak?',
    expectedText: 'Text 911 for help?',
  }),
);

test(
  'contacts text confirmation',
  captureState({
    arrange: (app) => app.pressButton('Call emergency'),
    confirmationButton: 'Text my contacts',
    expectedText: 'Send text',
  }),
);

test(
  'text sent',
  captureState({
    arrange: async (app) => {
      await app.pressButton('Call emergency');
      await app.pressButton('Can’t speak?');
      await app.pressButton('Send text');
      await app.advanceTime(5000);
    },
    expectedText: 'Alert sent',
  }),
);
