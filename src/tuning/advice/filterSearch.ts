import { clampValue } from '../../dsp/range';
import type { SlicedTask } from '../../dsp/slicedTask';
import { createTemplateTable, listCandidates } from './candidates';
import { refineFilters, type Fit, type FitProblem } from './filterFit';
import { parametrizeAllValues, parametrizeGains, type Parametrization } from './parametrization';
import type { PeakingFilter } from './peakingFilter';

const CANDIDATE_COUNT = 4;
const ITERATIONS_PER_SLICE = 4;
/** A soft penalty lets the search move along a limit. The final fits then tighten it. */
const SEARCH_PENALTY_WEIGHT = 6;
const FINAL_PENALTY_WEIGHTS = [6, 6, 6, 16, 16, 40, 40];
/** A filter that lowers the deviation by less than this is not worth entering. */
const MIN_IMPROVEMENT_DB = 0.02;
/** Fits whose deviations differ by less are taken to be the same minimum. */
const MIN_DISTINCT_DB = 0.005;
const MAX_BEAM_WIDTH = 4;
/** Divided by the squared filter count to give the beam width, which bounds the duration. */
const BEAM_BUDGET = 150;
const SEARCH_PROGRESS_SHARE = 0.8;

function* tightenPenalties(
  problem: FitProblem,
  initialFilters: PeakingFilter[],
  parametrization: Parametrization,
  initialProgress: number,
): SlicedTask<PeakingFilter[]> {
  let filters = initialFilters;
  for (const [index, penaltyWeight] of FINAL_PENALTY_WEIGHTS.entries()) {
    yield initialProgress + ((1 - initialProgress) * index) / FINAL_PENALTY_WEIGHTS.length;
    const options = { parametrization, penaltyWeight, iterationCount: ITERATIONS_PER_SLICE };
    filters = refineFilters(problem, filters, options).filters;
  }
  return filters;
}

function getImprovementDb({ errorsDb }: FitProblem, fit: Fit, baseline: Fit): number {
  return (Math.sqrt(baseline.cost) - Math.sqrt(fit.cost)) / Math.sqrt(errorsDb.length);
}

function selectBeam(problem: FitProblem, fits: Fit[], beamWidth: number): Fit[] {
  return fits
    .sort((first, second) => first.cost - second.cost)
    .filter(
      (fit, index) =>
        index === 0 || getImprovementDb(problem, fits[index - 1], fit) >= MIN_DISTINCT_DB,
    )
    .slice(0, beamWidth);
}

/**
 * Beam search: adds one filter at a time to each of the best sets so far, from several starting
 * points, and refits all filters. Ends early when a further filter does not help.
 */
export function* searchFilters(
  problem: FitProblem,
  maxFilterCount: number,
): SlicedTask<PeakingFilter[]> {
  const parametrization = parametrizeAllValues(problem.limits, problem.rangeHz);
  const options = {
    parametrization,
    penaltyWeight: SEARCH_PENALTY_WEIGHT,
    iterationCount: ITERATIONS_PER_SLICE,
  };
  const templateTable = createTemplateTable(problem);
  const beamWidth = clampValue(Math.floor(BEAM_BUDGET / maxFilterCount ** 2), 1, MAX_BEAM_WIDTH);

  let beam = [refineFilters(problem, [], options)];
  for (let filterCount = 0; filterCount < maxFilterCount; filterCount++) {
    const progress = SEARCH_PROGRESS_SHARE * (filterCount / maxFilterCount) ** 2;
    const trials: Fit[] = [];
    for (const { filters } of beam) {
      const candidates = listCandidates(problem, templateTable, filters);
      for (const candidate of candidates.slice(0, CANDIDATE_COUNT)) {
        yield progress;
        trials.push(refineFilters(problem, [...filters, candidate], options));
      }
    }
    const refined: Fit[] = [];
    for (const { filters } of selectBeam(problem, trials, beamWidth + 1)) {
      yield progress;
      refined.push(refineFilters(problem, filters, options));
    }
    const improved = refined.filter(
      (fit) => getImprovementDb(problem, fit, beam[0]) >= MIN_IMPROVEMENT_DB,
    );
    if (improved.length === 0) break;
    beam = selectBeam(problem, improved, beamWidth);
  }
  return yield* tightenPenalties(problem, beam[0].filters, parametrization, SEARCH_PROGRESS_SHARE);
}

/** Fits the gains of all `faders` together, because neighboring faders overlap. */
export function fitFaders(
  problem: FitProblem,
  faders: PeakingFilter[],
): SlicedTask<PeakingFilter[]> {
  return tightenPenalties(problem, faders, parametrizeGains(problem.limits), 0);
}
