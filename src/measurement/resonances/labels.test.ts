import { expect, test } from 'vitest';

import { findFaderHz, findHarmonic, findMainsHz } from './labels';

// The faders 2k and 2.5k meet at 1000 · 10^0.35 = 2238.7 Hz.
test.each([
  [19, 20],
  [63, 63],
  [2238, 2000],
  [2239, 2500],
  [20000, 20000],
])('the fader nearest to %d Hz is %d Hz', (hz, expectedHz) => {
  expect(findFaderHz(hz)).toBe(expectedHz);
});

test.each([
  [49.9, 50],
  [60.1, 60],
  [100, 50],
  [180, 60],
  [55, null],
  [63, null],
  [1000, null],
])('the mains frequency behind %d Hz is %s', (hz, expectedHz) => {
  expect(findMainsHz(hz)).toBe(expectedHz);
});

test('a harmonic refers to the lowest fundamental', () => {
  expect(findHarmonic(880, [440, 220, 880])).toEqual({ fundamentalHz: 220, order: 4 });
});

test('a tone ten cents off a multiple is no harmonic', () => {
  expect(findHarmonic(885, [440])).toBeNull();
});
