import type { incidents as english } from '../en/incidents';
import type { Translation } from '../Translation';

export const incidents: Translation<typeof english> = {};
