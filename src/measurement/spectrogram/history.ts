import type { Range } from '../../dsp/range';
import type { WindowName } from '../../dsp/windows';
import { FFT_SIZES } from '../settings';

export const HISTORY_SECONDS = 70;
export const SPECTROGRAM_RANGE_HZ: Range = { min: 18, max: 22000 };
/** Overlap of the `traceSpectrum` frames. */
const HOPS_PER_WINDOW = 4;

/** Shared by consecutive rows of the same FFT. */
export interface RowFormat {
  windowName: WindowName;
  hopSamples: number;
  binWidthHz: number;
  /** Bins 0…binCount − 1 are stored. */
  binCount: number;
}

export function createRowFormat(
  fftSize: number,
  sampleRateHz: number,
  windowName: WindowName,
): RowFormat {
  const binWidthHz = sampleRateHz / fftSize;
  const lastBin = Math.min(fftSize / 2, Math.round(SPECTROGRAM_RANGE_HZ.max / binWidthHz));
  return { windowName, hopSamples: fftSize / HOPS_PER_WINDOW, binWidthHz, binCount: lastBin + 1 };
}

/**
 * A ring buffer of power spectra before weighting and calibration, so recording is one memory copy
 * per row. It omits the bins above 22 kHz, which makes its size independent of the FFT size and of
 * higher sample rates. Row indices only increase; times are those of `Timeline`.
 */
export class SpectrogramHistory {
  readonly sampleRateHz: number;
  /** Bin b of a row is at `getOffset(row) + b`. */
  readonly powers: Float32Array;
  /** The stored rows are firstRow…endRow − 1. */
  firstRow = 0;
  endRow = 0;
  private readonly rowCapacity: number;
  private readonly centerTimes: Float64Array;
  /** Offset of each row in `powers`, before the modulo. */
  private readonly positions: Float64Array;
  private readonly formats: RowFormat[] = [];
  private endPosition = 0;

  constructor(sampleRateHz: number) {
    // The smallest FFT has the most rows. The extra bin covers the rounding of the other sizes.
    const { hopSamples, binCount } = createRowFormat(FFT_SIZES[0], sampleRateHz, 'hann');
    this.sampleRateHz = sampleRateHz;
    this.rowCapacity = Math.ceil(((HISTORY_SECONDS + 1) * sampleRateHz) / hopSamples);
    this.powers = new Float32Array(this.rowCapacity * (binCount + 1));
    this.centerTimes = new Float64Array(this.rowCapacity);
    this.positions = new Float64Array(this.rowCapacity);
  }

  /** Copies `powers`, which has `format.binCount` bins. `centerTime` must increase. */
  addRow(centerTime: number, format: RowFormat, powers: Float32Array): void {
    const { positions, rowCapacity } = this;
    const capacity = this.powers.length;
    // A row is contiguous: one that would wrap around starts at offset 0.
    const remainingCount = capacity - (this.endPosition % capacity);
    const position = this.endPosition + (powers.length > remainingCount ? remainingCount : 0);
    const slot = this.endRow++ % rowCapacity;
    this.powers.set(powers, position % capacity);
    this.endPosition = position + powers.length;
    positions[slot] = position;
    this.centerTimes[slot] = centerTime;
    this.formats[slot] = format;

    this.firstRow = Math.max(this.firstRow, this.endRow - rowCapacity);
    while (this.endPosition - positions[this.firstRow % rowCapacity] > capacity) this.firstRow++;
  }

  getOffset(row: number): number {
    return this.positions[row % this.rowCapacity] % this.powers.length;
  }

  getFormat(row: number): RowFormat {
    return this.formats[row % this.rowCapacity];
  }

  /** The center of the row's FFT window. The row covers half a hop on either side. */
  getCenterTime(row: number): number {
    return this.centerTimes[row % this.rowCapacity];
  }

  /** The first stored row that is centered at or after `time`, or `endRow`. */
  findRow(time: number): number {
    let lowerRow = this.firstRow;
    let upperRow = this.endRow;
    while (lowerRow < upperRow) {
      const middleRow = Math.floor((lowerRow + upperRow) / 2);
      if (this.getCenterTime(middleRow) < time) lowerRow = middleRow + 1;
      else upperRow = middleRow;
    }
    return lowerRow;
  }

  /** The rows firstRow…endRow − 1 that cover any part of `timeRange`. */
  findRowsIn(timeRange: Range): { firstRow: number; endRow: number } {
    const getDistanceHops = (row: number, time: number): number =>
      Math.abs(this.getCenterTime(row) - time) / this.getFormat(row).hopSamples;
    let firstRow = this.findRow(timeRange.min);
    let endRow = this.findRow(timeRange.max);
    if (firstRow > this.firstRow && getDistanceHops(firstRow - 1, timeRange.min) < 0.5) firstRow--;
    if (endRow < this.endRow && getDistanceHops(endRow, timeRange.max) < 0.5) endRow++;
    return { firstRow, endRow };
  }
}
