import * as v from 'valibot';

import { WINDOW_MINUTES } from '../measurement/levelMonitor/levelHistory';
import { LIMIT_RANGE_DB } from '../measurement/levelMonitor/limit';
import type { DocumentFormat } from './document';
import { LogIdSchema } from './levelLogFormat';

const MonitorSettingsSchema = v.object({
  windowMinutes: v.picklist(WINDOW_MINUTES),
  /** The highest allowed LAeq of the window, in dB SPL. */
  limitDb: v.nullable(
    v.pipe(v.number(), v.minValue(LIMIT_RANGE_DB.min), v.maxValue(LIMIT_RANGE_DB.max)),
  ),
  /** The log that continues after a restart. */
  activeLogId: v.nullable(LogIdSchema),
});

export type MonitorSettings = v.InferOutput<typeof MonitorSettingsSchema>;

export const DEFAULT_MONITOR_SETTINGS: MonitorSettings = {
  windowMinutes: 15,
  limitDb: null,
  activeLogId: null,
};
export const MONITOR_SETTINGS_KEY = 'level-monitor';
export const MONITOR_SETTINGS_FORMAT: DocumentFormat<MonitorSettings> = {
  version: 1,
  schema: MonitorSettingsSchema,
};
