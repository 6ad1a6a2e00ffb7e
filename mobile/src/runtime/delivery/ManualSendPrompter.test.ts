import { CRASH_ALERT, getNotificationTitles, getNumbers } from '../../../test/smsQueries';
import { startCrash } from '../../../test/startCrash';

test('opens the composer once for the emergency number, and does not count it as sent', async () => {
  const { phone, advanceTime, getLatestIncident } = await startCrash({ platform: 'ios' });

  await advanceTime(120_000);

  expect(phone.composer.history).toMatchObject([
    { to: '911', text: expect.stringMatching(CRASH_ALERT) },
  ]);
  expect(getLatestIncident().messages[0]).toMatchObject({
    status: 'rejected',
    composerOpenedAt: expect.any(Number),
  });
});

test('opens no composer when the operator has a route for the emergency number', async () => {
  const { phone, advanceTime } = await startCrash({ platform: 'ios' });
  phone.gateway.capabilities.shortNumbers = ['911'];

  await advanceTime(60_000);

  expect(phone.composer.history).toEqual([]);
});

test('opens a single composer when no recipient has a route', async () => {
  const { phone, advanceTime } = await startCrash({ platform: 'ios' });
  phone.connectivity.setOnline(false);

  await advanceTime(120_000);

  expect(getNumbers(phone.composer.history)).toEqual(['911']);
});

test('posts a notification that opens the composer from the background', async () => {
  const { phone, advanceTime } = await startCrash({ platform: 'ios' });
  phone.system.setForeground(false);
  await advanceTime(25_000);

  phone.notifier.tapNotification(
    phone.notifier.visible.find(({ title }) => title === 'Tap to text 911').id,
  );
  await advanceTime(0);

  expect(phone.composer.history).toMatchObject([{ to: '911', atMs: 25_000 }]);
});

test('does not cover an emergency call with the composer', async () => {
  const { runtime, phone, advanceTime } = await startCrash({ platform: 'ios' });
  await advanceTime(5000);

  runtime.calls.callEmergency();
  await advanceTime(5000);

  expect(phone.composer.history).toEqual([]);
  expect(getNotificationTitles(phone)).toContain('Tap to text 911');
});

test('opens the composer for the emergency number on Android without the SMS permission', async () => {
  const { phone, advanceTime } = await startCrash();
  phone.system.setPermission('sms', 'denied');

  await advanceTime(21_000);

  expect(getNumbers(phone.composer.history)).toEqual(['911']);
});

test('opens the composer at 30 s when the server still fails', async () => {
  const { phone, advanceTime } = await startCrash({
    platform: 'ios',
    configurePhone: ({ gateway }) => (gateway.capabilities.shortNumbers = ['911']),
  });
  phone.gateway.setMode('error');

  await advanceTime(60_000);

  expect(phone.composer.history).toMatchObject([{ to: '911', atMs: 30_000 }]);
});

test('opens the composer for a retraction when the phone is offline', async () => {
  const { runtime, phone, advanceTime, getLatestIncident } = await startCrash({ platform: 'ios' });
  await advanceTime(30_000);
  phone.connectivity.setOnline(false);

  runtime.alerts.retractAlert(getLatestIncident().id);
  await advanceTime(0);

  expect(phone.composer.history.at(-1).text).toContain('says they are OK');
});
