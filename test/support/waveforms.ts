// Measurements of generated signals. They share no code with the app's engine.
import Fft from 'fft.js';

export function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** The RMS level, with a full-scale sine at 0 dBFS. */
export function getRmsLevelDbfs(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10((2 * energy) / samples.length);
}

/** |X[k]|² for the bins below Nyquist, after zero padding to a power of two. */
export function getBinPowers(samples) {
  const size = 2 ** Math.ceil(Math.log2(samples.length));
  const padded = new Float64Array(size);
  padded.set(samples);
  const spectrum = new Float64Array(2 * size);
  new Fft(size).realTransform(spectrum, padded);
  return Array.from(
    { length: size / 2 },
    (_, bin) => spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2,
  );
}

/** The power from `fromHz` to `toHz`, relative to the total power. */
export function getPowerShareDb(samples, fromHz, toHz, sampleRateHz = 48000) {
  const powers = getBinPowers(samples);
  const getBin = (hz) => Math.round((2 * hz * powers.length) / sampleRateHz);
  const sumPowers = (values) => values.reduce((sum, power) => sum + power, 0);
  return 10 * Math.log10(sumPowers(powers.slice(getBin(fromHz), getBin(toHz))) / sumPowers(powers));
}

/** Least-squares frequency of a tone, from x[n − 1] + x[n + 1] = 2·cos(ω)·x[n]. */
export function estimateFrequencyHz(samples, sampleRateHz = 48000) {
  let correlation = 0;
  let energy = 0;
  for (let index = 1; index < samples.length - 1; index++) {
    correlation += samples[index] * (samples[index - 1] + samples[index + 1]);
    energy += samples[index] ** 2;
  }
  return (Math.acos(correlation / (2 * energy)) * sampleRateHz) / (2 * Math.PI);
}
