import { convertPowerToDb } from '../../dsp/decibels';
import type { SpectrumHistory } from './spectrumHistory';
import type { ToneCandidate } from './toneShape';

export const GROWTH_FRAME_COUNT = 5;
/** A magnitude may miss the fitted curve by this many noise magnitudes plus this fraction. */
const MAX_NOISE_ERROR = 2.2;
const MAX_RELATIVE_ERROR = 0.12;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * The growth of `candidate` in dB per second, or null unless it is exponential. Feedback gains the
 * same number of decibels in each frame, whereas a note jumps to its level.
 */
export function fitGrowthRate(history: SpectrumHistory, candidate: ToneCandidate): number | null {
  if (history.frameCount < GROWTH_FRAME_COUNT) return null;
  const magnitudes: number[] = [];
  for (let age = 0; age < GROWTH_FRAME_COUNT; age++) {
    magnitudes.push(Math.sqrt(history.getPowers(age)[candidate.bin] / candidate.noisePower));
  }
  const gainPerFrame = sumValues(magnitudes.slice(0, -1)) / sumValues(magnitudes.slice(1));
  const shape = magnitudes.map((_, age) => gainPerFrame ** -age);
  const scale = sumValues(magnitudes) / sumValues(shape);
  const isExponential = magnitudes.every((magnitude, age) => {
    const expected = scale * shape[age];
    return Math.abs(magnitude - expected) <= MAX_NOISE_ERROR + MAX_RELATIVE_ERROR * expected;
  });
  return isExponential ? convertPowerToDb(gainPerFrame ** 2) / history.hopSeconds : null;
}
