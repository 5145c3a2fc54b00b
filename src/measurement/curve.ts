import { convertDbToPower, convertPowerToDb } from '../dsp/decibels';
import { clampValue, type Range } from '../dsp/range';

export interface Band {
  /** Exact base-10 center, such as 19.95 for the band labelled 20. */
  centerHz: number;
  /** The label's value. */
  nominalHz: number;
  lowerHz: number;
  upperHz: number;
  /** True when the Nyquist frequency lies inside the band. */
  isPartial: boolean;
}

export type FrequencyGrid =
  /** Bins 0…fftSize/2. */
  | { kind: 'fft'; fftSize: number; sampleRateHz: number }
  | { kind: 'bands'; bands: readonly Band[] }
  /** Arbitrary ascending frequencies, as in an imported file. */
  | { kind: 'points'; frequenciesHz: readonly number[] };

/**
 * Levels over frequency: live data, hold, references, targets and differences alike.
 * Level i is 10·log10(powers[i]) + offsetDb. Powers are kept linear so that drawing takes one
 * logarithm per pixel column instead of one per bin, and a shift in level copies nothing.
 */
export interface Curve {
  grid: FrequencyGrid;
  powers: Float32Array;
  offsetDb: number;
}

export function createCurveFromLevels(grid: FrequencyGrid, levelsDb: readonly number[]): Curve {
  const valueCount = levelsDb.length;
  const powers = new Float32Array(valueCount);
  for (let index = 0; index < valueCount; index++)
    powers[index] = convertDbToPower(levelsDb[index]);
  return { grid, powers, offsetDb: 0 };
}

export function getFrequencyHz(grid: FrequencyGrid, index: number): number {
  switch (grid.kind) {
    case 'fft':
      return (index * grid.sampleRateHz) / grid.fftSize;
    case 'bands':
      return grid.bands[index].centerHz;
    case 'points':
      return grid.frequenciesHz[index];
  }
}

/** Index of the first value at or above `frequencyHz`, or the number of values if there is none. */
export function findCeilingIndex({ grid, powers }: Curve, frequencyHz: number): number {
  if (grid.kind === 'fft') {
    return clampValue(
      Math.ceil((frequencyHz * grid.fftSize) / grid.sampleRateHz),
      0,
      powers.length,
    );
  }
  let lowerIndex = 0;
  let upperIndex = powers.length;
  while (lowerIndex < upperIndex) {
    const middleIndex = (lowerIndex + upperIndex) >> 1;
    if (getFrequencyHz(grid, middleIndex) < frequencyHz) lowerIndex = middleIndex + 1;
    else upperIndex = middleIndex;
  }
  return lowerIndex;
}

/** Index of the band that contains `frequencyHz`, or of the nearest value. Null outside the curve. */
export function findIndexAt(curve: Curve, frequencyHz: number): number | null {
  const { grid } = curve;
  if (grid.kind === 'bands') {
    const index = grid.bands.findIndex(
      (band) => band.lowerHz <= frequencyHz && frequencyHz < band.upperHz,
    );
    return index < 0 ? null : index;
  }
  const upperIndex = findCeilingIndex(curve, frequencyHz);
  if (upperIndex === curve.powers.length) return null;
  const upperDistanceHz = getFrequencyHz(grid, upperIndex) - frequencyHz;
  if (upperIndex === 0) return upperDistanceHz === 0 ? 0 : null;
  return frequencyHz - getFrequencyHz(grid, upperIndex - 1) < upperDistanceHz
    ? upperIndex - 1
    : upperIndex;
}

/** Index of the highest value inside `rangeHz`, or null if the range contains none. */
export function findHighestIndex(curve: Curve, rangeHz: Range): number | null {
  const { powers } = curve;
  const endIndex = findCeilingIndex(curve, rangeHz.max);
  let highestIndex: number | null = null;
  let highestPower = -Infinity;
  for (let index = findCeilingIndex(curve, rangeHz.min); index < endIndex; index++) {
    if (powers[index] > highestPower) {
      highestPower = powers[index];
      highestIndex = index;
    }
  }
  return highestIndex;
}

export function getLevelDb(curve: Curve, index: number): number {
  return convertPowerToDb(curve.powers[index]) + curve.offsetDb;
}

export function listFrequenciesHz(curve: Curve): number[] {
  return Array.from(curve.powers, (_, index) => getFrequencyHz(curve.grid, index));
}

export function listLevelsDb(curve: Curve): number[] {
  return Array.from(curve.powers, (_, index) => getLevelDb(curve, index));
}

/** The engine's live curves: the latest frame, the displayed average, and the peak hold. */
export type LiveCurveKind = 'current' | 'averaged' | 'hold';
