import { convertPowerToDb } from '../dsp/decibels';
import type { Range } from '../dsp/range';
import type { Band } from '../measurement/curve';
import { interpolateDb, type ResponsePoint } from '../measurement/responsePoints';
import {
  getWidthOctaves,
  sampleResponse,
  SIXTHS,
  TUNING_RANGE_HZ,
  type BandLevels,
} from './bandLevels';
import { findAlignmentDb, subtractLevels } from './comparison';

const TILT_START_HZ = 1000;
/** Keeps the stop band of a steep crossover above the floor of `convertPowerToDb`. */
const MAX_ATTENUATION_DB = 80;

export const CROSSOVER_SLOPES = [12, 24, 36, 48] as const;

export interface TargetShape {
  bassDb: number;
  /** The shelf reaches half of `bassDb` here. */
  bassHz: number;
  /** Applies above 1 kHz. */
  tiltDbPerOctave: number;
}

export const TARGET_SHAPES = {
  flat: { bassDb: 0, bassHz: 100, tiltDbPerOctave: 0 },
  room: { bassDb: 4, bassHz: 120, tiltDbPerOctave: -0.8 },
  car: { bassDb: 9, bassHz: 100, tiltDbPerOctave: -1 },
} satisfies Record<string, TargetShape>;

export interface Crossover {
  frequencyHz: number;
  slopeDbPerOctave: (typeof CROSSOVER_SLOPES)[number];
}

export interface Target {
  response: TargetShape | { points: readonly ResponsePoint[] };
  highPass: Crossover | null;
  lowPass: Crossover | null;
}

/** The permitted frequencies of each crossover, given the other one. */
export function getCrossoverRangesHz({
  highPass,
  lowPass,
}: Omit<Target, 'response'>): Record<'highPass' | 'lowPass', Range> {
  const { min, max } = TUNING_RANGE_HZ;
  return {
    highPass: { min, max: lowPass?.frequencyHz ?? max },
    lowPass: { min: highPass?.frequencyHz ?? min, max },
  };
}

function getResponseDb({ response }: Target, frequencyHz: number): number {
  if ('points' in response) return interpolateDb(response.points, frequencyHz);
  const shelfDb = response.bassDb / (1 + (frequencyHz / response.bassHz) ** 4);
  return shelfDb + response.tiltDbPerOctave * Math.max(0, Math.log2(frequencyHz / TILT_START_HZ));
}

/** Linkwitz-Riley of order n: |H| = 1/(1 + ratioⁿ), where `ratio` exceeds 1 in the stop band. */
function getAttenuationDb({ slopeDbPerOctave }: Crossover, ratio: number): number {
  return Math.min(MAX_ATTENUATION_DB, 20 * Math.log10(1 + ratio ** (slopeDbPerOctave / 6)));
}

export function getTargetDb(target: Target, frequencyHz: number): number {
  const { highPass, lowPass } = target;
  const highPassDb = highPass ? getAttenuationDb(highPass, highPass.frequencyHz / frequencyHz) : 0;
  const lowPassDb = lowPass ? getAttenuationDb(lowPass, frequencyHz / lowPass.frequencyHz) : 0;
  return getResponseDb(target, frequencyHz) - highPassDb - lowPassDb;
}

/** `sixthLevelDb` is the level of a sixth where the target is 0 dB. A third reads 3 dB more. */
export function createTargetLevels(
  target: Target,
  bands: readonly Band[],
  sixthLevelDb: number,
): BandLevels {
  const widthDb = convertPowerToDb(getWidthOctaves(bands[0]) / getWidthOctaves(SIXTHS[0]));
  return sampleResponse(bands, (hz) => getTargetDb(target, hz) + sixthLevelDb + widthDb);
}

/** The `sixthLevelDb` at which `target` matches `measured` between its crossovers. */
export function alignTarget(target: Target, measured: BandLevels): number {
  const difference = subtractLevels(measured, createTargetLevels(target, measured.bands, 0));
  const passbandHz = {
    min: target.highPass?.frequencyHz ?? 0,
    max: target.lowPass?.frequencyHz ?? Infinity,
  };
  return findAlignmentDb(difference, passbandHz) ?? findAlignmentDb(measured) ?? 0;
}
