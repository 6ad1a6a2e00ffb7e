import { DAY_MS, MINUTE_MS } from '../../mobile/src/domain/time';
import { JON_NUMBER, SAMPLE_POSITION } from '../../mobile/test/builders';
import { disconnectNetworks, loseGpsSignal, sendCrashAndWait } from '../support/alertActions';
import { captureState, test } from '../support/captureState';

function dismissIncidents(app) {
  return app.evaluate(({ runtime }) => {
    for (const { id } of runtime.incidentStore.getState().incidents)
      runtime.alerts.dismissIncident(id);
  });
}

const recordCrash = (app, durationMs = 30_000) => sendCrashAndWait(app, durationMs);

async function recordCancelledCrash(app) {
  await recordCrash(app, 7000);
  await app.evaluate(({ runtime }) => runtime.countdown.cancelAlert());
}

async function recordUnsentCrash(app) {
  await disconnectNetworks(app);
  await recordCrash(app, 3 * MINUTE_MS);
}

async function recordPartialSos(app) {
  await app.evaluate(({ phone }, number) => {
    phone.smsSender.setMode('error', number);
    phone.gateway.rejectedNumbers.add(number);
  }, JON_NUMBER);
  await app.sendSos();
  await app.advanceTime(40_000);
}

async function recordEmergencyCall(app) {
  await app.evaluate(({ runtime }) => runtime.calls.callEmergency());
  await app.advanceTime(3000);
}

async function recordTest(app) {
  await app.evaluate(({ runtime }) => runtime.testAlert.startTest());
  await app.advanceTime(25_000);
}

async function openList(app) {
  await dismissIncidents(app);
  await app.advanceTime(1000);
  await app.openTab('Incidents');
}

async function openHistory(app) {
  const history = [
    { recordIncident: recordTest, street: '18 Oak Ave', daysUntilNext: 2.52 },
    { recordIncident: recordEmergencyCall, street: 'Elm St', daysUntilNext: 5.86 },
    {
      recordIncident: recordCancelledCrash,
      street: '4400 Martin Luther King Junior Memorial Expressway',
      daysUntilNext: 11.56,
    },
    { recordIncident: recordPartialSos, street: 'Route 17', daysUntilNext: 12.06 },
  ];
  for (const { recordIncident, street, daysUntilNext } of history) {
    const position = { ...SAMPLE_POSITION, address: { street, locality: null } };
    await app.changeSettings({ gps: { mode: 'fix', position } });
    await recordIncident(app);
    await openList(app);
    await app.restartProcess(Math.round(daysUntilNext * DAY_MS));
    await app.advanceTime(1000);
  }
  await app.changeSettings({ gps: { mode: 'fix', position: SAMPLE_POSITION } });
  await app.evaluate(({ phone }, number) => phone.smsSender.setMode('ok', number), JON_NUMBER);
  await recordCrash(app);
  await openList(app);
}

/** Returns an `arrange` function that records one incident and opens its detail. */
function openDetail(recordIncident, mapMode = 'ok') {
  return async (app) => {
    await app.evaluate(({ phone }, mode) => void (phone.mapImages.mode = mode), mapMode);
    await recordIncident(app);
    await openList(app);
    await app.pressButton('14:32');
  };
}

test('empty', captureState({ arrange: openList, expectedText: 'No incidents' }));

test('list', captureState({ arrange: openHistory, expectedText: '1 of 2 sent' }));

test(
  'load failed',
  captureState({
    arrange: async (app) => {
      await app.changeSettings({ isStorageAvailable: false });
      await openList(app);
    },
    expectedText: 'We couldn’t open your history',
  }),
);

test(
  'delete all confirmation',
  captureState({
    arrange: async (app) => {
      await recordCrash(app);
      await openList(app);
    },
    confirmationButton: 'Delete all',
    expectedText: 'Delete all incidents?',
  }),
);

test(
  'delete confirmation',
  captureState({
    arrange: openDetail(recordCrash),
    confirmationButton: 'Delete incident',
    expectedText: 'Delete this incident?',
  }),
);

test(
  'delete confirmation while retrying',
  captureState({
    arrange: openDetail(recordUnsentCrash),
    confirmationButton: 'Delete incident',
    expectedText: 'Texts are still waiting to send',
  }),
);

test(
  'detail with map',
  captureState({
    arrange: openDetail(async (app) => {
      await app.evaluate(
        ({ phone }, number) => phone.smsSender.setMode('error', number),
        JON_NUMBER,
      );
      await recordCrash(app);
    }),
    expectedText: 'Sent to 911 and Maya',
  }),
);

test(
  'map loading',
  captureState({ arrange: openDetail(recordCrash, 'slow'), expectedText: 'Timeline' }),
);

test(
  'map refused',
  captureState({
    arrange: openDetail(recordCrash, 'refused'),
    expectedText: 'The map didn’t load',
  }),
);

test(
  'emergency call without map token',
  captureState({
    arrange: openDetail(recordEmergencyCall, 'no_token'),
    expectedText: 'Dialer opened for 911',
  }),
);

test(
  'approximate location',
  captureState({
    arrange: openDetail(async (app) => {
      await loseGpsSignal(app, 45_000);
      await recordCrash(app);
    }),
    expectedText: 'Approximate location',
  }),
);

test(
  'no location',
  captureState({
    arrange: openDetail(async (app) => {
      await app.changeSettings({ gps: { mode: 'off', position: SAMPLE_POSITION } });
      await app.restartProcess(DAY_MS);
      await app.advanceTime(1000);
      await recordCrash(app);
    }),
    expectedText: 'Your phone couldn’t tell where you were',
  }),
);

test(
  'cancelled',
  captureState({
    arrange: openDetail(recordCancelledCrash),
    expectedText: 'Cancelled. Nothing was sent',
  }),
);

test(
  'many retries',
  captureState({ arrange: openDetail(recordUnsentCrash), expectedText: 'tries, the last at' }),
);

test(
  'partial sos',
  captureState({
    arrange: openDetail(recordPartialSos),
    expectedText: 'Call to Maya Reyes requested',
  }),
);

test(
  'test with problems',
  captureState({
    arrange: openDetail(async (app) => {
      await app.changeSettings({ isBatteryOptimized: true, isLocationPrecise: false });
      await recordTest(app);
    }),
    expectedText: 'What this test found',
  }),
);
