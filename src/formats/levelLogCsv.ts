import { getLevelUnit } from '../measurement/calibration';
import {
  applySensitivity,
  type LevelConditions,
  type LevelRow,
  type LevelSeries,
} from '../measurement/levelMonitor/levelRow';
import type { CsvTable } from './csv';

const COLUMNS = [
  'timestamp',
  'elapsed_s',
  'measured_s',
  'laeq_db',
  'lceq_db',
  'lafmax_db',
  'lcpeak_db',
  'unit',
  'estimated',
  'clipped',
  'input',
];

function formatRow(row: LevelRow, conditions: LevelConditions): string[] {
  const [second, timeMs, measuredMs, laeqDbfs, lceqDbfs, lafMaxDbfs, lcPeakDbfs, isClipped] = row;
  const { input, sensitivityDb, isEstimated } = conditions;
  const formatLevel = (levelDbfs: number): string =>
    applySensitivity(levelDbfs, sensitivityDb)?.toFixed(2) ?? '';
  return [
    new Date(timeMs).toISOString(),
    String(second),
    (measuredMs / 1000).toFixed(3),
    formatLevel(laeqDbfs),
    formatLevel(lceqDbfs),
    formatLevel(lafMaxDbfs),
    formatLevel(lcPeakDbfs),
    getLevelUnit(sensitivityDb),
    isEstimated ? '1' : '0',
    isClipped ? '1' : '0',
    input?.name ?? '',
  ];
}

/** One row per measured second. A second in which nothing was measured has no row. */
export function createLevelLogTable(seriesList: readonly LevelSeries[]): CsvTable {
  const rows: LevelRow[] = [];
  const conditionsByRow: LevelConditions[] = [];
  for (const series of seriesList) {
    rows.push(...series.rows);
    conditionsByRow.push(...series.rows.map(() => series.conditions));
  }
  return {
    columns: COLUMNS,
    rowCount: rows.length,
    getRow: (index) => formatRow(rows[index], conditionsByRow[index]),
  };
}
