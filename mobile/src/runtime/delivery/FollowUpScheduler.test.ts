import { FIVE_CONTACTS, JON_NUMBER, MAYA_NUMBER, SAMPLE_POSITION } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { CRASH_ALERT, findAttempts, getNumbers, getTimes } from '../../../test/smsQueries';
import { startCrash } from '../../../test/startCrash';
import { MINUTE_MS } from '../../domain/time';

const LOCATION_UPDATE = /^Location update/;
const FOLLOW_UP = /^(?!Automatic crash alert)/;
const MULTIPART_DRIVER = { contacts: FIVE_CONTACTS, profile: { driverName: 'דנה רייס' } };

test('sends a contact the alert, the instructions and the link, in that order', async () => {
  const { phone, advanceTime } = await startCrash();

  await advanceTime(30 * MINUTE_MS);

  expect(phone.getSentTexts(MAYA_NUMBER)).toEqual([
    expect.stringMatching(CRASH_ALERT),
    expect.stringContaining('chose you as an emergency contact'),
    expect.stringContaining('/l#37.42210,-122.08410,8,'),
  ]);
});

test('sends the emergency number no details without a heading or a shared medical note', async () => {
  const { phone, advanceTime } = await startCrash({
    profile: { medicalNote: 'diabetic', sharesMedicalNote: false },
  });

  await advanceTime(MINUTE_MS);

  expect(phone.getSentTexts('911')).toHaveLength(1);
});

test('reports the direction of travel from before the crash', async () => {
  const { phone, advanceTime } = await startCrash({
    position: { ...SAMPLE_POSITION, headingDeg: 0, speedMps: 25 },
  });
  await advanceTime(3000);

  phone.location.setPosition({ ...SAMPLE_POSITION, headingDeg: 180, speedMps: 5 });
  await advanceTime(MINUTE_MS);

  expect(phone.getSentTexts('911')[1]).toBe(
    'Crash details. Driver: Dana Reyes. Was heading north.',
  );
});

test('sends no follow-up to a recipient whose alert is unsent', async () => {
  const { phone, advanceTime } = await startCrash();
  phone.connectivity.setOnline(false);
  phone.smsSender.setMode('error', JON_NUMBER);

  await advanceTime(5 * MINUTE_MS);

  expect(getNumbers(findAttempts(phone, FOLLOW_UP))).toEqual([MAYA_NUMBER, MAYA_NUMBER]);
});

test('keeps the incident sent when every follow-up fails', async () => {
  const { phone, advanceTime, getLatestIncident } = await startCrash();
  await advanceTime(21_000);

  phone.setAirplaneMode(true);
  await advanceTime(MINUTE_MS);

  expect(findAttempts(phone, FOLLOW_UP, { accepted: false })).not.toEqual([]);
  expect(getLatestIncident().state).toBe('sent');
});

describe('with five contacts and a multipart name', () => {
  test("follow-ups use no part that the emergency number's retries need", async () => {
    const { phone, advanceTime } = await startCrash(MULTIPART_DRIVER);
    phone.connectivity.setOnline(false);
    phone.smsSender.setMode('error', '911');

    await advanceTime(200_000);

    const expectedTimes = Array.from({ length: 19 }, (_, index) => 20_000 + index * 10_000);
    expect(getTimes(findAttempts(phone, CRASH_ALERT, { to: '911' }))).toEqual(expectedTimes);
    expect(findAttempts(phone, FOLLOW_UP, { accepted: true })).not.toEqual([]);
  });

  test('every follow-up goes out within the SMS limit when there is no data connection', async () => {
    const { phone, advanceTime } = await startCrash(MULTIPART_DRIVER);
    phone.connectivity.setOnline(false);

    await advanceTime(5 * MINUTE_MS);

    expect(findAttempts(phone, FOLLOW_UP, { accepted: true })).toHaveLength(10);
    expect(phone.smsSender.getPeakPartCount()).toBeLessThanOrEqual(28);
  });
});

test('supplements use at most 10 native parts a minute', async () => {
  const { phone, advanceTime } = await startCrash({
    contacts: FIVE_CONTACTS,
    profile: { medicalNote: 'diabetic', sharesMedicalNote: true },
  });

  await advanceTime(MINUTE_MS);

  expect(findAttempts(phone, FOLLOW_UP).map(({ channel }) => channel)).toEqual([
    ...Array(10).fill('native_sms'),
    'gateway_sms',
  ]);
});

