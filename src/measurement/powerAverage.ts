import { DENORMAL_GUARD } from '../dsp/decibels';
import { getRateMultiple, type Averaging, type EngineSettings } from './settings';

const SLOW_TIME_CONSTANT_SECONDS = 1;

/** Samples per unit of linear averaging in the band modes. */
export function getBandFrameSamples(sampleRateHz: number): number {
  return 16384 * getRateMultiple(sampleRateHz);
}

/** Span of a linear average or time constant of the exponential one. */
export function getAveragingSeconds(
  { averaging, mode, fftSize }: Pick<EngineSettings, 'averaging' | 'mode' | 'fftSize'>,
  sampleRateHz: number,
): number {
  if (averaging === 'off') return 0;
  if (averaging === 'infinite') return Infinity;
  if (averaging === 'expSlow') return SLOW_TIME_CONSTANT_SECONDS;
  const unitSamples = mode === 'fft' ? fftSize : getBandFrameSamples(sampleRateHz);
  return (Number(averaging) * unitSamples) / sampleRateHz;
}

export interface PowerAverageOptions {
  averaging: Averaging;
  valueCount: number;
  hopSeconds: number;
  /** Frames per unit of linear averaging: averaging "4" spans four times this many. */
  framesPerUnit: number;
}

/** Averages frames of powers. The mean of value i is sums[i] / weight. */
export class PowerAverage {
  /** Float64, because a Float32 running sum goes negative after a drop of 70 dB. */
  readonly sums: Float64Array;
  /** Factor by which `sums` and `weight` shrink per frame. */
  readonly decay: number = 1;
  /** The frames of a linear average, as a ring. Empty for the other kinds. */
  private readonly frames: Float32Array[] = [];
  private frameCount = 0;

  constructor({ averaging, valueCount, hopSeconds, framesPerUnit }: PowerAverageOptions) {
    this.sums = new Float64Array(valueCount);
    if (averaging === 'off') {
      this.decay = 0;
    } else if (averaging === 'expSlow') {
      this.decay = Math.exp(-hopSeconds / SLOW_TIME_CONSTANT_SECONDS);
    } else if (averaging !== 'infinite') {
      const length = Number(averaging) * framesPerUnit;
      this.frames = Array.from({ length }, () => new Float32Array(valueCount));
    }
  }

  /** Sum of the frames' weights, so that the mean is unbiased from the first frame. */
  get weight(): number {
    const { decay, frameCount } = this;
    if (this.frames.length > 0) return Math.min(frameCount, this.frames.length);
    return decay === 1 ? frameCount : (1 - decay ** frameCount) / (1 - decay);
  }

  addFrame(powers: Float32Array): void {
    if (this.frames.length > 0) this.replaceOldestFrame(powers);
    else this.accumulateFrame(powers);
    this.frameCount++;
  }

  reset(): void {
    this.sums.fill(0);
    for (const frame of this.frames) frame.fill(0);
    this.frameCount = 0;
  }

  private accumulateFrame(powers: Float32Array): void {
    const { sums, decay } = this;
    const valueCount = sums.length;
    const guard = DENORMAL_GUARD;
    for (let index = 0; index < valueCount; index++) {
      sums[index] = sums[index] * decay + powers[index] + guard;
    }
  }

  private replaceOldestFrame(powers: Float32Array): void {
    const { sums } = this;
    const valueCount = sums.length;
    const oldest = this.frames[this.frameCount % this.frames.length];
    for (let index = 0; index < valueCount; index++) sums[index] += powers[index] - oldest[index];
    oldest.set(powers);
  }
}
