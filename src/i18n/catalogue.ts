import { analyzer } from './analyzer';
import { common } from './common';
import { notices } from './notices';
import { plot } from './plot';

const FEATURES = { analyzer, common, notices, plot };

export type Language = keyof typeof common;
export type Catalogue = { [Feature in keyof typeof FEATURES]: (typeof FEATURES)[Feature]['en'] };

export function isLanguage(code: string): code is Language {
  return Object.keys(common).includes(code);
}

export function getCatalogue(language: Language): Catalogue {
  const entries = Object.entries(FEATURES).map(([feature, texts]) => [feature, texts[language]]);
  return Object.fromEntries(entries) as Catalogue;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
