import { randomSource } from './randomSource';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0x0a) }));

test('encodes 32 random bytes as 64 hexadecimal characters', () => {
  expect(randomSource.createToken()).toBe('0a'.repeat(32));
});
