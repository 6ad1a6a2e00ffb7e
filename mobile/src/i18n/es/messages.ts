import type { messages as english } from '../en/messages';
import type { Translation } from '../Translation';

export const messages: Translation<typeof english> = {};
