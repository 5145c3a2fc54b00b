import { convertPowerToDb } from '../../dsp/decibels';
import type { Range } from '../../dsp/range';
import { SILENCE_POWER } from '../readings';
import { getPowerGain, type SpectralGain } from '../spectralGain';
import { ToneEstimator } from '../trace/toneEstimator';
import type { SpectrogramHistory } from './history';

/** Everything between a stored power and the displayed level. */
export interface LevelScale extends SpectralGain {
  /** The sensitivity, or 0 without one. */
  offsetDb: number;
}

export interface SpectrogramPoint {
  time: number;
  frequencyHz: number;
  /** Before weighting and calibration. */
  power: number;
}

interface BinMaximum {
  bin: number;
  power: number;
}

interface RowMaximum extends BinMaximum {
  row: number;
}

/** Null in digital silence. */
export function getPointLevelDb(
  { frequencyHz, power }: Omit<SpectrogramPoint, 'time'>,
  scale: LevelScale,
): number | null {
  if (power < SILENCE_POWER) return null;
  return convertPowerToDb(power * getPowerGain(scale, frequencyHz)) + scale.offsetDb;
}

/** The highest of the bins of `row` that overlap `rangeHz`. Null above the Nyquist frequency. */
export function findHighestBin(
  history: SpectrogramHistory,
  row: number,
  rangeHz: Range,
): BinMaximum | null {
  const { powers } = history;
  const { binWidthHz, binCount } = history.getFormat(row);
  const offset = history.getOffset(row);
  const lastBin = Math.min(binCount - 1, Math.round(rangeHz.max / binWidthHz));
  let highestBin = -1;
  let highestPower = -1;
  for (let bin = Math.round(rangeHz.min / binWidthHz); bin <= lastBin; bin++) {
    const power = powers[offset + bin];
    if (power > highestPower) {
      highestPower = power;
      highestBin = bin;
    }
  }
  return highestBin < 0 ? null : { bin: highestBin, power: highestPower };
}

/** Interpolates a local maximum between bins, as the peak reading does. Other bins are unchanged. */
function refineMaximum(history: SpectrogramHistory, maximum: RowMaximum): BinMaximum {
  const { row, bin, power } = maximum;
  const { windowName, binCount } = history.getFormat(row);
  const getPower = (index: number): number => history.powers[history.getOffset(row) + index];
  const isLocalMaximum =
    bin > 0 && bin < binCount - 1 && power > getPower(bin - 1) && power >= getPower(bin + 1);
  return isLocalMaximum ? new ToneEstimator(windowName).estimateTone(bin, getPower) : maximum;
}

/** The highest bin inside both ranges, searching every `rowStep`th row. Null without any bin. */
export function findStrongestBin(
  history: SpectrogramHistory,
  timeRange: Range,
  rangeHz: Range,
  rowStep = 1,
): RowMaximum | null {
  const { firstRow, endRow } = history.findRowsIn(timeRange);
  let strongest: RowMaximum | null = null;
  for (let row = firstRow; row < endRow; row += rowStep) {
    const maximum = findHighestBin(history, row, rangeHz);
    if (maximum && (!strongest || maximum.power > strongest.power)) strongest = { ...maximum, row };
  }
  return strongest;
}

/** The strongest component inside both ranges, or null where nothing is recorded. */
export function findStrongestPoint(
  history: SpectrogramHistory,
  timeRange: Range,
  rangeHz: Range,
): SpectrogramPoint | null {
  const strongest = findStrongestBin(history, timeRange, rangeHz);
  if (!strongest) return null;
  const { bin, power } = refineMaximum(history, strongest);
  const frequencyHz = bin * history.getFormat(strongest.row).binWidthHz;
  return { time: history.getCenterTime(strongest.row), frequencyHz, power };
}
