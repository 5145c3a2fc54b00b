import * as v from 'valibot';

import { CalibrationPointSchema } from '../formats/calibrationFile';
import { SENSITIVITY_RANGE_DB } from '../formats/calibrationHeader';
import type { DocumentFormat } from './document';
import { DeviceIdentitySchema } from './settingsFormat';

export const MAX_CALIBRATION_NAME_LENGTH = 60;

const CalibrationSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_CALIBRATION_NAME_LENGTH)),
  importedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** `none` is a match without a file, which has no points. */
  sourceFormat: v.picklist(['sensFactor', 'plain', 'none']),
  /** dB SPL at 0 dBFS. Null corrects the curve only. */
  sensitivityDb: v.nullable(
    v.pipe(v.number(), v.minValue(SENSITIVITY_RANGE_DB.min), v.maxValue(SENSITIVITY_RANGE_DB.max)),
  ),
  /** `placeholder` is a default that the user accepted. It may be far off. */
  sensitivitySource: v.picklist(['placeholder', 'estimated', 'typed', 'matched']),
  /** The input that it was last activated on. Null until one is known. */
  input: v.nullable(DeviceIdentitySchema),
  points: v.pipe(
    v.array(CalibrationPointSchema),
    v.everyItem((point, index, points) => index === 0 || point.hz > points[index - 1].hz),
  ),
});

export type StoredCalibration = v.InferOutput<typeof CalibrationSchema>;

export const CALIBRATION_KEY_PREFIX = 'calibration-';
export const CALIBRATION_FORMAT: DocumentFormat<StoredCalibration> = {
  version: 1,
  schema: CalibrationSchema,
};
