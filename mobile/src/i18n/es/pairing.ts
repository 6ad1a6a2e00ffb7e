import type { pairing as english } from '../en/pairing';
import type { Translation } from '../Translation';

export const pairing: Translation<typeof english> = {};
