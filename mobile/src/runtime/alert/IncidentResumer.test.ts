import { Suspension } from '../../../test/adapterOverrides';
import { JON_NUMBER, MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { CRASH_ALERT, findAttempts, getNumbers, getTimes } from '../../../test/smsQueries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

const listSentAlerts = (phone) => findAttempts(phone, CRASH_ALERT, { accepted: true });

test('resumes a countdown with its original deadline', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  const packet = phone.device.sendCrash();
  await advanceTime(7000);

  await restartProcess(4000);
  phone.device.sendPacket(packet);
  await advanceTime(60_000);

  expect(getTimes(listSentAlerts(phone))).toEqual([20_000, 20_000, 20_000]);
});

test('keeps the deadline across a restart that follows a clock change', async () => {
  const { phone, clock, advanceTime, restartProcess } = await createTestRuntime();
  phone.device.sendCrash();
  clock.changeWallTime(HOUR_MS);
  await advanceTime(7000);

  await restartProcess(4000);
  await advanceTime(60_000);

  expect(getTimes(listSentAlerts(phone))).toEqual([20_000, 20_000, 20_000]);
});

test('sends at once when the window ended during a short gap', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(5000);

  await restartProcess(MINUTE_MS);

  expect(getTimes(listSentAlerts(phone))).toEqual([65_000, 65_000, 65_000]);
});

test('repeats the countdown after a gap of 6 minutes', async () => {
  const { phone, advanceTime, restartProcess, getLatestIncident } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(0);

  await restartProcess(6 * MINUTE_MS);

  expect(getLatestIncident().state).toBe('countdown');
});

test('starts a new incident for a crash during a repeated countdown', async () => {
  const { phone, advanceTime, restartProcess, getIncidents } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(0);
  await restartProcess(HOUR_MS);

  phone.device.sendCrash();

  expect(getIncidents()).toHaveLength(2);
});

test('says how late the text is after a repeated countdown', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(0);

  await restartProcess(95 * MINUTE_MS);
  await advanceTime(30_000);

  expect(listSentAlerts(phone)[0]).toMatchObject({
    atMs: 95 * MINUTE_MS + 20_000,
    text: expect.stringContaining('Time 14:32 (95 min ago).'),
  });
});

test('stops, and does not claim a cancel, when a repeated countdown follows a sent text', async () => {
  const { phone, advanceTime, restartProcess, getLatestIncident } = await createTestRuntime();
  phone.smsSender.setMode('error', '911');
  phone.device.sendCrash();
  await advanceTime(35_000);
  phone.smsSender.setMode('ok');
  const runtime = await restartProcess(HOUR_MS);

  runtime.countdown.cancelAlert();
  await advanceTime(60_000);

  expect(phone.getSentTexts('911')).toEqual([]);
  expect(getLatestIncident()).toMatchObject({ state: 'partial', cancelledAt: null });
});

test('resumes the retries of a failed incident', async () => {
  const { phone, advanceTime, restartProcess, getLatestIncident } = await createTestRuntime();
  phone.setAirplaneMode(true);
  phone.device.sendCrash();
  await advanceTime(45_000);
  phone.killProcess();
  phone.setAirplaneMode(false);

  await restartProcess(10_000);
  await advanceTime(1000);

  expect(getLatestIncident().state).toBe('sent');
});

test('sends nothing again when startup runs twice after a sent incident', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(30_000);
  const attemptCount = phone.smsAttempts.length;

  await restartProcess();
  await (await restartProcess()).start();
  await advanceTime(5 * MINUTE_MS);

  expect(phone.smsAttempts).toHaveLength(attemptCount);
});

test('fails a countdown that expired while the app was not running, without sending', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(0);

  await restartProcess(DAY_MS);
  await advanceTime(60_000);

  expect(phone.smsAttempts).toEqual([]);
  expect(phone.database.queryRows('select state, phase from incidents')).toEqual([
    { state: 'failed', phase: 'archived' },
  ]);
});

