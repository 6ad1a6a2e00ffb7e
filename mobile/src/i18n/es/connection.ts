import type { connection as english } from '../en/connection';
import type { Translation } from '../Translation';

export const connection: Translation<typeof english> = {};
