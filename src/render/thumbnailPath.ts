import { line } from 'd3-shape';

import { getFrequencyHz, type FrequencyGrid } from '../measurement/curve';
import { getAxisFraction, getAxisValue, type Axis } from './axis';
import type { Rect } from './geometry';

const FREQUENCY_AXIS: Axis = { scale: 'log', min: 20, max: 20000 };
const FFT_COLUMN_COUNT = 40;
/** A flat curve stays flat instead of being stretched to the full height. */
const MIN_SPAN_DB = 24;
const MAX_SPAN_DB = 60;

/** A fraction of the width, and the level there. */
type LevelPoint = [fraction: number, levelDb: number];

/** The highest level of each column that contains a bin. */
function listColumnPoints(levelsDb: readonly number[], binWidthHz: number): LevelPoint[] {
  const points: LevelPoint[] = [];
  let bin = Math.ceil(FREQUENCY_AXIS.min / binWidthHz);
  for (let column = 1; column <= FFT_COLUMN_COUNT; column++) {
    const endHz = getAxisValue(FREQUENCY_AXIS, column / FFT_COLUMN_COUNT);
    const endBin = Math.min(levelsDb.length, Math.ceil(endHz / binWidthHz));
    if (bin >= endBin) continue;
    let highestDb = -Infinity;
    for (; bin < endBin; bin++) if (levelsDb[bin] > highestDb) highestDb = levelsDb[bin];
    points.push([(column - 0.5) / FFT_COLUMN_COUNT, highestDb]);
  }
  return points;
}

/** An SVG path of the shape of `levelsDb` from 20 Hz to 20 kHz, centered vertically in `area`. */
export function createThumbnailPath(
  grid: FrequencyGrid,
  levelsDb: readonly number[],
  area: Rect,
): string {
  const points =
    grid.kind === 'fft'
      ? listColumnPoints(levelsDb, getFrequencyHz(grid, 1))
      : levelsDb.map((levelDb, index): LevelPoint => [
          getAxisFraction(FREQUENCY_AXIS, getFrequencyHz(grid, index)),
          levelDb,
        ]);
  const pointLevelsDb = points.map(([, levelDb]) => levelDb);
  const topDb = Math.max(...pointLevelsDb);
  const bottomDb = Math.max(Math.min(...pointLevelsDb), topDb - MAX_SPAN_DB);
  const centerDb = (topDb + bottomDb) / 2;
  const spanDb = Math.max(MIN_SPAN_DB, topDb - bottomDb);
  const getY = (levelDb: number): number =>
    area.y + area.height * (0.5 - (Math.max(levelDb, bottomDb) - centerDb) / spanDb);
  const createPath = line<LevelPoint>()
    .x(([fraction]) => area.x + fraction * area.width)
    .y(([, levelDb]) => getY(levelDb))
    .digits(1);
  return createPath(points) ?? '';
}
