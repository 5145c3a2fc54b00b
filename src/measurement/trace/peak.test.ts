import { describe, expect, test } from 'vitest';

import {
  getStandardWeightingDb,
  measureSignal,
  SAMPLE_RATES_HZ,
} from '../../../test/support/measure';
import { createSine, mixSignals } from '../../../test/support/signals';
import { WINDOW_NAMES } from '../../dsp/windows';
import { FFT_SIZES } from '../settings';

describe.each(WINDOW_NAMES)('with the %s window', (window) => {
  test.each(SAMPLE_RATES_HZ)('1 kHz at %i Hz is located at every FFT size', (sampleRateHz) => {
    const tone = createSine({ hz: 1000, sampleRateHz });
    const peaks = FFT_SIZES.map(
      (fftSize) => measureSignal(tone, { mode: 'fft', window, fftSize, sampleRateHz }).peak,
    );
    expect(peaks.map((peak) => peak.frequencyHz)).toBeWithin(1000, 0.05);
    expect(peaks.map((peak) => peak.levelDb)).toBeWithin(-20, 0.05);
  });

  test.each(['A', 'Z'])('%s-weighted 41.2 Hz is located from 4,096 points', (weighting) => {
    const tone = createSine({ hz: 41.2 });
    const peaks = FFT_SIZES.slice(2).map(
      (fftSize) => measureSignal(tone, { mode: 'fft', window, fftSize, weighting }).peak,
    );
    expect(peaks.map((peak) => 1200 * Math.log2(peak.frequencyHz / 41.2))).toBeWithin(0, 1);
    expect(peaks.map((peak) => peak.levelDb)).toBeWithin(
      -20 + getStandardWeightingDb(weighting, 41.2),
      0.05,
    );
  });
});

test('the peak is the highest tone after weighting', () => {
  const samples = mixSignals(createSine({ hz: 50 }), createSine({ hz: 2000, levelDbfs: -35 }));
  expect(measureSignal(samples, { weighting: 'A' }).peak.frequencyHz).toBeWithin(2000, 0.05);
});

test.each([
  [1000, { name: 'B5', cents: 21 }],
  [440, { name: 'A4', cents: 0 }],
  [109.24, { name: 'A2', cents: -12 }],
  [277.18, { name: 'C#4', cents: 0 }],
  [18, null],
])('a %f Hz tone has the note %j', (hz, expected) => {
  expect(measureSignal(createSine({ hz })).peak.note).toEqual(expected);
});

test('the note is hidden below −80 dBFS, whatever the sensitivity', () => {
  const calibration = { points: [], sensitivityDb: 120 };
  const { peak } = measureSignal(createSine({ hz: 440, levelDbfs: -81 }), { calibration });
  expect(peak.note).toBeNull();
});
