import { expect, test } from 'vitest';

import { createRealTransform, createPowerTransform } from './fft';
import { createRandom } from './random';

function createNoise(length) {
  const getRandom = createRandom(length);
  return Float32Array.from({ length }, () => 2 * getRandom() - 1);
}

function computeDftBin(samples, bin) {
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < samples.length; index++) {
    const phase = (-2 * Math.PI * ((bin * index) % samples.length)) / samples.length;
    real += samples[index] * Math.cos(phase);
    imaginary += samples[index] * Math.sin(phase);
  }
  return { real, imaginary };
}

/** Multiples of size/128, which take the passes' special cases, and an odd stride for the rest. */
function listTestBins(size) {
  return Array.from({ length: 65 }, (_, index) => [
    (index * size) / 128,
    (index * 7919) % (size / 2),
  ]).flat();
}

test.each([1024, 2048, 4096, 8192, 16384, 32768, 65536, 131072, 262144])(
  'the %i-point transform is within −140 dB of a plain DFT',
  (size) => {
    const samples = createNoise(size);
    const real = new Float32Array(size / 2 + 1);
    const imaginary = new Float32Array(size / 2 + 1);
    createRealTransform(size)(samples, real, imaginary);
    let errorPower = 0;
    let signalPower = 0;
    for (const bin of listTestBins(size)) {
      const expected = computeDftBin(samples, bin);
      errorPower += (real[bin] - expected.real) ** 2 + (imaginary[bin] - expected.imaginary) ** 2;
      signalPower += expected.real ** 2 + expected.imaginary ** 2;
    }
    expect(10 * Math.log10(errorPower / signalPower)).toBeLessThan(-140);
  },
);

test.each([1024, 2048, 4096, 8192, 16384, 32768, 65536])(
  'the %i-point power spectrum is 4|X|²/(Σw)² of the windowed samples',
  (size) => {
    const offset = 37;
    const samples = createNoise(offset + size);
    const windowed = Float64Array.from(
      { length: size },
      (_, index) => samples[offset + index] * Math.sin((Math.PI * index) / size) ** 2,
    );
    const powers = new Float32Array(size / 2 + 1);
    createPowerTransform('hann', size)(samples, offset, powers);
    const ratios = listTestBins(size).map((bin) => {
      const { real, imaginary } = computeDftBin(windowed, bin);
      return powers[bin] / ((4 * (real ** 2 + imaginary ** 2)) / (size / 2) ** 2);
    });
    expect(ratios).toBeWithin(1, 1e-4);
  },
);
