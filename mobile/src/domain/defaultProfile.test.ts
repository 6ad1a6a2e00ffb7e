import { createDefaultProfile } from './defaultProfile';
import { storedProfileSchema, SYSTEM_LOCALE } from './profile';

test.each([
  ['the network country first', 'AU', 'US', '000', 'AU'],
  ['the phone region without a network', null, 'GB', '999', 'GB'],
  ['911 in an unlisted region', 'ZZ', 'GB', '911', 'ZZ'],
  ['911 without any region', null, null, '911', null],
])('uses %s', (_description, networkCountry, phoneRegion, emergencyNumber, emergencyRegion) => {
  const profile = createDefaultProfile({ networkCountry, phoneRegion, locale: 'en' });

  expect(profile).toMatchObject({ emergencyNumber, emergencyRegion });
});

test('is storable, with the longest cancel window and a private medical note', () => {
  const profile = createDefaultProfile({ networkCountry: 'US', phoneRegion: 'US', locale: 'en' });

  expect(storedProfileSchema.parse(profile)).toMatchObject({
    cancelWindowSec: 20,
    sharesMedicalNote: false,
    locale: SYSTEM_LOCALE,
  });
});
