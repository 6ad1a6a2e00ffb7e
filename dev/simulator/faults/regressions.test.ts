import {
  buildPacket,
  FIVE_CONTACTS,
  MAYA_NUMBER,
  SAMPLE_DRIVER,
} from '../../../mobile/test/builders';
import { formatHex } from '../../../mobile/test/fakes/encodePacket';
import { checkSchedule } from './checkSchedule';

const CRASH = { type: 'receive_packet', hex: formatHex(buildPacket({ uptimeMs: 601_000 })) };

function checkEvents(events, overrides) {
  return checkSchedule({
    profile: SAMPLE_DRIVER,
    contacts: [{ name: 'Maya Reyes', phone: MAYA_NUMBER }],
    durationMs: events.at(-1).atMs + 95_000,
    events,
    ...overrides,
  });
}

test('resumes a countdown on time when storage returns after a clock change and an emergency call', async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 2000, type: 'change_clock', offsetMs: -3_600_000 },
    { atMs: 14_000, type: 'kill_process' },
    { atMs: 15_000, type: 'set_storage_available', available: false },
    { atMs: 15_000, type: 'start_process' },
    { atMs: 16_000, type: 'call_emergency' },
    { atMs: 17_000, type: 'set_storage_available', available: true },
  ]);

  expect(violations).toEqual([]);
});

test('a cancel hold that began on a test does not cancel a crash that loads during it', async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 3000, type: 'kill_process' },
    { atMs: 4000, type: 'set_storage_available', available: false },
    { atMs: 5000, type: 'start_process' },
    { atMs: 6000, type: 'start_test_alert' },
    { atMs: 7000, type: 'hold_cancel' },
    { atMs: 7500, type: 'set_storage_available', available: true },
  ]);

  expect(violations).toEqual([]);
});

test('sends a crash that follows the window while a cancel hold finishes', async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 20_500, type: 'hold_cancel' },
    { atMs: 21_500, ...CRASH, hex: formatHex(buildPacket({ uptimeMs: 621_500 })) },
  ]);

  expect(violations).toEqual([]);
});

test("sends a crash whose hold is released and started again at the window's end", async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 20_000, type: 'hold_cancel' },
    { atMs: 21_000, type: 'hold_cancel' },
  ]);

  expect(violations).toEqual([]);
});

test('ignores the repeat of a cancelled crash after a clock change and a restart', async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 3000, type: 'hold_cancel' },
    { atMs: 10_000, type: 'change_clock', offsetMs: 90_000_000 },
    { atMs: 25_000, type: 'kill_process' },
    { atMs: 26_000, type: 'start_process' },
    { atMs: 30_000, ...CRASH },
  ]);

  expect(violations).toEqual([]);
});

test('does not repeat the countdown after a gap of just under 5 minutes', async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 9000, type: 'kill_process' },
    { atMs: 302_000, type: 'start_process' },
  ]);

  expect(violations).toEqual([]);
});

test('ignores a repeat after 15 minutes when the clock has jumped a day forward', async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 1300, type: 'change_clock', offsetMs: 90_000_000 },
    { atMs: 2000, type: 'set_location', lat: 37.4221, lon: -122.0841, accuracyM: 8 },
    { atMs: 909_000, ...CRASH },
  ]);

  expect(violations).toEqual([]);
});

test('submits two resumed crashes to one contact through different channels', async () => {
  const violations = await checkEvents([
    { atMs: 0, type: 'set_cellular_available', available: false },
    { atMs: 0, type: 'set_internet_available', available: false },
    { atMs: 1000, ...CRASH },
    { atMs: 21_500, ...CRASH, hex: formatHex(buildPacket({ uptimeMs: 621_500 })) },
    { atMs: 22_000, type: 'kill_process' },
    { atMs: 23_000, type: 'set_cellular_available', available: true },
    { atMs: 23_000, type: 'set_internet_available', available: true },
    { atMs: 422_000, type: 'start_process' },
  ]);

  expect(violations).toEqual([]);
});

test('does not resume a deleted alert after a long storage outage and a restart', async () => {
  const violations = await checkEvents([
    { atMs: 1000, ...CRASH },
    { atMs: 2000, type: 'set_storage_available', available: false },
    { atMs: 3000, type: 'delete_all_data' },
    { atMs: 110_000, type: 'set_storage_available', available: true },
    { atMs: 120_000, type: 'kill_process' },
    { atMs: 121_000, type: 'start_process' },
  ]);

  expect(violations).toEqual([]);
});

test('counts downtime toward the SMS limit when the clock is set back during it', async () => {
  const violations = await checkEvents(
    [
      { atMs: 0, type: 'set_location', lat: 37.4221, lon: -122.0841, accuracyM: 8 },
      { atMs: 0, type: 'set_cellular_available', available: false },
      { atMs: 0, type: 'set_internet_available', available: false },
      { atMs: 1000, ...CRASH },
      { atMs: 21_200, type: 'kill_process' },
      { atMs: 22_000, type: 'change_clock', offsetMs: -3_600_000 },
      { atMs: 34_000, type: 'set_cellular_available', available: true },
      { atMs: 35_000, type: 'start_process' },
    ],
    {
      profile: { ...SAMPLE_DRIVER, driverName: 'דנה רייס בן-אברהם הלוי מירושלים' },
      contacts: FIVE_CONTACTS.slice(1).map(({ name, phoneE164 }) => ({ name, phone: phoneE164 })),
    },
  );

  expect(violations).toEqual([]);
});

test('accepts two crashes that are sent in reverse order at their own retry intervals', async () => {
  const violations = await checkEvents(
    [
      { atMs: 0, type: 'set_native_sms_mode', mode: 'error' },
      { atMs: 0, ...CRASH },
      { atMs: 324_000, ...CRASH, hex: formatHex(buildPacket({ uptimeMs: 924_000 })) },
      { atMs: 945_000, type: 'set_native_sms_mode', mode: 'ok' },
    ],
    { contacts: [] },
  );

  expect(violations).toEqual([]);
});

test('accepts a repeated countdown when the last write, not the kill, is over 5 minutes old', async () => {
  const violations = await checkEvents(
    [
      { atMs: 0, type: 'set_cellular_available', available: false },
      { atMs: 1000, ...CRASH },
      { atMs: 39_000, type: 'set_storage_available', available: false },
      { atMs: 57_000, type: 'kill_process' },
      { atMs: 67_000, type: 'start_process' },
      { atMs: 68_000, type: 'set_cellular_available', available: true },
      { atMs: 342_000, type: 'set_storage_available', available: true },
    ],
    { contacts: [] },
  );

  expect(violations).toEqual([]);
});

test.each(['crash', 'sos'])(
  'handles a repeated %s packet once when it ends a test alert after a clock change',
  async (type) => {
    const packet = { type: 'receive_packet', hex: formatHex(buildPacket({ type })) };

    const violations = await checkEvents([
      { atMs: 1000, type: 'start_test_alert' },
      { atMs: 1300, type: 'change_clock', offsetMs: 90_000_000 },
      { atMs: 2000, ...packet },
      { atMs: 3000, ...packet },
    ]);

    expect(violations).toEqual([]);
  },
);
