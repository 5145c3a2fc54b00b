import { convertDbToPower } from '../../dsp/decibels';
import { clampValue, type Range } from '../../dsp/range';
import { SILENCE_POWER } from '../readings';
import { selectQuantile } from './quantile';

const SEARCH_RANGE_HZ: Range = { min: 20, max: 20000 };
/** The surroundings start outside the Hann window's main lobe. */
const MIN_SURROUNDING_DISTANCE_BINS = 3;
const SURROUNDING_RADIUS_BINS: Range = { min: 12, max: 100 };
const BLOCK_BINS = 32;
/** Bounds the work per frame in dense music. */
const MAX_CANDIDATE_COUNT = 16;
/** Rounding a tone to 16 bits adds spurs below this power, and this far below the tone. */
const MAX_SPUR_POWER = convertDbToPower(-90);
const MAX_SPUR_RATIO = convertDbToPower(-12);

type Powers = Float32Array | Float64Array;

export interface SpectralPeak {
  bin: number;
  power: number;
  /** The median power of the surrounding bins. */
  medianPower: number;
}

interface PeakSearch {
  binWidthHz: number;
  /** The number of frames of which `powers` is the sum. The peaks are scaled to one frame. */
  frameCount: number;
  /** The least `power` / `medianPower` of a peak. */
  minRatio: number;
}

const sideBuffer = new Float64Array(SURROUNDING_RADIUS_BINS.max);

function getMedianPower(powers: Powers, firstBin: number, lastBin: number): number {
  const endBin = Math.min(lastBin + 1, powers.length);
  const values = sideBuffer;
  let valueCount = 0;
  for (let bin = Math.max(1, firstBin); bin < endBin; bin++) values[valueCount++] = powers[bin];
  return selectQuantile(values, valueCount, 0.5);
}

/** Each side has its own median, so that the edge of band-limited noise is not a peak. */
function getSurroundingPower(powers: Powers, bin: number): number {
  const { min, max } = SURROUNDING_RADIUS_BINS;
  const radius = clampValue(Math.round(bin / 2), min, max);
  const lowerPower = getMedianPower(powers, bin - radius, bin - MIN_SURROUNDING_DISTANCE_BINS);
  const upperPower = getMedianPower(powers, bin + MIN_SURROUNDING_DISTANCE_BINS, bin + radius);
  return (lowerPower + upperPower) / 2;
}

/** Reads every second bin, because adjacent bins of a Hann spectrum are correlated. */
function getBlockMean(powers: Powers, startBin: number): number {
  const endBin = startBin + BLOCK_BINS;
  if (endBin > powers.length) return Infinity;
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin += 2) sum += powers[bin];
  return Math.max(SILENCE_POWER, (2 * sum) / BLOCK_BINS);
}

/** A cheap preselection: the local maxima that stand highest over an adjacent block's mean. */
function findCandidateBins(powers: Powers, { binWidthHz, minRatio }: PeakSearch): number[] {
  const firstBin = Math.round(SEARCH_RANGE_HZ.min / binWidthHz);
  const lastBin = Math.min(Math.ceil(SEARCH_RANGE_HZ.max / binWidthHz), powers.length - BLOCK_BINS);
  const candidates: { bin: number; ratio: number }[] = [];
  let previousMean = Infinity;
  let currentMean = getBlockMean(powers, firstBin);
  for (let startBin = firstBin; startBin <= lastBin; startBin += BLOCK_BINS) {
    const nextMean = getBlockMean(powers, startBin + BLOCK_BINS);
    const lowestMean = Math.min(previousMean, currentMean, nextMean);
    // A dense harmonic series, such as hum, raises every block's mean to a tenth of its peaks.
    const minPower = Math.min(minRatio, BLOCK_BINS / 4) * lowestMean;
    const endBin = Math.min(startBin + BLOCK_BINS, lastBin + 1);
    for (let bin = startBin; bin < endBin; bin++) {
      const power = powers[bin];
      if (power > minPower && power > powers[bin - 1] && power >= powers[bin + 1]) {
        candidates.push({ bin, ratio: power / lowestMean });
      }
    }
    previousMean = currentMean;
    currentMean = nextMean;
  }
  candidates.sort((first, second) => second.ratio - first.ratio);
  return candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ bin }) => bin);
}

/** The local maxima that stand clear of their surroundings, without rounding spurs. */
export function findSpectralPeaks(powers: Powers, search: PeakSearch): SpectralPeak[] {
  const peaks = findCandidateBins(powers, search)
    .map((bin) => ({
      bin,
      power: powers[bin] / search.frameCount,
      medianPower: Math.max(SILENCE_POWER, getSurroundingPower(powers, bin) / search.frameCount),
    }))
    .filter(({ power, medianPower }) => power >= search.minRatio * medianPower);
  const highestPower = Math.max(...peaks.map(({ power }) => power));
  const spurPower = Math.min(MAX_SPUR_POWER, MAX_SPUR_RATIO * highestPower);
  return peaks.filter(({ power }) => power > spurPower);
}
