import { parseBuildConfig } from './buildConfig';

const EXPO_PUBLIC_API_URL = 'https://api.mileflare.test';

test('removes trailing slashes and treats empty optional values as absent', () => {
  const variables = {
    EXPO_PUBLIC_API_URL: `${EXPO_PUBLIC_API_URL}/v1/`,
    EXPO_PUBLIC_MAPBOX_TOKEN: '',
  };

  expect(parseBuildConfig(variables, true)).toEqual({
    apiUrl: `${EXPO_PUBLIC_API_URL}/v1`,
    mapboxToken: null,
    hasCriticalAlerts: false,
  });
});

test('accepts HTTP only outside a release build', () => {
  const variables = { EXPO_PUBLIC_API_URL: 'http://192.0.2.7:5001' };

  expect(parseBuildConfig(variables, false).apiUrl).toBe('http://192.0.2.7:5001');
  expect(() => parseBuildConfig(variables, true)).toThrow('https:// URL in a release build');
});

test.each([
  undefined,
  '',
  'api.mileflare.test',
  'ftp://mileflare.test',
  `${EXPO_PUBLIC_API_URL}?key=1`,
])('rejects the API URL %p and names the variable', (url) => {
  expect(() => parseBuildConfig({ EXPO_PUBLIC_API_URL: url }, false)).toThrow(
    'EXPO_PUBLIC_API_URL',
  );
});

test('rejects a secret Mapbox token', () => {
  const variables = { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.example' };

  expect(() => parseBuildConfig(variables, true)).toThrow('must be a public token');
});
