import { untracked } from 'mobx';

import {
  findHighestIndex,
  getLevelDb,
  type Curve,
  type LiveCurveKind,
} from '../../measurement/curve';
import { EMPTY_READINGS, SILENCE_POWER } from '../../measurement/readings';
import type { Measurement } from '../../storage/referenceFormat';
import type { AnalysisStore } from '../analysisStore';
import type { MicrophoneStore } from '../microphoneStore';
import type { SettingsStore } from '../settingsStore';

export interface LiveSource {
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
}

/** Why the live curve can be neither frozen nor exported. */
export type LiveProblem = 'notStarted' | 'incomplete' | 'silent';

export type LiveResult<Value> = { problem: null; value: Value } | { problem: LiveProblem };

/** A reaction that calls this runs again with each new reading, not after every audio block. */
export function readLiveCurve(source: LiveSource, kind: LiveCurveKind): LiveResult<Curve> {
  const { analysis, microphone } = source;
  const hasReadings = analysis.readings !== EMPTY_READINGS;
  const curve = hasReadings ? untracked(() => analysis.getCurve(kind)) : null;
  if (!curve || !analysis.isCurveComplete) {
    return { problem: microphone.isActive ? 'incomplete' : 'notStarted' };
  }
  const highestIndex = findHighestIndex(curve, { min: 0, max: Infinity }) ?? 0;
  if (curve.powers[highestIndex] < SILENCE_POWER) return { problem: 'silent' };
  return { problem: null, value: curve };
}

/** The present time, settings, input and calibration. */
export function getLiveConditions(source: LiveSource): Omit<Measurement, 'levelsDb'> {
  const { mode, weighting, fftSize, window, sixthGrid } = source.settings.values;
  const { calibration, sampleRateHz } = source.analysis;
  const { input } = source.microphone;
  return {
    createdAt: new Date().toISOString(),
    mode,
    weighting,
    fftSize,
    window,
    sixthGrid,
    sampleRateHz,
    input: input && { name: input.name, kind: input.kind },
    sensitivityDb: calibration.sensitivityDb,
    isSensitivityEstimated: calibration.isEstimated ?? false,
    isResponseCorrected: calibration.points.length > 0,
  };
}

/** Copies the levels of `curve`, rounded to 0.01 dB. */
function createMeasurement(source: LiveSource, curve: Curve): Measurement {
  const levelsDb: number[] = [];
  for (let index = 0; index < curve.powers.length; index++) {
    levelsDb.push(Math.round(100 * getLevelDb(curve, index)) / 100);
  }
  return { ...getLiveConditions(source), levelsDb };
}

export function takeMeasurement(source: LiveSource, kind: LiveCurveKind): LiveResult<Measurement> {
  const curve = readLiveCurve(source, kind);
  return curve.problem ? curve : { problem: null, value: createMeasurement(source, curve.value) };
}
