import { convertDbToPower, convertPowerToDb } from '../dsp/decibels';
import type { Range } from '../dsp/range';
import { createBands } from '../measurement/bands/bandGrid';
import type { Band, Curve } from '../measurement/curve';
import { interpolateDb, type ResponsePoint } from '../measurement/responsePoints';
import { DEFAULT_SAMPLE_RATE_HZ, type Weighting } from '../measurement/settings';
import { getWeightingGain } from '../measurement/weighting';
import { computeMean } from './statistics';

/** Lets a nominal frequency such as 8,000 Hz select the band whose exact center is 7,943 Hz. */
const RANGE_TOLERANCE = 0.01;
const WEIGHTING_SAMPLE_COUNT = 8;
/** A resampled band is faded when reliable source bands cover less than this share of it. */
const MIN_RELIABLE_SHARE = 0.7;

export const TUNING_RANGE_HZ: Range = { min: 20, max: 20000 };
export const SIXTHS: readonly Band[] = createBands('oct6', 'centered', DEFAULT_SAMPLE_RATE_HZ);

/** One level per band. Pink noise through a flat system gives equal levels. */
export interface BandLevels {
  bands: readonly Band[];
  levelsDb: readonly number[];
  /** True excludes the band from alignment, deviation and advice. */
  fadedBands: readonly boolean[];
}

function isBandInRange({ centerHz }: Band, { min, max }: Range): boolean {
  return centerHz >= min * (1 - RANGE_TOLERANCE) && centerHz <= max * (1 + RANGE_TOLERANCE);
}

export function getWidthOctaves({ lowerHz, upperHz }: Band): number {
  return Math.log2(upperHz / lowerHz);
}

/** The center and level of each band in `rangeHz` that is not faded. */
export function listReliablePoints(levels: BandLevels, rangeHz: Range): ResponsePoint[] {
  return levels.bands.flatMap((band, index) =>
    isBandInRange(band, rangeHz) && !levels.fadedBands[index]
      ? [{ hz: band.centerHz, db: levels.levelsDb[index] }]
      : [],
  );
}

/** Evaluates `getLevelDb` at the center of each band. */
export function sampleResponse(
  bands: readonly Band[],
  getLevelDb: (frequencyHz: number) => number,
): BandLevels {
  const levelsDb = bands.map(({ centerHz }) => getLevelDb(centerHz));
  return { bands, levelsDb, fadedBands: bands.map(() => false) };
}

export function addGains(
  levels: BandLevels,
  getGainDb: (band: Band, index: number) => number,
): BandLevels {
  const levelsDb = levels.bands.map(
    (band, index) => levels.levelsDb[index] + getGainDb(band, index),
  );
  return { ...levels, levelsDb };
}

export function shiftLevels(levels: BandLevels, shiftDb: number): BandLevels {
  return addGains(levels, () => shiftDb);
}

/**
 * The power mean of the ascending `points` in each sixth. A sixth without a point is interpolated,
 * and one whose center lies outside the points is faded.
 */
export function averageIntoSixths(points: readonly ResponsePoint[]): BandLevels {
  let pointIndex = 0;
  const levelsDb = SIXTHS.map(({ lowerHz, centerHz, upperHz }) => {
    const powers: number[] = [];
    for (; pointIndex < points.length && points[pointIndex].hz < upperHz; pointIndex++) {
      if (points[pointIndex].hz >= lowerHz) powers.push(convertDbToPower(points[pointIndex].db));
    }
    return powers.length > 0
      ? convertPowerToDb(computeMean(powers))
      : interpolateDb(points, centerHz);
  });
  const coveredHz = { min: points[0].hz, max: points[points.length - 1].hz };
  const fadedBands = SIXTHS.map((band) => !isBandInRange(band, coveredHz));
  return { bands: SIXTHS, levelsDb, fadedBands };
}

/** The level of the FFT bins of `curve` inside `band`. Bin k covers (k ± ½) · binWidthHz. */
export function sumBinsDb({ powers, offsetDb }: Curve, binWidthHz: number, band: Band): number {
  const lowerEdge = band.lowerHz / binWidthHz;
  const upperEdge = Math.min(band.upperHz / binWidthHz, powers.length - 1);
  const firstBin = Math.round(lowerEdge);
  const lastBin = Math.round(upperEdge);
  let sum = 0;
  for (let bin = firstBin; bin <= lastBin; bin++) sum += powers[bin];
  sum -= powers[firstBin] * (lowerEdge - (firstBin - 0.5));
  sum -= powers[lastBin] * (lastBin + 0.5 - upperEdge);
  return convertPowerToDb(sum) + offsetDb;
}

/** The gain that `weighting` has on the pink noise inside a band. */
function getWeightingDb(weighting: Weighting, { lowerHz, upperHz }: Band): number {
  if (weighting === 'Z') return 0;
  const gains = Array.from({ length: WEIGHTING_SAMPLE_COUNT }, (_, index) => {
    const fraction = (index + 0.5) / WEIGHTING_SAMPLE_COUNT;
    return getWeightingGain(weighting, lowerHz * (upperHz / lowerHz) ** fraction);
  });
  return convertPowerToDb(computeMean(gains));
}

export function applyWeighting(levels: BandLevels, weighting: Weighting): BandLevels {
  return addGains(levels, (band) => getWeightingDb(weighting, band));
}

export function removeWeighting(levels: BandLevels, weighting: Weighting): BandLevels {
  return addGains(levels, (band) => -getWeightingDb(weighting, band));
}

/** Distributes the power of `source` over `bands`, in proportion to their overlap in octaves. */
export function resampleLevels(source: BandLevels, bands: readonly Band[]): BandLevels {
  const sourceOctaves = getWidthOctaves(source.bands[0]);
  const levelsDb: number[] = [];
  const fadedBands: boolean[] = [];
  for (const band of bands) {
    let power = 0;
    let coveredOctaves = 0;
    let reliableOctaves = 0;
    for (let index = 0; index < source.bands.length; index++) {
      const { lowerHz, upperHz } = source.bands[index];
      if (upperHz <= band.lowerHz || lowerHz >= band.upperHz) continue;
      const octaves = Math.log2(Math.min(upperHz, band.upperHz) / Math.max(lowerHz, band.lowerHz));
      power += (convertDbToPower(source.levelsDb[index]) * octaves) / sourceOctaves;
      coveredOctaves += octaves;
      if (!source.fadedBands[index]) reliableOctaves += octaves;
    }
    const bandOctaves = getWidthOctaves(band);
    levelsDb.push(convertPowerToDb(power > 0 ? (power * bandOctaves) / coveredOctaves : 0));
    fadedBands.push(reliableOctaves < MIN_RELIABLE_SHARE * bandOctaves);
  }
  return { bands, levelsDb, fadedBands };
}
