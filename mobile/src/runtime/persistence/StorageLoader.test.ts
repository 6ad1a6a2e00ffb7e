import { MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { CRASH_ALERT, findAttempts } from '../../../test/smsQueries';

test('loads a secure store that is slower than the first timeout', async () => {
  const { phone, clock, advanceTime, restartProcess } = await createTestRuntime();
  const entries = phone.secureStore.exportEntries();
  jest
    .spyOn(phone.secureStore, 'getItem')
    .mockImplementation(
      (key) =>
        new Promise((resolve) => clock.startTimer(4000, () => resolve(entries[key] ?? null))),
    );

  const runtime = await restartProcess();
  await advanceTime(10_000);

  expect(runtime.appStore.getState().profile.driverName).toBe('Dana Reyes');
});

test('sends a queued text once when the stored token becomes readable meanwhile', async () => {
  const { phone, advanceTime } = await createTestRuntime({
    platform: 'ios',
    configurePhone: ({ secureStore }) => (secureStore.isAvailable = false),
  });
  phone.gateway.setMode('queued');
  phone.device.sendCrash();
  await advanceTime(25_000);

  phone.secureStore.isAvailable = true;
  await advanceTime(20_000);
  phone.gateway.setMode('ok');

  expect(findAttempts(phone, CRASH_ALERT, { to: MAYA_NUMBER, accepted: true })).toHaveLength(1);
});
