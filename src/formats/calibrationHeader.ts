import type { Range } from '../dsp/range';
import type { SlicedTask } from '../dsp/slicedTask';
import { ITEMS_PER_SLICE, type CurveFile } from './curveFile';
import { parsePlainNumber } from './curveRow';

/** Valid values of dB SPL at 0 dBFS. */
export const SENSITIVITY_RANGE_DB: Range = { min: -50, max: 200 };

const DEFAULT_SENSITIVITY_DB = 94;
/** Sensitivities at a Sens Factor of 0 dB. docs/calibration.md gives the evidence. */
const UMIK_1_BASE_DB = 121;
const OTHER_BASE_DB = 97;
/** A larger Sens Factor is no trim, and is ignored. */
const MAX_SENS_FACTOR_DB = 60;

// A spreadsheet may have split the header into cells at its spaces.
const SENS_FACTOR = /sens[\s",;]*factor[\s",;]*[=:]?\s*([-+]?\d*[.,]?\d+(e[-+]?\d+)?)/i;
const SERIAL_NUMBER = /serno[\s",;:=]*(\d+)/i;

export interface CalibrationHeader {
  sourceFormat: 'sensFactor' | 'plain';
  /** The prefilled dB SPL at 0 dBFS. */
  sensitivityDb: number;
  /** True when `sensitivityDb` may be far off, so that it needs the user's confirmation. */
  isPlaceholder: boolean;
}

function* findField(lines: readonly string[], pattern: RegExp): SlicedTask<string | null> {
  for (let index = 0; index < lines.length; index++) {
    if (index % ITEMS_PER_SLICE === 0) yield 1;
    const match = pattern.exec(lines[index]);
    if (match) return match[1];
  }
  return null;
}

/** Sens Factor is a trim around a base that depends on the microphone's model. */
export function* parseCalibrationHeader(file: CurveFile): SlicedTask<CalibrationHeader> {
  const sensFactorText = yield* findField(file.metadataLines, SENS_FACTOR);
  const sensFactorDb = sensFactorText === null ? null : parsePlainNumber(sensFactorText);
  if (sensFactorDb === null || Math.abs(sensFactorDb) > MAX_SENS_FACTOR_DB) {
    return { sourceFormat: 'plain', sensitivityDb: DEFAULT_SENSITIVITY_DB, isPlaceholder: true };
  }
  const serialNumber = (yield* findField(file.metadataLines, SERIAL_NUMBER)) ?? '';
  const isUmik2 = serialNumber.startsWith('81');
  const isUmik1 = !isUmik2 && (serialNumber.startsWith('7') || !file.hasPhaseColumn);
  const baseDb = isUmik1 ? UMIK_1_BASE_DB : OTHER_BASE_DB;
  return {
    sourceFormat: 'sensFactor',
    sensitivityDb: Number((baseDb - sensFactorDb).toFixed(2)),
    isPlaceholder: !isUmik1 && !isUmik2,
  };
}
