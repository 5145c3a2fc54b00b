import type { Range } from '../../dsp/range';
import type { RowFormat, SpectrogramHistory } from '../../measurement/spectrogram/history';
import { ImageTile, LINES_PER_TILE, type TileSource } from './imageTile';
import { LineRasterizer } from './lineRasterizer';
import type { RowStyle } from './scene';

export interface TileSetOptions extends Omit<TileSource, 'getRasterizer'> {
  readonly style: RowStyle;
}

/** The visible tiles of a history in one style and resolution. */
export class TileSet implements TileSource {
  readonly history: SpectrogramHistory;
  readonly style: RowStyle;
  readonly columnCount: number;
  readonly lineSamples: number;
  /** Keyed by start time. */
  readonly tiles = new Map<number, ImageTile>();
  private readonly rasterizers = new WeakMap<RowFormat, LineRasterizer>();

  constructor({ history, style, columnCount, lineSamples }: TileSetOptions) {
    this.history = history;
    this.style = style;
    this.columnCount = columnCount;
    this.lineSamples = lineSamples;
  }

  hasOptions({ history, style, columnCount, lineSamples }: TileSetOptions): boolean {
    return (
      history === this.history &&
      style === this.style &&
      columnCount === this.columnCount &&
      lineSamples === this.lineSamples
    );
  }

  getRasterizer(format: RowFormat): LineRasterizer {
    const rasterizer =
      this.rasterizers.get(format) ?? new LineRasterizer(this.style, format, this.columnCount);
    this.rasterizers.set(format, rasterizer);
    return rasterizer;
  }

  /**
   * Drops the tiles outside `timeRange` and rasterizes those inside it, newest first.
   * Returns false when it stopped at `deadlineMs`.
   */
  updateTiles(timeRange: Range, deadlineMs: number): boolean {
    const tileSamples = LINES_PER_TILE * this.lineSamples;
    const oldestStartTime = Math.floor(timeRange.min / tileSamples) * tileSamples;
    const newestStartTime = Math.floor(timeRange.max / tileSamples) * tileSamples;
    for (const startTime of this.tiles.keys()) {
      if (startTime < oldestStartTime || startTime > newestStartTime) this.tiles.delete(startTime);
    }
    for (let startTime = newestStartTime; startTime >= oldestStartTime; startTime -= tileSamples) {
      const tile =
        this.tiles.get(startTime) ?? this.addTile({ min: startTime, max: startTime + tileSamples });
      if (tile && !tile.rasterizeRows(deadlineMs)) return false;
    }
    return true;
  }

  /** Null when `timeRange` has no rows. */
  private addTile(timeRange: Range): ImageTile | null {
    const { firstRow, endRow } = this.history.findRowsIn(timeRange);
    if (firstRow === endRow) return null;
    const tile = new ImageTile(this, timeRange);
    this.tiles.set(timeRange.min, tile);
    return tile;
  }
}
