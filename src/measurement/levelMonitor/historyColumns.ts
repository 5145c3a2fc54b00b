import type { LevelHistory } from './levelHistory';

const COLUMN_COUNT = 120;
/** The chart spans 2, 10, 30, 60 or 120 minutes. */
const COLUMN_DURATIONS_SECONDS = [1, 5, 15, 30, 60];

export interface HistoryColumn {
  /** The LAeq of the column's own seconds. */
  laeqDb: number;
  /** The LAeq of the window that ends with the column. */
  rollingLaeqDb: number;
}

export interface HistoryColumns {
  spanSeconds: number;
  /** Oldest first. Null where nothing was measured. */
  columns: (HistoryColumn | null)[];
}

export const EMPTY_HISTORY_COLUMNS: HistoryColumns = { spanSeconds: COLUMN_COUNT, columns: [] };

/** Reduces `history` to the columns of the shortest span that holds it, up to `endSecond`. */
export function reduceHistory(
  history: LevelHistory,
  endSecond: number,
  windowSeconds: number,
): HistoryColumns {
  const recordedSeconds = endSecond - history.firstSecond;
  const columnSeconds =
    COLUMN_DURATIONS_SECONDS.find((seconds) => seconds * COLUMN_COUNT >= recordedSeconds) ??
    Math.max(...COLUMN_DURATIONS_SECONDS);
  const spanSeconds = columnSeconds * COLUMN_COUNT;
  // Columns start at multiples of their duration, so that a complete one keeps its value.
  const startSecond = Math.ceil(endSecond / columnSeconds) * columnSeconds - spanSeconds;
  const readLaeq = history.createLaeqReader(startSecond - windowSeconds, endSecond);
  const columns = Array.from({ length: COLUMN_COUNT }, (_, index) => {
    const fromSecond = startSecond + index * columnSeconds;
    const toSecond = Math.min(endSecond, fromSecond + columnSeconds);
    const laeqDb = readLaeq(fromSecond, toSecond);
    const rollingLaeqDb = readLaeq(toSecond - windowSeconds, toSecond);
    return laeqDb === null || rollingLaeqDb === null ? null : { laeqDb, rollingLaeqDb };
  });
  return { spanSeconds, columns };
}
