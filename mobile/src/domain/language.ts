export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language of a BCP 47 tag, or English. */
export function getLanguage(locale: string): Language {
  const [primarySubtag] = locale.toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === primarySubtag) ?? 'en';
}
