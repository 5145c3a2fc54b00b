import { createInstance, type TFunction } from 'i18next';

import { getCatalogue, isLanguage, type Language } from './catalogue';
import { createFormatters, type Formatters } from './formatters';

/** Text and number formats of one language. Immutable: a change of language creates a new one. */
export interface Locale extends Formatters {
  language: Language;
  t: TFunction;
}

function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0];
}

/** `systemLanguageTags` select the language for `system`, and the regional number format. */
export function createLocale(
  preference: Language | 'system',
  systemLanguageTags: readonly string[] = [],
): Locale {
  const language =
    preference === 'system'
      ? (systemLanguageTags.map(getLanguageCode).find(isLanguage) ?? 'en')
      : preference;
  const languageTag = systemLanguageTags.find((tag) => getLanguageCode(tag) === language);
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    resources: { [language]: { translation: getCatalogue(language) } },
    initAsync: false,
    // React and Skia draw plain text. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return { language, t: i18next.t, ...createFormatters(languageTag ?? language) };
}
