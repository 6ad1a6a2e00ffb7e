import { buildLocationLink } from './locationLink';

const API_URL = 'https://alerts.example.com';
const FIX = { lat: 37.4221, lon: -122.0841, accuracyM: 7.2, timestamp: 1_804_170_720_900 };

test('puts the fix, the emergency number and the checksum in the fragment', () => {
  expect(buildLocationLink(API_URL, FIX, '911')).toBe(
    'https://alerts.example.com/l#37.42210,-122.08410,8,1804170720,911,5792',
  );
});

test('pads the checksum to four digits', () => {
  expect(buildLocationLink(API_URL, { ...FIX, accuracyM: 13 }, '911')).toMatch(/,0899$/);
});

test('keeps the leading zeros of the emergency number', () => {
  expect(buildLocationLink(API_URL, FIX, '000')).toContain(',1804170720,000,');
});

test('ignores a trailing slash in apiUrl', () => {
  expect(buildLocationLink(`${API_URL}/`, FIX, '911')).toContain(`${API_URL}/l#`);
});
