import { createDefaultProfile } from './defaultProfile';
import { resolveEmergencyNumbers } from './emergencyNumbers';

function resolveNumbers({ homeRegion, networkCountry = homeRegion, ...profileChanges }) {
  const regionInfo = { networkCountry: homeRegion, phoneRegion: homeRegion, locale: 'en' };
  const profile = { ...createDefaultProfile(regionInfo), ...profileChanges };
  return resolveEmergencyNumbers(profile, { ...regionInfo, networkCountry });
}

describe('in the home region', () => {
  test('calls and texts the saved number', () => {
    expect(resolveNumbers({ homeRegion: 'GB' })).toEqual({
      callNumber: '999',
      smsNumber: '999',
      region: 'GB',
      isAbroad: false,
      textStatus: 'needs_registration',
    });
  });

  test("texts the region's separate text number", () => {
    expect(resolveNumbers({ homeRegion: 'FR' })).toMatchObject({
      callNumber: '112',
      smsNumber: '114',
    });
  });

  test("ignores the region's text number after the call number was replaced", () => {
    const numbers = resolveNumbers({ homeRegion: 'FR', emergencyNumber: '911' });

    expect(numbers).toMatchObject({ callNumber: '911', smsNumber: '911', textStatus: 'unknown' });
  });

  test('texts emergencySmsNumber, with an unknown status', () => {
    const numbers = resolveNumbers({ homeRegion: 'DE', emergencySmsNumber: '+4915123456789' });

    expect(numbers).toMatchObject({ smsNumber: '+4915123456789', textStatus: 'unknown' });
  });

  test('keeps the status unavailable for another call number', () => {
    expect(resolveNumbers({ homeRegion: 'AU', emergencyNumber: '112' }).textStatus).toBe(
      'unavailable',
    );
  });
});

describe('abroad', () => {
  test('replaces both saved numbers with the local ones', () => {
    const numbers = resolveNumbers({
      homeRegion: 'US',
      networkCountry: 'AU',
      emergencySmsNumber: '+12025550111',
    });

    expect(numbers).toEqual({
      callNumber: '000',
      smsNumber: '000',
      region: 'AU',
      isAbroad: true,
      textStatus: 'unavailable',
    });
  });

  test('does not report a local text service as available to a roaming phone', () => {
    expect(resolveNumbers({ homeRegion: 'GB', networkCountry: 'US' }).textStatus).toBe('unknown');
  });
});

test.each([
  ['the network country is unknown', { networkCountry: null }],
  ['the network country is not in the table', { networkCountry: 'ZZ' }],
  ['the region of the saved number is unknown', { networkCountry: 'AU', emergencyRegion: null }],
  ['only the phone region differs', { networkCountry: null, emergencyRegion: 'IE' }],
])('keeps the saved number when %s', (_description, overrides) => {
  const numbers = resolveNumbers({ homeRegion: 'GB', ...overrides });

  expect(numbers).toMatchObject({ callNumber: '999', isAbroad: false });
});
