import { convertDbToAmplitude } from '../../dsp/decibels';
import type { Range } from '../../dsp/range';
import type { SweepLaw } from '../../dsp/signals/sweep';
import type { StereoGains } from '../../platform/audio';

export const WAVEFORMS = ['pink', 'white', 'sine', 'sweep'] as const;
type Waveform = (typeof WAVEFORMS)[number];

/** `inverted` plays both sides, the right one with inverted polarity. */
export const SIDES = ['left', 'right', 'both', 'inverted'] as const;
type Side = (typeof SIDES)[number];

export const NUMBER_SETTINGS = [
  'frequencyHz',
  'sweepSeconds',
  'levelDbfs',
  'lowCutHz',
  'highCutHz',
] as const;
export type NumberSetting = (typeof NUMBER_SETTINGS)[number];

export interface GeneratorSettings extends Record<NumberSetting, number> {
  waveform: Waveform;
  sweepLaw: SweepLaw;
  side: Side;
  isLowCutOn: boolean;
  isHighCutOn: boolean;
}

export const DEFAULT_GENERATOR_SETTINGS: GeneratorSettings = {
  waveform: 'pink',
  frequencyHz: 1000,
  sweepSeconds: 10,
  sweepLaw: 'log',
  levelDbfs: -20,
  side: 'both',
  isLowCutOn: false,
  lowCutHz: 2500,
  isHighCutOn: false,
  highCutHz: 5000,
};

export const AUDIO_BAND_HZ: Range = { min: 20, max: 20000 };
/** Noise peaks up to 3 dB above a sine of the same RMS. */
const MAX_NOISE_LEVEL_DBFS = -3;
/** The cuts stay one octave apart. Narrower noise does not reach a crest factor of 6 dB quickly. */
const MIN_CUT_RATIO = 2;

const SIDE_SIGNS: Record<Side, StereoGains> = {
  left: { left: 1, right: 0 },
  right: { left: 0, right: 1 },
  both: { left: 1, right: 1 },
  inverted: { left: 1, right: -1 },
};

export function isNoise(waveform: Waveform): boolean {
  return waveform === 'pink' || waveform === 'white';
}

export function getStereoGains({ side, levelDbfs }: GeneratorSettings): StereoGains {
  const amplitude = convertDbToAmplitude(levelDbfs);
  return { left: SIDE_SIGNS[side].left * amplitude, right: SIDE_SIGNS[side].right * amplitude };
}

/** The valid range of each number, given the other settings. */
export function getSettingRanges(settings: GeneratorSettings): Record<NumberSetting, Range> {
  const lowerEdgeHz = settings.isLowCutOn ? settings.lowCutHz : AUDIO_BAND_HZ.min;
  const upperEdgeHz = settings.isHighCutOn ? settings.highCutHz : AUDIO_BAND_HZ.max;
  return {
    frequencyHz: AUDIO_BAND_HZ,
    sweepSeconds: { min: 1, max: 60 },
    levelDbfs: { min: -60, max: isNoise(settings.waveform) ? MAX_NOISE_LEVEL_DBFS : 0 },
    lowCutHz: { min: AUDIO_BAND_HZ.min, max: upperEdgeHz / MIN_CUT_RATIO },
    highCutHz: { min: lowerEdgeHz * MIN_CUT_RATIO, max: AUDIO_BAND_HZ.max },
  };
}

/**
 * Null when a number in `changes` is out of range. Other numbers follow their new range: the level
 * drops to the limit of noise, and a cut that is switched on moves clear of the other one.
 */
export function mergeSettings(
  settings: GeneratorSettings,
  changes: Partial<GeneratorSettings>,
): GeneratorSettings | null {
  const merged = { ...settings, ...changes };
  const ranges = getSettingRanges(merged);
  const isValid = NUMBER_SETTINGS.filter((name) => name in changes).every(
    (name) => merged[name] >= ranges[name].min && merged[name] <= ranges[name].max,
  );
  if (!isValid) return null;
  merged.levelDbfs = Math.min(merged.levelDbfs, ranges.levelDbfs.max);
  if (changes.isHighCutOn) merged.highCutHz = Math.max(merged.highCutHz, ranges.highCutHz.min);
  else if (changes.isLowCutOn) merged.lowCutHz = Math.min(merged.lowCutHz, ranges.lowCutHz.max);
  return merged;
}
