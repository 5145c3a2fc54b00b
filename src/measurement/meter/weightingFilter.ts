import type { SampleHistory } from '../../dsp/sampleHistory';
import type { Weighting } from '../settings';
import { WEIGHTING_INDEX } from '../weighting';
import { designWeighting, type WeightingDesign } from './weightingDesign';

const CLIP_THRESHOLD = 0.999;
const CLIP_RUN_LENGTH = 3;
/** Larger samples would overflow Float32 powers, so they count as non-finite. */
const MAX_SAMPLE_MAGNITUDE = 1e9;
const DECAYED_STATE_SQUARE = 1e-30;

/** Position of the largest squared C-weighted sample, after the three values per weighting. */
export const PEAK_C_INDEX = 3;

/** The only loop that runs per input sample: clip detection, Z, C and A, and their squares. */
export class WeightingFilter {
  /** Sums of squared samples by WEIGHTING_INDEX, then PEAK_C_INDEX. The caller clears them. */
  readonly squares = new Float64Array(4);
  /** Set by a run of full-scale samples. The caller clears it. */
  isClipped = false;
  /** Selects the signal whose squares go to `squaredHistory`. */
  weighting: Weighting = 'Z';
  private readonly design: WeightingDesign;
  private readonly state = new Float64Array(10);
  private readonly history: SampleHistory;
  private readonly squaredHistory: SampleHistory;
  private clipRunLength = 0;

  /** `history` receives the Z-weighted samples. */
  constructor(sampleRateHz: number, history: SampleHistory, squaredHistory: SampleHistory) {
    this.design = designWeighting(sampleRateHz);
    this.history = history;
    this.squaredHistory = squaredHistory;
  }

  /** Filters up to `count` samples, stopping before a non-finite one. Returns how many it took. */
  process(samples: Float32Array, startOffset: number, count: number): number {
    const { state, squares, history, squaredHistory } = this;
    const { dcBlocker1, dcBlocker2, bassC, treble, bassA } = this.design;
    // Hermes reads locals several times faster than fields, so the loop touches only locals.
    const { a1: dc1A1, a2: dc1A2 } = dcBlocker1;
    const { a1: dc2A1, a2: dc2A2 } = dcBlocker2;
    const { a1: bassCA1, a2: bassCA2 } = bassC;
    const { a1: trebleA1, a2: trebleA2, b1: trebleB1, b2: trebleB2 } = treble;
    const { a1: bassAA1, a2: bassAA2, gain: gainA } = bassA;
    const gainZ = dcBlocker1.gain * dcBlocker2.gain;
    const gainC = bassC.gain * treble.gain;
    const clipSquare = CLIP_THRESHOLD * CLIP_THRESHOLD;
    const isZ = this.weighting === 'Z';
    const isA = this.weighting === 'A';
    const output = history.samples;
    const outputOffset = history.reserveSpace(count);
    const squaredOutput = squaredHistory.samples;
    const squaredOffset = squaredHistory.reserveSpace(count);
    // prettier-ignore
    let s0 = state[0], s1 = state[1], s2 = state[2], s3 = state[3], s4 = state[4],
      s5 = state[5], s6 = state[6], s7 = state[7], s8 = state[8], s9 = state[9];
    let sumA = squares[WEIGHTING_INDEX.A];
    let sumC = squares[WEIGHTING_INDEX.C];
    let sumZ = squares[WEIGHTING_INDEX.Z];
    let peakC = squares[PEAK_C_INDEX];
    let { clipRunLength } = this;

    let index = 0;
    for (; index < count; index++) {
      const sample = samples[startOffset + index];
      if (sample * sample < clipSquare) clipRunLength = 0;
      else if (!(Math.abs(sample) < MAX_SAMPLE_MAGNITUDE)) break;
      else if (++clipRunLength >= CLIP_RUN_LENGTH) this.isClipped = true;

      // Transposed direct form II. The four high-passes have the numerator 1 − 2z⁻¹ + z⁻².
      const inputZ = sample * gainZ;
      const halfZ = inputZ + s0;
      s0 = s1 - 2 * inputZ - dc1A1 * halfZ;
      s1 = inputZ - dc1A2 * halfZ;
      const z = halfZ + s2;
      s2 = s3 - 2 * halfZ - dc2A1 * z;
      s3 = halfZ - dc2A2 * z;

      const inputC = z * gainC;
      const halfC = inputC + s4;
      s4 = s5 - 2 * inputC - bassCA1 * halfC;
      s5 = inputC - bassCA2 * halfC;
      const c = halfC + s6;
      s6 = s7 + trebleB1 * halfC - trebleA1 * c;
      s7 = trebleB2 * halfC - trebleA2 * c;

      const inputA = c * gainA;
      const a = inputA + s8;
      s8 = s9 - 2 * inputA - bassAA1 * a;
      s9 = inputA - bassAA2 * a;

      const squareZ = z * z;
      const squareC = c * c;
      const squareA = a * a;
      sumZ += squareZ;
      sumC += squareC;
      sumA += squareA;
      if (squareC > peakC) peakC = squareC;
      output[outputOffset + index] = z;
      squaredOutput[squaredOffset + index] = isZ ? squareZ : isA ? squareA : squareC;
    }

    // prettier-ignore
    {
      state[0] = s0; state[1] = s1; state[2] = s2; state[3] = s3; state[4] = s4;
      state[5] = s5; state[6] = s6; state[7] = s7; state[8] = s8; state[9] = s9;
    }
    squares[WEIGHTING_INDEX.A] = sumA;
    squares[WEIGHTING_INDEX.C] = sumC;
    squares[WEIGHTING_INDEX.Z] = sumZ;
    squares[PEAK_C_INDEX] = peakC;
    this.clipRunLength = clipRunLength;
    history.endIndex += index;
    squaredHistory.endIndex += index;
    return index;
  }

  clearState(): void {
    this.state.fill(0);
  }

  /** Zeroes state that silence would otherwise decay into slow denormal numbers. */
  flushDecayedState(): void {
    const { state } = this;
    const stateCount = state.length;
    for (let index = 0; index < stateCount; index++) {
      if (state[index] * state[index] > DECAYED_STATE_SQUARE) return;
    }
    this.clearState();
  }
}
