import * as v from 'valibot';

import { WINDOW_NAMES } from '../dsp/windows';
import {
  AVERAGINGS,
  DEFAULT_ENGINE_SETTINGS,
  FFT_SIZES,
  MODES,
  SIXTH_GRIDS,
  WEIGHTINGS,
} from '../measurement/settings';
import { DEVICE_KINDS } from '../platform/audio';
import type { DocumentFormat } from './document';

export const SCALES = ['log', 'lin'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'de', 'en', 'fr', 'ko', 'pt'] as const;
export const THEME_NAMES = ['dark', 'light'] as const;
export const TILE_SIZES = ['m', 'l', 'xl'] as const;
export const COLOR_MAPS = ['inferno', 'grey'] as const;

export const DeviceIdentitySchema = v.object({ name: v.string(), kind: v.picklist(DEVICE_KINDS) });

/** Every entry has its own fallback, so that one invalid setting does not discard the others. */
const SettingsSchema = v.object({
  mode: v.fallback(v.picklist(MODES), DEFAULT_ENGINE_SETTINGS.mode),
  fftSize: v.fallback(v.picklist(FFT_SIZES), DEFAULT_ENGINE_SETTINGS.fftSize),
  window: v.fallback(v.picklist(WINDOW_NAMES), DEFAULT_ENGINE_SETTINGS.window),
  weighting: v.fallback(v.picklist(WEIGHTINGS), DEFAULT_ENGINE_SETTINGS.weighting),
  averaging: v.fallback(v.picklist(AVERAGINGS), DEFAULT_ENGINE_SETTINGS.averaging),
  peakHold: v.fallback(v.boolean(), DEFAULT_ENGINE_SETTINGS.peakHold),
  sixthGrid: v.fallback(v.picklist(SIXTH_GRIDS), DEFAULT_ENGINE_SETTINGS.sixthGrid),
  scale: v.fallback(v.picklist(SCALES), 'log'),
  language: v.fallback(v.picklist(LANGUAGE_PREFERENCES), 'system'),
  theme: v.fallback(v.picklist(THEME_NAMES), 'dark'),
  tileSize: v.fallback(v.picklist(TILE_SIZES), 'm'),
  colorMap: v.fallback(v.picklist(COLOR_MAPS), 'inferno'),
  activeCalibrationId: v.fallback(v.nullable(v.string()), null),
  preferredInput: v.fallback(v.nullable(DeviceIdentitySchema), null),
  isOnboarded: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {});
export const SETTINGS_KEY = 'settings';
export const SETTINGS_FORMAT: DocumentFormat<Settings> = { version: 1, schema: SettingsSchema };
