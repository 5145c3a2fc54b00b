import { expect, test } from 'vitest';

import { createSine } from '../../test/support/signals';
import { decimateHistory } from './decimator';
import { SampleHistory } from './sampleHistory';

function measureGainDb(hz) {
  const input = new SampleHistory(48000);
  const output = new SampleHistory(12000);
  input.samples.set(createSine({ hz, levelDbfs: 0, seconds: 1 }), input.getOffset(0));
  input.endIndex = 48000;
  decimateHistory(input, output, 4);
  const settled = output.samples.subarray(output.getOffset(1200), output.getOffset(12000));
  return 10 * Math.log10((2 * settled.reduce((sum, x) => sum + x * x, 0)) / settled.length);
}

test('a low tone passes with unity gain', () => {
  expect(measureGainDb(100)).toBeWithin(0, 0.01);
});

test('every tone that would alias below 1.9 kHz is 80 dB down', () => {
  for (let hz = 10100; hz < 24000; hz += 130)
    expect(measureGainDb(hz), `${hz} Hz`).toBeLessThan(-80);
});
