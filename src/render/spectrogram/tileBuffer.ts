import type { Range } from '../../dsp/range';
import type { LayerCache } from '../layerCache';
import { TileSet, type TileSetOptions } from './tileSet';

/** Time that one frame may spend on rasterizing rows. */
const FRAME_BUDGET_MS = 12;
/** The rest of a frame's budget keeps the front set scrolling. */
const BACK_SET_BUDGET_SHARE = 0.8;

export interface TileUpdate {
  tileSet: TileSet;
  /** False when a further update would change the result. */
  isComplete: boolean;
}

/** False when the set would show another input, weighting or unit than the requested one. */
function hasSameLevels(tileSet: TileSet, { history, style }: TileSetOptions): boolean {
  return tileSet.history === history && tileSet.style.levelScale === style.levelScale;
}

/**
 * Double buffering for one view. After a zoom, a resize or a change of colors, the front set is
 * still drawn, stretched into place, while the back set is rasterized over several frames. A
 * continuing gesture does not restart the back set, which would otherwise never be completed.
 */
export class TileBuffer {
  private front: TileSet | null = null;
  private back: TileSet | null = null;
  private readonly frameBudgetMs: number;

  constructor(frameBudgetMs = FRAME_BUDGET_MS) {
    this.frameBudgetMs = frameBudgetMs;
  }

  updateTiles(options: TileSetOptions, timeRange: Range): TileUpdate {
    const startMs = Date.now();
    let tileSet =
      this.front && hasSameLevels(this.front, options) ? this.front : new TileSet(options);
    if (tileSet.hasOptions(options)) {
      this.back = null;
    } else {
      const back =
        this.back?.lineSamples === options.lineSamples ? this.back : new TileSet(options);
      const isBackComplete = back.updateTiles(
        timeRange,
        startMs + BACK_SET_BUDGET_SHARE * this.frameBudgetMs,
      );
      if (isBackComplete) tileSet = back;
      this.back = isBackComplete ? null : back;
    }
    this.front = tileSet;

    // After zooming out in time, the front set would need too many of its short tiles.
    const canExtend = tileSet.lineSamples >= options.lineSamples;
    const hasAllRows = canExtend && tileSet.updateTiles(timeRange, startMs + this.frameBudgetMs);
    return { tileSet, isComplete: hasAllRows && tileSet.hasOptions(options) };
  }
}

const exportBuffers = new WeakMap<LayerCache, TileBuffer>();

/** The tiles of the image or video that owns `layerCache`. */
export function getExportTileBuffer(layerCache: LayerCache | undefined): TileBuffer {
  const buffer = (layerCache && exportBuffers.get(layerCache)) ?? new TileBuffer();
  if (layerCache) exportBuffers.set(layerCache, buffer);
  return buffer;
}
