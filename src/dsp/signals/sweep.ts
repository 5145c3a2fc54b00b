import type { Range } from '../range';
import type { SlicedTask } from '../slicedTask';

export const SWEEP_LAWS = ['log', 'lin'] as const;
export type SweepLaw = (typeof SWEEP_LAWS)[number];

const FADE_SECONDS = 0.1;
/** The fades extend one semitone beyond the band, so that a low cut still protects a tweeter. */
const FADE_FREQUENCY_RATIO = 2 ** (1 / 12);
/** A lookup avoids a native call per sample on Hermes. Its error is 103 dB under the signal. */
const SINE_TABLE_SIZE = 2 ** 18;
/** Short enough for the phase to stay under 2³¹, where the bitwise AND is fast. */
const SLICE_LENGTH = 8192;

interface SweepOptions {
  bandHz: Range;
  /** The time from `bandHz.min` to `bandHz.max`, without the fades. */
  seconds: number;
  law: SweepLaw;
  sampleRateHz: number;
}

/** `phase` is in table entries. After each sample, step = step · stepFactor + stepIncrement. */
interface Oscillator {
  phase: number;
  step: number;
  stepFactor: number;
  stepIncrement: number;
}

function createSineTable(size: number): Float32Array {
  const table = new Float32Array(size);
  const halfSize = size / 2;
  for (let index = 0; index < halfSize; index++) {
    table[index] = Math.sin((Math.PI * index) / halfSize);
    table[halfSize + index] = -table[index];
  }
  return table;
}

function runOscillator(oscillator: Oscillator, table: Float32Array, output: Float32Array): void {
  const { stepFactor, stepIncrement } = oscillator;
  let { phase, step } = oscillator;
  const indexMask = table.length - 1;
  const sampleCount = output.length;
  for (let index = 0; index < sampleCount; index++) {
    output[index] = table[phase & indexMask];
    phase += step;
    step = step * stepFactor + stepIncrement;
  }
  oscillator.phase = phase % table.length;
  oscillator.step = step;
}

function applyCosineFades(samples: Float32Array, fadeLength: number): void {
  for (let index = 0; index < fadeLength; index++) {
    const gain = 0.5 - 0.5 * Math.cos((Math.PI * index) / fadeLength);
    samples[index] *= gain;
    samples[samples.length - 1 - index] *= gain;
  }
}

/** One pass with continuous phase: full scale inside `bandHz`, and faded just outside it. */
export function* buildSweep(options: SweepOptions): SlicedTask<Float32Array> {
  const { bandHz, seconds, law, sampleRateHz } = options;
  const fadeLength = Math.round(FADE_SECONDS * sampleRateHz);
  const sweepLength = Math.round(seconds * sampleRateHz);
  const segments = [
    { fromHz: bandHz.min / FADE_FREQUENCY_RATIO, toHz: bandHz.min, length: fadeLength },
    { fromHz: bandHz.min, toHz: bandHz.max, length: sweepLength },
    { fromHz: bandHz.max, toHz: bandHz.max * FADE_FREQUENCY_RATIO, length: fadeLength },
  ];
  const samples = new Float32Array(sweepLength + 2 * fadeLength);
  const table = createSineTable(SINE_TABLE_SIZE);
  const stepPerHz = SINE_TABLE_SIZE / sampleRateHz;
  const oscillator: Oscillator = { phase: 0, step: 0, stepFactor: 1, stepIncrement: 0 };
  let startIndex = 0;
  for (const { fromHz, toHz, length } of segments) {
    const segment = samples.subarray(startIndex, startIndex + length);
    oscillator.step = fromHz * stepPerHz;
    if (law === 'log') oscillator.stepFactor = (toHz / fromHz) ** (1 / length);
    else oscillator.stepIncrement = ((toHz - fromHz) * stepPerHz) / length;
    for (let offset = 0; offset < length; offset += SLICE_LENGTH) {
      yield (startIndex + offset) / samples.length;
      runOscillator(oscillator, table, segment.subarray(offset, offset + SLICE_LENGTH));
    }
    startIndex += length;
  }
  applyCosineFades(samples, fadeLength);
  return samples;
}
