import { SAMPLE_POSITION } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

test('texts the newest fix of the countdown', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(15_000);

  phone.location.setPosition({ lat: 51.4779, lon: 0, accuracyM: 5 });
  await advanceTime(5000);

  expect(phone.getSentTexts('911')[0]).toContain('Location 51.47790,0.00000 (+/-5 m). Time');
});

test('texts a recent fix on time, marked approx, when requests never settle', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.location.loseSignal();
  await advanceTime(45_000);

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(phone.getSentTexts('911')[0]).toContain(
    'Location approx 37.42210,-122.08410 (45 s before)',
  );
});

test('falls back to its own recent fix when the system has no last known one', async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime();
  await advanceTime(10 * MINUTE_MS);
  phone.location.loseSignal();
  jest.spyOn(phone.location, 'getLastKnownFix').mockResolvedValue(null);
  await advanceTime(45_000);

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(getLatestIncident()).toMatchObject({ locationQuality: 'approx', lat: 37.4221 });
});

test('does not text a fix that is 2 minutes old', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.location.loseSignal();
  await advanceTime(2 * MINUTE_MS);

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(phone.getSentTexts('911')[0]).toContain('GPS location unavailable');
});

test('does not take an old fix for fresh after the clock was set back', async () => {
  const { phone, clock, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.location.loseSignal();
  await advanceTime(10 * MINUTE_MS);
  clock.changeWallTime(-HOUR_MS);

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(getLatestIncident().locationQuality).toBe('none');
});

test("keeps the incident's position when the phone moves after the alert", async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(30_000);

  phone.location.setPosition({ ...SAMPLE_POSITION, lat: 37.5 });
  await advanceTime(MINUTE_MS);

  expect(getLatestIncident()).toMatchObject({ lat: 37.4221, latestFix: { lat: 37.5 } });
});

test('gets a fresh fix on a locked iPhone', async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime({ platform: 'ios' });
  phone.lockScreen.setLocked(true);
  await advanceTime(10 * MINUTE_MS);

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(getLatestIncident().locationQuality).toBe('fresh');
});

test('stops requesting precise fixes after a cancel', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(0);

  runtime.countdown.cancelAlert();
  await advanceTime(5 * MINUTE_MS);

  expect(phone.location.requestCounts.high).toBe(1);
});

test('neither stores nor uploads a position outside an incident', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  await advanceTime(15 * MINUTE_MS);

  const output = [
    phone.database.queryRows('select * from settings'),
    phone.secureStore.exportEntries(),
    phone.gateway.requests,
  ];
  expect(JSON.stringify(output)).not.toContain('37.42');
});

test("uses live fixes when the phone's clock is 3 minutes ahead of GPS time", async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime({ position: null });
  const getCurrentFix = phone.location.getCurrentFix.bind(phone.location);
  jest.spyOn(phone.location, 'getLastKnownFix').mockResolvedValue(null);
  jest.spyOn(phone.location, 'getCurrentFix').mockImplementation(async (power) => {
    const fix = await getCurrentFix(power);
    return { ...fix, timestamp: fix.timestamp - 3 * MINUTE_MS };
  });
  phone.location.setPosition(SAMPLE_POSITION);

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(getLatestIncident().locationQuality).toBe('fresh');
});

test('does not take a cached fix for fresh because each request returns it', async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime();
  jest
    .spyOn(phone.location, 'getCurrentFix')
    .mockResolvedValue(await phone.location.getLastKnownFix());
  await advanceTime(3 * MINUTE_MS);

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(getLatestIncident().locationQuality).toBe('none');
});

test.each(['error', 'no_result'])(
  'texts on time, with no address, in geocoder mode %s',
  async (mode) => {
    const { phone, advanceTime } = await createTestRuntime();
    phone.location.geocoderMode = mode;

    phone.device.sendCrash();
    await advanceTime(20_000);

    expect(phone.getSentTexts('911')[0]).toContain('(+/-8 m). Time');
  },
);
