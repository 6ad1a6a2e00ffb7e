import { createTestRuntime } from '../../../test/createTestRuntime';

test('sounds the alarm for the whole countdown', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  phone.device.sendCrash();
  await advanceTime(19_999);

  expect(phone.alarm.isSounding()).toBe(true);
});

test.each(['cancelAlert', 'dispatchAlert'])('stops the alarm on %s', async (action) => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(5000);

  runtime.countdown[action]();
  await advanceTime(0);

  expect(phone.alarm.isSounding()).toBe(false);
});

test('keeps the delivery status visible over the lock screen', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  phone.device.sendCrash();
  await advanceTime(30_000);

  expect(phone.lockScreen.isAlertVisible).toBe(true);
});

test('leaves the lock screen when the alert is closed', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(30_000);

  runtime.alerts.dismissIncident(getLatestIncident().id);
  await advanceTime(0);

  expect(phone.lockScreen.isAlertVisible).toBe(false);
});

test('sounds the alarm when full-screen alerts are not permitted', async () => {
  const { phone, advanceTime } = await createTestRuntime({
    configurePhone: ({ system }) => (system.status.canUseFullScreenAlerts = false),
  });

  phone.device.sendCrash();
  await advanceTime(0);

  expect(phone.alarm.isSounding()).toBe(true);
});
