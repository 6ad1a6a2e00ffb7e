import { buildDelivery, buildIncident, buildMessage, buildProfile } from '../../../test/builders';
import { DEFAULT_START_TIME } from '../../../test/fakes/FakeClock';
import { createI18n } from '../../i18n/createI18n';
import { formatIncidentReport, formatUtcOffset } from './formatIncidentReport';

const SENT_CRASH = buildIncident({
  state: 'sent',
  lat: 37.4221,
  lon: -122.0841,
  accuracyM: 8,
  address: '1200 Shoreline Blvd',
  locationQuality: 'fresh',
  locatedAt: DEFAULT_START_TIME + 2000,
  headingDeg: 3,
  messageText: 'Automatic crash alert.',
  messages: [
    buildMessage({
      status: 'sent',
      sentAt: DEFAULT_START_TIME + 20_000,
      sentChannel: 'gateway_sms',
    }),
  ],
});

function formatReport({ incident = {}, profile = {}, language = 'en' } = {}) {
  return formatIncidentReport(
    createI18n(language),
    { ...SENT_CRASH, ...incident },
    buildProfile(profile),
  );
}

it('reports the time, driver, location, message and timeline', () => {
  expect(formatReport()).toBe(`Mileflare incident report

Type: Crash
Date: Thu, Mar 4, 2027
Time: 14:32:00 (UTC+00:00)
Outcome: Sent

Driver: Dana Reyes
Vehicle: Blue Kia EV6
Plate: 7ABC123

Address: 1200 Shoreline Blvd
Coordinates: 37.42210, -122.08410 · within 8 m
Was heading north

Message
Automatic crash alert.

Timeline
14:32:00 Crash detected
14:32:02 Location found
14:32:20 Sent to Maya · Over the internet

“Sent” means the network accepted the text, not that it arrived or was read.`);
});

it('omits the medical note, phone numbers and raw errors', () => {
  const report = formatReport({
    profile: { medicalNote: 'Allergic to penicillin', driverPhoneE164: '+12025550100' },
    incident: { deliveries: [buildDelivery({ status: 'failed', error: 'RESULT_ERROR_GENERIC' })] },
  });

  expect(report).not.toMatch(/penicillin|555|RESULT_ERROR/);
});

it('omits the labels of empty profile fields', () => {
  expect(formatReport({ profile: { driverName: '', vehicleDesc: '', plate: '' } })).not.toMatch(
    /Driver|Vehicle|Plate|\n{3}/,
  );
});

it('treats longitude 0 as a location', () => {
  expect(formatReport({ incident: { lon: 0 } })).toContain('37.42210, 0.00000');
});

it('states that a location is missing', () => {
  expect(formatReport({ incident: { lat: null, lon: null } })).toContain('No location');
});

it('marks an approximate location', () => {
  expect(formatReport({ incident: { locationQuality: 'approx' } })).toContain(
    'last known position',
  );
});

it('keeps decimal points in Spanish coordinates', () => {
  expect(formatReport({ language: 'es' })).toContain('Coordenadas: 37.42210, -122.08410');
});

it('keeps template syntax in a name as text', () => {
  const driverName = '{{plate}} $t(common.save) <b>';

  expect(formatReport({ profile: { driverName } })).toContain(`Driver: ${driverName}`);
});

it.each([
  [480, 'UTC-08:00'],
  [-345, 'UTC+05:45'],
])('formats a timezone offset of %d minutes as %s', (offsetMin, expectedLabel) => {
  expect(formatUtcOffset(offsetMin)).toBe(expectedLabel);
});
