import type { Range } from '../../dsp/range';
import { createBands } from '../bands/bandGrid';
import type { SpectrogramHistory } from './history';
import { findHighestBin, getPointLevelDb, type LevelScale } from './peaks';

const SAMPLED_ROW_COUNT = 16;
const NOISE_FLOOR_QUANTILE = 0.1;

/**
 * The noise floor and the highest level in `timeRange`, estimated from the highest bin of each
 * third-octave band in evenly spaced rows. Null when those rows are silent.
 */
export function estimateLevelRange(
  history: SpectrogramHistory,
  timeRange: Range,
  scale: LevelScale,
): Range | null {
  const { firstRow, endRow } = history.findRowsIn(timeRange);
  const rowStep = Math.ceil((endRow - firstRow) / SAMPLED_ROW_COUNT);
  const bands = createBands('oct3', 'centered', history.sampleRateHz);
  const levelsDb: number[] = [];
  for (let row = endRow - 1; row >= firstRow; row -= rowStep) {
    const { binWidthHz } = history.getFormat(row);
    for (const { lowerHz, upperHz } of bands) {
      const maximum = findHighestBin(history, row, { min: lowerHz, max: upperHz });
      // A- and C-weighting have no gain at bin 0.
      if (!maximum || maximum.bin === 0) continue;
      const levelDb = getPointLevelDb(
        { frequencyHz: maximum.bin * binWidthHz, power: maximum.power },
        scale,
      );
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
