import { buildContactDraft, FIVE_CONTACTS, JON_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';

const listContacts = (runtime) => runtime.appStore.getState().contacts;

test('moves the "call on SOS" mark to the contact that was marked last', async () => {
  const { runtime, restartProcess } = await createTestRuntime();

  await runtime.contacts.saveContact(
    buildContactDraft({ phoneE164: '+12025550199', callOnSos: true }),
  );

  expect(listContacts(await restartProcess()).map(({ callOnSos }) => callOnSos)).toEqual([
    false,
    false,
    true,
  ]);
});

test('rejects a sixth designated contact', async () => {
  const { runtime } = await createTestRuntime({ contacts: FIVE_CONTACTS });

  await expect(runtime.contacts.saveContact(buildContactDraft())).rejects.toThrow('got 6 and 0');
});

test('keeps the stored contacts when a save fails halfway', async () => {
  const { runtime, restartProcess } = await createTestRuntime();

  await expect(runtime.contacts.saveContact(buildContactDraft())).rejects.toThrow('UNIQUE');

  expect(listContacts(await restartProcess())).toHaveLength(2);
});

test("opens the composer with the driver's introduction", async () => {
  const { runtime, phone } = await createTestRuntime();

  await runtime.contacts.introduceContact(listContacts(runtime)[1].id);

  expect(phone.composer.history).toMatchObject([
    { to: JON_NUMBER, text: expect.stringContaining('another number') },
  ]);
});

test('offers the introduction again after the number changes', async () => {
  const { runtime } = await createTestRuntime();
  const { id } = listContacts(runtime)[0];
  await runtime.contacts.introduceContact(id);

  await runtime.contacts.saveContact(buildContactDraft({ phoneE164: '+12025550199' }), id);

  expect(listContacts(runtime)[0].introducedAt).toBeNull();
});
