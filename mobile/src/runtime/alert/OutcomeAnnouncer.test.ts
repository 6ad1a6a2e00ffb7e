import { createTestRuntime } from '../../../test/createTestRuntime';
import { getNotificationTitles } from '../../../test/smsQueries';

test('warns at 35 s when the app dies during the countdown', async () => {
  const { phone, advanceTime } = await createTestRuntime({ platform: 'ios' });
  phone.device.sendCrash();
  await advanceTime(5000);

  phone.killProcess();
  await advanceTime(60_000);

  expect(phone.notifier.history).toMatchObject([
    { atMs: 35_000, title: 'Your alert may not have gone out' },
  ]);
});

test('replaces the warning with the real outcome', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  phone.device.sendCrash();
  await advanceTime(60_000);

  expect(getNotificationTitles(phone)).toEqual(['Alert sent']);
});

test('removes the warning after a cancel', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(5000);

  runtime.countdown.cancelAlert();
  await advanceTime(60_000);

  expect(phone.notifier.history).toEqual([]);
});

test('announces a late success after a failure', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.setAirplaneMode(true);
  phone.device.sendCrash();
  await advanceTime(45_000);

  phone.setAirplaneMode(false);
  await advanceTime(10_000);

  expect(getNotificationTitles(phone)).toEqual(['Alert not confirmed yet', 'Alert sent']);
});

test('does not announce an outcome again after a restart', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(30_000);

  await restartProcess();
  await advanceTime(30_000);

  expect(getNotificationTitles(phone)).toEqual(['Alert sent']);
});

test('speaks the outcome once it is known', async () => {
  const { phone, advanceTime } = await createTestRuntime();

  phone.device.sendCrash();
  await advanceTime(30_000);

  expect(phone.alarm.spokenTexts).toMatchObject([
    { text: expect.stringContaining('Your alert has been sent') },
  ]);
});

test('does not speak during an emergency call', async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();

  runtime.calls.callEmergency();
  await advanceTime(30_000);

  expect(phone.alarm.spokenTexts).toEqual([]);
});

test('opens the delivery status when the outcome notification is tapped', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(30_000);
  runtime.alerts.dismissIncident(getLatestIncident().id);

  phone.notifier.tapNotification(phone.notifier.visible[0].id);

  expect(getLatestIncident().isDismissed).toBe(false);
});

test('keeps the notification of an alert that expired unsent', async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  phone.device.sendCrash();
  await advanceTime(2000);

  await restartProcess(25 * 3_600_000);

  expect(phone.notifier.visible).toMatchObject([{ title: 'Alert couldn’t be sent' }]);
});
