import { createPowerTransform } from '../../src/dsp/fft';
import { createRandom } from '../../src/dsp/random';
import { ResonanceFinder } from '../../src/measurement/resonances/resonanceFinder';
import { createRandomPinkNoise, createRing } from './resonanceSignals';
import { mixSignals } from './signals';

/** Frames like the engine's fixed spectrum, without the cost of the rest of the engine. */
function* generateFrames(samples, sampleRateHz) {
  const fftSize = sampleRateHz > 48000 ? 32768 : 16384;
  const hopSamples = fftSize / 2;
  const transform = createPowerTransform('hann', fftSize);
  const powers = new Float32Array(fftSize / 2 + 1);
  for (let endIndex = fftSize; endIndex <= samples.length; endIndex += hopSamples) {
    transform(samples, endIndex - fftSize, powers);
    yield { fftSize, hopSamples, sampleRateHz, endIndex, powers };
  }
}

/** The list after `samples`, whose first sample is at the epoch. */
export function findResonances(samples, sampleRateHz = 48000) {
  const finder = new ResonanceFinder();
  for (const frame of generateFrames(samples, sampleRateHz)) {
    finder.addFrame(frame, { epochMs: (1000 * frame.endIndex) / sampleRateHz, ownTonesHz: [] });
  }
  return finder.getResonances();
}

/** The listed frequencies, in ascending order. */
export function findResonancesHz(samples, sampleRateHz = 48000) {
  return findResonances(samples, sampleRateHz)
    .map(({ frequencyHz }) => frequencyHz)
    .sort((first, second) => first - second);
}

/** The mean level of the bins within 10% of `hz`. */
export function measureBinLevelDbfs(samples, hz, sampleRateHz = 48000) {
  const binPowers = [];
  for (const { powers, fftSize } of generateFrames(samples, sampleRateHz)) {
    const bin = (hz * fftSize) / sampleRateHz;
    binPowers.push(...powers.subarray(Math.round(0.9 * bin), Math.round(1.1 * bin)));
  }
  return 10 * Math.log10(binPowers.reduce((sum, power) => sum + power) / binPowers.length);
}

/** Pink noise with a 2.5 kHz ring. It ends `secondsAfter` the ring stands 15 dB clear. */
export function createRingInNoise({ seed, secondsAfter, dbPerSecond = 20, ...noiseOptions }) {
  const { sampleRateHz } = noiseOptions;
  const atSeconds = 2 + 2 * createRandom(-seed)();
  const seconds = atSeconds + secondsAfter;
  const noise = createRandomPinkNoise({ ...noiseOptions, seed, seconds });
  const levelDbfs = measureBinLevelDbfs(noise, 2500, sampleRateHz) + 15;
  const ring = createRing({ hz: 2500, dbPerSecond, atSeconds, levelDbfs, seconds, sampleRateHz });
  return mixSignals(noise, ring);
}
