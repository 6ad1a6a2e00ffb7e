import { MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { getNumbers } from '../../../test/smsQueries';

test("applies the cancel of a repeated packet's countdown to the stored one", async () => {
  const { phone, advanceTime, restartProcess } = await createTestRuntime();
  const packet = phone.device.sendCrash();
  await advanceTime(3000);
  phone.database.isAvailable = false;
  const runtime = await restartProcess();
  phone.device.sendPacket(packet);
  runtime.countdown.cancelAlert();

  phone.database.isAvailable = true;
  await advanceTime(5000);
  await restartProcess();
  await advanceTime(60_000);

  expect(phone.smsAttempts).toEqual([]);
});

test("keeps a repeated packet's countdown when a new crash has joined it", async () => {
  const { runtime, phone, advanceTime, restartProcess } = await createTestRuntime();
  const packet = phone.device.sendCrash();
  runtime.countdown.cancelAlert();
  await advanceTime(3000);
  phone.database.isAvailable = false;
  await restartProcess();
  phone.device.sendPacket(packet);
  phone.device.sendCrash();

  phone.database.isAvailable = true;
  await advanceTime(21_000);

  expect(phone.getSentTexts('911')).toHaveLength(1);
});

test('places the SOS call once the contacts are readable', async () => {
  const { phone, advanceTime } = await createTestRuntime({
    configurePhone: ({ database }) => (database.openDelayMs = 6000),
  });
  await advanceTime(4000);

  phone.device.sendSos();
  await advanceTime(10_000);

  expect(getNumbers(phone.dialer.calls)).toEqual([MAYA_NUMBER]);
});
