import { buildContactDraft } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

function encodeReal(value) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

const PERSONAL_VALUES = [
  'Dana',
  'Maya',
  '2025550143',
  '7ABC123',
  'Shoreline',
  '37.4221',
  encodeReal(37.4221),
  encodeReal(-122.0841),
];

function findPersonalValues(phone) {
  const fileBytes = Buffer.from(phone.database.exportBytes());
  return PERSONAL_VALUES.filter((value) => fileBytes.includes(value));
}

async function recordCrash(options) {
  const testRuntime = await createTestRuntime({ platform: 'ios', ...options });
  testRuntime.phone.device.sendCrash();
  await testRuntime.advanceTime(30_000);
  return testRuntime;
}

test.each([true, false])(
  'leaves no personal value in the database file (online: %s)',
  async (isOnline) => {
    const { runtime, phone, advanceTime } = await recordCrash();
    const valuesBefore = findPersonalValues(phone);
    phone.connectivity.setOnline(isOnline);

    await runtime.deleteAllData();
    await advanceTime(MINUTE_MS);

    expect(valuesBefore).toEqual(PERSONAL_VALUES);
    expect(findPersonalValues(phone)).toEqual([]);
  },
);

test('erases the secure store, the server records and the image cache', async () => {
  const { runtime, phone, advanceTime } = await recordCrash();

  await runtime.deleteAllData();
  await advanceTime(MINUTE_MS);

  expect([
    phone.secureStore.exportEntries(),
    phone.gateway.messages,
    phone.mapImages.cacheClearCount,
  ]).toEqual([{}, [], 1]);
});

test('ends a running countdown, its alarm and its notifications', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(5000);

  await runtime.deleteAllData();
  await advanceTime(8 * DAY_MS);

  expect([phone.smsAttempts, phone.alarm.isSounding(), phone.notifier.history]).toEqual([
    [],
    false,
    [],
  ]);
});

test('removes the notifications that are shown', async () => {
  const { runtime, phone, advanceTime } = await recordCrash();
  phone.ble.setState('off');

  await runtime.deleteAllData();
  await advanceTime(0);

  expect(phone.notifier.visible).toEqual([]);
});

describe('with the server unreachable', () => {
  async function deleteWhileUnreachable() {
    const testRuntime = await recordCrash();
    testRuntime.phone.gateway.setMode('error');
    await testRuntime.runtime.deleteAllData();
    await testRuntime.advanceTime(MINUTE_MS);
    return testRuntime;
  }

  test('keeps only the old token, and shows the deletion as pending', async () => {
    const { runtime, phone } = await deleteWhileUnreachable();

    expect(Object.keys(phone.secureStore.exportEntries())).toEqual(['retiredTokens']);
    expect(runtime.appStore.getState().isServerDeletionPending).toBe(true);
  });

  test('completes the deletion after a restart', async () => {
    const { phone, advanceTime, restartProcess } = await deleteWhileUnreachable();
    const runtime = await restartProcess();

    phone.gateway.setMode('ok');
    await advanceTime(MINUTE_MS);

    expect(phone.gateway.messages).toEqual([]);
    expect(runtime.appStore.getState().isServerDeletionPending).toBe(false);
  });
});

test('uses a new token afterwards', async () => {
  const { runtime, phone, advanceTime } = await recordCrash();
  await runtime.deleteAllData();
  await advanceTime(1000);

  await runtime.contacts.saveContact(buildContactDraft());
  await advanceTime(1000);

  expect(phone.gateway.requests.at(-1).authorization).not.toBe(
    phone.gateway.requests[0].authorization,
  );
});

test('rejects when storage fails, and erases it once it recovers', async () => {
  const { runtime, phone, advanceTime } = await recordCrash();
  phone.setStorageAvailable(false);
  await expect(runtime.deleteAllData()).rejects.toThrow();

  phone.setStorageAvailable(true);
  await advanceTime(1000);

  expect(findPersonalValues(phone)).toEqual([]);
});

test("erases an earlier installation's keychain items on the first run", async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime({
    platform: 'ios',
    contacts: [],
  });
  phone.killProcess();
  phone.database.queryRows('delete from settings');

  await restartProcess();
  await advanceTime(1000);

  expect(phone.secureStore.exportEntries()).toEqual({});
});

test.each(['database', 'secureStore'])(
  'finishes at the next start when the %s failed',
  async (store) => {
    const { runtime, phone, advanceTime, restartProcess } = await recordCrash();
    phone[store].isAvailable = false;
    await expect(runtime.deleteAllData()).rejects.toThrow();
    await advanceTime(0);
    phone.killProcess();

    phone[store].isAvailable = true;
    await restartProcess();
    await advanceTime(1000);

    expect([findPersonalValues(phone), phone.secureStore.exportEntries()]).toEqual([[], {}]);
  },
);