test('does not resume a test alert', async () => {
  const { runtime, advanceTime, restartProcess, getLatestIncident } = await createTestRuntime();
  runtime.testAlert.startTest();
  await advanceTime(1000);

  await restartProcess();

  expect(getLatestIncident()).toMatchObject({ state: 'cancelled', isDismissed: true });
});

describe('with failing storage', () => {
  test('sends during the failure, and stores the incident afterwards', async () => {
    const { phone, advanceTime } = await createTestRuntime();
    phone.setStorageAvailable(false);
    phone.device.sendCrash();
    await advanceTime(30_000);

    phone.setStorageAvailable(true);
    await advanceTime(1000);

    expect(getTimes(listSentAlerts(phone))).toEqual([20_000, 20_000, 20_000]);
    expect(phone.database.queryRows('select state from incidents')).toEqual([{ state: 'sent' }]);
  });

  test('runs an alert whose packet arrives before the database is open', async () => {
    const { phone, advanceTime, restartProcess } = await createTestRuntime();
    phone.database.openDelayMs = 40_000;
    await restartProcess();
    await advanceTime(3000);

    phone.device.sendCrash();
    await advanceTime(60_000);

    expect(listSentAlerts(phone)).toMatchObject([
      { to: '911', atMs: 23_000 },
      { to: MAYA_NUMBER },
      { to: JON_NUMBER },
    ]);
  });

  test('alerts every recipient when only the secure store is unreadable at startup', async () => {
    const { phone, advanceTime, restartProcess } = await createTestRuntime();
    phone.secureStore.isAvailable = false;
    await restartProcess();

    phone.device.sendCrash();
    await advanceTime(30_000);

    expect(getNumbers(listSentAlerts(phone))).toEqual(['911', MAYA_NUMBER, JON_NUMBER]);
  });

  test('never replaces a token that it could not read', async () => {
    const { phone, advanceTime, restartProcess } = await createTestRuntime();
    const { token } = phone.secureStore.exportEntries();
    phone.secureStore.isAvailable = false;
    await restartProcess();

    phone.secureStore.isAvailable = true;
    phone.device.sendSos();
    await advanceTime(2 * MINUTE_MS);

    expect(phone.secureStore.exportEntries().token).toBe(token);
  });

  test('drops the countdown of a repeated packet once the database shows its cancel', async () => {
    const { runtime, phone, advanceTime, restartProcess } = await createTestRuntime();
    const packet = phone.device.sendCrash();
    runtime.countdown.cancelAlert();
    await advanceTime(0);
    phone.database.isAvailable = false;
    await restartProcess();
    phone.device.sendPacket(packet);

    phone.database.isAvailable = true;
    await advanceTime(60_000);

    expect(phone.smsAttempts).toEqual([]);
  });
});

describe('after a suspension with unsent texts', () => {
  async function suspendFor(durationMs) {
    const suspension = new Suspension();
    const { phone, advanceTime } = await createTestRuntime({
      platform: 'ios',
      wrapAdapters: suspension.wrapAdapters,
    });
    phone.gateway.setMode('error');
    phone.device.sendCrash();
    phone.device.setAvailable(false);
    await advanceTime(35_000);
    suspension.suspendApp();
    phone.location.loseSignal();
    await advanceTime(durationMs);
    phone.gateway.setMode('ok');
    suspension.resumeApp();
    await advanceTime(30_000);
    return phone;
  }

  test('repeats the countdown first', async () => {
    const phone = await suspendFor(3 * HOUR_MS);

    expect(listSentAlerts(phone)[0].atMs).toBe(35_000 + 3 * HOUR_MS + 20_000);
  });

  test('sends nothing once the incident has expired', async () => {
    expect(listSentAlerts(await suspendFor(DAY_MS))).toEqual([]);
  });
});
