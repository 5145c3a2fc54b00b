import { describe, expect, test } from 'vitest';

import { estimateFrequencyHz, getRmsLevelDbfs } from '../../../test/support/waveforms';
import { completeTask } from '../slicedTask';
import { buildSine } from './sine';

// 16000.01 Hz is just beside a third of the sample rate, which needs the longest loop.
describe.each([20, 41.203, 997, 1000, 16000.01, 20000])('a sine of %d Hz', (hz) => {
  const samples = completeTask(buildSine(hz, 48000));

  test('is within 0.01 Hz of its frequency', () => {
    expect(estimateFrequencyHz(samples)).toBeWithin(hz, 0.01);
  });

  test('is at 0 dBFS', () => {
    expect(getRmsLevelDbfs(samples)).toBeWithin(0, 0.001);
  });

  test('has continuous phase across the end of its loop', () => {
    const expectedSample =
      2 * Math.cos((2 * Math.PI * hz) / 48000) * samples.at(-1) - samples.at(-2);
    expect(samples[0]).toBeWithin(expectedSample, 1e-5);
    expect(samples[1]).toBeWithin(-samples.at(-1), 1e-5);
  });
});
