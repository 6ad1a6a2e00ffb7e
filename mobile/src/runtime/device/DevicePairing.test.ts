import { createTestRuntime } from '../../../test/createTestRuntime';

async function startScan(options) {
  const testRuntime = await createTestRuntime({ isPaired: false, ...options });
  const { runtime, advanceTime } = testRuntime;
  runtime.pairing.startScan();
  await advanceTime(0);
  const pairFirstDevice = async () => {
    runtime.pairing.pairDevice(runtime.pairingStore.getState().devices[0]);
    await advanceTime(0);
  };
  return { ...testRuntime, pairFirstDevice, getPairing: () => runtime.pairingStore.getState() };
}

test('lists a device once, with its latest signal strength', async () => {
  const { phone, advanceTime, getPairing } = await startScan();

  phone.device.rssi = -80;
  await advanceTime(1000);

  expect(getPairing().devices).toMatchObject([{ name: phone.device.name, rssi: -80 }]);
});

test('scans by itself once Bluetooth is switched on', async () => {
  const { phone, getPairing } = await startScan({
    configurePhone: ({ ble }) => ble.setState('off'),
  });
  const initialStatus = getPairing().status;

  phone.ble.setState('on');

  expect([initialStatus, getPairing().status]).toEqual(['bluetooth_off', 'scanning']);
});

test('stops the radio when the screen closes', async () => {
  const { runtime, phone } = await startScan();

  runtime.pairing.stopPairing();

  expect(phone.ble.isScanning()).toBe(false);
});

test('handles a crash from a newly paired device', async () => {
  const { phone, pairFirstDevice, getLatestIncident } = await startScan();
  await pairFirstDevice();

  phone.device.sendCrash();

  expect(getLatestIncident().state).toBe('countdown');
});

test('keeps the old device connected when pairing a new one fails', async () => {
  const { phone, pairFirstDevice, getPairing } = await startScan({
    isPaired: true,
    configurePhone: ({ ble }) => (ble.addDevice({ bleId: 'other' }).connectBehavior = 'refused'),
  });

  await pairFirstDevice();

  expect(getPairing().status).toBe('connection_failed');
  expect(phone.device.isSubscribed()).toBe(true);
});

test('disconnects the old device once a new one is paired', async () => {
  const { phone, pairFirstDevice } = await startScan({
    isPaired: true,
    configurePhone: ({ ble }) => ble.addDevice({ bleId: 'other' }),
  });

  await pairFirstDevice();

  expect(phone.ble.devices.map((device) => device.isSubscribed())).toEqual([false, true]);
});

test('does not report a pairing that it could not store', async () => {
  const { runtime, phone, pairFirstDevice, getPairing } = await startScan();
  phone.setStorageAvailable(false);

  await pairFirstDevice();

  expect(getPairing().status).toBe('save_failed');
  expect(runtime.appStore.getState().device).toBeNull();
});

test('does not connect to a forgotten device after a restart', async () => {
  const { runtime, phone, restartProcess } = await createTestRuntime();

  await runtime.pairing.forgetDevice();
  await restartProcess();

  expect(phone.device.isSubscribed()).toBe(false);
});

test('stops the radio when the results stay open for 5 minutes', async () => {
  const { phone, advanceTime } = await startScan();

  await advanceTime(300_000);

  expect(phone.ble.isScanning()).toBe(false);
});
