import type { Range } from '../dsp/range';
import { getWidthOctaves, listReliablePoints, resampleLevels, type BandLevels } from './bandLevels';
import { computeMean, computeMedian, computeRmsAboutMean } from './statistics';

/** A band this far below the strongest one lies outside the driver's passband. */
const PASSBAND_DEPTH_DB = 20;

export interface Deviation {
  /** RMS about the mean, so that a difference in level alone gives 0. */
  rmsDb: number;
  meanDb: number;
}

/** `minuend` − `subtrahend` on the coarser of their grids. A band faded in either is faded. */
export function subtractLevels(minuend: BandLevels, subtrahend: BandLevels): BandLevels {
  const widthRatio = getWidthOctaves(subtrahend.bands[0]) / getWidthOctaves(minuend.bands[0]);
  const { bands } = Math.round(widthRatio) > 1 ? subtrahend : minuend;
  const first = resampleLevels(minuend, bands);
  const second = resampleLevels(subtrahend, bands);
  return {
    bands,
    levelsDb: first.levelsDb.map((levelDb, index) => levelDb - second.levelsDb[index]),
    fadedBands: first.fadedBands.map((isFaded, index) => isFaded || second.fadedBands[index]),
  };
}

/** Null when `rangeHz` holds fewer than two reliable bands. */
export function computeDeviation(difference: BandLevels, rangeHz: Range): Deviation | null {
  const valuesDb = listReliablePoints(difference, rangeHz).map(({ db }) => db);
  if (valuesDb.length < 2) return null;
  return { rmsDb: computeRmsAboutMean(valuesDb), meanDb: computeMean(valuesDb) };
}

/**
 * The RMS deviation of each of `differences`, over the bands that are reliable in all of them and on
 * the coarsest of their grids, so that the figures can be compared.
 */
export function computeSharedDeviationsDb(
  differences: readonly (BandLevels | null)[],
  rangeHz: Range,
): (number | null)[] {
  const present = differences.flatMap((levels) => levels ?? []);
  if (present.length === 0) return differences.map(() => null);
  const { bands, fadedBands } = present.reduce(subtractLevels);
  return differences.map((levels) => {
    const shared = levels && { ...resampleLevels(levels, bands), fadedBands };
    return (shared && computeDeviation(shared, rangeHz))?.rmsDb ?? null;
  });
}

/**
 * The median of `difference` over the bands of `rangeHz` that the driver reproduces, so that neither
 * its roll-off nor a room mode moves the result. Null without a reliable band.
 */
export function findAlignmentDb(
  difference: BandLevels,
  rangeHz: Range = { min: 0, max: Infinity },
): number | null {
  const valuesDb = listReliablePoints(difference, rangeHz).map(({ db }) => db);
  if (valuesDb.length === 0) return null;
  const thresholdDb = Math.max(...valuesDb) - PASSBAND_DEPTH_DB;
  return computeMedian(valuesDb.filter((valueDb) => valueDb >= thresholdDb));
}
