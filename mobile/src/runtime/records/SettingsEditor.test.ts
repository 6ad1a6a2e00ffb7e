import { MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';

test('keeps both of two overlapping profile changes', async () => {
  const { runtime, restartProcess } = await createTestRuntime();

  await Promise.all([
    runtime.settings.saveProfile({ plate: 'NEW1' }),
    runtime.settings.saveProfile({ cancelWindowSec: 12 }),
  ]);

  expect((await restartProcess()).appStore.getState().profile).toMatchObject({
    plate: 'NEW1',
    cancelWindowSec: 12,
  });
});

test('refuses to overwrite a profile that it could not read', async () => {
  const { runtime, phone } = await createTestRuntime({
    configurePhone: ({ secureStore }) => (secureStore.isAvailable = false),
  });
  phone.secureStore.isAvailable = true;

  await expect(runtime.settings.saveProfile({ plate: 'NEW1' })).rejects.toThrow(
    'storageStatus is failed',
  );
});

test("previews the text that a contact gets, in the driver's language", async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime({ profile: { locale: 'es' } });
  const { text } = runtime.settings.previewMessage({});

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(phone.getSentTexts(MAYA_NUMBER)).toEqual([text]);
  expect(phone.getSentTexts('911')).not.toEqual([text]);
});
