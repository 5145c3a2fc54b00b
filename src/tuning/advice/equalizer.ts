import type { Range } from '../../dsp/range';
import { createBands } from '../../measurement/bands/bandGrid';
import { DEFAULT_SAMPLE_RATE_HZ } from '../../measurement/settings';
import type { PeakingFilter } from './peakingFilter';

export const EQUALIZER_KINDS = ['parametric', 'graphic10', 'graphic31'] as const;
export type EqualizerKind = (typeof EQUALIZER_KINDS)[number];
export type GraphicKind = Exclude<EqualizerKind, 'parametric'>;

export const FILTER_COUNT_RANGE: Range = { min: 1, max: 15 };

export interface EqualizerLimits {
  /** Applies to each filter and to all of them together. */
  maxBoostDb: number;
  /** Applies to each filter. */
  maxCutDb: number;
  /** Applies to the mean gain over the range. */
  maxLevelDropDb: number;
  minQ: number;
  maxQ: number;
}

export const DEFAULT_LIMITS: EqualizerLimits = {
  maxBoostDb: 3,
  maxCutDb: 12,
  maxLevelDropDb: 3,
  minQ: 0.5,
  maxQ: 6,
};

export interface Equalizer {
  kind: EqualizerKind;
  /** The most filters that a parametric equalizer offers. */
  filterCount: number;
  limits: EqualizerLimits;
}

/** Q = √(2ᴺ)/(2ᴺ − 1) for a bandwidth of N octaves. */
const GRAPHIC_LAYOUTS = {
  graphic10: { mode: 'oct1', q: 1.41 },
  graphic31: { mode: 'oct3', q: 4.32 },
} as const;

/** The faders of a graphic equalizer, all at 0 dB. */
export function createFaders(kind: GraphicKind): PeakingFilter[] {
  const { mode, q } = GRAPHIC_LAYOUTS[kind];
  const bands = createBands(mode, 'centered', DEFAULT_SAMPLE_RATE_HZ);
  return bands.map(({ nominalHz }) => ({ frequencyHz: nominalHz, gainDb: 0, q }));
}
