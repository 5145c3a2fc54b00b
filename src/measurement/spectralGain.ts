import { convertDbToPower } from '../dsp/decibels';
import { interpolateDb, type ResponsePoint } from './responsePoints';
import type { Weighting } from './settings';
import { getWeightingGain } from './weighting';

/** The frequency-dependent gain between a raw spectrum and the displayed one. */
export interface SpectralGain {
  weighting: Weighting;
  /** Subtracted from the spectrum. Empty means flat. */
  microphoneResponse: readonly ResponsePoint[];
}

export function getPowerGain(gain: SpectralGain, frequencyHz: number): number {
  const weightingGain = getWeightingGain(gain.weighting, frequencyHz);
  if (gain.microphoneResponse.length === 0) return weightingGain;
  return weightingGain / convertDbToPower(interpolateDb(gain.microphoneResponse, frequencyHz));
}

/** Power gains of the bins 0…fftSize/2. */
export function createBinGains(
  gain: SpectralGain,
  fftSize: number,
  sampleRateHz: number,
): Float32Array {
  const binCount = fftSize / 2 + 1;
  const binWidthHz = sampleRateHz / fftSize;
  const gains = new Float32Array(binCount);
  for (let bin = 0; bin < binCount; bin++) gains[bin] = getPowerGain(gain, bin * binWidthHz);
  return gains;
}
