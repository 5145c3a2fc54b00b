import { convertDbToAmplitude } from '../decibels';
import { createRealTransform, type RealTransform } from '../fft';
import { createRandom } from '../random';
import type { Range } from '../range';
import type { SlicedTask } from '../slicedTask';

const RMS = Math.SQRT1_2;
/** A crest factor under 6 dB keeps noise at −3 dBFS inside full scale. */
const MAX_PEAK = RMS * convertDbToAmplitude(5.9);
const CLIP_THRESHOLD = 1.45 * RMS;
/** Full-range noise takes two to four iterations, and a band of one octave about twenty. */
const MAX_ITERATION_COUNT = 200;

interface NoiseOptions {
  color: 'white' | 'pink';
  /** Bins outside this range are zero. It must span at least one octave below Nyquist. */
  bandHz: Range;
  /** A power of two. */
  periodSamples: number;
  sampleRateHz: number;
}

interface Workspace {
  transform: RealTransform;
  samples: Float32Array;
  real: Float32Array;
  imaginary: Float32Array;
}

/** The amplitude of the sinusoid in each bin. Their squares add up to 1. */
function createAmplitudes(options: NoiseOptions): Float32Array {
  const { color, bandHz, periodSamples, sampleRateHz } = options;
  const amplitudes = new Float32Array(periodSamples / 2);
  const binWidthHz = sampleRateHz / periodSamples;
  const firstBin = Math.ceil(bandHz.min / binWidthHz);
  const lastBin = Math.min(Math.floor(bandHz.max / binWidthHz), amplitudes.length - 1);
  const isPink = color === 'pink';
  let totalPower = 0;
  for (let bin = firstBin; bin <= lastBin; bin++) totalPower += isPink ? 1 / bin : 1;
  for (let bin = firstBin; bin <= lastBin; bin++) {
    amplitudes[bin] = Math.sqrt((isPink ? 1 / bin : 1) / totalPower);
  }
  return amplitudes;
}

/** Independent samples, whose spectrum has uniformly distributed phases. */
function createRandomSamples(sampleCount: number): Float32Array {
  const getRandom = createRandom(1);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) samples[index] = getRandom() - 0.5;
  return samples;
}

/** Sets each bin's magnitude to half its amplitude (its mirror bin has the rest), keeping its phase. */
function restoreMagnitudes({ real, imaginary }: Workspace, amplitudes: Float32Array): void {
  const binCount = amplitudes.length;
  for (let bin = 1; bin < binCount; bin++) {
    const magnitude = Math.sqrt(real[bin] * real[bin] + imaginary[bin] * imaginary[bin]);
    const scale = magnitude > 0 ? amplitudes[bin] / (2 * magnitude) : 0;
    real[bin] *= scale;
    imaginary[bin] *= scale;
  }
}

/** Writes the Hartley transform Re X[k] − Im X[k] of the spectrum X into `samples`. */
function writeHartleyTransform({ samples, real, imaginary }: Workspace): void {
  const size = samples.length;
  samples[0] = real[0];
  for (let bin = size / 2; bin > 0; bin--) {
    samples[bin] = real[bin] - imaginary[bin];
    samples[size - bin] = real[bin] + imaginary[bin];
  }
}

/** The unscaled inverse DFT without DC and Nyquist. The Hartley transform is its own inverse. */
function invertSpectrum(workspace: Workspace): void {
  const { transform, samples, real, imaginary } = workspace;
  writeHartleyTransform(workspace);
  samples[0] = 0;
  samples[samples.length / 2] = 0;
  transform(samples, real, imaginary);
  writeHartleyTransform(workspace);
}

function findPeak(samples: Float32Array): number {
  const sampleCount = samples.length;
  let peakPower = 0;
  for (let index = 0; index < sampleCount; index++) {
    const power = samples[index] * samples[index];
    if (power > peakPower) peakPower = power;
  }
  return Math.sqrt(peakPower);
}

/** Mirrors peaks at the threshold, which takes about half as many iterations as flattening them. */
function clipPeaks(samples: Float32Array, threshold: number): void {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    if (sample > threshold) samples[index] = 2 * threshold - sample;
    else if (sample < -threshold) samples[index] = -2 * threshold - sample;
  }
}

/** One period of noise with an exact magnitude spectrum and the RMS of a full-scale sine. */
export function* buildNoise(options: NoiseOptions): SlicedTask<Float32Array> {
  const { periodSamples, bandHz } = options;
  const transform = createRealTransform(periodSamples);
  yield 0;
  const amplitudes = createAmplitudes(options);
  const samples = createRandomSamples(periodSamples);
  const real = new Float32Array(periodSamples / 2 + 1);
  const imaginary = new Float32Array(periodSamples / 2 + 1);
  const workspace = { transform, samples, real, imaginary };
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    // The number of iterations is unknown, so the progress only approaches 1.
    const progress = iteration / (iteration + 2);
    yield progress;
    transform(samples, real, imaginary);
    restoreMagnitudes(workspace, amplitudes);
    yield progress;
    invertSpectrum(workspace);
    yield progress;
    if (findPeak(samples) <= MAX_PEAK) return samples;
    clipPeaks(samples, CLIP_THRESHOLD);
  }
  throw new Error(`crest factor did not converge for bandHz=${bandHz.min}..${bandHz.max}`);
}
