import { expect, test } from 'vitest';

import {
  estimateFrequencyHz,
  getPowerShareDb,
  getRmsLevelDbfs,
} from '../../../test/support/waveforms';
import { completeTask } from '../slicedTask';
import { buildSweep } from './sweep';

const FADE_SECONDS = 0.1;
const DEFAULT_OPTIONS = {
  bandHz: { min: 20, max: 20000 },
  seconds: 10,
  law: 'log',
  sampleRateHz: 48000,
};

function createSweep(options) {
  return completeTask(buildSweep({ ...DEFAULT_OPTIONS, ...options }));
}

/** The samples between two times, which count from the end of the fade-in. */
function getInterval(samples, fromSeconds, toSeconds) {
  const getIndex = (seconds) => Math.round((FADE_SECONDS + seconds) * 48000);
  return samples.subarray(getIndex(fromSeconds), getIndex(toSeconds));
}

test.each([
  ['log', 20, 200],
  ['log', 40, 2000],
  ['lin', 15, 5015],
  ['lin', 45, 15005],
])('a %s sweep of 60 s is, after %d s, at %d Hz', (law, seconds, expectedHz) => {
  const interval = getInterval(createSweep({ law, seconds: 60 }), seconds - 0.05, seconds + 0.05);
  expect(estimateFrequencyHz(interval)).toBeWithin(expectedHz, 0.001 * expectedHz);
});

test('a sweep is at full level at both ends of its band', () => {
  const samples = createSweep({ bandHz: { min: 1000, max: 20000 } });
  expect(getRmsLevelDbfs(getInterval(samples, 0, 0.01))).toBeWithin(0, 0.02);
  expect(getRmsLevelDbfs(getInterval(samples, 9.99, 10))).toBeWithin(0, 0.02);
});

test.each(['log', 'lin'])(
  'a %s sweep has no click or power beyond a sixth of an octave from its band',
  (law) => {
    const samples = createSweep({ law, seconds: 1, bandHz: { min: 2500, max: 5000 } });
    expect(getPowerShareDb(samples, 0, 2500 / 2 ** (1 / 6))).toBeLessThan(-80);
    expect(getPowerShareDb(samples, 5000 * 2 ** (1 / 6), 24000)).toBeLessThan(-80);
  },
);

test('a sweep of 60 s is built in slices of under 1%', () => {
  const fractions = [0, ...buildSweep({ ...DEFAULT_OPTIONS, seconds: 60 }), 1];
  const increments = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
  expect(Math.max(...increments)).toBeLessThan(0.01);
});
