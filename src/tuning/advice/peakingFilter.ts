import { convertDbToAmplitude } from '../../dsp/decibels';

const FILTER_SAMPLE_RATE_HZ = 48000;
/** 10·log10(x) = DB_PER_LOG_POWER · ln(x). */
const DB_PER_LOG_POWER = 10 / Math.LN10;

/**
 * The peaking biquad of Robert Bristow-Johnson's Audio EQ Cookbook. Its power gain is
 * (x + G)/(x + 1/G), where G = 10^(gainDb/20), x = q²·(w − 1/w)², and w is the ratio of the warped
 * frequency to the warped center.
 */
export interface PeakingFilter {
  frequencyHz: number;
  gainDb: number;
  q: number;
}

/** The frequency mapping of the bilinear transform. */
export function warpFrequency(frequencyHz: number): number {
  return Math.tan((Math.PI * frequencyHz) / FILTER_SAMPLE_RATE_HZ);
}

export function unwarpFrequency(warpedFrequency: number): number {
  return (Math.atan(warpedFrequency) * FILTER_SAMPLE_RATE_HZ) / Math.PI;
}

/** The power gain of `filters` in series. */
export function computePowerGains(
  filters: readonly PeakingFilter[],
  warpedFrequencies: Float64Array,
): Float64Array {
  const pointCount = warpedFrequencies.length;
  const powerGains = new Float64Array(pointCount).fill(1);
  for (let filterIndex = 0; filterIndex < filters.length; filterIndex++) {
    const { frequencyHz, gainDb, q } = filters[filterIndex];
    const center = warpFrequency(frequencyHz);
    const gain = convertDbToAmplitude(gainDb);
    const numeratorTerm = gain / (q * q);
    const denominatorTerm = 1 / (gain * q * q);
    for (let index = 0; index < pointCount; index++) {
      const ratio = warpedFrequencies[index] / center;
      const detuning = ratio - 1 / ratio;
      const squared = detuning * detuning;
      powerGains[index] *= (squared + numeratorTerm) / (squared + denominatorTerm);
    }
  }
  return powerGains;
}

export function computeGainsDb(
  filters: readonly PeakingFilter[],
  warpedFrequencies: Float64Array,
): Float64Array {
  const gains = computePowerGains(filters, warpedFrequencies);
  const pointCount = gains.length;
  for (let index = 0; index < pointCount; index++) {
    gains[index] = DB_PER_LOG_POWER * Math.log(gains[index]);
  }
  return gains;
}

export function computeGainDb(filters: readonly PeakingFilter[], frequencyHz: number): number {
  return computeGainsDb(filters, Float64Array.of(warpFrequency(frequencyHz)))[0];
}

/**
 * The derivatives of the gain in dB by ln(warped center), by `gainDb` and by ln(q), in that order.
 * Each array has `length` elements; those after the last frequency are 0.
 */
export function computeDerivatives(
  { frequencyHz, gainDb, q }: PeakingFilter,
  warpedFrequencies: Float64Array,
  length: number,
): Float64Array[] {
  const byCenter = new Float64Array(length);
  const byGain = new Float64Array(length);
  const byQ = new Float64Array(length);
  const center = warpFrequency(frequencyHz);
  const gain = convertDbToAmplitude(gainDb);
  const inverseGain = 1 / gain;
  const scale = 2 * DB_PER_LOG_POWER;
  const pointCount = warpedFrequencies.length;
  for (let index = 0; index < pointCount; index++) {
    const ratio = warpedFrequencies[index] / center;
    const detuning = q * (ratio - 1 / ratio);
    const numerator = detuning * detuning + gain;
    const denominator = detuning * detuning + inverseGain;
    const byDetuning = scale * detuning * (1 / numerator - 1 / denominator);
    byCenter[index] = -byDetuning * q * (ratio + 1 / ratio);
    byGain[index] = (gain / numerator + inverseGain / denominator) / 2;
    byQ[index] = byDetuning * detuning;
  }
  return [byCenter, byGain, byQ];
}
