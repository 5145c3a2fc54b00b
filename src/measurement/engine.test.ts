import { describe, expect, test } from 'vitest';

import {
  createEngine,
  getLevelNear,
  measureSignal,
  runEngine,
  splitIntoBlocks,
} from '../../test/support/measure';
import {
  concatenateSignals,
  createPinkNoise,
  createSilence,
  createSine,
} from '../../test/support/signals';
import { FLOOR_DB } from '../dsp/decibels';
import { listLevelsDb } from './curve';
import { DEFAULT_ENGINE_SETTINGS } from './settings';

function getResults(engine) {
  const curves = ['current', 'averaged', 'hold'].map((kind) => listLevelsDb(engine.getCurve(kind)));
  return { readings: engine.getReadings(), curves };
}

describe.each(['fft', 'oct3'])('in %s mode', (mode) => {
  const noise = createPinkNoise({ periodSamples: 262144 });
  const calibration = {
    points: [
      { hz: 20, db: -3 },
      { hz: 20000, db: 3 },
    ],
    sensitivityDb: 100,
  };
  const options = { mode, peakHold: true, weighting: 'A', calibration };

  test.each([1, 127, 1600, 50000])('blocks of %i samples give the same results', (blockSize) => {
    const engine = createEngine(options);
    for (const block of splitIntoBlocks(noise, blockSize)) engine.process(block);
    expect(getResults(engine)).toEqual(getResults(runEngine(noise, options)));
  });

  test('reading the results does not change them', () => {
    const engine = createEngine(options);
    for (const block of splitIntoBlocks(noise, 800)) {
      engine.process(block);
      engine.getCurve('averaged');
      engine.getReadings();
    }
    expect(getResults(engine)).toEqual(getResults(runEngine(noise, options)));
  });

  test('silence gives a finite floor', () => {
    const curve = runEngine(createSilence(3), { mode }).getCurve('averaged');
    expect(new Set(listLevelsDb(curve))).toEqual(new Set([FLOOR_DB]));
  });

  test('non-finite samples count as lost and change no level', () => {
    const tone = createSine({ hz: 3000, seconds: 1 });
    const invalid = Float32Array.of(NaN, Infinity, -Infinity, 3e38);
    const engine = runEngine(concatenateSignals(tone, invalid, tone), { mode });
    const { levelDb, maxDb, leqDb, lostSampleCount } = engine.getReadings();
    expect([levelDb, maxDb, leqDb, getLevelNear(engine.getCurve('averaged'), 3000)]).toBeWithin(
      -20,
      0.05,
    );
    expect(lostSampleCount).toBe(4);
  });

  test('a new run does not average in the previous run', () => {
    const engine = runEngine(createSine({ hz: 3000 }), { mode, averaging: '16' });
    engine.finishRun();
    engine.startRun();
    engine.process(createSine({ hz: 3000, levelDbfs: -50, seconds: 1 }));
    expect(getLevelNear(engine.getCurve('averaged'), 3000)).toBeWithin(-50, 0.05);
  });
});

test('silence gives empty readouts', () => {
  expect(measureSignal(createSilence(3))).toMatchObject({
    levelDb: null,
    maxDb: null,
    leqDb: null,
    peak: null,
  });
});

test('Level and the peak become empty when a tone ends in silence', () => {
  const samples = concatenateSignals(createSine({ hz: 1000, levelDbfs: -1 }), createSilence(6));
  expect(measureSignal(samples)).toMatchObject({ levelDb: null, peak: null });
});

test('a gap adds to the lost samples', () => {
  const engine = createEngine();
  engine.reportGap(480);
  expect(engine.getReadings().lostSampleCount).toBe(480);
});

test('a stopped picture is recomputed, with its average, for another mode', () => {
  const engine = runEngine(createPinkNoise({ seconds: 5 }), { mode: 'fft' });
  engine.finishRun();
  engine.applySettings({ ...DEFAULT_ENGINE_SETTINGS, mode: 'oct3' });
  const expectedDb = -20 + 10 * Math.log10(0.1 / Math.log10(24000 / 10));
  expect(listLevelsDb(engine.getCurve('averaged'))).toBeWithin(expectedDb, 0.1);
});

test('a sample rate outside the supported range is rejected', () => {
  expect(() => createEngine({ sampleRateHz: 100 })).toThrow('8000 to 192000 Hz, got 100');
});
