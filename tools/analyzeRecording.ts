import { getLevelUnit, type Calibration, type LevelUnit } from '../src/measurement/calibration';
import { listFrequenciesHz, listLevelsDb } from '../src/measurement/curve';
import { Engine } from '../src/measurement/engine';
import type { CheckResult } from '../src/measurement/readings';
import type { EngineSettings } from '../src/measurement/settings';
import type { Recording } from './decodeWav';

export interface Analysis {
  unit: LevelUnit;
  leqDb: number | null;
  maxDb: number | null;
  peakHz: number | null;
  peakDb: number | null;
  note: string | null;
  cents: number | null;
  check: CheckResult['verdict'];
  clipped: boolean;
  frequenciesHz: number[];
  /** Null for a low band whose window is longer than the recording. */
  levelsDb: (number | null)[];
}

/** Runs the engine over the recording. The check fails if it failed at any time. */
export function analyzeRecording(
  { samples, sampleRateHz }: Recording,
  settings: EngineSettings,
  calibration: Calibration,
): Analysis {
  const engine = new Engine(sampleRateHz, { ...settings, averaging: 'infinite' });
  engine.setCalibration(calibration);
  const verdicts = new Set<CheckResult['verdict']>();
  const blockSize = Math.floor(sampleRateHz / 2);
  for (let offset = 0; offset < samples.length; offset += blockSize) {
    engine.process(samples.subarray(offset, offset + blockSize));
    verdicts.add(engine.getReadings().check.verdict);
  }
  engine.finishRun();
  if (!engine.hasTraceFrame) {
    const seconds = (samples.length / sampleRateHz).toFixed(2);
    throw new Error(
      `the recording is too short: ${seconds} s holds no full window of ${settings.fftSize} points after 0.3 s of settling`,
    );
  }

  const { leqDb, maxDb, peak, isClipped } = engine.getReadings();
  const curve = engine.getCurve('averaged');
  const isMeasured = (index: number): boolean => engine.isCurveComplete || curve.powers[index] > 0;
  return {
    unit: getLevelUnit(calibration.sensitivityDb),
    leqDb,
    maxDb,
    peakHz: peak?.frequencyHz ?? null,
    peakDb: peak?.levelDb ?? null,
    note: peak?.note?.name ?? null,
    cents: peak?.note?.cents ?? null,
    check: (['failed', 'passed'] as const).find((verdict) => verdicts.has(verdict)) ?? 'none',
    clipped: isClipped,
    frequenciesHz: listFrequenciesHz(curve),
    levelsDb: listLevelsDb(curve).map((levelDb, index) => (isMeasured(index) ? levelDb : null)),
  };
}
