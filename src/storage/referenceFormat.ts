import * as v from 'valibot';

import { WINDOW_NAMES } from '../dsp/windows';
import { createBands } from '../measurement/bands/bandGrid';
import { getLevelUnit, type LevelUnit } from '../measurement/calibration';
import type { FrequencyGrid } from '../measurement/curve';
import { SAMPLE_RATE_RANGE_HZ } from '../measurement/engine';
import { FFT_SIZES, MODES, SIXTH_GRIDS, WEIGHTINGS } from '../measurement/settings';
import type { DocumentFormat } from './document';
import { DeviceIdentitySchema } from './settingsFormat';

export const MAX_NAME_LENGTH = 40;
/** Beyond this magnitude, the power of a level does not fit a Float32. */
const MAX_ABSOLUTE_LEVEL_DB = 380;

/** One plain loop, because a schema per element is too slow for 16,385 levels on Hermes. */
function isLevelArray(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  for (let index = 0; index < value.length; index++) {
    const levelDb: unknown = value[index];
    if (typeof levelDb !== 'number') return false;
    if (!(levelDb >= -MAX_ABSOLUTE_LEVEL_DB && levelDb <= MAX_ABSOLUTE_LEVEL_DB)) return false;
  }
  return true;
}

const NameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.check((name) => [...name].length <= MAX_NAME_LENGTH),
);

const MeasurementSchema = v.object({
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  ),
  mode: v.picklist(MODES),
  weighting: v.picklist(WEIGHTINGS),
  fftSize: v.picklist(FFT_SIZES),
  window: v.picklist(WINDOW_NAMES),
  sixthGrid: v.picklist(SIXTH_GRIDS),
  sampleRateHz: v.pipe(
    v.number(),
    v.minValue(SAMPLE_RATE_RANGE_HZ.min),
    v.maxValue(SAMPLE_RATE_RANGE_HZ.max),
  ),
  /** Null for levels that were measured elsewhere, whose unit is unknown. */
  input: v.nullable(DeviceIdentitySchema),
  /** The dB SPL at 0 dBFS that `levelsDb` include. Null for relative levels. */
  sensitivityDb: v.nullable(v.pipe(v.number(), v.finite())),
  isSensitivityEstimated: v.boolean(),
  /** True when a calibration file's response was subtracted from `levelsDb`. */
  isResponseCorrected: v.boolean(),
  /** One level per frequency of `getMeasurementGrid`. */
  levelsDb: v.custom<readonly number[]>(isLevelArray),
  /** One element per band. True marks a band that was too close to the background noise. */
  fadedBands: v.optional(v.pipe(v.array(v.boolean()), v.readonly())),
});

/** Levels over frequency, and the conditions that they were measured in. */
export type Measurement = v.InferOutput<typeof MeasurementSchema>;

export function getMeasurementGrid(measurement: Measurement): FrequencyGrid {
  const { mode, fftSize, sixthGrid, sampleRateHz } = measurement;
  return mode === 'fft'
    ? { kind: 'fft', fftSize, sampleRateHz }
    : { kind: 'bands', bands: createBands(mode, sixthGrid, sampleRateHz) };
}

/** Plain "dB" when the unit is unknown. */
export function getMeasurementUnit({
  input,
  sensitivityDb,
}: Pick<Measurement, 'input' | 'sensitivityDb'>): LevelUnit | 'dB' {
  return input ? getLevelUnit(sensitivityDb) : 'dB';
}

function hasOneValuePerFrequency(measurement: Measurement): boolean {
  const { levelsDb, fadedBands, fftSize } = measurement;
  const grid = getMeasurementGrid(measurement);
  const valueCount = grid.kind === 'bands' ? grid.bands.length : fftSize / 2 + 1;
  return levelsDb.length === valueCount && (!fadedBands || fadedBands.length === valueCount);
}

export const BandMeasurementSchema = v.pipe(
  MeasurementSchema,
  v.check((measurement) => measurement.mode !== 'fft' && hasOneValuePerFrequency(measurement)),
);

const ReferenceSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.uuid()),
    name: NameSchema,
    color: v.pipe(v.string(), v.hexColor()),
    isVisible: v.boolean(),
    ...MeasurementSchema.entries,
  }),
  v.check((reference) => hasOneValuePerFrequency(reference)),
);

export type Reference = v.InferOutput<typeof ReferenceSchema>;

export const REFERENCE_KEY_PREFIX = 'reference-';
export const REFERENCE_FORMAT: DocumentFormat<Reference> = { version: 1, schema: ReferenceSchema };

export function isValidReferenceName(name: string): boolean {
  return v.is(NameSchema, name);
}
