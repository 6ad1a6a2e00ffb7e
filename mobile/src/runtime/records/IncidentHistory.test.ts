import { createTestRuntime } from '../../../test/createTestRuntime';
import { DAY_MS } from '../../domain/time';

test('returns an archived incident from the database, unchanged apart from its phase', async () => {
  const { runtime, phone, advanceTime, getIncidents, getLatestIncident } = await createTestRuntime({
    platform: 'ios',
  });
  phone.device.sendSos();
  phone.device.setAvailable(false);
  await advanceTime(DAY_MS - 1);
  const incident = getLatestIncident();

  await advanceTime(1);

  expect(getIncidents()).toEqual([]);
  expect(await runtime.history.getIncident(incident.id)).toEqual({
    ...incident,
    phase: 'archived',
    isDismissed: true,
  });
});

test('counts initial messages and calls in a summary', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime({ platform: 'ios' });
  phone.device.sendCrash();
  await advanceTime(30_000);
  runtime.calls.callEmergency();
  await advanceTime(0);

  expect(await runtime.history.listIncidents(10)).toMatchObject([
    { type: 'manual', initialMessageCount: 0, sentInitialMessageCount: 0, hasStartedCall: true },
    { type: 'crash', initialMessageCount: 3, sentInitialMessageCount: 2, hasStartedCall: false },
  ]);
});

test('pages through incidents with equal times without a gap or a repeat', async () => {
  const { runtime, advanceTime, getIncidents } = await createTestRuntime();
  for (let index = 0; index < 5; index += 1) {
    runtime.testAlert.startTest();
    runtime.countdown.cancelAlert();
  }
  await advanceTime(0);

  const firstPage = await runtime.history.listIncidents(3);
  const secondPage = await runtime.history.listIncidents(3, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(
    getIncidents()
      .map(({ id }) => id)
      .reverse(),
  );
});

test('deletes the rows of an incident on the phone and on the server', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime({
    platform: 'ios',
  });
  phone.gateway.setMode('queued');
  phone.device.sendCrash();
  await advanceTime(30_000);

  await runtime.history.deleteIncident(getLatestIncident().id);
  await advanceTime(60_000);

  expect(
    phone.database.queryRows(
      'select id from incidents union select id from messages union select id from deliveries',
    ),
  ).toEqual([]);
  expect(phone.gateway.messages).toEqual([]);
});

test("leaves none of a deleted incident's text in the database file", async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(30_000);

  await runtime.history.deleteIncident(getLatestIncident().id);

  expect(Buffer.from(phone.database.exportBytes()).includes('Shoreline')).toBe(false);
});

test('stops the retries even when the rows cannot be deleted', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.setAirplaneMode(true);
  phone.device.sendCrash();
  await advanceTime(35_000);
  phone.setStorageAvailable(false);

  await expect(runtime.history.deleteAllIncidents()).rejects.toThrow();
  phone.setAirplaneMode(false);
  await advanceTime(60_000);

  expect(phone.getSentTexts('911')).toEqual([]);
});

test.each([
  ['ok', false],
  ['error', false],
  ['no_result', true],
])(
  'summarizes a text whose radio mode was %s as unconfirmed: %s',
  async (mode, hasUnconfirmedMessage) => {
    const { runtime, phone, advanceTime } = await createTestRuntime({ contacts: [] });
    phone.smsSender.setMode(mode);

    phone.device.sendCrash();
    await advanceTime(28_000);

    expect(await runtime.history.listIncidents(1)).toMatchObject([{ hasUnconfirmedMessage }]);
  },
);
