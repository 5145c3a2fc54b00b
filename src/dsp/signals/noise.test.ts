import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getBinPowers,
  getPeak,
  getPowerShareDb,
  getRmsLevelDbfs,
} from '../../../test/support/waveforms';
import { completeTask } from '../slicedTask';
import { buildNoise } from './noise';

function createNoise(color, min = 10, max = 24000) {
  return completeTask(
    buildNoise({ color, bandHz: { min, max }, periodSamples: 65536, sampleRateHz: 48000 }),
  );
}

function getCrestFactorDb(samples) {
  return 20 * Math.log10(Math.SQRT2 * getPeak(samples)) - getRmsLevelDbfs(samples);
}

test.each(['pink', 'white'])('%s noise has the RMS of a full-scale sine', (color) => {
  expect(getRmsLevelDbfs(createNoise(color))).toBeWithin(0, 0.001);
});

test.each([
  ['white', 0],
  ['pink', -1],
])('every bin of %s noise from 10 Hz has a power proportional to f^%d', (color, exponent) => {
  const firstBin = Math.ceil((10 * 65536) / 48000);
  const levelsDb = getBinPowers(createNoise(color))
    .map((power, bin) => 10 * Math.log10(power / bin ** exponent))
    .slice(firstBin);
  expect(getPeak(levelsDb.map((levelDb) => levelDb - levelsDb[0]))).toBeLessThan(0.01);
});

test.each(['pink', 'white'])('%s noise has a crest factor under 6 dB', (color) => {
  expect(getCrestFactorDb(createNoise(color))).toBeLessThan(6);
});

test('noise that spans only one octave has a crest factor under 6 dB', () => {
  const lowCutHz = fc.integer({ min: 0, max: 89 }).map((step) => 20 * 2 ** (step / 10));
  fc.assert(
    fc.property(fc.constantFrom('pink', 'white'), lowCutHz, (color, hz) => {
      expect(getCrestFactorDb(createNoise(color, hz, 2 * hz))).toBeLessThan(6);
    }),
    { seed: 1, numRuns: 10, examples: [['pink', 20]] },
  );
});

test('noise has no power outside its band', () => {
  const samples = createNoise('pink', 2500, 5000);
  expect(getPowerShareDb(samples, 0, 2499)).toBeLessThan(-120);
  expect(getPowerShareDb(samples, 5001, 24000)).toBeLessThan(-120);
});
