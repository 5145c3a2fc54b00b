import { convertDbToPower } from '../../dsp/decibels';
import { getToleranceHz, type Detection } from './detection';
import { selectQuantile } from './quantile';
import { findSpectralPeaks, type SpectralPeak } from './spectralPeaks';
import type { SpectrumHistory } from './spectrumHistory';

interface ModeRule {
  minHeightRatio: number;
  /** The share of the frames from which the mode may be absent. */
  maxAbsentShare: number;
}

/** Above a room's Schroeder frequency, overlapping modes form random peaks of up to 12 dB. */
const SCHROEDER_HZ = 300;
const MODAL_RULE: ModeRule = { minHeightRatio: convertDbToPower(7), maxAbsentShare: 0.25 };
const DIFFUSE_RULE: ModeRule = { minHeightRatio: convertDbToPower(14), maxAbsentShare: 0.05 };
/** A mode is absent from a frame in which it is below this height. */
const MIN_PRESENT_HEIGHT_RATIO = convertDbToPower(2);
/** Lower bounds relative to the mean power. For amplified noise, the quantiles are 0.05 and 0.69. */
const QUANTILE_BOUNDS = [
  { fraction: 0.05, minRatio: 0.01 },
  { fraction: 0.5, minRatio: 0.45 },
];

function getRule({ binWidthHz }: SpectrumHistory, bin: number): ModeRule {
  return bin * binWidthHz < SCHROEDER_HZ ? MODAL_RULE : DIFFUSE_RULE;
}

function getRadiusBins({ binWidthHz }: SpectrumHistory, bin: number): number {
  return Math.ceil(getToleranceHz('mode', bin * binWidthHz) / binWidthHz);
}

function getMeanLobePower({ powerSums, frameCount }: SpectrumHistory, bin: number): number {
  return (powerSums[bin - 1] + powerSums[bin] + powerSums[bin + 1]) / (3 * frameCount);
}

function isHighEnough(history: SpectrumHistory, peak: SpectralPeak): boolean {
  return peak.power >= getRule(history, peak.bin).minHeightRatio * peak.medianPower;
}

/** A note or a sweep also raises the mean, but is absent from many of the frames. */
function isContinuous(history: SpectrumHistory, { bin, medianPower }: SpectralPeak): boolean {
  const { frameCount } = history;
  const meanPower = getMeanLobePower(history, bin);
  const minPresentPower = MIN_PRESENT_HEIGHT_RATIO * medianPower;
  if (history.getRecentPower(bin) < minPresentPower) return false;
  const lobePowers = new Float64Array(frameCount);
  for (let age = 0; age < frameCount; age++) lobePowers[age] = history.getLobePower(bin, age);
  const getQuantile = (fraction: number): number =>
    selectQuantile(lobePowers, frameCount, fraction);
  return (
    getQuantile(getRule(history, bin).maxAbsentShare) >= minPresentPower &&
    QUANTILE_BOUNDS.every(({ fraction, minRatio }) => getQuantile(fraction) >= minRatio * meanPower)
  );
}

/** Noise splits the top of a broad mode into several local maxima. */
function isHighestNearby(
  history: SpectrumHistory,
  { bin, power }: SpectralPeak,
  peaks: readonly SpectralPeak[],
): boolean {
  const maxDistanceBins = 2 * getRadiusBins(history, bin);
  return !peaks.some((peak) => peak.power > power && Math.abs(peak.bin - bin) <= maxDistanceBins);
}

function getCentroidHz(history: SpectrumHistory, peak: SpectralPeak): number {
  const { powerSums, binWidthHz } = history;
  const radius = getRadiusBins(history, peak.bin);
  const lastBin = Math.min(peak.bin + radius, powerSums.length - 1);
  // Only power well above the surroundings counts, so that their slope does not shift the result.
  const thresholdSum = 2 * peak.medianPower * history.frameCount;
  let totalWeight = 0;
  let weightedBinSum = 0;
  for (let bin = peak.bin - radius; bin <= lastBin; bin++) {
    const weight = powerSums[bin] - thresholdSum;
    if (weight <= 0) continue;
    totalWeight += weight;
    weightedBinSum += weight * bin;
  }
  return (weightedBinSum / totalWeight) * binWidthHz;
}

/** Finds the peaks of the long-term average that sound continuously, apart from `tones`. */
export function detectModes(history: SpectrumHistory, tones: readonly Detection[]): Detection[] {
  const { powerSums, binWidthHz, frameCount } = history;
  if (frameCount < history.capacity) return [];
  const isNearTone = ({ bin }: SpectralPeak): boolean =>
    tones.some(
      ({ frequencyHz }) =>
        Math.abs(frequencyHz - bin * binWidthHz) <= getToleranceHz('mode', frequencyHz),
    );
  const minRatio = MODAL_RULE.minHeightRatio;
  const peaks = findSpectralPeaks(powerSums, { binWidthHz, frameCount, minRatio });
  return peaks
    .filter((peak) => isHighEnough(history, peak) && !isNearTone(peak))
    .filter((peak) => isContinuous(history, peak) && isHighestNearby(history, peak, peaks))
    .map((peak) => ({
      kind: 'mode',
      frequencyHz: getCentroidHz(history, peak),
      heightRatio: peak.power / peak.medianPower,
      releasePower: peak.medianPower,
      evidenceSeconds: frameCount * history.hopSeconds,
    }));
}
