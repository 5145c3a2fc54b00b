import Fft from 'fft.js';

import { createWindow, type WindowName } from './windows';

/** Writes 4|X[k]|²/(Σw)² of the windowed `samples[offset…offset + size)` for k = 0…size/2. */
export type PowerTransform = (samples: Float32Array, offset: number, powers: Float32Array) => void;

/** Writes the unscaled DFT X[k] = Σ x[n]·e^(−2πikn/size) for k = 0…size/2. */
export type RealTransform = (
  samples: Float32Array,
  real: Float32Array,
  imaginary: Float32Array,
) => void;

const powerTransforms = new Map<string, PowerTransform>();

function createPowerTransform(windowName: WindowName, size: number): PowerTransform {
  const fft = new Fft(size);
  const taper = createWindow(windowName, size);
  const windowed = new Float64Array(size);
  const spectrum = new Float64Array(2 * size);
  return (samples, offset, powers) => {
    for (let index = 0; index < size; index++) {
      windowed[index] = samples[offset + index] * taper[index];
    }
    fft.realTransform(spectrum, windowed);
    for (let bin = 0; bin <= size / 2; bin++) {
      powers[bin] = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    }
  };
}

export function getPowerTransform(windowName: WindowName, size: number): PowerTransform {
  const key = `${windowName}-${size}`;
  const transform = powerTransforms.get(key) ?? createPowerTransform(windowName, size);
  powerTransforms.set(key, transform);
  return transform;
}

export function createRealTransform(size: number): RealTransform {
  const fft = new Fft(size);
  const spectrum = new Float64Array(2 * size);
  return (samples, real, imaginary) => {
    fft.realTransform(spectrum, samples);
    for (let bin = 0; bin <= size / 2; bin++) {
      real[bin] = spectrum[2 * bin];
      imaginary[bin] = spectrum[2 * bin + 1];
    }
  };
}
