import type { Rect } from '../geometry';
import type { Painter } from '../painter';
import { drawCachedLayer } from '../pictures';
import { getFrequencyX } from '../scene';
import { LINES_PER_TILE, type ImageTile } from './imageTile';
import type { Range } from '../../dsp/range';
import type { Axis } from '../axis';
import type { TileSet } from './tileSet';

/** Skia's ColorType.RGBA_8888 and AlphaType.Premul. Only its types can be imported below ui/. */
const PREMULTIPLIED_RGBA_FORMAT = { colorType: 4, alphaType: 2 };

interface TileFrame {
  area: Rect;
  frequencyAxis: Axis;
  timeRange: Range;
}

/** Draws one unit per pixel at the origin. `drawImage` does not interpolate, so bins stay distinct. */
function drawTileImage({ skia, canvas }: Painter, { pixels }: ImageTile): void {
  const width = pixels.length / LINES_PER_TILE;
  const data = skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const info = { width, height: LINES_PER_TILE, ...PREMULTIPLIED_RGBA_FORMAT };
  const image = skia.Image.MakeImage(info, data, width * pixels.BYTES_PER_ELEMENT);
  data.dispose();
  if (!image) throw new Error(`MakeImage failed for ${width} × ${LINES_PER_TILE} pixels`);
  canvas.drawImage(image, 0, 0);
  image.dispose();
}

/** Scales each tile to its times and frequencies. The painter's layer cache owns the images. */
export function drawTiles(painter: Painter, frame: TileFrame, tileSet: TileSet): void {
  const { canvas } = painter;
  const { area, timeRange } = frame;
  const left = getFrequencyX(frame, tileSet.style.frequencyAxis.min);
  const right = getFrequencyX(frame, tileSet.style.frequencyAxis.max);
  const pointsPerSample = area.height / (timeRange.max - timeRange.min);
  // Whole points keep the tiles seamless, and stop the lines from shimmering as they scroll.
  const getY = (time: number): number =>
    area.y + Math.round(time * pointsPerSample) - Math.round(timeRange.min * pointsPerSample);

  for (const tile of tileSet.tiles.values()) {
    const top = getY(tile.timeRange.min);
    const bottom = getY(tile.timeRange.max);
    canvas.save();
    canvas.translate(left, top);
    canvas.scale((right - left) / tileSet.columnCount, (bottom - top) / LINES_PER_TILE);
    drawCachedLayer(painter, `spectrogram-tile-${tile.id}`, [tile.nextRow], (layer) =>
      drawTileImage(layer, tile),
    );
    canvas.restore();
  }
}
