import { messages as english } from '../i18n/en/messages';
import { messages as spanish } from '../i18n/es/messages';
import { formatIntroduction, formatMessage, hasCrashDetails } from './formatMessage';
import { countSmsParts, isGsmText } from './smsText';
import { MINUTE_MS, SECOND_MS } from './time';

const CRASH_AT = Date.parse('2027-03-04T14:32:00Z');
const PROFILE = {
  driverName: 'Dana Reyes',
  vehicleDesc: 'Blue Kia EV6',
  plate: '7ABC123',
  driverPhoneE164: '+12025550100',
  medicalNote: 'allergic to penicillin',
  sharesMedicalNote: true,
};
const EMPTY_PROFILE = {
  driverName: '',
  vehicleDesc: '',
  plate: '',
  driverPhoneE164: null,
  medicalNote: '',
};
const FIX = {
  lat: 37.4221,
  lon: -122.0841,
  accuracyM: 8,
  timestamp: CRASH_AT,
  address: { street: '1200 Shoreline Blvd', locality: 'Mountain View' },
};

function formatText(kind, { profile, fix, incident, now = CRASH_AT, templates = english } = {}) {
  const context = {
    profile: { ...PROFILE, ...profile },
    incident: {
      appReceivedAt: CRASH_AT,
      deviceEventAt: CRASH_AT,
      latestFix: fix === null ? null : { ...FIX, ...fix },
      headingDeg: 0,
      ...incident,
    },
    now,
    emergencyNumber: '911',
    apiUrl: 'https://alerts.example.com',
  };
  return formatMessage(kind, context, templates);
}

const formatCrashAlert = (overrides) => formatText('crash_alert', overrides);

const ALERT_BODY =
  'Driver: Dana Reyes, vehicle Blue Kia EV6 7ABC123. Location 37.42210,-122.08410 (+/-8 m)';

describe.each([
  ['crash_alert', `Automatic crash alert. ${ALERT_BODY} 1200 Shoreline Blvd. Time 14:32.`],
  [
    'sos_alert',
    `SOS button pressed, may be a breakdown. ${ALERT_BODY} 1200 Shoreline Blvd. Time 14:32.`,
  ],
  ['manual_alert', `Emergency, help needed. ${ALERT_BODY} 1200 Shoreline Blvd. Time 14:32.`],
  [
    'location_update',
    'Location update. Driver: Dana Reyes. Location 37.42210,-122.08410 (+/-8 m) 1200 Shoreline Blvd. Time 14:32.',
  ],
  [
    'alert_retraction',
    'Dana Reyes says they are OK and need no help. This follows the alert at 14:32.',
  ],
  [
    'contact_instructions',
    'Dana Reyes chose you as an emergency contact. Call them on +12025550100. No answer? Call 911 with the location: 911 may not know yet.',
  ],
  [
    'crash_details',
    'Crash details. Driver: Dana Reyes +12025550100. Was heading north. Medical: allergic to penicillin.',
  ],
  [
    'location_link',
    'See where Dana Reyes is: https://alerts.example.com/l#37.42210,-122.08410,8,1804170720,911,5792',
  ],
])('%s', (kind, expectedText) => {
  test('has the expected English text', () => {
    expect(formatText(kind)).toBe(expectedText);
  });

  test('is one part of GSM-7 in Spanish', () => {
    const text = formatText(kind, { templates: spanish });

    expect(isGsmText(text)).toBe(true);
    expect(countSmsParts(text)).toBe(1);
  });
});

describe('location', () => {
  test('marks an old fix as approximate and gives its age', () => {
    expect(formatCrashAlert({ fix: { timestamp: CRASH_AT - 45 * SECOND_MS } })).toContain(
      '7ABC123. Location approx 37.42210,-122.08410 (45 s before). Time 14:32.',
    );
  });

  test.each([
    ['no fix', null],
    ['a fix that is 2 minutes old', { timestamp: CRASH_AT - 2 * MINUTE_MS }],
  ])('is unavailable with %s', (_description, fix) => {
    expect(formatCrashAlert({ fix })).toContain('7ABC123. GPS location unavailable. Time 14:32.');
    expect(formatText('location_link', { fix })).toBe(
      'Driver: Dana Reyes. GPS location unavailable.',
    );
  });

  test.each([
    [47.7, 9, '47.70000,9.00000'],
    [51.4779, 0, '51.47790,0.00000'],
    [-0.000001, 1e-7, '0.00000,0.00000'],
  ])('writes %d and %d as %s in a German locale', (lat, lon, expectedCoordinates) => {
    const text = formatCrashAlert({ profile: { locale: 'de-DE' }, fix: { lat, lon } });

    expect(text).toContain(`Location ${expectedCoordinates} (`);
  });

  test.each([
    [8.1, 9],
    [0, 1],
  ])('rounds an accuracy of %d m up to %d m', (accuracyM, expectedAccuracyM) => {
    expect(formatCrashAlert({ fix: { accuracyM } })).toContain(`(+/-${expectedAccuracyM} m)`);
  });
});

describe('time', () => {
  test('is that of the device event in an alert', () => {
    const incident = { deviceEventAt: CRASH_AT - 3 * MINUTE_MS };

    expect(formatCrashAlert({ incident })).toContain('Time 14:29.');
  });

  test('is that of the fix in a location update', () => {
    const now = CRASH_AT + 20 * MINUTE_MS;

    expect(formatText('location_update', { fix: { timestamp: now }, now })).toContain(
      'Time 14:52.',
    );
  });

  test.each([
    [10, 'Time 14:32.'],
    [95, 'Time 14:32 (95 min ago).'],
  ])('after %d minutes reads %j', (delayMin, expectedText) => {
    expect(formatCrashAlert({ now: CRASH_AT + delayMin * MINUTE_MS })).toContain(expectedText);
  });
});

