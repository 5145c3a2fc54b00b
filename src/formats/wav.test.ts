import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';

import { createSine } from '../../test/support/signals';
import { getPeak } from '../../test/support/waveforms';
import { completeTask } from '../dsp/slicedTask';
import { createWavChunks, encodeStereoPcm } from './wav';

test.each([0.1, 3])(
  'a period of %d s repeats across chunks within half a quantization step',
  (seconds) => {
    const period = createSine({ hz: 440, levelDbfs: 0, seconds });
    const periodPcm = completeTask(encodeStereoPcm(period, { left: 1, right: -1 }));
    const chunks = createWavChunks({
      periodPcm,
      periodCount: 6 / seconds,
      sampleRateHz: 48000,
      fadeSeconds: 0,
    });
    const [left, right] = new WaveFile(
      Buffer.concat([...chunks].map(({ bytes }) => bytes)),
    ).getSamples();

    const expected = createSine({ hz: 440, levelDbfs: 0, seconds: 6 });
    expect(getPeak(expected.map((sample, index) => 32767 * sample - left[index]))).toBeLessThan(
      0.51,
    );
    expect(getPeak(expected.map((sample, index) => 32767 * sample + right[index]))).toBeLessThan(
      0.51,
    );
  },
);
