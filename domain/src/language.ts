export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** What the practitioner chose: a language, or whatever the device speaks. */
export const LOCALES = ['system', ...LANGUAGES] as const;
export type Locale = (typeof LOCALES)[number];

/** `deviceTags` are BCP 47 tags such as "pt-BR", most preferred first. */
export function resolveLanguage(locale: Locale, deviceTags: readonly string[]): Language {
  if (locale !== 'system') return locale;
  const spoken = deviceTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return spoken[0] ?? 'en';
}
