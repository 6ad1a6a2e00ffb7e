import { createTestRuntime } from '../../../test/createTestRuntime';
import { DAY_MS } from '../../domain/time';

test.each([
  [29_999, 'sending'],
  [30_000, 'partial'],
])('at %i ms, a crash with one unsent text is %s', async (elapsedMs, expectedState) => {
  const { phone, advanceTime, getLatestIncident } = await createTestRuntime();
  phone.smsSender.setMode('no_result', '911');

  phone.device.sendCrash();
  await advanceTime(elapsedMs);

  expect(getLatestIncident().state).toBe(expectedState);
});

test("erases the record of a deleted incident's packet after 24 hours", async () => {
  const { runtime, phone, advanceTime } = await createTestRuntime();
  phone.device.sendCrash();
  phone.device.setAvailable(false);
  await runtime.history.deleteAllIncidents();

  await advanceTime(DAY_MS);

  const [{ value }] = phone.database.queryRows("select value from settings where key = 'journal'");
  expect(JSON.parse(value).handledEvents).toEqual([]);
});
