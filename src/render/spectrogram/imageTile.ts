import { clampValue, type Range } from '../../dsp/range';
import type { RowFormat, SpectrogramHistory } from '../../measurement/spectrogram/history';
import type { LineRasterizer } from './lineRasterizer';

export const LINES_PER_TILE = 32;

export interface TileSource {
  readonly history: SpectrogramHistory;
  readonly columnCount: number;
  /** Duration of one line of pixels. */
  readonly lineSamples: number;
  getRasterizer(format: RowFormat): LineRasterizer;
}

let nextTileId = 0;

/** The pixels of a fixed span of time, oldest line first. They are transparent without data. */
export class ImageTile {
  readonly id = nextTileId++;
  readonly timeRange: Range;
  readonly pixels: Int32Array;
  /** The first row that is not rasterized. It changes whenever `pixels` does. */
  nextRow = 0;
  private readonly source: TileSource;
  /** True once no future row can fall into the tile. */
  private isFinal = false;

  constructor(source: TileSource, timeRange: Range) {
    this.source = source;
    this.timeRange = timeRange;
    this.pixels = new Int32Array(LINES_PER_TILE * source.columnCount);
  }

  /**
   * Rasterizes pending rows: at least one line, and more until `Date.now()` reaches `deadlineMs`.
   * Returns false when it stopped at the deadline.
   */
  rasterizeRows(deadlineMs: number): boolean {
    if (this.isFinal) return true;
    const { history } = this.source;
    const { firstRow, endRow } = history.findRowsIn(this.timeRange);
    this.nextRow = Math.max(this.nextRow, firstRow);
    while (this.nextRow < endRow) {
      this.rasterizeLine(firstRow, endRow);
      if (Date.now() >= deadlineMs) return false;
    }
    this.isFinal = endRow < history.endRow;
    return true;
  }

  /** The line at the start (−1) or after the end (1) of a row. Each row spans at least one line. */
  private getEdgeLine(row: number, side: -1 | 1): number {
    const { history, lineSamples } = this.source;
    const heightSamples = Math.max(lineSamples, history.getFormat(row).hopSamples);
    const edgeTime = history.getCenterTime(row) + (side * heightSamples) / 2;
    return Math.round((edgeTime - this.timeRange.min) / lineSamples);
  }

  /** Rasterizes `nextRow` together with the rows of firstRow…endRow − 1 that share its line. */
  private rasterizeLine(firstRow: number, endRow: number): void {
    const { source, pixels } = this;
    const { history, columnCount } = source;
    const format = history.getFormat(this.nextRow);
    const line = this.getEdgeLine(this.nextRow, -1);
    const firstLine = Math.max(0, line);
    const endLine = clampValue(this.getEdgeLine(this.nextRow, 1), 0, LINES_PER_TILE);
    if (firstLine >= endLine) {
      this.nextRow++;
      return;
    }
    const isOnLine = (row: number): boolean =>
      row >= firstRow &&
      row < endRow &&
      history.getFormat(row) === format &&
      this.getEdgeLine(row, -1) === line;

    const rasterizer = source.getRasterizer(format);
    let row = this.nextRow;
    // The newest line may already hold rows from an earlier frame.
    while (isOnLine(row - 1)) row--;
    while (isOnLine(row)) rasterizer.addRow(history.powers, history.getOffset(row++));
    this.nextRow = row;

    const linePixels = pixels.subarray(firstLine * columnCount, (firstLine + 1) * columnCount);
    rasterizer.flushLine(linePixels);
    for (let index = firstLine + 1; index < endLine; index++)
      pixels.set(linePixels, index * columnCount);
  }
}
