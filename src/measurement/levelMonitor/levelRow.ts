import { convertPowerToDb } from '../../dsp/decibels';
import type { DeviceIdentity } from '../../platform/audio';
import { SILENCE_POWER } from '../readings';

const SILENCE_DBFS = convertPowerToDb(SILENCE_POWER);

/**
 * The measured part of one second. `second` counts from the log's start and never decreases;
 * `timeMs` is the system clock at its beginning. A tuple, because a log stores 3,600 per hour.
 */
export type LevelRow = [
  second: number,
  timeMs: number,
  measuredMs: number,
  laeqDbfs: number,
  lceqDbfs: number,
  lafMaxDbfs: number,
  lcPeakDbfs: number,
  isClipped: boolean,
];

/** Rows are combined into one figure only if their conditions are equal. */
export interface LevelConditions {
  input: DeviceIdentity | null;
  /** dB SPL at 0 dBFS. Null for relative levels. */
  sensitivityDb: number | null;
  isEstimated: boolean;
}

export interface LevelSeries {
  conditions: LevelConditions;
  rows: LevelRow[];
}

export function getConditionsKey({ input, sensitivityDb, isEstimated }: LevelConditions): string {
  return JSON.stringify([input?.name, input?.kind, sensitivityDb, isEstimated]);
}

/** The level in the unit that `sensitivityDb` implies. Null for digital silence. */
export function applySensitivity(levelDbfs: number, sensitivityDb: number | null): number | null {
  return levelDbfs <= SILENCE_DBFS ? null : levelDbfs + (sensitivityDb ?? 0);
}
