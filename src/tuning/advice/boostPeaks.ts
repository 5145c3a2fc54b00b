import { convertDbToPower } from '../../dsp/decibels';
import type { Range } from '../../dsp/range';
import { computePowerGains, warpFrequency, type PeakingFilter } from './peakingFilter';

/**
 * Warped frequencies from one octave below `rangeHz` to one above. They are evenly spaced in the
 * logarithm of the warped frequency, in which a filter has the same width at every center.
 */
export function createWarpedGrid(rangeHz: Range, pointsPerOctave: number): Float64Array {
  const first = warpFrequency(rangeHz.min) / 2;
  const last = warpFrequency(rangeHz.max) * 2;
  const length = Math.ceil(Math.log2(last / first) * pointsPerOctave) + 1;
  return new Float64Array(length).map((_, index) => first * 2 ** (index / pointsPerOctave));
}

/** The warped frequency of each local maximum of the total gain that exceeds `thresholdDb`. */
export function findBoostPeaks(
  filters: readonly PeakingFilter[],
  warpedGrid: Float64Array,
  thresholdDb: number,
): number[] {
  const gains = computePowerGains(filters, warpedGrid);
  const threshold = convertDbToPower(thresholdDb);
  const gridRatio = warpedGrid[1] / warpedGrid[0];
  const lastIndex = gains.length - 1;
  const peaks: number[] = [];
  for (let index = 1; index < lastIndex; index++) {
    const rise = gains[index] - gains[index - 1];
    if (rise <= 0) continue;
    const fall = gains[index] - gains[index + 1];
    if (fall < 0) continue;
    // The vertex of the parabola through the three points.
    const offset = (rise - fall) / (2 * (rise + fall));
    const peakGain = gains[index] + ((rise - fall) * offset) / 4;
    if (peakGain > threshold) peaks.push(warpedGrid[index] * gridRatio ** offset);
  }
  return peaks;
}
