import type { ImageInfo } from '@shopify/react-native-skia';

import type { Rect, Size } from '../geometry';
import { OPAQUE_RGBA_FORMAT } from '../offscreenCanvas';
import type { Painter } from '../painter';
import { drawCachedLayer } from '../pictures';
import { getFrequencyX } from '../scene';
import { convertColorsToPixels } from './colorMaps';
import { LINES_PER_TILE, type ImageTile } from './imageTile';
import { scaleTilePixels } from './scaleTile';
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
function drawPixels({ skia, canvas }: Painter, pixels: Int32Array, info: ImageInfo): void {
  const data = skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = skia.Image.MakeImage(info, data, info.width * pixels.BYTES_PER_ELEMENT);
  data.dispose();
  if (!image) throw new Error(`MakeImage failed for ${info.width} × ${info.height} pixels`);
  canvas.drawImage(image, 0, 0);
  image.dispose();
}

function drawStretchedTile(painter: Painter, tile: ImageTile, size: Size): void {
  const width = tile.pixels.length / LINES_PER_TILE;
  painter.canvas.scale(size.width / width, size.height / LINES_PER_TILE);
  drawCachedLayer(painter, `spectrogram-tile-${tile.id}`, [tile.nextRow], (layer) =>
    drawPixels(layer, tile.pixels, { width, height: LINES_PER_TILE, ...PREMULTIPLIED_RGBA_FORMAT }),
  );
}

/** Scales the tile once. Skia then only copies it, because it is opaque and in device pixels. */
function drawPrescaledTile(
  painter: Painter,
  tile: ImageTile,
  size: Size,
  pixelRatio: number,
): void {
  const width = Math.round(size.width * pixelRatio);
  const height = Math.round(size.height * pixelRatio);
  if (width === 0 || height === 0) return;
  painter.canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  drawCachedLayer(painter, `prescaled-tile-${tile.id}`, [tile.nextRow, width, height], (layer) => {
    const [backgroundPixel] = convertColorsToPixels([painter.theme.background]);
    const pixels = scaleTilePixels(tile.pixels, { width, height }, backgroundPixel);
    drawPixels(layer, pixels, { width, height, ...OPAQUE_RGBA_FORMAT });
  });
}

/** Scales each tile to its times and frequencies. The painter's layer cache owns the images. */
export function drawTiles(painter: Painter, frame: TileFrame, tileSet: TileSet): void {
  const { canvas } = painter;
  const { videoPixelRatio } = painter.options;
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
    const size = { width: right - left, height: bottom - top };
    // During a zoom, a stretched tile can be many times as large as the plot.
    const fitsArea = size.width <= area.width + 1 && size.height <= area.height;
    canvas.save();
    canvas.translate(left, top);
    if (videoPixelRatio && fitsArea) drawPrescaledTile(painter, tile, size, videoPixelRatio);
    else drawStretchedTile(painter, tile, size);
    canvas.restore();
  }
}
