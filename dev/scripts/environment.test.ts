import { getPreviewOrigins, readDevHost, readPort } from './environment';

test('listens on loopback without DEV_HOST', () => {
  expect(readDevHost({})).toBe('127.0.0.1');
});

test.each(['laptop.local', '0.0.0.0', '192.168.1'])('rejects DEV_HOST=%s', (host) => {
  expect(() => readDevHost({ DEV_HOST: host })).toThrow(
    `DEV_HOST must be an IPv4 address of this machine, got "${host}"`,
  );
});

test('allows the preview origin on DEV_HOST', () => {
  const host = readDevHost({ DEV_HOST: '192.168.1.20' });

  expect(getPreviewOrigins(host)).toContain('http://192.168.1.20:8082');
});

test('prefers the port in the environment to the default', () => {
  expect(readPort({ PORT: '6001' }, 'PORT', 5001)).toBe(6001);
});

test.each(['abc', '0', '65536', '80.5'])('rejects PORT=%s', (port) => {
  expect(() => readPort({ PORT: port }, 'PORT', 5001)).toThrow(
    `PORT must be an integer from 1 to 65535, got "${port}"`,
  );
});
