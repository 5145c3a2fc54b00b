import { getLevelDb, listFrequenciesHz } from '../../src/measurement/curve';
import { Engine } from '../../src/measurement/engine';
import { DEFAULT_ENGINE_SETTINGS } from '../../src/measurement/settings';

export const SAMPLE_RATES_HZ = [16000, 44100, 48000, 96000];

export function createEngine({ sampleRateHz = 48000, calibration = null, ...settings } = {}) {
  const engine = new Engine(sampleRateHz, { ...DEFAULT_ENGINE_SETTINGS, ...settings });
  if (calibration) engine.setCalibration(calibration);
  return engine;
}

/** An engine that has processed `samples` and is still running. */
export function runEngine(samples, options = {}) {
  const engine = createEngine(options);
  engine.process(samples);
  return engine;
}

/** The readings after one complete run over `samples`. */
export function measureSignal(samples, options = {}) {
  const engine = runEngine(samples, options);
  engine.finishRun();
  return engine.getReadings();
}

export function splitIntoBlocks(samples, blockSize) {
  return Array.from({ length: Math.ceil(samples.length / blockSize) }, (_, index) =>
    samples.subarray(index * blockSize, (index + 1) * blockSize),
  );
}

/** Level of the bin or band of `curve` that is nearest to `hz`. */
export function getLevelNear(curve, hz) {
  const distances = listFrequenciesHz(curve).map((frequencyHz) => Math.abs(frequencyHz - hz));
  return getLevelDb(curve, distances.indexOf(Math.min(...distances)));
}

/** IEC 61672-1 annex E, with the standard's rounded constants. */
export function getStandardWeightingDb(weighting, hz) {
  if (weighting === 'Z') return 0;
  const c = (12194 ** 2 * hz ** 2) / ((hz ** 2 + 20.6 ** 2) * (hz ** 2 + 12194 ** 2));
  if (weighting === 'C') return 20 * Math.log10(c) + 0.062;
  return 20 * Math.log10((c * hz ** 2) / Math.hypot(hz, 107.7) / Math.hypot(hz, 737.9)) + 2;
}

/** The exact third-octave centers from 20 Hz to 20 kHz. */
export const THIRD_OCTAVE_CENTERS_HZ = Array.from(
  { length: 31 },
  (_, index) => 10 ** ((index + 13) / 10),
);
