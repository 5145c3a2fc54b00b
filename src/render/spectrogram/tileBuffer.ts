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

interface Budget {
  frameMs?: number;
  firstFrameMs?: number;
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
  private readonly firstFrameBudgetMs: number;

  constructor({ frameMs = FRAME_BUDGET_MS, firstFrameMs = frameMs }: Budget = {}) {
    this.frameBudgetMs = frameMs;
    this.firstFrameBudgetMs = firstFrameMs;
  }

  updateTiles(options: TileSetOptions, timeRange: Range): TileUpdate {
    const startMs = Date.now();
    const budgetMs = this.front ? this.frameBudgetMs : this.firstFrameBudgetMs;
    let tileSet =
      this.front && hasSameLevels(this.front, options) ? this.front : new TileSet(options);
    if (tileSet.hasOptions(options)) {
      this.back = null;
    } else {
      const back =
        this.back?.lineSamples === options.lineSamples ? this.back : new TileSet(options);
      const isBackComplete = back.updateTiles(
        timeRange,
        startMs + BACK_SET_BUDGET_SHARE * budgetMs,
      );
      if (isBackComplete) tileSet = back;
      this.back = isBackComplete ? null : back;
    }
    this.front = tileSet;

    // After zooming out in time, the front set would need too many of its short tiles.
    const canExtend = tileSet.lineSamples >= options.lineSamples;
    const hasAllRows = canExtend && tileSet.updateTiles(timeRange, startMs + budgetMs);
    return { tileSet, isComplete: hasAllRows && tileSet.hasOptions(options) };
  }
}

const exportBuffers = new WeakMap<LayerCache, TileBuffer>();

/** The tiles of the image or video that owns `layerCache`. Its first frame is always complete. */
export function getExportTileBuffer(layerCache: LayerCache | undefined): TileBuffer {
  const buffer =
    (layerCache && exportBuffers.get(layerCache)) ?? new TileBuffer({ firstFrameMs: Infinity });
  if (layerCache) exportBuffers.set(layerCache, buffer);
  return buffer;
}
