import { buildPacket, MAYA_NUMBER } from '../../mobile/test/builders';
import { formatHex } from '../../mobile/test/fakes/encodePacket';
import { runScenario } from './runScenario';
import { parseScenario } from './scenario';

const CRASH = { atMs: 1000, type: 'receive_packet', hex: formatHex(buildPacket()) };

function runEvents(...events) {
  const contacts = [{ name: 'Maya Reyes', phone: MAYA_NUMBER }];
  return runScenario(parseScenario({ profile: { driverName: 'Dana Reyes' }, contacts, events }));
}

test('an empty scenario has a connected device and no other data', async () => {
  const result = await runScenario(parseScenario({ events: [] }));

  expect(result).toEqual({
    smsAttempts: [],
    calls: [],
    composers: [],
    notifications: [],
    connectionAttempts: [],
    profile: null,
    device: expect.objectContaining({ state: 'connected', pairedAt: '2027-03-04T14:32:00.000Z' }),
    contacts: [],
    incidents: [],
  });
});

test('an event runs before a timer that is due at the same time', async () => {
  const result = await runEvents(CRASH, { atMs: 21_000, type: 'kill_process' });

  expect(result.smsAttempts).toEqual([]);
});

test.each([
  [1999, 'sent'],
  [2000, 'cancelled'],
])('a cancel hold of %i ms leaves the incident %s', async (holdMs, state) => {
  const result = await runEvents(CRASH, { atMs: 5000, type: 'hold_cancel', holdMs });

  expect(result.incidents).toMatchObject([{ state }]);
});

test('reports the stored incident, not the one in memory, while storage fails', async () => {
  const result = await runEvents(CRASH, {
    atMs: 2000,
    type: 'set_storage_available',
    available: false,
  });

  expect(result.smsAttempts[0]).toMatchObject({ atMs: 21_000, accepted: true });
  expect(result.incidents).toMatchObject([{ state: 'countdown', deliveries: [] }]);
});

test('packets and driver actions have no effect while the process is dead', async () => {
  const result = await runEvents({ atMs: 0, type: 'kill_process' }, CRASH, {
    atMs: 2000,
    type: 'call_emergency',
  });

  expect(result).toMatchObject({ incidents: [], calls: [], device: { state: 'disconnected' } });
});

test('retract_alert applies to the crash behind the emergency call screen', async () => {
  const result = await runEvents(
    CRASH,
    { atMs: 25_000, type: 'call_emergency' },
    { atMs: 30_000, type: 'retract_alert' },
  );

  expect(result.smsAttempts.at(-1).text).toContain('are OK and need no help');
});
