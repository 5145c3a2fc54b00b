import { convertDbToPower } from '../../dsp/decibels';
import { getWindowResponse } from '../../dsp/windows';
import { ToneEstimator, type Tone } from '../trace/toneEstimator';
import type { SpectrumHistory } from './spectrumHistory';

/** Vibrato of 4 to 8 Hz puts its first two sidebands at these distances from the carrier. */
const SIDEBAND_DISTANCES_BINS = [2, 3, 4, 5];
const MAX_SIDEBAND_RATIO = convertDbToPower(-26);
const MIN_PRESENCE_RATIO = convertDbToPower(7);
/** A frequency may deviate by the sum of a constant, a fraction, and the error caused by noise. */
const DEVIATION_BINS = 0.1;
const DEVIATION_FRACTION = 0.0004;
const DEVIATION_BINS_AT_0_DB = 2.2;

const estimator = new ToneEstimator('hann');

/** A peak of the newest frame. */
export interface ToneCandidate {
  bin: number;
  power: number;
  /** The mean power of the noise around `bin`. */
  noisePower: number;
}

export interface ToneEvidence {
  frameCount: number;
  dbPerSecond: number;
}

/** Exponential growth widens the Hann window's main lobe. This is the added power two bins away. */
function getGrowthLeakageRatio(dbPerSecond: number, binWidthHz: number): number {
  const growthBins = (dbPerSecond * Math.LN10) / (20 * 2 * Math.PI * binWidthHz);
  return ((growthBins * (1 + growthBins ** 2)) / 6) ** 2;
}

/** The sinusoid in the mean of the newest `frameCount` frames. Null if it has sidebands. */
export function estimatePureTone(
  history: SpectrumHistory,
  { bin, noisePower }: ToneCandidate,
  { frameCount, dbPerSecond }: ToneEvidence,
): Tone | null {
  const getMeanPower = (index: number): number =>
    history.sumPowers(index, 0, frameCount) / frameCount;
  const tone = estimator.estimateTone(bin, getMeanPower);
  // Four standard deviations above the mean of `frameCount` noise powers.
  const maxNoisePower = noisePower * (1 + 4 / Math.sqrt(frameCount));
  const maxRatio = MAX_SIDEBAND_RATIO + getGrowthLeakageRatio(dbPerSecond, history.binWidthHz);
  const isCleanBin = (index: number): boolean => {
    const leakageRatio = getWindowResponse('hann', index - tone.bin) ** 2;
    return getMeanPower(index) <= tone.power * (leakageRatio + maxRatio) + maxNoisePower;
  };
  // Modulation fills both sides, whereas a second tone nearby fills only one.
  const hasCleanSide = [-1, 1].some((direction) =>
    SIDEBAND_DISTANCES_BINS.every((distance) => isCleanBin(bin + direction * distance)),
  );
  return hasCleanSide ? tone : null;
}

/** True if each of the newest `frameCount` frames has a peak at the fractional bin `toneBin`. */
export function hasStableFrequency(
  history: SpectrumHistory,
  toneBin: number,
  noisePower: number,
  frameCount: number,
): boolean {
  const lowerBin = Math.floor(toneBin);
  for (let age = frameCount - 1; age >= 0; age--) {
    const powers = history.getPowers(age);
    const bin = powers[lowerBin + 1] > powers[lowerBin] ? lowerBin + 1 : lowerBin;
    const heightRatio = powers[bin] / noisePower;
    if (heightRatio < MIN_PRESENCE_RATIO) return false;
    const deviationBins = estimator.estimateTone(bin, (index) => powers[index]).bin - toneBin;
    const noiseErrorBins = DEVIATION_BINS_AT_0_DB / Math.sqrt(heightRatio);
    const maxDeviationBins = DEVIATION_BINS + DEVIATION_FRACTION * toneBin + noiseErrorBins;
    if (Math.abs(deviationBins) > maxDeviationBins) return false;
  }
  return true;
}