describe('length', () => {
  const LONG_VEHICLE = 'Dark blue Mercedes-Benz Sprinter 2500 cargo van with ladder';

  test('keeps an address that fills one part exactly', () => {
    expect(formatCrashAlert({ fix: { address: { street: 'A'.repeat(36) } } })).toHaveLength(160);
  });

  test.each(['A'.repeat(37), 'Тверская 7'])('drops the address %s, which adds a part', (street) => {
    expect(formatCrashAlert({ fix: { address: { street } } })).toBe(
      `Automatic crash alert. ${ALERT_BODY}. Time 14:32.`,
    );
  });

  test('drops the address, then the last words of the vehicle', () => {
    expect(formatCrashAlert({ profile: { vehicleDesc: LONG_VEHICLE } })).toBe(
      'Automatic crash alert. Driver: Dana Reyes, vehicle Dark blue Mercedes-Benz Sprinter 2500 cargo van 7ABC123. Location 37.42210,-122.08410 (+/-8 m). Time 14:32.',
    );
  });

  test('keeps the vehicle and the address when the text needs two parts without them', () => {
    const profile = {
      driverName: 'N'.repeat(60),
      vehicleDesc: LONG_VEHICLE,
      plate: 'P'.repeat(15),
    };

    const text = formatCrashAlert({ profile });

    expect(text).toContain(`${profile.driverName}, vehicle ${LONG_VEHICLE} ${profile.plate}.`);
    expect(text).toContain('1200 Shoreline Blvd');
  });

  test.each([
    ['driverName', 'דנה לוי'],
    ['vehicleDesc', 'Синяя Лада'],
  ])('sends the %s %s as typed, in two parts', (field, value) => {
    const text = formatCrashAlert({ profile: { [field]: value } });

    expect(text).toContain(value);
    expect(countSmsParts(text)).toBe(2);
  });
});

describe('profile fields', () => {
  test.each([
    [{ plate: '' }, 'alert. Driver: Dana Reyes, vehicle Blue Kia EV6. Location'],
    [{ vehicleDesc: '🚙' }, 'alert. Driver: Dana Reyes, vehicle 7ABC123. Location'],
    [{ vehicleDesc: '', plate: '' }, 'alert. Driver: Dana Reyes. Location'],
    [{ driverName: '' }, 'alert. Vehicle Blue Kia EV6 7ABC123. Location'],
    [EMPTY_PROFILE, 'alert. Location'],
    [{ ...EMPTY_PROFILE, driverName: 'Al Reyes Jr.' }, 'alert. Driver: Al Reyes Jr. Location'],
    [
      { driverName: 'Dana,', vehicleDesc: 'Kia,', plate: '' },
      'Driver: Dana, vehicle Kia. Location',
    ],
  ])('%j leave no stray word or punctuation', (profile, expectedText) => {
    expect(formatCrashAlert({ profile })).toContain(expectedText);
  });

  test.each([
    ['alert_retraction', 'The driver says they are OK'],
    ['contact_instructions', 'The driver chose you as an emergency contact. Call them. No answer?'],
    ['crash_details', 'Crash details. Was heading north.'],
    ['location_link', 'See where the driver is: https://'],
    ['location_update', 'Location update. Location 37.42210'],
  ])('are optional in %s', (kind, expectedText) => {
    expect(formatText(kind, { profile: EMPTY_PROFILE })).toContain(expectedText);
  });

  test.each(['{{plate}}', '{{vehicle}}', '$&', "$'", '$t(time)', '<b>Al & Jo</b>'])(
    'keep the name %s literal',
    (driverName) => {
      expect(formatCrashAlert({ profile: { driverName } })).toContain(
        `Driver: ${driverName}, vehicle Blue`,
      );
    },
  );

  test('are converted to GSM-7', () => {
    expect(formatCrashAlert({ profile: { driverName: 'Łukasz O’Neil 🚗' } })).toContain(
      "Driver: Lukasz O'Neil, vehicle",
    );
  });
});

describe('crash details', () => {
  test('omit a medical note that is not shared', () => {
    expect(formatText('crash_details', { profile: { sharesMedicalNote: false } })).toBe(
      'Crash details. Driver: Dana Reyes +12025550100. Was heading north.',
    );
  });

  test('omit an unknown heading', () => {
    expect(formatText('crash_details', { incident: { headingDeg: null } })).toBe(
      'Crash details. Driver: Dana Reyes +12025550100. Medical: allergic to penicillin.',
    );
  });

  test.each([
    ['exist with a heading of 0', { medicalNote: '' }, 0, true],
    ['exist with a shared note', {}, null, true],
    ['do not exist with only a private note', { sharesMedicalNote: false }, null, false],
    ['do not exist with only an emoji as the note', { medicalNote: '💊' }, null, false],
  ])('%s', (_description, profile, headingDeg, expectedResult) => {
    expect(hasCrashDetails({ ...PROFILE, ...profile }, headingDeg)).toBe(expectedResult);
  });
});

describe('formatIntroduction', () => {
  test('names the driver and says that an alert may come from another number', () => {
    expect(formatIntroduction(PROFILE, english)).toMatch(
      /^Hi, it's Dana Reyes\. .* may come from another number/,
    );
  });

  test('omits the greeting without a name', () => {
    expect(formatIntroduction(EMPTY_PROFILE, english)).toMatch(/^I've added you/);
  });

  test('is GSM-7 in Spanish', () => {
    expect(isGsmText(formatIntroduction(PROFILE, spanish))).toBe(true);
  });
});
