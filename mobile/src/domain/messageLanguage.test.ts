import { selectMessageLanguage } from './messageLanguage';

test.each([
  ['contact', 'es', 'US', 'es'],
  ['contact', 'en', 'MX', 'en'],
  ['emergency', 'es', 'MX', 'es'],
  ['emergency', 'es', 'US', 'en'],
  ['emergency', 'es', null, 'en'],
  ['emergency', 'en', 'MX', 'en'],
])(
  'role %s, driver language %s and region %s select %s',
  (role, driverLanguage, region, expectedLanguage) => {
    expect(selectMessageLanguage(role, driverLanguage, region)).toBe(expectedLanguage);
  },
);
