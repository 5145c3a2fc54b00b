import { analyzer } from './analyzer';
import { calibration } from './calibration';
import { capture } from './capture';
import { common } from './common';
import { exporting } from './exporting';
import { generator } from './generator';
import { levelMonitor } from './levelMonitor';
import { notices } from './notices';
import { plot } from './plot';
import { references } from './references';
import { resonances } from './resonances';
import { settings } from './settings';
import { spectrogram } from './spectrogram';
import { tools } from './tools';
import { tune } from './tune';

const FEATURES = {
  analyzer,
  calibration,
  capture,
  common,
  exporting,
  generator,
  levelMonitor,
  notices,
  plot,
  references,
  resonances,
  settings,
  spectrogram,
  tools,
  tune,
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
