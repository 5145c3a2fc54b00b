import { describe, expect, test } from 'vitest';

import {
  createEngine,
  getStandardWeightingDb,
  measureSignal,
  runEngine,
  SAMPLE_RATES_HZ,
  splitIntoBlocks,
  THIRD_OCTAVE_CENTERS_HZ,
} from '../../../test/support/measure';
import { concatenateSignals, createSilence, createSine } from '../../../test/support/signals';
import { DEFAULT_ENGINE_SETTINGS } from '../settings';

function findFirstReading(engine, samples, key) {
  for (const block of splitIntoBlocks(samples, 1024)) {
    engine.process(block);
    const value = engine.getReadings()[key];
    if (value !== null) return value;
  }
  return null;
}

describe.each(SAMPLE_RATES_HZ)('at %i Hz', (sampleRateHz) => {
  test('a −20 dBFS sine reads −20 in Level, Max and Leq', () => {
    const { levelDb, maxDb, leqDb } = measureSignal(createSine({ hz: 1000, sampleRateHz }), {
      sampleRateHz,
    });
    expect([levelDb, maxDb, leqDb]).toBeWithin(-20, 0.05);
  });

  test.each(['A', 'C'])('%s-weighting follows IEC 61672-1', (weighting) => {
    const errorsDb = THIRD_OCTAVE_CENTERS_HZ.filter((hz) => hz < 0.46 * sampleRateHz).map((hz) => {
      const seconds = 0.3 + Math.ceil(hz / 2) / hz;
      const options = { sampleRateHz, weighting, mode: 'fft' };
      const { leqDb } = measureSignal(createSine({ hz, sampleRateHz, seconds }), options);
      return leqDb + 20 - getStandardWeightingDb(weighting, hz);
    });
    expect(errorsDb).toBeWithin(0, 0.1);
  });

  test.each([
    [200, -1.0],
    [50, -4.8],
    [10, -11.1],
    [2, -18.0],
    [1, -21.0],
  ])(
    'a 4 kHz burst of %i ms gives a Max of %f dB re the steady level',
    (durationMs, expectedDb) => {
      const burst = createSine({ hz: 4000, seconds: durationMs / 1000, sampleRateHz });
      const silence = createSilence(0.5004, sampleRateHz);
      const { maxDb } = measureSignal(concatenateSignals(silence, burst, silence), {
        sampleRateHz,
      });
      expect(maxDb + 20).toBeWithin(expectedDb, 0.15);
    },
  );
});

test('a DC offset does not reach the readings', () => {
  const samples = createSine({ hz: 1000, levelDbfs: -40 }).map((sample) => sample + 0.1);
  const { levelDb, maxDb, leqDb, peak } = measureSignal(samples);
  expect([levelDb, maxDb, leqDb, peak.levelDb]).toBeWithin(-40, 0.1);
});

test('Leq is the mean square over time', () => {
  const samples = concatenateSignals(createSine({ hz: 1000, seconds: 1.3 }), createSilence(3));
  expect(measureSignal(samples).leqDb).toBeWithin(-20 + 10 * Math.log10(1 / 4), 0.01);
});

test('a change of weighting shows the whole history in the new weighting', () => {
  const engine = runEngine(createSine({ hz: 100 }));
  engine.applySettings({ ...DEFAULT_ENGINE_SETTINGS, weighting: 'A' });
  const { maxDb, leqDb } = engine.getReadings();
  expect([maxDb, leqDb]).toBeWithin(-39.14, 0.1);
});

test('the first 0.3 s of each run are not counted', () => {
  const engine = runEngine(createSine({ hz: 1000, seconds: 1 }));
  engine.finishRun();
  engine.startRun();
  engine.process(createSine({ hz: 1000, seconds: 1 }));
  expect(engine.getReadings().leqSeconds).toBeWithin(1.4, 0.001);
});

test.each(['maxDb', 'leqDb'])('the first %s after Start is right on a steady tone', (key) => {
  expect(findFirstReading(createEngine(), createSine({ hz: 1000 }), key)).toBeWithin(-20, 0.1);
});

test.each(['maxDb', 'leqDb'])('the first %s after Reset is right on a steady tone', (key) => {
  const quietTone = createSine({ hz: 1000, levelDbfs: -40 });
  const engine = runEngine(concatenateSignals(createSine({ hz: 1000 }), quietTone));
  engine.reset();
  expect(findFirstReading(engine, quietTone, key)).toBeWithin(-40, 0.1);
});

test.each([20, 31, 47, 63])('the first Leq is right on a %i Hz tone', (hz) => {
  expect(findFirstReading(createEngine(), createSine({ hz }), 'leqDb')).toBeWithin(-20, 0.1);
});

test.each([
  [[0.999, -1, 1], true],
  [[1, 1, 0.5, 1, 1], false],
  [[0.998, 0.998, 0.998], false],
])('the samples %j set the clip flag to %s', (values, expected) => {
  const samples = concatenateSignals(Float32Array.from(values), createSilence(1));
  expect(measureSignal(samples).isClipped).toBe(expected);
});

test('Reset clears the clip flag', () => {
  const engine = runEngine(concatenateSignals(Float32Array.of(1, 1, 1), createSilence(1)));
  engine.reset();
  expect(engine.getReadings().isClipped).toBe(false);
});
