import { JON_NUMBER } from '../../mobile/test/builders';
import {
  failTextsTo,
  INSURED_DRIVER,
  LONG_NAMES_DRIVER,
  sendSosAndWait,
} from '../support/alertActions';
import { captureState, test } from '../support/captureState';
import { changePermissions } from '../support/setupActions';

test(
  'calling',
  captureState({
    driver: INSURED_DRIVER,
    arrange: (app) => app.sendSos(),
    expectedText: 'Calling Maya',
  }),
);

test(
  'outcome',
  captureState({
    driver: INSURED_DRIVER,
    arrange: (app) => sendSosAndWait(app, 5000),
    expectedText: 'You’re at 1200 Shoreline Blvd',
  }),
);

test(
  'partial',
  captureState({
    driver: INSURED_DRIVER,
    arrange: async (app) => {
      await failTextsTo(app, JON_NUMBER);
      await sendSosAndWait(app, 15_000);
    },
    expectedText: 'Try again now',
  }),
);

test(
  'permission denied',
  captureState({
    arrange: async (app) => {
      await changePermissions(app, { call: 'denied', sms: 'denied' });
      await app.changeSettings({ isOnline: false });
      await sendSosAndWait(app, 5000);
    },
    expectedText: 'so SOS can’t dial by itself',
  }),
);

test(
  'no contacts',
  captureState({
    driver: { contacts: [] },
    arrange: (app) => app.sendSos(),
    expectedText: 'No one to call',
  }),
);

test(
  'iphone in background',
  captureState({
    platform: 'ios',
    arrange: async (app) => {
      await app.evaluate(({ phone }) => phone.system.setForeground(false));
      await sendSosAndWait(app, 5000);
    },
    expectedText: 'The call hasn’t started',
  }),
);

test(
  'cannot place calls',
  captureState({
    arrange: async (app) => {
      await app.evaluate(({ phone }) => {
        phone.dialer.isAvailable = false;
      });
      await sendSosAndWait(app, 5000);
    },
    expectedText: 'This phone can’t place calls',
  }),
);

test(
  'locked',
  captureState({
    arrange: async (app) => {
      await app.evaluate(({ phone }) => {
        phone.lockScreen.setLocked(true);
        phone.system.setForeground(true);
      });
      await sendSosAndWait(app, 5000);
    },
    expectedText: 'Calling Maya',
  }),
);

test(
  'long names',
  captureState({
    driver: LONG_NAMES_DRIVER,
    arrange: (app) => sendSosAndWait(app, 5000),
    expectedText: 'Calling Anastasia',
  }),
);
