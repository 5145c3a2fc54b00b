import type { Range } from '../../dsp/range';
import { createBands } from '../bands/bandGrid';
import { SPECTROGRAM_RANGE_HZ, type SpectrogramHistory } from './history';
import { findHighestBin, findStrongestBin, getPointLevelDb, type LevelScale } from './peaks';

const SAMPLED_ROW_COUNT = 8;
/** Bounds the search for the strongest row: it reads as many rows as this duration has. */
const SEARCHED_SECONDS = 6;
const NOISE_FLOOR_QUANTILE = 0.02;

/** Evenly spaced rows and the strongest one, since a short sound may fall between the former. */
function listSampledRows(history: SpectrogramHistory, timeRange: Range): number[] {
  const { firstRow, endRow } = history.findRowsIn(timeRange);
  const seconds = (timeRange.max - timeRange.min) / history.sampleRateHz;
  const searchStep = Math.ceil(seconds / SEARCHED_SECONDS);
  const strongest = findStrongestBin(history, timeRange, SPECTROGRAM_RANGE_HZ, searchStep);
  const rows = strongest ? [strongest.row] : [];
  const rowStep = Math.ceil((endRow - firstRow) / SAMPLED_ROW_COUNT);
  for (let row = endRow - 1; row >= firstRow; row -= rowStep) rows.push(row);
  return rows;
}

/**
 * The noise floor and the highest level in `timeRange`, estimated from the highest bin of each
 * third-octave band in a sample of the rows. Null when those rows are silent.
 */
export function estimateLevelRange(
  history: SpectrogramHistory,
  timeRange: Range,
  scale: LevelScale,
): Range | null {
  const bands = createBands('oct3', 'centered', history.sampleRateHz);
  const levelsDb: number[] = [];
  for (const row of listSampledRows(history, timeRange)) {
    const { binWidthHz } = history.getFormat(row);
    for (const { lowerHz, upperHz } of bands) {
      const maximum = findHighestBin(history, row, { min: lowerHz, max: upperHz });
      // The gain of A- and C-weighting is zero at bin 0.
      if (!maximum || maximum.bin === 0) continue;
      const frequencyHz = maximum.bin * binWidthHz;
      const levelDb = getPointLevelDb({ frequencyHz, power: maximum.power }, scale);
      if (levelDb !== null) levelsDb.push(levelDb);
    }
  }
  if (levelsDb.length === 0) return null;
  levelsDb.sort((first, second) => first - second);
  return {
    min: levelsDb[Math.floor(NOISE_FLOOR_QUANTILE * levelsDb.length)],
    max: levelsDb[levelsDb.length - 1],
  };
}
