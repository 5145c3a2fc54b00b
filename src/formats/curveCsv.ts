import { getFrequencyHz, type FrequencyGrid } from '../measurement/curve';
import type { Weighting } from '../measurement/settings';
import type { CsvTable } from './csv';

interface CurveData {
  grid: FrequencyGrid;
  levelsDb: readonly number[];
  weighting: Weighting;
  unit: string;
  /** ISO 8601. */
  timestamp: string;
}

/** One row per band or bin. The decimal separator is a dot in every language. */
export function createCurveTable(data: CurveData): CsvTable {
  const { grid, levelsDb, weighting, unit, timestamp } = data;
  return {
    columns: ['frequency_hz', 'level_db', 'weighting', 'unit', 'timestamp'],
    rowCount: levelsDb.length,
    getRow: (index) => [
      getFrequencyHz(grid, index).toFixed(2),
      levelsDb[index].toFixed(2),
      weighting,
      unit,
      timestamp,
    ],
  };
}
