import { describe, expect, test } from 'vitest';

import {
  getLevelNear,
  getStandardWeightingDb,
  runEngine,
  SAMPLE_RATES_HZ,
  splitIntoBlocks,
} from '../../../test/support/measure';
import { createPinkNoise, createSilence, createSine } from '../../../test/support/signals';
import { listLevelsDb } from '../curve';
import { createBands } from './bandGrid';

const GRIDS = [
  { mode: 'oct1', sixthGrid: 'centered' },
  { mode: 'oct3', sixthGrid: 'centered' },
  { mode: 'oct6', sixthGrid: 'centered' },
  { mode: 'oct6', sixthGrid: 'iec' },
];

describe.each(SAMPLE_RATES_HZ)('at %i Hz', (sampleRateHz) => {
  const windowSeconds = 65536 / Math.min(sampleRateHz, 48000);

  test.each(GRIDS)('$mode $sixthGrid: a tone at each center reads its level', (grid) => {
    const levelsDb = createBands(grid.mode, grid.sixthGrid, sampleRateHz)
      .filter((band) => !band.isPartial)
      .map(({ centerHz }) => {
        const tone = createSine({ hz: centerHz, sampleRateHz, seconds: 0.3 + 1.1 * windowSeconds });
        const engine = runEngine(tone, { ...grid, sampleRateHz });
        return getLevelNear(engine.getCurve('averaged'), centerHz);
      });
    expect(levelsDb).toBeWithin(-20, 0.1);
  });

  test.each(GRIDS)('$mode $sixthGrid: pink noise reads its share in each band', (grid) => {
    const noise = createPinkNoise({ sampleRateHz, seconds: 0.3 + 2.2 * windowSeconds });
    const curve = runEngine(noise, { ...grid, sampleRateHz }).getCurve('averaged');
    const nyquistHz = sampleRateHz / 2;
    const errorsDb = listLevelsDb(curve).map((levelDb, index) => {
      const { lowerHz, upperHz } = curve.grid.bands[index];
      const share = Math.log(Math.min(upperHz, nyquistHz) / lowerHz) / Math.log(nyquistHz / 10);
      return levelDb - (-20 + 10 * Math.log10(share));
    });
    expect(errorsDb).toBeWithin(0, 0.1);
  });
});

test.each([31.623, 100, 10000])('A-weighting applies to the band of a %f Hz tone', (hz) => {
  const curve = runEngine(createSine({ hz }), { weighting: 'A' }).getCurve('averaged');
  expect(getLevelNear(curve, hz)).toBeWithin(-20 + getStandardWeightingDb('A', hz), 0.1);
});

test('FFT size and window do not change the bands', () => {
  const noise = createPinkNoise();
  const small = runEngine(noise, { fftSize: 1024, window: 'flattop' }).getCurve('averaged');
  const large = runEngine(noise, { fftSize: 32768, window: 'hann' }).getCurve('averaged');
  expect(small.powers).toEqual(large.powers);
});

test('the curve is complete only when the slowest stage has a full window', () => {
  const engine = runEngine(createPinkNoise({ seconds: 1.5 }));
  expect(engine.isCurveComplete).toBe(false);
  engine.process(createPinkNoise({ seconds: 0.3 }));
  expect(engine.isCurveComplete).toBe(true);
});

test.each([
  ['oct1', 25],
  ['oct3', 25],
  ['oct6', 75],
])('in %s a 1 kHz tone reaches its bar within %i ms', (mode, limitMs) => {
  for (const onsetSeconds of [2, 2.003, 2.007, 2.011, 2.016, 2.02]) {
    const engine = runEngine(createSilence(onsetSeconds), { mode, averaging: 'off' });
    const tone = createSine({ hz: 1000, seconds: limitMs / 1000 });
    for (const block of splitIntoBlocks(tone, 48)) engine.process(block);
    expect(getLevelNear(engine.getCurve('averaged'), 1000)).toBeWithin(-20, 3);
  }
});
