import { convertPowerToDb } from '../../dsp/decibels';
import type { Range } from '../../dsp/range';
import { getNoiseBandwidthBins } from '../../dsp/windows';
import { createBands } from '../../measurement/bands/bandGrid';
import { createCurveFromLevels, listLevelsDb, type Curve } from '../../measurement/curve';
import { isSameDevice } from '../../platform/audio';
import {
  getMeasurementGrid,
  getMeasurementUnit,
  type Measurement,
} from '../../storage/referenceFormat';
import { removeWeighting, shiftLevels, sumBinsDb, type BandLevels } from '../../tuning/bandLevels';
import { computeDeviation, subtractLevels } from '../../tuning/comparison';
import { readLiveCurve, type LiveSource } from '../references/liveMeasurement';

/** What a level of 0 dB means. */
type LevelScale = Pick<Measurement, 'input' | 'sensitivityDb'>;

type CurveConditions = Pick<
  Measurement,
  'weighting' | 'window' | 'fftSize' | 'sixthGrid' | 'sampleRateHz' | 'fadedBands'
>;

/** Band levels without weighting. */
export interface ScaledLevels extends BandLevels {
  /** Null for a target that is not aligned to a measurement. */
  scale: LevelScale | null;
}

/** FFT bins are summed into sixths. A band that the Nyquist frequency cuts is faded. */
function convertCurve(curve: Curve, conditions: CurveConditions): BandLevels {
  const { weighting, fftSize, sixthGrid, sampleRateHz } = conditions;
  const { grid } = curve;
  const bands = grid.kind === 'bands' ? grid.bands : createBands('oct6', sixthGrid, sampleRateHz);
  const windowGainDb = convertPowerToDb(getNoiseBandwidthBins(conditions.window));
  const levelsDb =
    grid.kind === 'bands'
      ? listLevelsDb(curve)
      : bands.map((band) => sumBinsDb(curve, sampleRateHz / fftSize, band) - windowGainDb);
  const fadedBands = bands.map(
    (band, index) => band.isPartial || Boolean(conditions.fadedBands?.[index]),
  );
  return removeWeighting({ bands, levelsDb, fadedBands }, weighting);
}

/** Keyed by `levelsDb`, because converting an FFT reference is too slow for every live update. */
const levelsCache = new WeakMap<readonly number[], ScaledLevels>();

export function getMeasurementLevels(measurement: Measurement): ScaledLevels {
  const { levelsDb, input, sensitivityDb } = measurement;
  const levels = levelsCache.get(levelsDb) ?? {
    ...convertCurve(createCurveFromLevels(getMeasurementGrid(measurement), levelsDb), measurement),
    scale: { input, sensitivityDb },
  };
  levelsCache.set(levelsDb, levels);
  return levels;
}

export function getLiveScale({ microphone, analysis }: LiveSource): LevelScale {
  return { input: microphone.input, sensitivityDb: analysis.calibration.sensitivityDb };
}

/** The Analyzer's averaged curve, or null while there is none. Changes with each new reading. */
export function getLiveLevels(source: LiveSource): ScaledLevels | null {
  const curve = readLiveCurve(source, 'averaged');
  if (curve.problem) return null;
  const conditions = {
    ...source.settings.engineSettings,
    sampleRateHz: source.analysis.sampleRateHz,
  };
  return { ...convertCurve(curve.value, conditions), scale: getLiveScale(source) };
}

/** The shift from `source` to `destination`, or null when only shapes can be compared. */
export function findScaleShiftDb(
  source: LevelScale | null,
  destination: LevelScale | null,
): number | null {
  if (!source || !destination) return null;
  if (source.input && destination.input && isSameDevice(source.input, destination.input)) {
    return (destination.sensitivityDb ?? 0) - (source.sensitivityDb ?? 0);
  }
  return getMeasurementUnit(source) === getMeasurementUnit(destination) ? 0 : null;
}

/** `levels` on the scale of `other`. Unrelated scales are aligned by their mean over `rangeHz`. */
export function convertToScale(
  levels: ScaledLevels,
  other: ScaledLevels,
  rangeHz: Range,
): BandLevels {
  const shiftDb =
    findScaleShiftDb(levels.scale, other.scale) ??
    computeDeviation(subtractLevels(other, levels), rangeHz)?.meanDb;
  return shiftLevels(levels, shiftDb ?? 0);
}
