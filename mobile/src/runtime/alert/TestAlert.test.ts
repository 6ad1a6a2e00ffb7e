import { createTestRuntime } from '../../../test/createTestRuntime';

test('sends and dials nothing', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();

  runtime.testAlert.startTest();
  await advanceTime(120_000);

  expect([...phone.smsAttempts, ...phone.dialer.calls, ...phone.composer.history]).toEqual([]);
  expect(getLatestIncident()).toMatchObject({ type: 'test', state: 'received', deliveries: [] });
});

test('reports the text, each route and each failing check', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.system.setPermission('sms', 'denied');

  runtime.testAlert.startTest();
  await advanceTime(20_000);

  expect(getLatestIncident()).toMatchObject({
    messageText: expect.stringContaining('37.42210,-122.08410'),
    testResult: {
      recipients: [{ route: null }, { route: 'gateway_sms' }, { route: 'gateway_sms' }],
      failedCheckIds: ['smsPermission'],
    },
  });
});

test('starts a scheduled test after 10 s', async () => {
  const { runtime, advanceTime, getLatestIncident } = await createTestRuntime();
  const expectedStartTime = runtime.clock.getTime() + 10_000;

  runtime.testAlert.scheduleTest();
  await advanceTime(15_000);

  expect(getLatestIncident().countdownStartedAt).toBe(expectedStartTime);
});

test('a hold that began on the test does not cancel a real crash', async () => {
  const { runtime, phone, advanceTime, getIncidents } = await createTestRuntime();
  runtime.testAlert.startTest();
  runtime.countdown.startCancelHold();
  await advanceTime(1500);

  phone.device.sendCrash();
  await advanceTime(21_000);

  expect(getIncidents()).toMatchObject([
    { type: 'test', state: 'cancelled' },
    { type: 'crash', state: 'sent' },
  ]);
});

test('does not start during a real countdown', async () => {
  const { runtime, phone, getIncidents } = await createTestRuntime();
  phone.device.sendCrash();

  runtime.testAlert.startTest();

  expect(getIncidents()).toMatchObject([{ type: 'crash' }]);
});

test('ends when the SOS button is pressed', async () => {
  const { runtime, phone, getIncidents } = await createTestRuntime();
  runtime.testAlert.startTest();

  phone.device.sendSos();

  expect(getIncidents()).toMatchObject([
    { type: 'test', state: 'cancelled', isDismissed: true },
    { type: 'sos' },
  ]);
});

test('ends when the driver calls the emergency number', async () => {
  const { runtime, getIncidents } = await createTestRuntime();
  runtime.testAlert.startTest();

  runtime.calls.callEmergency();

  expect(getIncidents()[0]).toMatchObject({ type: 'test', state: 'cancelled', isDismissed: true });
});

test('labels its alarm as a test', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();

  runtime.testAlert.startTest();
  await advanceTime(0);

  expect(phone.alarm.content).toMatchObject({
    title: expect.stringMatching(/test/i),
    spokenPrompt: expect.stringMatching(/test/i),
  });
});
