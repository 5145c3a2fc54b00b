// Test signals from their definitions. They share no code with the app's generator.
import Fft from 'fft.js';

import { createRandom } from '../../src/dsp/random';

interface SignalOptions {
  levelDbfs?: number;
  seconds?: number;
  sampleRateHz?: number;
}

/** `getSample` returns a signal with the RMS of a full-scale sine. */
export function renderSignal(
  { levelDbfs = -20, seconds = 3, sampleRateHz = 48000 }: SignalOptions,
  getSample: (timeSeconds: number, index: number) => number,
): Float32Array {
  const amplitude = 10 ** (levelDbfs / 20);
  const samples = new Float32Array(Math.round(seconds * sampleRateHz));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = amplitude * getSample(index / sampleRateHz, index);
  }
  return samples;
}

export function createSine(options: SignalOptions & { hz: number }): Float32Array {
  return renderSignal(options, (time) => Math.sin(2 * Math.PI * options.hz * time));
}

export function createSilence(seconds: number, sampleRateHz = 48000): Float32Array {
  return new Float32Array(Math.round(seconds * sampleRateHz));
}

/** A logarithmic sweep from 20 Hz to 20 kHz. */
export function createSweep(options: SignalOptions & { seconds: number }): Float32Array {
  const rate = Math.log(1000) / options.seconds;
  return renderSignal(options, (time) =>
    Math.sin((2 * Math.PI * 20 * Math.expm1(rate * time)) / rate),
  );
}

/**
 * Periodic noise with a power of exactly 1/f from 10 Hz and random phases.
 * With a `periodSamples` longer than the signal, it fluctuates like random pink noise.
 */
export function createPinkNoise(
  options: SignalOptions & { seed?: number; periodSamples?: number } = {},
): Float32Array {
  const { sampleRateHz = 48000, seed = 1 } = options;
  const { periodSamples = sampleRateHz > 48000 ? 131072 : 65536 } = options;
  const getRandom = createRandom(seed);
  const spectrum = new Float64Array(2 * periodSamples);
  let totalPower = 0;
  for (let bin = Math.ceil((10 * periodSamples) / sampleRateHz); bin < periodSamples / 2; bin++) {
    const phase = 2 * Math.PI * getRandom();
    spectrum[2 * bin] = Math.cos(phase) / Math.sqrt(bin);
    spectrum[2 * bin + 1] = Math.sin(phase) / Math.sqrt(bin);
    totalPower += 1 / bin;
  }
  const period = new Float64Array(2 * periodSamples);
  new Fft(periodSamples).transform(period, spectrum);
  const scale = 1 / Math.sqrt(totalPower);
  return renderSignal(options, (_, index) => period[2 * (index % periodSamples)] * scale);
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const result = new Float32Array(signals.reduce((sum, signal) => sum + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    result.set(signal, offset);
    offset += signal.length;
  }
  return result;
}

/** The sum of the signals, as long as the first. */
export function mixSignals(first: Float32Array, ...others: Float32Array[]): Float32Array {
  const sum = first.slice();
  for (const signal of others) {
    const sampleCount = Math.min(sum.length, signal.length);
    for (let index = 0; index < sampleCount; index++) sum[index] += signal[index];
  }
  return sum;
}
