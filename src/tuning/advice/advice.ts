import { clampValue, type Range } from '../../dsp/range';
import type { SlicedTask } from '../../dsp/slicedTask';
import { interpolateDb, type ResponsePoint } from '../../measurement/responsePoints';
import {
  addGains,
  getWidthOctaves,
  listReliablePoints,
  resampleLevels,
  sampleResponse,
  SIXTHS,
  type BandLevels,
} from '../bandLevels';
import { computeMean, roundToStep } from '../statistics';
import { enforceLimits } from './enforceLimits';
import { createFaders, type Equalizer, type EqualizerKind, type GraphicKind } from './equalizer';
import { createFitProblem, type FitProblem } from './filterFit';
import { fitFaders, searchFilters } from './filterSearch';
import { computeGainDb, type PeakingFilter } from './peakingFilter';

const MIN_BAND_COUNT = 3;
const GAIN_STEP_DB = 0.1;
const FADER_STEP_DB = 0.5;
const Q_STEP = 0.01;

export interface Advice {
  kind: EqualizerKind;
  /** Ascending in frequency. A graphic equalizer lists every fader, also those at 0 dB. */
  filters: PeakingFilter[];
  /** Brings the equalized mean level over the range to that of the target. */
  channelGainDb: number;
}

function isInSixths({ bands }: BandLevels): boolean {
  return Math.round(1 / getWidthOctaves(bands[0])) === 6;
}

/** Wider bands are interpolated to sixths, or a narrow filter could hide between two centers. */
function listFitPoints(error: BandLevels, rangeHz: Range): ResponsePoint[] {
  const points = listReliablePoints(error, rangeHz);
  if (isInSixths(error)) return points;
  const { levelsDb } = sampleResponse(SIXTHS, (hz) => interpolateDb(points, hz));
  return listReliablePoints({ ...resampleLevels(error, SIXTHS), levelsDb }, rangeHz);
}

/** The part of `rangeHz` between the outermost `points`. */
function getCenterRangeHz(points: readonly ResponsePoint[], rangeHz: Range): Range {
  // The margin includes the fader labelled 16k, whose band is centered on 15,849 Hz.
  const marginRatio = 1.02;
  return {
    min: Math.max(rangeHz.min, Math.floor(points[0].hz / marginRatio)),
    max: Math.min(rangeHz.max, Math.ceil(points[points.length - 1].hz * marginRatio)),
  };
}

function* adviseFilters(problem: FitProblem, filterCount: number): SlicedTask<PeakingFilter[]> {
  const { min, max } = problem.rangeHz;
  const fitted = yield* searchFilters(problem, filterCount);
  const rounded = fitted.map(({ frequencyHz, gainDb, q }) => ({
    frequencyHz: clampValue(roundToStep(frequencyHz, frequencyHz < 1000 ? 1 : 10), min, max),
    gainDb,
    q: roundToStep(q, Q_STEP),
  }));
  return (yield* enforceLimits(problem, rounded, GAIN_STEP_DB))
    .filter(({ gainDb }) => gainDb !== 0)
    .sort((first, second) => first.frequencyHz - second.frequencyHz);
}

function* adviseFaders(
  problem: FitProblem,
  kind: GraphicKind,
  error: BandLevels,
): SlicedTask<PeakingFilter[]> {
  const { min, max } = problem.rangeHz;
  const faders = createFaders(kind);
  const adjustable = faders.filter(({ frequencyHz }) => {
    const bandIndex = error.bands.findIndex(({ upperHz }) => frequencyHz < upperHz);
    return frequencyHz >= min && frequencyHz <= max && !error.fadedBands[bandIndex];
  });
  const fitted = yield* fitFaders(problem, adjustable);
  const adjusted = yield* enforceLimits(problem, fitted, FADER_STEP_DB);
  return faders.map((fader) => adjusted[adjustable.indexOf(fader)] ?? fader);
}

/** `levels` after the filters and the channel gain. A wider band gets the power mean of its sixths. */
export function predictLevels(
  levels: BandLevels,
  { filters, channelGainDb }: Omit<Advice, 'kind'>,
): BandLevels {
  const sixths = isInSixths(levels) ? levels.bands : SIXTHS;
  const unfiltered = resampleLevels(
    sampleResponse(sixths, () => 0),
    levels.bands,
  );
  const filtered = resampleLevels(
    sampleResponse(sixths, (hz) => computeGainDb(filters, hz)),
    levels.bands,
  );
  return addGains(
    levels,
    (_, index) => filtered.levelsDb[index] - unfiltered.levelsDb[index] + channelGainDb,
  );
}

export function canAdvise(error: BandLevels, rangeHz: Range): boolean {
  return listReliablePoints(error, rangeHz).length >= MIN_BAND_COUNT;
}

/** Minimizes the deviation of `error`, which is measurement minus target, over `rangeHz`. */
export function* computeAdvice(
  error: BandLevels,
  rangeHz: Range,
  { kind, filterCount, limits }: Equalizer,
): SlicedTask<Advice> {
  if (!canAdvise(error, rangeHz)) {
    throw new RangeError(
      `the measurement has fewer than ${MIN_BAND_COUNT} bands from ${rangeHz.min} to ${rangeHz.max} Hz`,
    );
  }
  const points = listFitPoints(error, rangeHz);
  const problem = createFitProblem(points, getCenterRangeHz(points, rangeHz), limits);
  const filters = yield* kind === 'parametric'
    ? adviseFilters(problem, filterCount)
    : adviseFaders(problem, kind, error);
  const remaining = listReliablePoints(
    predictLevels(error, { filters, channelGainDb: 0 }),
    rangeHz,
  );
  const channelGainDb = roundToStep(-computeMean(remaining.map(({ db }) => db)), GAIN_STEP_DB);
  return { kind, filters, channelGainDb };
}
