import { expect, test } from 'vitest';

import { createBands } from '../measurement/bands/bandGrid';
import { sampleResponse, SIXTHS } from './bandLevels';
import {
  alignTarget,
  createTargetLevels,
  CROSSOVER_SLOPES,
  getTargetDb,
  TARGET_SHAPES,
} from './target';

const FLAT = { response: TARGET_SHAPES.flat, highPass: null, lowPass: null };

test.each([
  [20, 9],
  [100, 4.5],
  [1000, 0],
  [16000, -4],
])('the car curve at %d Hz is %d dB', (hz, expectedDb) => {
  expect(getTargetDb({ ...FLAT, response: TARGET_SHAPES.car }, hz)).toBeWithin(expectedDb, 0.02);
});

test.each(CROSSOVER_SLOPES)(
  'a crossover of %d dB per octave is 6 dB down at its frequency',
  (slopeDbPerOctave) => {
    const target = { ...FLAT, highPass: { frequencyHz: 80, slopeDbPerOctave } };
    expect(getTargetDb(target, 80)).toBeWithin(-6.02, 0.01);
  },
);

test('a 24 dB low-pass is two second-order Butterworth filters in series', () => {
  const target = { ...FLAT, lowPass: { frequencyHz: 2000, slopeDbPerOctave: 24 } };
  const butterworthDb = -20 * Math.log10(Math.hypot(1 - 1.5 ** 2, Math.SQRT2 * 1.5));
  expect(getTargetDb(target, 3000)).toBeWithin(2 * butterworthDb, 0.001);
});

test('a target of two points is a straight line over log frequency', () => {
  const points = [
    { hz: 20, db: 6 },
    { hz: 2000, db: 0 },
  ];
  expect(getTargetDb({ ...FLAT, response: { points } }, 200)).toBeWithin(3, 0.001);
});

test('the target reads 3 dB more in thirds than in sixths, as pink noise does', () => {
  expect(createTargetLevels(FLAT, createBands('oct3', 'centered', 48000), 70).levelsDb).toBeWithin(
    73.01,
    0.01,
  );
});

test('the target aligns to the passband of a woofer, not to its roll-off', () => {
  const woofer = sampleResponse(SIXTHS, (hz) => 80 - 24 * Math.max(0, Math.log2(hz / 200)));
  expect(alignTarget(FLAT, woofer)).toBeWithin(80, 0.01);
});

test('noise in the stop band of a crossover does not move the alignment', () => {
  const target = { ...FLAT, highPass: { frequencyHz: 3000, slopeDbPerOctave: 24 } };
  const tweeter = sampleResponse(SIXTHS, (hz) => Math.max(40, 75 + getTargetDb(target, hz)));
  expect(alignTarget(target, tweeter)).toBeWithin(75, 0.01);
});
