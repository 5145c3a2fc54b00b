import { expect, test } from 'vitest';

import { DEFAULT_GENERATOR_SETTINGS, getStereoGains, mergeSettings } from './generatorSettings';

const createSettings = (changes = {}) => ({ ...DEFAULT_GENERATOR_SETTINGS, ...changes });

test.each([
  ['left', 0.1, 0],
  ['right', 0, 0.1],
  ['both', 0.1, 0.1],
  ['inverted', 0.1, -0.1],
])('the side %s at −20 dBFS has the gains %d and %d', (side, left, right) => {
  expect(getStereoGains(createSettings({ side }))).toEqual({ left, right });
});

test.each([
  { frequencyHz: 19.9 },
  { frequencyHz: 20001 },
  { frequencyHz: NaN },
  { sweepSeconds: 61 },
  { levelDbfs: -61 },
  { waveform: 'pink', levelDbfs: -2 },
  { waveform: 'sine', levelDbfs: 1 },
  { isLowCutOn: true, lowCutHz: 3000, isHighCutOn: true, highCutHz: 4000 },
])('%o is refused', (changes) => {
  expect(mergeSettings(createSettings(), changes)).toBeNull();
});

test('changing from a full-scale sine to noise lowers the level to −3 dBFS', () => {
  const settings = createSettings({ waveform: 'sine', levelDbfs: 0 });
  expect(mergeSettings(settings, { waveform: 'white' }).levelDbfs).toBe(-3);
});

test('switching the high cut on never lowers the low cut', () => {
  const settings = createSettings({ isLowCutOn: true, lowCutHz: 4000 });
  expect(mergeSettings(settings, { isHighCutOn: true })).toMatchObject({
    lowCutHz: 4000,
    highCutHz: 8000,
  });
});

test('a low cut that is switched on moves an octave under the high cut', () => {
  const settings = createSettings({ isHighCutOn: true, highCutHz: 80 });
  expect(mergeSettings(settings, { isLowCutOn: true })).toMatchObject({
    lowCutHz: 40,
    highCutHz: 80,
  });
});
