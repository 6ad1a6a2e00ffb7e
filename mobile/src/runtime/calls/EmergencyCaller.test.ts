import { JON_NUMBER, MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { CRASH_ALERT, findAttempts, getNumbers, getTimes } from '../../../test/smsQueries';
import { MINUTE_MS } from '../../domain/time';

const MANUAL_ALERT = /^Emergency, help needed/;

test.each([
  ['no profile and no permissions', { isFreshInstall: true }],
  ['a location request that never settles', { position: null }],
  ['failing storage', { configurePhone: (phone) => phone.setStorageAvailable(false) }],
])('opens the dialer synchronously with %s', async (_, options) => {
  const { runtime, phone } = await createTestRuntime(options);

  runtime.calls.callEmergency();

  expect(phone.dialer.calls).toEqual([{ atMs: 0, to: '911', mode: 'dialer' }]);
});

test('records only that the dialer opened', async () => {
  const { runtime, advanceTime, getLatestIncident } = await createTestRuntime();

  runtime.calls.callEmergency();
  await advanceTime(MINUTE_MS);

  expect(getLatestIncident()).toMatchObject({
    type: 'manual',
    state: 'received',
    deliveries: [{ channel: 'call', callMode: 'dialer', status: 'queued' }],
  });
});

test('records a failed call on a phone with no dialer', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.dialer.isAvailable = false;

  runtime.calls.callEmergency();
  await advanceTime(0);

  expect(getLatestIncident().deliveries).toMatchObject([
    { status: 'failed', failureReason: 'call_unavailable' },
  ]);
});

test('records a second call in the same incident', async () => {
  const { runtime, getIncidents } = await createTestRuntime();

  runtime.calls.callEmergency();
  runtime.calls.callEmergency();

  expect(getIncidents().map(({ deliveries }) => deliveries.length)).toEqual([2]);
});

test('dispatches a running countdown', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(5000);

  runtime.calls.callEmergency();
  await advanceTime(30_000);

  expect(getTimes(findAttempts(phone, CRASH_ALERT))).toEqual([5000, 5000, 5000]);
});

test("opens the dialer from the monitoring notification's action", async () => {
  const { phone } = await createTestRuntime();

  phone.background.tapCallAction();

  expect(getNumbers(phone.dialer.calls)).toEqual(['911']);
});

test('shows the address and coordinates in a notification', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();

  runtime.calls.callEmergency();
  await advanceTime(5000);

  expect(phone.notifier.visible).toMatchObject([
    { body: '1200 Shoreline Blvd, Mountain View, California\n37.42210, -122.08410 · within 8 m' },
  ]);
});

test.each([
  ['emergency', ['911']],
  ['contact', [MAYA_NUMBER, JON_NUMBER]],
])('sends manual_alert once to each %s recipient', async (role, expectedNumbers) => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();
  runtime.calls.callEmergency();

  runtime.calls.sendManualAlert(getLatestIncident().id, role);
  runtime.calls.sendManualAlert(getLatestIncident().id, role);
  await advanceTime(30_000);

  expect(getNumbers(findAttempts(phone, MANUAL_ALERT))).toEqual(expectedNumbers);
});

describe('the number', () => {
  test('keeps its leading zeros after a restart', async () => {
    const { phone, restartProcess } = await createTestRuntime({
      profile: { emergencyNumber: '000' },
    });

    (await restartProcess()).calls.callEmergency();

    expect(getNumbers(phone.dialer.calls)).toEqual(['000']);
  });

  test('is the local one abroad, even after the profile was saved there unchanged', async () => {
    const { runtime, phone } = await createTestRuntime();
    phone.system.regionInfo = { ...phone.system.regionInfo, networkCountry: 'GB' };
    runtime.readiness.runChecks();
    await runtime.settings.saveProfile({ plate: 'RENTAL1', emergencyNumber: '911' });

    runtime.calls.callEmergency();

    expect(getNumbers(phone.dialer.calls)).toEqual(['999']);
  });

  test('is the local one just after a change of country', async () => {
    const { runtime, phone } = await createTestRuntime();
    phone.system.regionInfo.networkCountry = 'GB';

    runtime.calls.callEmergency();

    expect(getNumbers(phone.dialer.calls)).toEqual(['999']);
  });

  test('is the one that the driver entered while abroad', async () => {
    const { runtime, phone } = await createTestRuntime({
      configurePhone: ({ system }) => (system.regionInfo.networkCountry = 'GB'),
    });
    await runtime.settings.saveProfile({ emergencyNumber: '112' });

    runtime.calls.callEmergency();

    expect(getNumbers(phone.dialer.calls)).toEqual(['112']);
  });

  test('differs for texts when emergencySmsNumber is set', async () => {
    const { runtime, phone, advanceTime } = await createTestRuntime({
      profile: { emergencySmsNumber: '+12025550111' },
      contacts: [],
    });
    phone.device.sendCrash();

    runtime.calls.callEmergency();
    await advanceTime(5000);

    expect(getNumbers([...phone.dialer.calls, ...phone.smsAttempts])).toEqual([
      '911',
      '+12025550111',
    ]);
  });
});
