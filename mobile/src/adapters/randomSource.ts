import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '../interfaces/RandomSource';

const TOKEN_BYTE_COUNT = 32;

export const randomSource: RandomSource = {
  createId: randomUUID,
  createToken() {
    const bytes = getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
