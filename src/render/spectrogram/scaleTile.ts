import type { Size } from '../geometry';
import { LINES_PER_TILE } from './imageTile';

/** Scales a tile to `sizePx` without interpolation, with `backgroundPixel` where it has no data. */
export function scaleTilePixels(
  pixels: Int32Array,
  sizePx: Size,
  backgroundPixel: number,
): Int32Array {
  const { width, height } = sizePx;
  const columnCount = pixels.length / LINES_PER_TILE;
  const columnsPerPixel = columnCount / width;
  const scaled = new Int32Array(width * height);
  let previousLine = -1;
  for (let y = 0; y < height; y++) {
    const line = Math.floor(((y + 0.5) * LINES_PER_TILE) / height);
    const rowOffset = y * width;
    if (line === previousLine) {
      scaled.set(scaled.subarray(rowOffset - width, rowOffset), rowOffset);
      continue;
    }
    const firstIndex = line * columnCount + columnsPerPixel / 2;
    for (let x = 0; x < width; x++) {
      scaled[rowOffset + x] = pixels[(firstIndex + x * columnsPerPixel) | 0] || backgroundPixel;
    }
    previousLine = line;
  }
  return scaled;
}
