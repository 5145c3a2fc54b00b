import * as v from 'valibot';

import type { Range } from '../dsp/range';
import { TargetPointSchema } from '../formats/responseFile';
import { MEASUREMENT_WARNINGS, NOISE_SOURCES } from '../measurement/timedAverage';
import { DEFAULT_LIMITS, EQUALIZER_KINDS, FILTER_COUNT_RANGE } from '../tuning/advice/equalizer';
import { TUNING_RANGE_HZ } from '../tuning/bandLevels';
import { CROSSOVER_SLOPES, TARGET_SHAPES } from '../tuning/target';
import type { DocumentFormat } from './document';
import { BandMeasurementSchema } from './referenceFormat';

export const TUNING_STEPS = ['measure', 'target', 'compare', 'advice', 'report'] as const;
export type TuningStep = (typeof TUNING_STEPS)[number];
export const TUNING_SIDES = ['left', 'right', 'both'] as const;
export type TuningSide = (typeof TUNING_SIDES)[number];
export const TUNING_STAGES = ['before', 'after'] as const;
export type TuningStage = (typeof TUNING_STAGES)[number];
export const TARGET_KINDS = ['flat', 'room', 'car', 'file'] as const;
export const DURATIONS_SECONDS = [10, 20, 30] as const;
export const TUNING_MODES = ['oct3', 'oct6'] as const;

export const SHAPE_RANGES = {
  bassDb: { min: 0, max: 18 },
  bassHz: { min: 40, max: 300 },
  tiltDbPerOctave: { min: -3, max: 1 },
};
export const TARGET_OFFSET_RANGE_DB: Range = { min: -20, max: 20 };
export const LIMIT_RANGES = {
  maxBoostDb: { min: 0, max: 12 },
  maxCutDb: { min: 3, max: 24 },
  maxLevelDropDb: { min: 1, max: 12 },
  minQ: { min: 0.3, max: 2 },
  maxQ: { min: 2, max: 10 },
};
export const MAX_REPORT_LENGTHS = { shop: 80, customer: 80, notes: 600 };

function createRangeSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const FrequencySchema = createRangeSchema(TUNING_RANGE_HZ);
const FiniteSchema = v.pipe(v.number(), v.finite());

/** The job keeps its own copy of the levels, so that it outlives the reference. */
const RecordSchema = v.object({
  name: v.string(),
  /** Null until the measurement has been saved as a reference. */
  referenceId: v.nullable(v.string()),
  calibration: v.nullable(v.object({ name: v.string(), isMatched: v.boolean() })),
  warnings: v.array(v.picklist(MEASUREMENT_WARNINGS)),
  measurement: BandMeasurementSchema,
});

const AdviceSchema = v.object({
  kind: v.picklist(EQUALIZER_KINDS),
  filters: v.array(
    v.object({
      frequencyHz: FrequencySchema,
      gainDb: createRangeSchema({
        min: -LIMIT_RANGES.maxCutDb.max,
        max: LIMIT_RANGES.maxBoostDb.max,
      }),
      q: createRangeSchema({ min: LIMIT_RANGES.minQ.min, max: LIMIT_RANGES.maxQ.max }),
    }),
  ),
  channelGainDb: FiniteSchema,
  /** Identifies the measurement, target, range and equalizer that the advice was computed for. */
  inputKey: v.string(),
});

const ChannelSchema = v.object({
  before: v.nullable(RecordSchema),
  after: v.nullable(RecordSchema),
  advice: v.nullable(AdviceSchema),
});

const ShapeSchema = v.object({
  bassDb: createRangeSchema(SHAPE_RANGES.bassDb),
  bassHz: createRangeSchema(SHAPE_RANGES.bassHz),
  tiltDbPerOctave: createRangeSchema(SHAPE_RANGES.tiltDbPerOctave),
});

const CrossoverSchema = v.nullable(
  v.object({ frequencyHz: FrequencySchema, slopeDbPerOctave: v.picklist(CROSSOVER_SLOPES) }),
);

const FrequencyRangeSchema = v.pipe(
  v.object({ min: FrequencySchema, max: FrequencySchema }),
  v.check(({ min, max }) => min < max),
);

