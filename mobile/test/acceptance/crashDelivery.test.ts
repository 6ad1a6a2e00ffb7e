import { buildPacket, JON_NUMBER, MAYA_NUMBER } from '../builders';
import { createTestRuntime } from '../createTestRuntime';
import { CRASH_ALERT, findAttempts } from '../smsQueries';

// These run in Node, with no React tree.

test('check 6: an uncancelled crash is texted to the emergency number and both contacts by 30 s', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  const text =
    'Automatic crash alert. Driver: Dana Reyes, vehicle Blue Kia EV6 7ABC123. ' +
    'Location 37.42210,-122.08410 (+/-8 m) 1200 Shoreline Blvd. Time 14:32.';

  phone.lockScreen.setLocked(true);
  phone.device.sendCrash();
  await advanceTime(30_000);

  expect(findAttempts(phone, CRASH_ALERT)).toMatchObject(
    ['911', MAYA_NUMBER, JON_NUMBER].map((to) => ({ to, text, atMs: 20_000, accepted: true })),
  );
  expect(phone.database.queryRows('select state from incidents')).toEqual([{ state: 'sent' }]);
});

test('check 7: with location services off the text says "location unavailable"', async () => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime({
    configurePhone: ({ location }) => location.disableLocation(),
  });

  phone.device.sendCrash();
  await advanceTime(21_000);

  expect(phone.getSentTexts('911')).toEqual([expect.stringContaining('location unavailable')]);
  expect(getLatestIncident()).toMatchObject({ locationQuality: 'none', lat: null, state: 'sent' });
});

test('check 10: a packet with a bad checksum is counted and starts no incident', async () => {
  const { runtime, phone, advanceTime, getIncidents } = await createTestRuntime();
  const packet = buildPacket();
  packet[7] ^= 0xff;

  phone.device.sendPacket(packet);
  await advanceTime(30_000);

  expect(getIncidents()).toEqual([]);
  expect(runtime.appStore.getState().droppedPacketCount).toBe(1);
});

test.each(['android', 'ios'])(
  'check 11: airplane mode on %s logs failed retries and fails the incident',
  async (platform) => {
    const { phone, advanceTime, getLatestIncident } = await createTestRuntime({ platform });
    phone.setAirplaneMode(true);

    phone.device.sendCrash();
    await advanceTime(41_000);

    const rows = phone.database.queryRows("select status from deliveries where recipient = '911'");
    expect(rows).toEqual(Array(3).fill({ status: 'failed' }));
    expect(getLatestIncident().state).toBe('failed');
  },
);
