import { describe, expect, test } from 'vitest';

import { runEngine, splitIntoBlocks } from '../../../test/support/measure';
import { concatenateSignals } from '../../../test/support/signals';
import { getPeak } from '../../../test/support/waveforms';
import { completeTask } from '../../dsp/slicedTask';
import { getLevelDb } from '../../measurement/curve';
import { DEFAULT_GENERATOR_SETTINGS } from './generatorSettings';
import { buildSignal, getSignalSpec } from './signalSpec';

function readBandLevelsDb(engine) {
  const curve = engine.getCurve('averaged');
  return Array.from(curve.powers, (_, index) => getLevelDb(curve, index));
}

describe.each([44100, 48000, 96000])('the generator’s pink noise at %d Hz', (sampleRateHz) => {
  const spec = getSignalSpec(DEFAULT_GENERATOR_SETTINGS, sampleRateHz);
  const period = completeTask(buildSignal(spec)).map((sample) => 0.1 * sample);
  const settlingSignal = concatenateSignals(period, period, period);

  test.each(['oct1', 'oct3', 'oct6'])('holds every bar of %s within ±0.1 dB', (mode) => {
    const engine = runEngine(settlingSignal, { mode, sampleRateHz });
    const initialLevelsDb = readBandLevelsDb(engine);
    const deviationsDb = splitIntoBlocks(period, 3000).map((block) => {
      engine.process(block);
      const levelsDb = readBandLevelsDb(engine);
      return getPeak(levelsDb.map((levelDb, index) => levelDb - initialLevelsDb[index]));
    });
    expect(Math.min(...initialLevelsDb)).toBeGreaterThan(-90);
    expect(deviationsDb).toBeWithin(0, 0.1);
  });

  test('puts the same power in every third-octave from 20 Hz to 16 kHz', () => {
    const levelsDb = readBandLevelsDb(runEngine(settlingSignal, { sampleRateHz }));
    const thirdOctaveCount = 10 * Math.log10(Math.min(24000, sampleRateHz / 2) / 10);
    expect(levelsDb.slice(0, 30)).toBeWithin(-20 - 10 * Math.log10(thirdOctaveCount), 0.1);
  });
});

test.each([
  { waveform: 'sine', frequencyHz: 20000 },
  { waveform: 'sweep' },
  { waveform: 'pink', isLowCutOn: true, lowCutHz: 10000 },
])('$waveform above the Nyquist frequency of a 16 kHz input plays at 48 kHz', (changes) => {
  const spec = getSignalSpec({ ...DEFAULT_GENERATOR_SETTINGS, ...changes }, 16000);
  expect(spec.sampleRateHz).toBe(48000);
});
