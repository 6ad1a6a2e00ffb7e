import { createTestRuntime } from '../../../test/createTestRuntime';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

test('keeps the service running out of range, without claiming protection', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  phone.device.setAvailable(false);
  await advanceTime(HOUR_MS);

  expect(phone.background.monitoringNotification.title).toBe('Waiting for your device');
});

test('stops the service when the device is forgotten', async () => {
  const { runtime, phone } = await createTestRuntime();

  await runtime.pairing.forgetDevice();

  expect(phone.background.monitoringNotification).toBeNull();
});

test('leaves the service running while storage is unreadable at startup', async () => {
  const { phone, advanceTime } = await createTestRuntime({
    configurePhone: (phone) => phone.setStorageAvailable(false),
  });

  await advanceTime(MINUTE_MS);

  expect(phone.background.monitoringNotification).not.toBeNull();
});

test('keeps monitoring after the location permission is revoked', async () => {
  const { phone, advanceTime, restartProcess, getLatestIncident } = await createTestRuntime();
  phone.system.setPermission('location', 'denied');
  await restartProcess();

  phone.device.sendCrash();
  await advanceTime(21_000);

  expect(getLatestIncident()).toMatchObject({ state: 'sent', locationQuality: 'none' });
});

test("updates the service's types when a grant changes and the status does not", async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime({ contacts: [] });
  const startMonitoring = jest.spyOn(phone.background, 'startMonitoring');

  phone.system.setPermission('location', 'denied');
  runtime.readiness.runChecks();
  await advanceTime(0);

  expect(startMonitoring).toHaveBeenCalledTimes(1);
});

test('holds the incident task while retries continue', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.setAirplaneMode(true);

  phone.device.sendCrash();
  await advanceTime(HOUR_MS);

  expect(phone.background.incidentNotification).not.toBeNull();
});

test('releases the incident task when locating ends', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  phone.device.sendCrash();
  await advanceTime(15 * MINUTE_MS);

  expect(phone.background.incidentNotification).toBeNull();
});

test('starts the incident task again for a new incident after iOS ended it', async () => {
  const { phone, advanceTime } = await createTestRuntime({ platform: 'ios' });
  phone.device.sendSos();
  await advanceTime(30_000);
  phone.background.expireTask();

  phone.device.sendCrash();
  await advanceTime(0);

  expect(phone.background.incidentNotification).not.toBeNull();
});

test('releases the incident task for a text that only waits for the SMS permission', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.system.setPermission('sms', 'denied');

  phone.device.sendCrash();
  await advanceTime(15 * MINUTE_MS);

  expect(phone.background.incidentNotification).toBeNull();
});

test('starts a refused incident task when the app comes to the foreground', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.system.setForeground(false);
  phone.background.canStart = false;
  phone.device.sendCrash();
  await advanceTime(1000);

  phone.background.canStart = true;
  phone.system.setForeground(true);

  expect(phone.background.incidentNotification).not.toBeNull();
});
