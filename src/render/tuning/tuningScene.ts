import { clampValue, type Range } from '../../dsp/range';
import { createCurveFromLevels, getFrequencyHz, listLevelsDb } from '../../measurement/curve';
import { THEMES } from '../../theme/theme';
import { SIXTHS, type BandLevels } from '../../tuning/bandLevels';
import type { LegendItem, PlotTrace, SpectrumScene } from '../scene';

const FULL_RANGE_HZ: Range = { min: SIXTHS[0].lowerHz, max: SIXTHS[SIXTHS.length - 1].upperHz };
const AXIS_STEP_DB = 5;
/** Covers the half width of the target's band. */
const MARGIN_DB = 4;
const SPAN_RANGE_DB: Range = { min: 30, max: 50 };
/** Coarse, so that the axis of a live difference rarely changes. */
const DIFFERENCE_STEP_DB = 12;

export const TUNING_COLORS = {
  before: THEMES.dark.traces[0],
  after: 'accent',
  predicted: THEMES.dark.traces[2],
  target: 'muted',
  /** Visible on top of the live bars too. */
  analyzerTarget: 'text',
};

interface TuningOptions {
  /** The evaluated range, outside which the plot is shaded. */
  rangeHz: Range | null;
  /** Centers the level axis on 0 dB, and fills the area between the trace and that line. */
  isDifference: boolean;
}

export interface TuningScene extends SpectrumScene, TuningOptions {}

export function createTuningTrace(
  item: LegendItem,
  { bands, levelsDb, fadedBands }: BandLevels,
): PlotTrace {
  return { ...item, curve: createCurveFromLevels({ kind: 'bands', bands }, levelsDb), fadedBands };
}

/** A smooth ±3 dB band through the centers of `bands`. */
export function createTargetTrace(label: string, { bands, levelsDb }: BandLevels): PlotTrace {
  const frequenciesHz = bands.map(({ centerHz }) => centerHz);
  const curve = createCurveFromLevels({ kind: 'points', frequenciesHz }, levelsDb);
  return { id: 'target', label, color: TUNING_COLORS.target, style: 'tolerance', curve };
}

/** The reliable levels inside `rangeHz`, or all levels if there is none. */
function listFittedLevelsDb(traces: readonly PlotTrace[], { min, max }: Range): number[] {
  const levelsDb = traces.flatMap(({ curve, fadedBands }) =>
    listLevelsDb(curve).filter((_, index) => {
      const frequencyHz = getFrequencyHz(curve.grid, index);
      return !fadedBands?.[index] && frequencyHz >= min && frequencyHz <= max;
    }),
  );
  return levelsDb.length > 0 ? levelsDb : traces.flatMap(({ curve }) => listLevelsDb(curve));
}

function fitLevelRange(levelsDb: readonly number[]): Range {
  if (levelsDb.length === 0) return { min: -SPAN_RANGE_DB.max, max: 0 };
  const roundUp = (valueDb: number): number => Math.ceil(valueDb / AXIS_STEP_DB) * AXIS_STEP_DB;
  const max = roundUp(Math.max(...levelsDb) + MARGIN_DB);
  const spanDb = roundUp(max - Math.min(...levelsDb) + MARGIN_DB);
  return { min: max - clampValue(spanDb, SPAN_RANGE_DB.min, SPAN_RANGE_DB.max), max };
}

function fitDifferenceRange(levelsDb: readonly number[]): Range {
  const largestDb = Math.max(DIFFERENCE_STEP_DB, ...levelsDb.map(Math.abs));
  const max = Math.ceil(largestDb / DIFFERENCE_STEP_DB) * DIFFERENCE_STEP_DB;
  return { min: -max, max };
}

/** The whole audio band, with a level axis that fits `traces`. */
export function createTuningScene(
  traces: readonly PlotTrace[],
  options: TuningOptions,
): TuningScene {
  const levelsDb = listFittedLevelsDb(traces, options.rangeHz ?? FULL_RANGE_HZ);
  const levelRange = options.isDifference ? fitDifferenceRange(levelsDb) : fitLevelRange(levelsDb);
  return {
    ...options,
    frequencyAxis: { ...FULL_RANGE_HZ, scale: 'log' },
    levelAxis: { ...levelRange, scale: 'lin' },
    bands: null,
    traces,
    cursorHz: null,
  };
}
