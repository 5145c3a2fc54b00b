import { clampValue } from '../../dsp/range';
import type { Locale } from '../../i18n/locale';
import type { LevelUnit } from '../../measurement/calibration';
import type { HistoryColumn, HistoryColumns } from '../../measurement/levelMonitor/historyColumns';
import type { Axis } from '../axis';

const AXIS_STEP_DB = 10;
const AXIS_MARGIN_DB = 2;
const AXIS_SPAN_DB = { min: 30, max: 60 };
const EMPTY_AXIS_LEVEL_DB: Record<LevelUnit, number> = { 'dB SPL': 100, 'dBFS rel.': -20 };

export interface HistoryScene extends HistoryColumns {
  limitDb: number | null;
  unit: LevelUnit;
}

/** Consecutive measured columns. */
export interface ColumnRun {
  startIndex: number;
  columns: HistoryColumn[];
}

export function splitAtGaps({ columns }: HistoryScene): ColumnRun[] {
  const runs: ColumnRun[] = [];
  columns.forEach((column, index) => {
    if (!column) return;
    if (!columns[index - 1]) runs.push({ startIndex: index, columns: [] });
    runs[runs.length - 1].columns.push(column);
  });
  return runs;
}

/** Always shows the limit and the highest level. It moves in steps, so that it seldom moves. */
export function fitLevelAxis({ columns, limitDb, unit }: HistoryScene): Axis {
  const levelsDb = columns.flatMap((column) =>
    column ? [column.laeqDb, column.rollingLaeqDb] : [],
  );
  if (limitDb !== null) levelsDb.push(limitDb);
  if (levelsDb.length === 0) levelsDb.push(EMPTY_AXIS_LEVEL_DB[unit]);
  const roundDown = (levelDb: number): number =>
    AXIS_STEP_DB * Math.floor((levelDb - AXIS_MARGIN_DB) / AXIS_STEP_DB);
  const max = AXIS_STEP_DB * Math.ceil((Math.max(...levelsDb) + AXIS_MARGIN_DB) / AXIS_STEP_DB);
  const spanDb = clampValue(
    max - roundDown(Math.min(...levelsDb)),
    AXIS_SPAN_DB.min,
    AXIS_SPAN_DB.max,
  );
  return { scale: 'lin', min: Math.min(max - spanDb, roundDown(limitDb ?? max)), max };
}

/** The chart in words, for screen readers. */
export function describeHistory(scene: HistoryScene, { t, formatNumber }: Locale): string {
  const runs = splitAtGaps(scene);
  if (runs.length === 0) return t('levelMonitor.chart.empty');
  const levelsDb = runs.flatMap((run) => run.columns.map((column) => column.rollingLaeqDb));
  const summary = t('levelMonitor.chart.summary', {
    minutes: scene.spanSeconds / 60,
    min: formatNumber(Math.min(...levelsDb), 1),
    max: formatNumber(Math.max(...levelsDb), 1),
    unit: scene.unit,
    gapCount: runs.length - 1,
  });
  if (scene.limitDb === null) return summary;
  return `${summary} ${t('levelMonitor.limit.value', { limit: formatNumber(scene.limitDb, 1) })}.`;
}
