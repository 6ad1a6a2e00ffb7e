import { buildIncident, buildMessage } from '../../test/builders';
import { compareByPriorityAndDueTime } from './pendingMessages';

test('orders by kind, then newest incident, then earliest due time', () => {
  const expectedEntries = [
    ['crash_alert', 2000, 5000],
    ['crash_alert', 1000, 3000],
    ['crash_alert', 1000, 4000],
    ['location_update', 2000, 0],
    ['location_link', 2000, 0],
  ].map(([kind, appReceivedAt, nativeDueAt]) => ({
    incident: buildIncident({ appReceivedAt }),
    message: buildMessage({ kind, nativeDueAt }),
  }));

  const entries = [...expectedEntries].reverse().sort(compareByPriorityAndDueTime);

  expect(entries).toEqual(expectedEntries);
});