/** Null unless `input` is an ascending range inside the audio band. */
export function parseRangeHz(input: unknown): Range | null {
  return v.is(FrequencyRangeSchema, input) ? input : null;
}

const JobSchema = v.object({
  step: v.picklist(TUNING_STEPS),
  side: v.picklist(TUNING_SIDES),
  stage: v.picklist(TUNING_STAGES),
  setup: v.object({
    durationSeconds: v.nullable(v.picklist(DURATIONS_SECONDS)),
    noiseSource: v.picklist(NOISE_SOURCES),
    mode: v.picklist(TUNING_MODES),
  }),
  /** The generator's settings in the latest measurement. */
  noise: v.nullable(
    v.object({
      levelDbfs: FiniteSchema,
      isLowCutOn: v.boolean(),
      lowCutHz: FrequencySchema,
      isHighCutOn: v.boolean(),
      highCutHz: FrequencySchema,
    }),
  ),
  channels: v.object({ left: ChannelSchema, right: ChannelSchema, both: ChannelSchema }),
  /** The measurement that the target is aligned to. */
  anchor: v.nullable(RecordSchema),
  target: v.object({
    kind: v.picklist(TARGET_KINDS),
    room: ShapeSchema,
    car: ShapeSchema,
    file: v.nullable(v.object({ name: v.string(), points: v.array(TargetPointSchema) })),
    highPass: CrossoverSchema,
    lowPass: CrossoverSchema,
    offsetDb: createRangeSchema(TARGET_OFFSET_RANGE_DB),
    isShownOnAnalyzer: v.boolean(),
  }),
  rangeHz: FrequencyRangeSchema,
  equalizer: v.object({
    kind: v.picklist(EQUALIZER_KINDS),
    filterCount: v.pipe(createRangeSchema(FILTER_COUNT_RANGE), v.integer()),
    limits: v.object({
      maxBoostDb: createRangeSchema(LIMIT_RANGES.maxBoostDb),
      maxCutDb: createRangeSchema(LIMIT_RANGES.maxCutDb),
      maxLevelDropDb: createRangeSchema(LIMIT_RANGES.maxLevelDropDb),
      minQ: createRangeSchema(LIMIT_RANGES.minQ),
      maxQ: createRangeSchema(LIMIT_RANGES.maxQ),
    }),
  }),
  report: v.object({ shop: v.string(), customer: v.string(), notes: v.string() }),
});

export type TuningJob = v.InferOutput<typeof JobSchema>;
export type TuningChannel = v.InferOutput<typeof ChannelSchema>;
export type MeasurementRecord = v.InferOutput<typeof RecordSchema>;

export interface Slot {
  side: TuningSide;
  stage: TuningStage;
}

export interface FilledSlot extends Slot {
  record: MeasurementRecord;
}

export function listFilledSlots({ channels }: TuningJob): FilledSlot[] {
  return TUNING_SIDES.flatMap((side) =>
    TUNING_STAGES.flatMap((stage) => {
      const record = channels[side][stage];
      return record ? [{ side, stage, record }] : [];
    }),
  );
}

export const TUNING_JOB_KEY = 'tuning-job';
export const TUNING_JOB_FORMAT: DocumentFormat<TuningJob> = { version: 1, schema: JobSchema };

const EMPTY_CHANNEL: TuningChannel = { before: null, after: null, advice: null };

export const DEFAULT_TUNING_JOB: TuningJob = {
  step: 'measure',
  side: 'left',
  stage: 'before',
  setup: { durationSeconds: 20, noiseSource: 'phone', mode: 'oct6' },
  noise: null,
  channels: { left: EMPTY_CHANNEL, right: EMPTY_CHANNEL, both: EMPTY_CHANNEL },
  anchor: null,
  target: {
    kind: 'car',
    room: TARGET_SHAPES.room,
    car: TARGET_SHAPES.car,
    file: null,
    highPass: null,
    lowPass: null,
    offsetDb: 0,
    isShownOnAnalyzer: false,
  },
  rangeHz: { min: 40, max: 16000 },
  equalizer: { kind: 'parametric', filterCount: 10, limits: DEFAULT_LIMITS },
  report: { shop: '', customer: '', notes: '' },
};
