import type { SlicedTask } from '../../dsp/slicedTask';
import { computeMean, roundToStep } from '../statistics';
import { createWarpedGrid, findBoostPeaks } from './boostPeaks';
import type { FitProblem } from './filterFit';
import { computeGainsDb, type PeakingFilter } from './peakingFilter';

const DENSE_POINTS_PER_OCTAVE = 192;
/** Lets a single filter stand exactly at the limit, despite the error of the peak's estimate. */
const BOOST_TOLERANCE_DB = 1e-4;

/** The mean gain of each filter alone over `warpedFrequencies`. */
function listMeanGainsDb(filters: PeakingFilter[], warpedFrequencies: Float64Array): number[] {
  return filters.map((filter) => computeMean(computeGainsDb([filter], warpedFrequencies)));
}

/** The index of the filter that contributes most to an exceeded limit, or null if none is exceeded. */
function findViolatingIndex(
  { warpedFrequencies, limits }: FitProblem,
  filters: PeakingFilter[],
  denseGrid: Float64Array,
): number | null {
  const peaks = findBoostPeaks(filters, denseGrid, limits.maxBoostDb + BOOST_TOLERANCE_DB);
  if (peaks.length > 0) {
    const boostsDb = listMeanGainsDb(filters, Float64Array.of(peaks[0]));
    return boostsDb.indexOf(Math.max(...boostsDb));
  }
  if (computeMean(computeGainsDb(filters, warpedFrequencies)) < -limits.maxLevelDropDb) {
    const meanGainsDb = listMeanGainsDb(filters, warpedFrequencies);
    return meanGainsDb.indexOf(Math.min(...meanGainsDb));
  }
  return null;
}

/**
 * Rounds the gains to `gainStepDb`, then reduces them step by step until the total boost and the
 * level drop are within their limits. Every step moves a gain toward 0 dB, so the loop terminates.
 */
export function* enforceLimits(
  problem: FitProblem,
  fittedFilters: readonly PeakingFilter[],
  gainStepDb: number,
): SlicedTask<PeakingFilter[]> {
  const denseGrid = createWarpedGrid(problem.rangeHz, DENSE_POINTS_PER_OCTAVE);
  const filters = fittedFilters.map((filter) => ({
    ...filter,
    gainDb: roundToStep(filter.gainDb, gainStepDb),
  }));
  for (;;) {
    yield 1;
    const index = findViolatingIndex(problem, filters, denseGrid);
    if (index === null) return filters;
    const { gainDb } = filters[index];
    filters[index].gainDb = roundToStep(gainDb - Math.sign(gainDb) * gainStepDb, gainStepDb);
  }
}
