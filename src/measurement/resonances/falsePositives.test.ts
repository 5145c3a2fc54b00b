import { expect, test } from 'vitest';

import { findResonancesHz } from '../../../test/support/resonances';
import {
  applyReverberation,
  createMelody,
  createRandomPinkNoise,
} from '../../../test/support/resonanceSignals';
import { concatenateSignals, createSilence, mixSignals } from '../../../test/support/signals';
import { buildNoise } from '../../dsp/signals/noise';
import { buildSweep } from '../../dsp/signals/sweep';
import { completeTask } from '../../dsp/slicedTask';

function repeatSignal(period, minSampleCount) {
  return concatenateSignals(...Array(Math.ceil(minSampleCount / period.length)).fill(period));
}

test('silence lists nothing', () => {
  expect(findResonancesHz(createSilence(10))).toEqual([]);
});

test.each([
  { seconds: 600, sampleRateHz: 48000 },
  { seconds: 60, sampleRateHz: 44100 },
  { seconds: 20, sampleRateHz: 96000 },
])('$seconds s of random pink noise at $sampleRateHz Hz list nothing', (options) => {
  const noise = createRandomPinkNoise({ ...options, seed: 1 });
  expect(findResonancesHz(noise, options.sampleRateHz)).toEqual([]);
});

test.each([
  ['pink', 10, 24000, 44100, 65536],
  ['pink', 10, 24000, 48000, 65536],
  ['pink', 10, 24000, 96000, 131072],
  ['white', 10, 24000, 48000, 65536],
  ['pink', 2500, 5000, 48000, 65536],
  ['pink', 10, 80, 48000, 65536],
])(
  "the generator's %s noise from %d to %d Hz lists nothing at %d Hz",
  (color, min, max, sampleRateHz, periodSamples) => {
    const period = completeTask(
      buildNoise({ color, bandHz: { min, max }, sampleRateHz, periodSamples }),
    );
    expect(findResonancesHz(repeatSignal(period, 12 * sampleRateHz), sampleRateHz)).toEqual([]);
  },
);

test('the random response peaks of a reverberant room are not listed above 300 Hz', () => {
  const samples = applyReverberation(createRandomPinkNoise({ seed: 1, seconds: 12 }), 1);
  expect(findResonancesHz(samples).filter((hz) => hz > 300)).toEqual([]);
});

test.each([
  ['log', 1, 48000],
  ['log', 3, 44100],
  ['log', 10, 96000],
  ['log', 60, 48000],
  ['lin', 1, 44100],
  ['lin', 10, 48000],
  ['lin', 60, 44100],
])('a repeating %s sweep of %d s lists nothing at %d Hz', (law, seconds, sampleRateHz) => {
  const sweep = completeTask(
    buildSweep({ bandHz: { min: 20, max: 20000 }, law, seconds, sampleRateHz }),
  );
  const samples = repeatSignal(sweep, (seconds + 10) * sampleRateHz);
  expect(findResonancesHz(samples, sampleRateHz)).toEqual([]);
});

test.each([
  { seed: 1, rootHz: 110, noteSeconds: 0.4, vibratoHz: 5, vibratoCents: 30, levelDbfs: -20 },
  { seed: 2, rootHz: 220, noteSeconds: 0.25, vibratoHz: 5.86, vibratoCents: 20, levelDbfs: -10 },
  { seed: 3, rootHz: 262, noteSeconds: 0.5, vibratoHz: 6, vibratoCents: 50, levelDbfs: -30 },
  { seed: 4, rootHz: 440, noteSeconds: 0.15, vibratoHz: 7, vibratoCents: 100, levelDbfs: -40 },
  { seed: 5, rootHz: 440, noteSeconds: 0.3, vibratoHz: 5.5, vibratoCents: 15, levelDbfs: -50 },
  { seed: 6, rootHz: 880, noteSeconds: 0.35, vibratoHz: 4.5, vibratoCents: 40, levelDbfs: -60 },
])('a melody from $rootHz Hz with $vibratoCents cents of vibrato lists nothing', (options) => {
  const { seed } = options;
  const melody = createMelody({ ...options, seconds: 11, harmonicCount: 4 });
  const noise = createRandomPinkNoise({ seed, seconds: 13, levelDbfs: -50 });
  expect(findResonancesHz(mixSignals(noise, concatenateSignals(createSilence(2), melody)))).toEqual(
    [],
  );
});
