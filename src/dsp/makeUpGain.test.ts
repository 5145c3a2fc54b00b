import fc from 'fast-check';
import { expect, test } from 'vitest';

import { concatenateSignals, createSine } from '../../test/support/signals';
import { MakeUpGain } from './makeUpGain';

const SAMPLE_RATE_HZ = 48000;

/** A number among `parts` is a count of silent samples. */
function applyGain(parts, sampleRateHz = SAMPLE_RATE_HZ) {
  const batches = [];
  const gain = new MakeUpGain(sampleRateHz, (batch) => batches.push(batch.slice()));
  for (const part of parts) {
    if (typeof part === 'number') gain.appendSilence(part);
    else gain.appendSamples(part);
  }
  gain.flushSamples();
  return concatenateSignals(...batches);
}

function measurePeakDb(samples, startSeconds = 0, endSeconds = Infinity) {
  const span = samples.subarray(startSeconds * SAMPLE_RATE_HZ, endSeconds * SAMPLE_RATE_HZ);
  return 20 * Math.log10(span.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

const createTone = (levelDbfs, seconds = 1) => createSine({ hz: 1000, levelDbfs, seconds });

test('a quiet tone gains 36 dB', () => {
  expect(measurePeakDb(applyGain([createTone(-53)]))).toBeWithin(-17, 0.01);
});

test('a loud tone is scaled to −3 dBFS without distortion', () => {
  const expected = createTone(-3);
  const errors = applyGain([createTone(-20)]).map((sample, index) => sample - expected[index]);
  expect(measurePeakDb(errors)).toBeLessThan(-120);
});

test('the gain recovers by 6 dB a second after a loud passage', () => {
  const output = applyGain([createTone(0), createTone(-60, 4)]);
  expect(measurePeakDb(output, 3, 3.01) - measurePeakDb(output, 2, 2.01)).toBeWithin(6, 0.01);
});

test('a sample keeps its index across batches and silence', () => {
  const output = applyGain([new Float32Array(7001), 12345, Float32Array.of(0.5), 99]);
  expect(output).toHaveLength(7001 + 12345 + 1 + 99);
  expect(output.findIndex((sample) => sample !== 0)).toBe(7001 + 12345);
});

test('a non-finite sample becomes zero and does not change the gain', () => {
  const output = applyGain([Float32Array.of(NaN, Infinity, -Infinity), createTone(-53)]);
  expect(measurePeakDb(output, 0, 0.01)).toBeWithin(-17, 0.01);
});

test('no input exceeds −3 dBFS', () => {
  const blocks = fc.array(fc.float32Array({ min: -4, max: 4, maxLength: 40 }));
  fc.assert(
    fc.property(blocks, (parts) => measurePeakDb(applyGain(parts, 50)) <= -3 + 1e-5),
    { seed: 1, numRuns: 500 },
  );
});
