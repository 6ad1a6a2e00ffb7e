import { buildPacket } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { INITIAL_UPTIME_MS } from '../../../test/fakes/FakeDevice';

test("dates a crash by its uptime and the latest heartbeat's", async () => {
  const { phone, getLatestIncident } = await createTestRuntime();

  phone.device.sendPacket(buildPacket({ uptimeMs: INITIAL_UPTIME_MS - 90_000 }));

  const { appReceivedAt, deviceEventAt } = getLatestIncident();
  expect(appReceivedAt - deviceEventAt).toBe(90_000);
});

test('starts a countdown for a packet with an unknown battery level', async () => {
  const { phone, getLatestIncident } = await createTestRuntime();

  phone.device.sendPacket(buildPacket({ batteryPct: 255 }));

  expect(getLatestIncident().state).toBe('countdown');
});

test('texts the local number for a crash just after a change of country', async () => {
  const { phone, advanceTime } = await createTestRuntime();
  phone.system.regionInfo.networkCountry = 'GB';

  phone.device.sendCrash();
  await advanceTime(20_000);

  expect(phone.smsAttempts[0].to).toBe('999');
});
