import { convertPowerToDb } from '../../dsp/decibels';
import type { RowFormat } from '../../measurement/spectrogram/history';
import { getPowerGain } from '../../measurement/spectralGain';
import { getAxisValue } from '../axis';
import { getPalette, PALETTE_SIZE } from './colorMaps';
import type { RowStyle } from './scene';

const DB_PER_NATURAL_LOG = 10 / Math.LN10;

/** Several bins that share a pixel column, or several columns that share a bin. */
interface Cell {
  firstBin: number;
  endBin: number;
  endColumn: number;
}

/** A column shows the bins that are centered in it or, if there are none, the nearest bin. */
function listCells({ frequencyAxis }: RowStyle, format: RowFormat, columnCount: number): Cell[] {
  const cells: Cell[] = [];
  let lowerEdge = frequencyAxis.min / format.binWidthHz;
  for (let endColumn = 1; endColumn <= columnCount; endColumn++) {
    const upperEdge = getAxisValue(frequencyAxis, endColumn / columnCount) / format.binWidthHz;
    const firstBin = Math.min(Math.ceil(lowerEdge), Math.round((lowerEdge + upperEdge) / 2));
    if (firstBin >= format.binCount) break;
    const endBin = Math.min(format.binCount, Math.max(firstBin + 1, Math.ceil(upperEdge)));
    const previous: Cell | undefined = cells[cells.length - 1];
    if (previous?.firstBin === firstBin && previous.endBin === endBin)
      previous.endColumn = endColumn;
    else cells.push({ firstBin, endBin, endColumn });
    lowerEdge = upperEdge;
  }
  return cells;
}

/** Reduces rows of one format, by maximum, to a line of pixels. It takes one logarithm per cell. */
export class LineRasterizer {
  private readonly firstBins: Int32Array;
  private readonly endBins: Int32Array;
  private readonly endColumns: Int32Array;
  private readonly maxPowers: Float32Array;
  private readonly palette: Int32Array;
  /** Palette index = indexScale · ln(power) + indexOffsets[cell]. */
  private readonly indexScale: number;
  private readonly indexOffsets: Float32Array;

  constructor(style: RowStyle, format: RowFormat, columnCount: number) {
    const { levelScale, colorRangeDb } = style;
    const cells = listCells(style, format, columnCount);
    const indicesPerDb = PALETTE_SIZE / (colorRangeDb.max - colorRangeDb.min);
    this.firstBins = Int32Array.from(cells, (cell) => cell.firstBin);
    this.endBins = Int32Array.from(cells, (cell) => cell.endBin);
    this.endColumns = Int32Array.from(cells, (cell) => cell.endColumn);
    this.maxPowers = new Float32Array(cells.length);
    this.palette = getPalette(style.colorMap);
    this.indexScale = indicesPerDb * DB_PER_NATURAL_LOG;
    this.indexOffsets = Float32Array.from(cells, ({ firstBin, endBin }) => {
      const centerHz = (format.binWidthHz * (firstBin + endBin - 1)) / 2;
      const gainDb = convertPowerToDb(getPowerGain(levelScale, centerHz)) + levelScale.offsetDb;
      return indicesPerDb * (gainDb - colorRangeDb.min);
    });
  }

  /** Adds the row that starts at `powers[offset]` to the pending line. */
  addRow(powers: Float32Array, offset: number): void {
    const { firstBins, endBins, maxPowers } = this;
    const cellCount = maxPowers.length;
    for (let cell = 0; cell < cellCount; cell++) {
      const endOffset = offset + endBins[cell];
      let maxPower = maxPowers[cell];
      for (let index = offset + firstBins[cell]; index < endOffset; index++) {
        const power = powers[index];
        if (power > maxPower) maxPower = power;
      }
      maxPowers[cell] = maxPower;
    }
  }

  /** Writes the pending line into `pixels`, and starts a new one. */
  flushLine(pixels: Int32Array): void {
    const { endColumns, maxPowers, palette, indexScale, indexOffsets } = this;
    const { log } = Math;
    const cellCount = maxPowers.length;
    const lastIndex = PALETTE_SIZE - 1;
    let column = 0;
    for (let cell = 0; cell < cellCount; cell++) {
      const index = indexScale * log(maxPowers[cell]) + indexOffsets[cell];
      const color = palette[index > lastIndex ? lastIndex : index > 0 ? index | 0 : 0];
      const endColumn = endColumns[cell];
      while (column < endColumn) pixels[column++] = color;
    }
    maxPowers.fill(0);
  }
}
