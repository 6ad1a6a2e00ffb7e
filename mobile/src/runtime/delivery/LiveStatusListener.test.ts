import { MAYA_NUMBER } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';

async function dispatchCrash(mode) {
  const testRuntime = await createTestRuntime({ platform: 'ios' });
  jest.spyOn(testRuntime.phone.statusSocket, 'connect');
  testRuntime.phone.gateway.setMode(mode);
  testRuntime.phone.device.sendCrash();
  await testRuntime.advanceTime(41_000);
  return testRuntime;
}

test('does not connect when no text is queued', async () => {
  const { phone } = await dispatchCrash('ok');

  expect(phone.statusSocket.connect).not.toHaveBeenCalled();
});

test('keeps one connection while texts stay queued', async () => {
  const { phone } = await dispatchCrash('queued');

  expect(phone.statusSocket.connect).toHaveBeenCalledTimes(1);
});

test('confirms a text as soon as the server reports it as sent', async () => {
  const { phone, advanceTime, getLatestIncident } = await dispatchCrash('queued');
  phone.gateway.setMode('ok');

  phone.statusSocket.sendStatus({
    incidentId: getLatestIncident().id,
    to: MAYA_NUMBER,
    status: 'sent',
  });
  await advanceTime(200);

  expect(getLatestIncident().messages[1].status).toBe('sent');
});

test('disconnects once polling has confirmed every text', async () => {
  const { phone, advanceTime } = await dispatchCrash('queued');

  phone.gateway.setMode('ok');
  await advanceTime(10_000);

  expect(phone.statusSocket.isConnected()).toBe(false);
});
