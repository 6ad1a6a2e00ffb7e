import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/language';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en, es };

/** A phone number takes the article, which contracts: `al 911` but `a Maya` and `a 5 contactos`. */
function addSpanishPreposition(names: string): string {
  return `${/^(\+|\d\d)/.test(names) ? 'al' : 'a'} ${names}`;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // Output goes to native text views and notifications, never to HTML.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('withPreposition', addSpanishPreposition);
  return instance;
}
