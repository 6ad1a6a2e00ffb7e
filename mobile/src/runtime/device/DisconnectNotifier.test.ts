import { createTestRuntime } from '../../../test/createTestRuntime';
import { getNotificationTitles } from '../../../test/smsQueries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

test('posts nothing while the device is connected', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  await advanceTime(HOUR_MS);

  expect(phone.notifier.history).toEqual([]);
});

test('posts a silent notification after 5 minutes and an audible one after 7 days, once each', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();

  phone.device.setAvailable(false);
  await advanceTime(HOUR_MS);
  await restartProcess();
  await advanceTime(30 * DAY_MS);

  expect(phone.notifier.history).toMatchObject([
    { atMs: 5 * MINUTE_MS, priority: 'silent' },
    { atMs: 7 * DAY_MS, priority: 'audible' },
  ]);
});

test('clears the notification on reconnect', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.device.setAvailable(false);
  await advanceTime(HOUR_MS);

  phone.device.setAvailable(true);
  await advanceTime(0);

  expect(phone.notifier.visible).toEqual([]);
});

test('posts the notification when the app is swiped away while connected', async () => {
  const { phone, advanceTime } = await createTestRuntime({ platform: 'ios' });

  phone.killProcess();
  await advanceTime(6 * MINUTE_MS);

  expect(getNotificationTitles(phone)).toEqual(['Device disconnected']);
});

test('posts nothing for a forgotten device', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();

  await runtime.pairing.forgetDevice();
  await advanceTime(30 * DAY_MS);

  expect(phone.notifier.history).toEqual([]);
});
