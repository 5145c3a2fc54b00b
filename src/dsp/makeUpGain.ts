import { convertDbToAmplitude } from './decibels';

/** Brings 74 dB SPL on an unprocessed phone input, about −53 dBFS, to −17 dBFS. */
const MAX_GAIN = convertDbToAmplitude(36);
/** Leaves headroom for the overshoot of a lossy codec. */
const CEILING = convertDbToAmplitude(-3);
const RELEASE_DB_PER_SECOND = 6;
const BATCH_SECONDS = 0.1;
const RELEASE_PER_BATCH = convertDbToAmplitude(RELEASE_DB_PER_SECOND * BATCH_SECONDS);

function computeGainLimit(samples: Float32Array): number {
  const sampleCount = samples.length;
  let peak = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return Math.min(MAX_GAIN, CEILING / peak);
}

function applyGainRamp(samples: Float32Array, startGain: number, endGain: number): void {
  const sampleCount = samples.length;
  const gainStep = (endGain - startGain) / sampleCount;
  for (let index = 0; index < sampleCount; index++) samples[index] *= startGain + index * gainStep;
}

/**
 * Makes a quiet input audible, in batches. Each batch is held until the next is known, and its gain
 * ramps between two values that are both within its own limit, so no sample exceeds the ceiling.
 * Output sample n is input sample n.
 */
export class MakeUpGain {
  private readonly onBatch: (samples: Float32Array) => void;
  private heldBatch: Float32Array;
  private fillingBatch: Float32Array;
  private filledCount = 0;
  /** The gain at the start of `heldBatch`. Null while no batch is held. */
  private gain: number | null = null;

  /** The argument of `onBatch` is reused after the call. */
  constructor(sampleRateHz: number, onBatch: (samples: Float32Array) => void) {
    const batchSize = Math.round(BATCH_SECONDS * sampleRateHz);
    this.onBatch = onBatch;
    this.heldBatch = new Float32Array(batchSize);
    this.fillingBatch = new Float32Array(batchSize);
  }

  /** A non-finite sample becomes zero. */
  appendSamples(samples: Float32Array): void {
    for (let offset = 0; offset < samples.length;) {
      const batch = this.fillingBatch;
      const startIndex = this.filledCount;
      const copyCount = Math.min(samples.length - offset, batch.length - startIndex);
      for (let index = 0; index < copyCount; index++) {
        const sample = samples[offset + index];
        // The difference is NaN for NaN and infinity. Number.isFinite would be a call per sample.
        batch[startIndex + index] = sample - sample === 0 ? sample : 0;
      }
      offset += copyCount;
      this.commitSamples(copyCount);
    }
  }

  appendSilence(sampleCount: number): void {
    for (let remainingCount = sampleCount; remainingCount > 0;) {
      const fillCount = Math.min(remainingCount, this.fillingBatch.length - this.filledCount);
      this.fillingBatch.fill(0, this.filledCount);
      remainingCount -= fillCount;
      this.commitSamples(fillCount);
    }
  }

  /** Emits every remaining sample. Nothing may be appended afterwards. */
  flushSamples(): void {
    const lastBatch = this.fillingBatch.subarray(0, this.filledCount);
    const gain = this.emitHeldBatch(computeGainLimit(lastBatch));
    applyGainRamp(lastBatch, gain, gain);
    if (lastBatch.length > 0) this.onBatch(lastBatch);
  }

  private commitSamples(sampleCount: number): void {
    const { fillingBatch } = this;
    this.filledCount += sampleCount;
    if (this.filledCount < fillingBatch.length) return;
    this.gain = this.emitHeldBatch(computeGainLimit(fillingBatch));
    this.fillingBatch = this.heldBatch;
    this.heldBatch = fillingBatch;
    this.filledCount = 0;
  }

  /** Returns the gain at the start of the next batch, which is at most `nextGainLimit`. */
  private emitHeldBatch(nextGainLimit: number): number {
    const { gain, heldBatch } = this;
    if (gain === null) return nextGainLimit;
    const endGain = Math.min(gain * RELEASE_PER_BATCH, computeGainLimit(heldBatch), nextGainLimit);
    applyGainRamp(heldBatch, gain, endGain);
    this.onBatch(heldBatch);
    return endGain;
  }
}
