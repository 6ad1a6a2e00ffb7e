import { createDefaultProfile } from './defaultProfile';
import { createProfileFormSchema, toProfileFormValues } from './profileForm';

const schema = createProfileFormSchema('US');
const PROFILE = {
  ...createDefaultProfile({ networkCountry: 'US', phoneRegion: 'US', locale: 'en-US' }),
  driverName: 'Dana Reyes',
};

function parseForm(values) {
  return schema.safeParse({ ...toProfileFormValues(PROFILE), ...values });
}

function getIssues(values) {
  return parseForm(values).error?.issues.map(({ path, message }) => [...path, message]) ?? [];
}

test.each([
  ['driverName', '  Dana Reyes ', 'Dana Reyes'],
  ['driverName', 'Łukasz O’Neil 🚗', 'Łukasz O’Neil 🚗'],
  ['driverName', '李', '李'],
  ['driverPhoneE164', '(202) 555-0100', '+12025550100'],
  ['driverPhoneE164', '', null],
  ['driverPhoneE164', ' \u202D', null],
  ['emergencyNumber', '000', '000'],
  ['emergencyNumber', '١١٢', '112'],
  ['emergencySmsNumber', '114', '114'],
  ['emergencySmsNumber', '202 555 0111', '+12025550111'],
  ['emergencySmsNumber', ' ', null],
])('stores %s %j as %j', (field, input, expectedValue) => {
  expect(parseForm({ [field]: input }).data[field]).toBe(expectedValue);
});

test.each([
  ['driverName', '  ', 'driverNameRequired'],
  ['driverName', '🚗💨', 'driverNameUnreadable'],
  ['driverName', '\u200B\u3164', 'driverNameUnreadable'],
  ['driverName', '...', 'driverNameUnreadable'],
  ['plate', 'A……………', 'plateTooLong'],
  ['driverPhoneE164', '12345', 'phoneInvalid'],
  ['emergencyNumber', '', 'emergencyNumberInvalid'],
  ['emergencyNumber', '9', 'emergencyNumberInvalid'],
  ['emergencyNumber', '1234567', 'emergencyNumberInvalid'],
  ['emergencySmsNumber', '1234567', 'emergencySmsNumberInvalid'],
  ['cancelWindowSec', 9, 'cancelWindowOutOfRange'],
  ['cancelWindowSec', 21, 'cancelWindowOutOfRange'],
  ['cancelWindowSec', 12.5, 'cancelWindowOutOfRange'],
])('rejects %s %j with %s', (field, input, expectedKey) => {
  expect(getIssues({ [field]: input })).toEqual([[field, expectedKey]]);
});

test.each([
  ['driverName', 60],
  ['vehicleDesc', 60],
  ['plate', 15],
  ['medicalNote', 80],
])('limits %s to %d characters', (field, limit) => {
  expect(getIssues({ [field]: 'a'.repeat(limit) })).toEqual([]);
  expect(getIssues({ [field]: 'a'.repeat(limit + 1) })).toEqual([[field, `${field}TooLong`]]);
});

test('reports all invalid fields together', () => {
  expect(getIssues({ driverName: '', driverPhoneE164: 'x', emergencyNumber: 'x' })).toEqual([
    ['driverName', 'driverNameRequired'],
    ['driverPhoneE164', 'phoneInvalid'],
    ['emergencyNumber', 'emergencyNumberInvalid'],
  ]);
});

test('validates a picked field alone', () => {
  const output = schema.pick({ emergencyNumber: true }).parse({ emergencyNumber: ' 112' });

  expect(output).toEqual({ emergencyNumber: '112' });
});

test('an unedited form returns the stored profile', () => {
  const profile = { ...PROFILE, driverPhoneE164: '+447400123456', emergencySmsNumber: '114' };

  const output = schema.parse(toProfileFormValues(profile));

  expect({ ...output, emergencyRegion: 'US' }).toEqual(profile);
});
