import type { alert as english } from '../en/alert';
import type { Translation } from '../Translation';

export const alert: Translation<typeof english> = {};
