import * as v from 'valibot';

import type { SlicedTask } from '../dsp/slicedTask';
import { interpolateDb, type ResponsePoint } from '../measurement/responsePoints';
import { parseCalibrationHeader, type CalibrationHeader } from './calibrationHeader';
import { parseCurveFile } from './curveFile';
import { FrequencySchema, selectPoints } from './curvePoints';

const MIN_POINT_COUNT = 10;
/** At least 137 points per octave. Bounds the time to save and load a curve, which is not sliced. */
const MAX_POINT_COUNT = 2048;

const LevelSchema = v.pipe(v.number(), v.minValue(-40), v.maxValue(40));
export const CalibrationPointSchema = v.object({ hz: FrequencySchema, db: LevelSchema });

export interface CalibrationFile extends CalibrationHeader {
  points: ResponsePoint[];
  /** Rows from 1 to 30,000 Hz. More than `points.length` when the curve was resampled. */
  usedRowCount: number;
  /** Rows outside that range. */
  omittedRowCount: number;
}

/** Resamples a denser curve to MAX_POINT_COUNT points, evenly spaced in log frequency. */
function limitPointCount(points: ResponsePoint[]): ResponsePoint[] {
  if (points.length <= MAX_POINT_COUNT) return points;
  const firstHz = points[0].hz;
  const lastHz = points[points.length - 1].hz;
  return Array.from({ length: MAX_POINT_COUNT }, (_, index) => {
    const hz = Math.min(lastHz, firstHz * (lastHz / firstHz) ** (index / (MAX_POINT_COUNT - 1)));
    return { hz, db: Number(interpolateDb(points, hz).toFixed(4)) };
  });
}

/** Throws a FileFormatError for anything but a valid microphone calibration. */
export function* parseCalibrationFile(bytes: Uint8Array): SlicedTask<CalibrationFile> {
  const file = yield* parseCurveFile(bytes);
  const points = yield* selectPoints(file.rows, {
    minPointCount: MIN_POINT_COUNT,
    levelSchema: LevelSchema,
    levelCause: 'levelOutOfRange',
  });
  const header = yield* parseCalibrationHeader(file);
  return {
    ...header,
    points: limitPointCount(points),
    usedRowCount: points.length,
    omittedRowCount: file.rows.length - points.length,
  };
}
