import { convertPowerToDb } from '../../dsp/decibels';
import type { Range } from '../../dsp/range';
import type { Locale } from '../../i18n/locale';
import { getLevelUnit, type Calibration } from '../../measurement/calibration';
import { createCurveFromLevels, findCeilingIndex, type Curve } from '../../measurement/curve';
import type { FftSize, Weighting } from '../../measurement/settings';
import { isSameDevice, type DeviceIdentity } from '../../platform/audio';
import type { PlotTrace } from '../../render/scene';
import {
  getMeasurementGrid,
  getMeasurementUnit,
  type Reference,
} from '../../storage/referenceFormat';

/** Curves are aligned in this range, where microphones differ least. */
const MIDRANGE_HZ: Range = { min: 180, max: 5600 };
/** The midrange level of a curve of unknown unit while there is no live curve to align it with. */
const DEFAULT_MIDRANGE_DBFS = -40;

/** The conditions of the view that a reference is drawn in. */
export interface ViewConditions {
  weighting: Weighting;
  fftSize: FftSize;
  /** Null while the input is unknown. */
  input: DeviceIdentity | null;
  calibration: Calibration;
  /** Called only for a reference that is aligned by level. Null without a live curve. */
  getLiveMidrangeDb(): number | null;
}

/** The mean power of the midrange, rounded to 0.1 dB so that a steady signal gives a constant. */
export function getMidrangeDb(curve: Curve): number {
  const { powers, offsetDb } = curve;
  const startIndex = findCeilingIndex(curve, MIDRANGE_HZ.min);
  const endIndex = findCeilingIndex(curve, MIDRANGE_HZ.max);
  let powerSum = 0;
  for (let index = startIndex; index < endIndex; index++) powerSum += powers[index];
  return Math.round(10 * (convertPowerToDb(powerSum / (endIndex - startIndex)) + offsetDb)) / 10;
}

/** Keyed by `levelsDb`, which stays the same array when a reference is renamed or toggled. */
const curveCache = new WeakMap<readonly number[], { stored: Curve; shifted: Curve }>();

function isSameInput({ input }: Reference, view: ViewConditions): boolean {
  return input !== null && view.input !== null && isSameDevice(input, view.input);
}

function isShapeOnly(reference: Reference, view: ViewConditions): boolean {
  const viewUnit = getLevelUnit(view.calibration.sensitivityDb);
  return !isSameInput(reference, view) && getMeasurementUnit(reference) !== viewUnit;
}

function getShiftDb(reference: Reference, stored: Curve, view: ViewConditions): number {
  const viewSensitivityDb = view.calibration.sensitivityDb ?? 0;
  const unitShiftDb = viewSensitivityDb - (reference.sensitivityDb ?? 0);
  if (isSameInput(reference, view)) return unitShiftDb;
  if (!isShapeOnly(reference, view)) return 0;
  const liveMidrangeDb = view.getLiveMidrangeDb();
  if (liveMidrangeDb !== null) return liveMidrangeDb - getMidrangeDb(stored);
  if (reference.input) return unitShiftDb;
  return viewSensitivityDb + DEFAULT_MIDRANGE_DBFS - getMidrangeDb(stored);
}

/** Returns the same object for as long as the shift is unchanged, so that its drawing is reused. */
function getShiftedCurve(reference: Reference, view: ViewConditions): Curve {
  const { levelsDb } = reference;
  const cached = curveCache.get(levelsDb);
  const stored = cached?.stored ?? createCurveFromLevels(getMeasurementGrid(reference), levelsDb);
  const offsetDb = getShiftDb(reference, stored, view);
  const shifted = cached?.shifted.offsetDb === offsetDb ? cached.shifted : { ...stored, offsetDb };
  curveCache.set(levelsDb, { stored, shifted });
  return shifted;
}

function listDifferences(reference: Reference, view: ViewConditions, { t }: Locale): string[] {
  const { mode, weighting, fftSize, input, isResponseCorrected } = reference;
  const isViewCorrected = view.calibration.points.length > 0;
  const differences: string[] = [];
  if (weighting !== view.weighting) differences.push(weighting);
  if (mode === 'fft' && fftSize !== view.fftSize) differences.push(`FFT ${fftSize}`);
  if (input && view.input && !isSameInput(reference, view)) {
    differences.push(input.name || t('common.microphone'));
  }
  if (isSameInput(reference, view) && isResponseCorrected !== isViewCorrected) {
    differences.push(t(isResponseCorrected ? 'references.corrected' : 'references.uncorrected'));
  }
  if (isShapeOnly(reference, view)) differences.push(t('references.shapeOnly'));
  return differences;
}

/** `reference` in the unit of `view`, labelled with whatever differs: "Before (Z, UMIK-1)". */
export function createReferenceTrace(
  reference: Reference,
  view: ViewConditions,
  locale: Locale,
): PlotTrace {
  const { id, name, color, fadedBands } = reference;
  const differences = listDifferences(reference, view, locale);
  const label = differences.length > 0 ? `${name} (${differences.join(', ')})` : name;
  return { id, label, color, style: 'line', curve: getShiftedCurve(reference, view), fadedBands };
}
