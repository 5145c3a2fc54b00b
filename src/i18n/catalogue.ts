import { analyzer } from './analyzer';
import { calibration } from './calibration';
import { common } from './common';
import { exporting } from './exporting';
import { generator } from './generator';
import { notices } from './notices';
import { plot } from './plot';
import { references } from './references';
import { settings } from './settings';
import { spectrogram } from './spectrogram';
import { tools } from './tools';

const FEATURES = {
  analyzer,
  calibration,
  common,
  exporting,
  generator,
  notices,
  plot,
  references,
  settings,
  spectrogram,
  tools,
};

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
