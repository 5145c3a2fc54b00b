import { solveLeastSquares } from '../../dsp/leastSquares';
import type { Range } from '../../dsp/range';
import type { ResponsePoint } from '../../measurement/responsePoints';
import { computeMean, subtractMean } from '../statistics';
import { createWarpedGrid, findBoostPeaks } from './boostPeaks';
import type { EqualizerLimits } from './equalizer';
import type { Parametrization } from './parametrization';
import {
  computeDerivatives,
  computeGainsDb,
  warpFrequency,
  type PeakingFilter,
} from './peakingFilter';

/** Coarse, for speed. `enforceLimits` checks the result on a dense grid. */
const BOOST_POINTS_PER_OCTAVE = 14;

export interface FitProblem {
  warpedFrequencies: Float64Array;
  /** Measurement minus target at each frequency. */
  errorsDb: Float64Array;
  /** The permitted center frequencies. */
  rangeHz: Range;
  limits: EqualizerLimits;
  boostGrid: Float64Array;
}

export interface Fit {
  filters: PeakingFilter[];
  /** Sum of the squared residuals. */
  cost: number;
}

export interface FitOptions {
  parametrization: Parametrization;
  /** The residual of 1 dB beyond a limit, relative to that of a 1 dB error in one band. */
  penaltyWeight: number;
  iterationCount: number;
}

interface Evaluation {
  filters: PeakingFilter[];
  boostPeaks: number[];
  /** The error about its mean per frequency, one boost penalty per filter, the level penalty. */
  residuals: Float64Array;
}

export function createFitProblem(
  errors: readonly ResponsePoint[],
  rangeHz: Range,
  limits: EqualizerLimits,
): FitProblem {
  return {
    warpedFrequencies: Float64Array.from(errors, ({ hz }) => warpFrequency(hz)),
    errorsDb: Float64Array.from(errors, ({ db }) => db),
    rangeHz,
    limits,
    boostGrid: createWarpedGrid(rangeHz, BOOST_POINTS_PER_OCTAVE),
  };
}

function evaluateFilters(
  { warpedFrequencies, errorsDb, limits, boostGrid }: FitProblem,
  filters: PeakingFilter[],
  penaltyWeight: number,
): Evaluation {
  const pointCount = errorsDb.length;
  const residuals = new Float64Array(pointCount + filters.length + 1);
  const gainsDb = computeGainsDb(filters, warpedFrequencies);
  for (let index = 0; index < pointCount; index++) {
    residuals[index] = errorsDb[index] + gainsDb[index];
  }
  subtractMean(residuals, pointCount);

  const boostPeaks = findBoostPeaks(filters, boostGrid, limits.maxBoostDb).slice(0, filters.length);
  const boostsDb = computeGainsDb(filters, new Float64Array(boostPeaks));
  for (let index = 0; index < boostsDb.length; index++) {
    residuals[pointCount + index] = penaltyWeight * (boostsDb[index] - limits.maxBoostDb);
  }
  const levelMarginDb = computeMean(gainsDb) + limits.maxLevelDropDb;
  residuals[residuals.length - 1] = penaltyWeight * Math.min(0, levelMarginDb);
  return { filters, boostPeaks, residuals };
}

function computeJacobian(
  { warpedFrequencies }: FitProblem,
  { filters, boostPeaks, residuals }: Evaluation,
  { parametrization, penaltyWeight }: FitOptions,
): Float64Array[] {
  const pointCount = warpedFrequencies.length;
  const levelIndex = residuals.length - 1;
  const frequencies = new Float64Array(pointCount + boostPeaks.length);
  frequencies.set(warpedFrequencies);
  frequencies.set(boostPeaks, pointCount);
  const columns = filters.flatMap((filter) =>
    parametrization.selectDerivatives(computeDerivatives(filter, frequencies, residuals.length)),
  );
  for (const column of columns) {
    const mean = subtractMean(column, pointCount);
    for (let index = pointCount; index < levelIndex; index++) column[index] *= penaltyWeight;
    if (residuals[levelIndex] < 0) column[levelIndex] = penaltyWeight * mean;
  }
  return columns;
}

/** Moves `filters` toward the nearest minimum of the deviation. The total limits are penalties. */
export function refineFilters(
  problem: FitProblem,
  filters: readonly PeakingFilter[],
  options: FitOptions,
): Fit {
  const { parametrization, penaltyWeight, iterationCount } = options;
  // The solver requests the Jacobian at parameters whose residuals it has already computed.
  const evaluations = new Map<Float64Array, Evaluation>();
  function getEvaluation(parameters: Float64Array): Evaluation {
    const evaluation =
      evaluations.get(parameters) ??
      evaluateFilters(problem, parametrization.decodeFilters(parameters, filters), penaltyWeight);
    evaluations.set(parameters, evaluation);
    return evaluation;
  }
  const { parameters, cost } = solveLeastSquares({
    initialParameters: filters.flatMap(parametrization.encodeFilter),
    bounds: filters.flatMap(() => parametrization.bounds),
    computeResiduals: (trial) => getEvaluation(trial).residuals,
    computeJacobian: (trial) => computeJacobian(problem, getEvaluation(trial), options),
    maxIterationCount: iterationCount,
  });
  return { filters: getEvaluation(parameters).filters, cost };
}
