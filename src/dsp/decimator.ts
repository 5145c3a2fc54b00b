import type { SampleHistory } from './sampleHistory';
import { computeSinc } from './windows';

export const DECIMATOR_TAP_COUNT = 25;
const HALF_LENGTH = (DECIMATOR_TAP_COUNT - 1) / 2;
/** These give 80 dB of rejection from 0.21 cycles per sample, which aliases to 0.04 at 4:1. */
const CUTOFF = 0.098;
const KAISER_BETA = 8.2;

function computeBesselI0(x: number): number {
  let term = 1;
  let sum = 1;
  for (let order = 1; order < 30; order++) {
    term *= (x / (2 * order)) ** 2;
    sum += term;
  }
  return sum;
}

/** Kaiser-windowed sinc with unity gain at DC. Element d is the tap at distance d from the center. */
function designTaps(): Float64Array {
  const taps = Float64Array.from({ length: HALF_LENGTH + 1 }, (_, distance) => {
    const taper = computeBesselI0(KAISER_BETA * Math.sqrt(1 - (distance / HALF_LENGTH) ** 2));
    return computeSinc(2 * CUTOFF * distance) * taper;
  });
  const dcGain = 2 * taps.reduce((sum, tap) => sum + tap) - taps[0];
  return taps.map((tap) => tap / dcGain);
}

const TAPS = designTaps();

/** Power gain of the low-pass at `frequency`, in cycles per input sample. */
export function getDecimatorPowerGain(frequency: number): number {
  let amplitude = TAPS[0];
  for (let distance = 1; distance <= HALF_LENGTH; distance++) {
    amplitude += 2 * TAPS[distance] * Math.cos(2 * Math.PI * frequency * distance);
  }
  return amplitude * amplitude;
}

/**
 * Appends to `output` every sample that `input` now determines.
 * Output sample j is the low-pass of the 25 input samples that end at index j·factor.
 */
export function decimateHistory(input: SampleHistory, output: SampleHistory, factor: number): void {
  const count = Math.ceil(input.endIndex / factor) - output.endIndex;
  const startOffset = output.reserveSpace(count);
  const endOffset = startOffset + count;
  const x = input.samples;
  const y = output.samples;
  // Taps in locals and an unrolled sum halve the cost on Hermes.
  // prettier-ignore
  const h0 = TAPS[0], h1 = TAPS[1], h2 = TAPS[2], h3 = TAPS[3], h4 = TAPS[4], h5 = TAPS[5],
    h6 = TAPS[6], h7 = TAPS[7], h8 = TAPS[8], h9 = TAPS[9], h10 = TAPS[10], h11 = TAPS[11],
    h12 = TAPS[12];
  let center = input.getOffset(output.endIndex * factor) - HALF_LENGTH;
  for (let offset = startOffset; offset < endOffset; offset++, center += factor) {
    y[offset] =
      h0 * x[center] +
      h1 * (x[center - 1] + x[center + 1]) +
      h2 * (x[center - 2] + x[center + 2]) +
      h3 * (x[center - 3] + x[center + 3]) +
      h4 * (x[center - 4] + x[center + 4]) +
      h5 * (x[center - 5] + x[center + 5]) +
      h6 * (x[center - 6] + x[center + 6]) +
      h7 * (x[center - 7] + x[center + 7]) +
      h8 * (x[center - 8] + x[center + 8]) +
      h9 * (x[center - 9] + x[center + 9]) +
      h10 * (x[center - 10] + x[center + 10]) +
      h11 * (x[center - 11] + x[center + 11]) +
      h12 * (x[center - 12] + x[center + 12]);
  }
  output.endIndex += count;
}
