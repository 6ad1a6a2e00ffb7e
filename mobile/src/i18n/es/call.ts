import type { call as english } from '../en/call';
import type { Translation } from '../Translation';

export const call: Translation<typeof english> = {};