describe('location updates', () => {
  test.each([
    ['no fix', null],
    ['an imprecise fix', { ...SAMPLE_POSITION, accuracyM: 800 }],
  ])('follow %s once, when a precise fix arrives', async (_, position) => {
    const { phone, advanceTime } = await startCrash({ position });
    await advanceTime(25 * MINUTE_MS);

    phone.location.setPosition(SAMPLE_POSITION);
    await advanceTime(10 * MINUTE_MS);

    expect(getNumbers(findAttempts(phone, LOCATION_UPDATE))).toEqual([
      '911',
      MAYA_NUMBER,
      JON_NUMBER,
    ]);
  });

  test('follow an approximate fix once, when a fresh one arrives', async () => {
    const { phone, advanceTime } = await createTestRuntime({ contacts: [] });
    phone.location.loseSignal();
    await advanceTime(45_000);
    phone.device.sendCrash();
    await advanceTime(30_000);

    phone.location.setPosition(SAMPLE_POSITION);
    await advanceTime(MINUTE_MS);

    expect(findAttempts(phone, LOCATION_UPDATE)).toHaveLength(1);
  });

  test('report the first fix that is twice as accurate, and the first within 100 m', async () => {
    const { phone, advanceTime } = await startCrash({
      position: { ...SAMPLE_POSITION, accuracyM: 800 },
    });
    await advanceTime(30_000);

    for (const accuracyM of [500, 400, 150, 100, 8]) {
      phone.location.setPosition({ ...SAMPLE_POSITION, accuracyM });
      await advanceTime(30_000);
    }

    expect(findAttempts(phone, LOCATION_UPDATE, { to: '911' })).toMatchObject([
      { text: expect.stringContaining('+/-400 m') },
      { text: expect.stringContaining('+/-100 m') },
    ]);
  });

  test('skip a recipient whose late alert already had the fix', async () => {
    const { phone, advanceTime } = await startCrash({ position: null });
    phone.smsSender.setMode('error', '911');
    await advanceTime(25_000);
    phone.location.setPosition(SAMPLE_POSITION);
    await advanceTime(10_000);

    phone.smsSender.setMode('ok');
    await advanceTime(MINUTE_MS);

    expect(phone.getSentTexts('911')).toEqual([expect.stringContaining('37.42210')]);
    expect(getNumbers(findAttempts(phone, LOCATION_UPDATE))).toEqual([MAYA_NUMBER, JON_NUMBER]);
  });

  test('are not sent for a fix that arrives after 30 minutes', async () => {
    const { phone, advanceTime } = await startCrash({ position: null });
    await advanceTime(30 * MINUTE_MS);

    phone.location.setPosition(SAMPLE_POSITION);
    await advanceTime(10 * MINUTE_MS);

    expect(findAttempts(phone, LOCATION_UPDATE)).toEqual([]);
  });

  test.each([
    ['ignore movement within', 0.0019, 0],
    ['report movement beyond', 0.002, 1],
  ])('%s 200 m plus the accuracy of both fixes', async (_, latOffset, expectedCount) => {
    const { phone, advanceTime } = await startCrash();
    await advanceTime(30_000);

    phone.location.setPosition({ ...SAMPLE_POSITION, lat: SAMPLE_POSITION.lat + latOffset });
    await advanceTime(5 * MINUTE_MS);

    expect(findAttempts(phone, LOCATION_UPDATE, { to: '911' })).toHaveLength(expectedCount);
  });

  test('report continuous movement three times, 2 minutes apart', async () => {
    const { phone, advanceTime } = await startCrash();

    for (let step = 1; step <= 40; step += 1) {
      await advanceTime(30_000);
      phone.location.setPosition({ ...SAMPLE_POSITION, lat: SAMPLE_POSITION.lat + step * 0.005 });
    }

    const times = getTimes(findAttempts(phone, LOCATION_UPDATE, { to: '911' }));
    expect(times).toHaveLength(3);
    expect(Math.min(times[1] - times[0], times[2] - times[1])).toBeGreaterThanOrEqual(
      2 * MINUTE_MS,
    );
  });

  test('do not report movement after 15 minutes', async () => {
    const { phone, advanceTime } = await startCrash();
    await advanceTime(15 * MINUTE_MS);

    phone.location.setPosition({ ...SAMPLE_POSITION, lat: 38 });
    await advanceTime(5 * MINUTE_MS);

    expect(findAttempts(phone, LOCATION_UPDATE)).toEqual([]);
  });
});

test("an SOS's follow-ups leave the SMS limit to a crash that is counting down", async () => {
  const { phone, advanceTime } = await startCrash(MULTIPART_DRIVER);

  phone.device.sendSos();
  await advanceTime(MINUTE_MS);

  expect(findAttempts(phone, CRASH_ALERT, { channel: 'native_sms', atMs: 20_000 })).toHaveLength(6);
});

test("does not tell contacts a later position that only another recipient's unsent alert needs", async () => {
  const { phone, advanceTime } = await startCrash({ position: null });
  phone.smsSender.setMode('error', '911');
  await advanceTime(31 * MINUTE_MS);

  phone.location.setPosition(SAMPLE_POSITION);
  await advanceTime(3 * MINUTE_MS);

  expect(findAttempts(phone, /37\.42210/, { to: MAYA_NUMBER })).toEqual([]);
});
