import * as v from 'valibot';

import type { SlicedTask } from '../dsp/slicedTask';
import type { ResponsePoint } from '../measurement/responsePoints';
import { ITEMS_PER_SLICE, type CurveRow } from './curveFile';
import { FileFormatError } from './fileProblem';

export const FrequencySchema = v.pipe(v.number(), v.minValue(1), v.maxValue(30000));

interface PointRules {
  minPointCount: number;
  levelSchema: v.GenericSchema<number>;
  /** Reported for a level that fails `levelSchema`. */
  levelCause: 'levelOutOfRange' | 'levelNotInDb';
}

/** The rows from 1 to 30,000 Hz. Throws a FileFormatError unless they ascend and meet the rules. */
export function* selectPoints(
  rows: readonly CurveRow[],
  { minPointCount, levelSchema, levelCause }: PointRules,
): SlicedTask<ResponsePoint[]> {
  const points: ResponsePoint[] = [];
  let previousHz = 0;
  for (let index = 0; index < rows.length; index++) {
    if (index % ITEMS_PER_SLICE === 0) yield 1;
    const { hz, db, lineNumber } = rows[index];
    if (!v.is(FrequencySchema, hz)) continue;
    if (hz <= previousHz) throw new FileFormatError({ cause: 'notAscending', lineNumber });
    if (!v.is(levelSchema, db)) throw new FileFormatError({ cause: levelCause, lineNumber });
    points.push({ hz, db });
    previousHz = hz;
  }
  if (points.length < minPointCount) {
    throw new FileFormatError({ cause: 'tooFewPoints', pointCount: points.length, minPointCount });
  }
  return points;
}
