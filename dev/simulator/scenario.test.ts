import { describeError } from '../commandLine';
import { parseScenario } from './scenario';

function getErrorMessage(input) {
  try {
    parseScenario({ events: [], ...input });
  } catch (error) {
    return describeError(error);
  }
}

test.each([
  ['platform', { platform: 'web' }],
  ['startTime', { startTime: 'noon' }],
  ['durationMS', { durationMS: 1000 }],
  ['events[0].type', { events: [{ atMs: 0, type: 'explode' }] }],
  ['events[0].atMs', { events: [{ atMs: -1, type: 'kill_process' }] }],
  ['events[0].hex', { events: [{ atMs: 0, type: 'receive_packet', hex: '01c' }] }],
  ['events[0].available', { events: [{ atMs: 0, type: 'set_storage_available' }] }],
  [
    'events[0].to',
    { events: [{ atMs: 0, type: 'set_native_sms_mode', mode: 'ok', to: '202-555-0143' }] },
  ],
  ['contacts[0].phone', { contacts: [{ name: 'Maya' }] }],
  ['profile.driverName', { profile: {} }],
  ['profile.cancelWindowSec', { profile: { driverName: 'Dana', cancelWindowSec: 21 } }],
])('names %s when it is invalid', (field, input) => {
  expect(getErrorMessage(input)).toContain(field);
});

test("takes omitted profile fields from the region's defaults", () => {
  const { profile } = parseScenario({ region: 'AU', profile: { driverName: 'Dana' }, events: [] });

  expect(profile).toMatchObject({ emergencyNumber: '000', cancelWindowSec: 20, plate: '' });
});

test('skips the contacts that the form rejects', () => {
  const phones = ['(202) 555-0143', '12345', '+1 202 555 0143'];

  const { contacts } = parseScenario({
    contacts: phones.map((phone) => ({ name: 'Maya', phone })),
    events: [],
  });

  expect(contacts).toMatchObject([{ phoneE164: '+12025550143' }]);
});

test('orders events by time, then by position in the file', () => {
  const events = [
    { atMs: 5, type: 'start_process' },
    { atMs: 5, type: 'call_emergency' },
    { atMs: 1, type: 'kill_process' },
  ];

  expect(parseScenario({ events }).events).toEqual([events[2], events[0], events[1]]);
});
