import type { Language } from '@semblante/domain';

export interface Formats {
  /** The BCP 47 tag that the formats follow. */
  languageTag: string;
  /** A plain YYYY-MM-DD, such as a birth date: the same day in every time zone. */
  calendarDate(date: string): string;
  /** The device's day, in figures, at an ISO instant. */
  day(instant: string): string;
  time(instant: string): string;
  degrees(angle: number): string;
  /** 0.5 is 50%. */
  percent(share: number): string;
}

const HOME_TAGS: Record<Language, string> = { en: 'en-US', es: 'es', pt: 'pt-BR' };
const IN_FIGURES = { day: '2-digit', month: '2-digit', year: 'numeric' } as const;

export function createFormats(language: Language, deviceTags: readonly string[]): Formats {
  // English in London writes the day first, so the device's region counts when it shares the language.
  const languageTag = deviceTags.find(tag => tag.startsWith(`${language}-`)) ?? HOME_TAGS[language];
  const calendarDate = new Intl.DateTimeFormat(languageTag, { ...IN_FIGURES, timeZone: 'UTC' });
  const day = new Intl.DateTimeFormat(languageTag, IN_FIGURES);
  const time = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const number = new Intl.NumberFormat(languageTag);
  const percent = new Intl.NumberFormat(languageTag, { style: 'percent' });
  return {
    languageTag,
    calendarDate: date => calendarDate.format(new Date(`${date}T00:00:00Z`)),
    day: instant => day.format(new Date(instant)),
    time: instant => time.format(new Date(instant)),
    // Adding zero turns a negative zero, which prints its sign, into a plain one.
    degrees: angle => `${number.format(Math.round(angle) + 0)}°`,
    percent: share => percent.format(share),
  };
}
