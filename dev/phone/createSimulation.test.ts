import { createRuntime } from '../../mobile/src/runtime/createRuntime';
import { MAYA_NUMBER, SAMPLE_CONTACTS, SAMPLE_DRIVER } from '../../mobile/test/builders';
import { createTestRuntime } from '../../mobile/test/createTestRuntime';
import { createMenuItems } from './createMenuItems';
import { createSimulation } from './createSimulation';

jest.spyOn(console, 'log').mockImplementation();

/** `phone` stands for the real phone, whose radio, dialer and storage the simulation must not use. */
async function startSimulation(platform) {
  const { phone, advanceTime } = await createTestRuntime({ platform, isFreshInstall: true });
  const otherStorage = await createTestRuntime({ isFreshInstall: true });
  phone.gateway.capabilities.shortNumbers = ['911'];
  const openDatabase = jest.fn(() => otherStorage.phone.createAdapters().openDatabase());
  const simulation = createSimulation(phone.createAdapters(), openDatabase);
  const runtime = createRuntime(simulation.adapters);
  await runtime.start();
  await runtime.settings.saveProfile(SAMPLE_DRIVER);
  await runtime.contacts.saveContact(SAMPLE_CONTACTS[0]);
  await advanceTime(1000);
  runtime.pairing.pairDevice(simulation.device);
  await advanceTime(1000);
  const selectMenuItem = (name) =>
    createMenuItems(simulation)
      .find((item) => item.name === name)
      .callback();
  return { phone, advanceTime, simulation, runtime, selectMenuItem, openDatabase };
}

test('sends crash texts and calls only to the simulated radio and dialer', async () => {
  const { phone, advanceTime, simulation, runtime, selectMenuItem } =
    await startSimulation('android');

  selectMenuItem('Crash in 10 s');
  selectMenuItem('SOS now');
  await advanceTime(35_000);
  runtime.calls.callEmergency();
  await advanceTime(0);

  expect(simulation.smsSender.attempts.map(({ to }) => to)).toContain('911');
  expect(simulation.adapters.dialer.calls.map(({ to }) => to)).toEqual([MAYA_NUMBER, '911']);
  expect(phone.smsAttempts).toEqual([]);
  expect(phone.dialer.calls).toEqual([]);
});

test('keeps an emergency text from a server that has a route for it', async () => {
  const { phone, advanceTime, selectMenuItem } = await startSimulation('ios');

  selectMenuItem('Crash now');
  await advanceTime(35_000);

  expect(new Set(phone.smsAttempts.map(({ to }) => to))).toEqual(new Set([MAYA_NUMBER]));
  expect(phone.composer.history).toEqual([]);
});

test('stores nothing that the real entry point would resume', async () => {
  const { phone, advanceTime, selectMenuItem, openDatabase } = await startSimulation('android');
  selectMenuItem('Crash now');
  await advanceTime(5000);

  const realRuntime = createRuntime(phone.createAdapters());
  await realRuntime.start();
  await advanceTime(35_000);

  expect(openDatabase).toHaveBeenCalledWith('simulated.db');
  expect(realRuntime.appStore.getState()).toMatchObject({ profile: null, device: null });
  expect(phone.smsAttempts).toEqual([]);
});
