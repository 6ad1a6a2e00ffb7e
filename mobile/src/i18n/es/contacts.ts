import type { contacts as english } from '../en/contacts';
import type { Translation } from '../Translation';

export const contacts: Translation<typeof english> = {};
