import { createTestRuntime } from '../../../test/createTestRuntime';
import { HOUR_MS } from '../../domain/time';
import { selectReadiness } from '../selectors';

async function connectDevice(options) {
  const testRuntime = await createTestRuntime(options);
  const { runtime, phone } = testRuntime;
  phone.ble.connectionAttempts.length = 0;
  return {
    ...testRuntime,
    listAttempts: () => phone.ble.connectionAttempts.map(({ atMs, mode }) => [atMs, mode]),
    getDevice: () => runtime.appStore.getState().device,
    getStatus: () => selectReadiness(runtime.appStore.getState()).status,
  };
}

test('backs off by 1, 2, 5 and 10 s on Android, then leaves one request pending', async () => {
  const { phone, advanceTime, listAttempts } = await connectDevice();

  phone.device.setAvailable(false);
  await advanceTime(HOUR_MS);

  expect(listAttempts()).toEqual([
    [1000, 'direct'],
    [3000, 'direct'],
    [8000, 'direct'],
    [18_000, 'direct'],
    [18_000, 'pending'],
  ]);
});

test('leaves a request pending at once on iOS', async () => {
  const { phone, advanceTime, listAttempts } = await connectDevice({ platform: 'ios' });

  phone.device.setAvailable(false);
  await advanceTime(HOUR_MS);

  expect(listAttempts()).toEqual([[0, 'pending']]);
});

test.each(['android', 'ios'])(
  'reconnects on %s as soon as the device returns',
  async (platform) => {
    const { phone, advanceTime, getDevice } = await connectDevice({ platform });
    phone.device.setAvailable(false);
    await advanceTime(8 * HOUR_MS);

    phone.device.setAvailable(true);
    await advanceTime(0);

    expect(getDevice().state).toBe('connected');
  },
);

test('restarts the backoff after a successful connection', async () => {
  const { phone, advanceTime, listAttempts } = await connectDevice();
  phone.device.setAvailable(false);
  await advanceTime(5000);
  phone.device.setAvailable(true);
  await advanceTime(5000);

  phone.device.setAvailable(false);
  await advanceTime(1000);

  expect(listAttempts().at(-1)).toEqual([11_000, 'direct']);
});

test('makes no attempt while Bluetooth is off, and connects when it returns', async () => {
  const { phone, advanceTime, listAttempts, getDevice } = await connectDevice();
  phone.ble.setState('off');
  await advanceTime(60_000);

  phone.ble.setState('on');
  await advanceTime(0);

  expect(listAttempts()).toEqual([[60_000, 'direct']]);
  expect(getDevice().state).toBe('connected');
});

test('keeps the connection to a device that has never sent a heartbeat', async () => {
  const { advanceTime, listAttempts } = await connectDevice({
    configurePhone: ({ device }) => (device.sendsHeartbeats = false),
  });

  await advanceTime(60_000);

  expect(listAttempts()).toEqual([]);
});

describe('when heartbeats stop', () => {
  async function stopHeartbeats() {
    const testRuntime = await connectDevice();
    await testRuntime.advanceTime(5000);
    testRuntime.phone.device.sendsHeartbeats = false;
    await testRuntime.advanceTime(20_000);
    return testRuntime;
  }

  test('reconnects after three are missed', async () => {
    const { listAttempts } = await stopHeartbeats();

    expect(listAttempts()).toEqual([[22_000, 'direct']]);
  });

  test('is not protected, although the reconnect succeeds', async () => {
    const { getDevice, getStatus } = await stopHeartbeats();

    expect([getDevice().state, getStatus()]).toEqual(['connected', 'out_of_range']);
  });

  test('is protected again with the next heartbeat', async () => {
    const { phone, advanceTime, getStatus } = await stopHeartbeats();

    phone.device.sendsHeartbeats = true;
    await advanceTime(5000);

    expect(getStatus()).toBe('protected');
  });
});

test.each([
  ['android', 'never_links'],
  ['android', 'never_subscribes'],
  ['ios', 'never_subscribes'],
])('replaces an attempt on %s that %s', async (platform, connectBehavior) => {
  const { phone, advanceTime, getStatus } = await connectDevice({
    platform,
    configurePhone: ({ device }) => (device.connectBehavior = connectBehavior),
  });
  const initialStatus = getStatus();

  phone.device.connectBehavior = 'ok';
  await advanceTime(16_000);

  expect([initialStatus, getStatus()]).toEqual(['out_of_range', 'protected']);
});

test('stores the battery level and firmware', async () => {
  const { phone, advanceTime, restartProcess } = await connectDevice();
  phone.device.batteryPct = 41;
  await advanceTime(5000);
  phone.device.setAvailable(false);

  const runtime = await restartProcess();

  expect(runtime.appStore.getState().device).toMatchObject({ batteryPct: 41, firmware: '1.4.2' });
});

test.each(['android', 'ios'])(
  'has the same subscription and timer counts on %s after 10,000 disconnects',
  async (platform) => {
    const { phone, advanceTime, getDevice } = await connectDevice({ platform });
    // Each connection parses and stores this list, which by default holds every country.
    phone.gateway.capabilities.allowedCountries = ['US'];
    const getCounts = () => [phone.getSubscriptionCount(), phone.getTimerCount()];
    await advanceTime(10_000);
    const expectedCounts = getCounts();

    for (let index = 0; index < 10_000; index += 1) {
      phone.device.setAvailable(false);
      await advanceTime(0);
      phone.device.setAvailable(true);
      await advanceTime(2000);
    }

    expect(getDevice().state).toBe('connected');
    expect(getCounts()).toEqual(expectedCounts);
  },
  240_000,
);

test('renews each failed request on iOS with no gap', async () => {
  const { advanceTime, listAttempts } = await connectDevice({
    platform: 'ios',
    configurePhone: ({ device }) => (device.connectBehavior = 'never_subscribes'),
  });

  await advanceTime(20 * 15_000);

  expect(listAttempts()).toEqual(
    Array.from({ length: 20 }, (_, index) => [(index + 1) * 15_000, 'pending']),
  );
});
