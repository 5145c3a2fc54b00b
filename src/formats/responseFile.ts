import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as v from 'valibot';

import { convertPowerToDb } from '../dsp/decibels';
import type { SlicedTask } from '../dsp/slicedTask';
import { interpolateDb, type ResponsePoint } from '../measurement/responsePoints';
import type { Weighting } from '../measurement/settings';
import { REFERENCE_FREQUENCY_HZ } from '../measurement/weighting';
import {
  addGains,
  averageIntoSixths,
  removeWeighting,
  SIXTHS,
  type BandLevels,
} from '../tuning/bandLevels';
import { roundToStep } from '../tuning/statistics';
import { parseCurveFile } from './curveFile';
import { FrequencySchema, selectPoints } from './curvePoints';
import { FileFormatError } from './fileProblem';

const MIN_TARGET_POINT_COUNT = 2;
/** An octave analyzer that starts at 63 Hz and ends at 8 kHz. */
const MIN_MEASUREMENT_POINT_COUNT = 8;
/** A file in kHz covers at most two sixths. */
const MIN_COVERED_SIXTH_COUNT = 3;
/** A line of Equalizer APO, or of REW's filter settings. */
const FILTER_LINE = /^"?(Filter\s*\d*:\s*(ON|OFF)\b|GraphicEQ:)/i;
const MAX_SEARCHED_LINE_COUNT = 100;
/** The header and the first row of this app's CSV export: its frequency and its weighting. */
const EXPORT_START = /^frequency_hz,level_db,weighting,.*\s+([\d.]+),[-\d.]+,([ACZ]),/;
const EXPORT_START_BYTES = 128;

const LevelSchema = v.pipe(v.number(), v.minValue(-200), v.maxValue(200));
export const TargetPointSchema = v.object({ hz: FrequencySchema, db: LevelSchema });

function* parsePoints(bytes: Uint8Array, minPointCount: number): SlicedTask<ResponsePoint[]> {
  const { rows, metadataLines } = yield* parseCurveFile(bytes);
  const firstLines = metadataLines.slice(0, MAX_SEARCHED_LINE_COUNT);
  if (rows.length < minPointCount && firstLines.some((line) => FILTER_LINE.test(line))) {
    throw new FileFormatError({ cause: 'equalizerList' });
  }
  const points = yield* selectPoints(rows, {
    minPointCount,
    levelSchema: LevelSchema,
    levelCause: 'levelNotInDb',
  });
  const coveredSixths = SIXTHS.filter(
    ({ centerHz }) => centerHz >= points[0].hz && centerHz <= points[points.length - 1].hz,
  );
  if (coveredSixths.length < MIN_COVERED_SIXTH_COUNT) {
    throw new FileFormatError({ cause: 'noAudioBand' });
  }
  return points;
}

/** A dense target is reduced to the centers and edges of the sixths, where every band is centered. */
export function* parseTargetFile(bytes: Uint8Array): SlicedTask<ResponsePoint[]> {
  const points = yield* parsePoints(bytes, MIN_TARGET_POINT_COUNT);
  const frequenciesHz = SIXTHS.flatMap(({ centerHz, upperHz }) => [centerHz, upperHz]);
  if (points.length <= frequenciesHz.length) return points;
  return frequenciesHz.map((hz) => ({
    hz: roundToStep(hz, 0.01),
    db: roundToStep(interpolateDb(points, hz), 0.01),
  }));
}

/** A frequency response in sixths. The weighting of this app's own CSV export is removed. */
export function* parseMeasurementFile(bytes: Uint8Array): SlicedTask<BandLevels> {
  const levels = averageIntoSixths(yield* parsePoints(bytes, MIN_MEASUREMENT_POINT_COUNT));
  const exportMatch = EXPORT_START.exec(legacyHookDecode(bytes.subarray(0, EXPORT_START_BYTES)));
  if (!exportMatch) return levels;
  // Only an FFT export starts at 0 Hz. Its bins fall by 3 dB per octave under pink noise.
  const isFft = Number(exportMatch[1]) === 0;
  const response = isFft
    ? addGains(levels, ({ centerHz }) => convertPowerToDb(centerHz / REFERENCE_FREQUENCY_HZ))
    : levels;
  return removeWeighting(response, exportMatch[2] as Weighting);
}
