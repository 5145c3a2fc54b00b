import * as v from 'valibot';

import type { LevelSeries } from '../measurement/levelMonitor/levelRow';
import type { DocumentFormat } from './document';
import { DeviceIdentitySchema } from './settingsFormat';

/** The largest value that a Date accepts. */
const MAX_TIME_MS = 8.64e15;
const CHUNK_KEY_PATTERN = /^level-log-(\d+-[a-z0-9-]+)-(\d+)$/;

/** A log has no header document: each chunk is complete, and the keys tell which logs exist. */
export interface LogChunk extends LevelSeries {
  /** The measured duration of the log, up to and including this chunk. */
  totalMeasuredMs: number;
}

const RowSchema = v.strictTuple([
  v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  v.pipe(v.number(), v.minValue(-MAX_TIME_MS), v.maxValue(MAX_TIME_MS)),
  v.pipe(v.number(), v.minValue(1), v.maxValue(1000)),
  v.number(),
  v.number(),
  v.number(),
  v.number(),
  v.boolean(),
]);

export const LOG_CHUNK_FORMAT: DocumentFormat<LogChunk> = {
  version: 1,
  schema: v.object({
    conditions: v.object({
      input: v.nullable(DeviceIdentitySchema),
      sensitivityDb: v.nullable(v.number()),
      isEstimated: v.boolean(),
    }),
    totalMeasuredMs: v.pipe(v.number(), v.minValue(0)),
    rows: v.pipe(v.array(RowSchema), v.nonEmpty()),
  }),
};

export const LogIdSchema = v.pipe(v.string(), v.regex(/^\d+-[a-z0-9-]+$/));

export function createLogId(startTimeMs: number, uuid: string): string {
  return `${startTimeMs}-${uuid}`;
}

export function getLogStartTimeMs(logId: string): number {
  return Number(logId.split('-')[0]);
}

export function getChunkKey(logId: string, chunkNumber: number): string {
  return `level-log-${logId}-${chunkNumber}`;
}

/** The ascending chunk numbers of each log in `keys`, by its id. Other keys are ignored. */
export function groupChunkKeys(keys: Iterable<string>): Map<string, number[]> {
  const numbersByLogId = new Map<string, number[]>();
  for (const key of keys) {
    const match = CHUNK_KEY_PATTERN.exec(key);
    if (!match) continue;
    const chunkNumbers = numbersByLogId.get(match[1]) ?? [];
    chunkNumbers.push(Number(match[2]));
    numbersByLogId.set(match[1], chunkNumbers);
  }
  for (const chunkNumbers of numbersByLogId.values()) {
    chunkNumbers.sort((first, second) => first - second);
  }
  return numbersByLogId;
}
