import { decodeImage } from './images';

const MAX_CHANNEL_ERROR = 8;

/** The number of pixels of an encoded image that have the color [red, green, blue]. */
export async function countPixelsOfColor(page, bytes, expectedRgb) {
  const { width, height, getPixel } = await decodeImage(page, bytes);
  const isExpected = (value, channel) =>
    Math.abs(value - expectedRgb[channel]) <= MAX_CHANNEL_ERROR;
  let pixelCount = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) if (getPixel(x, y).every(isExpected)) pixelCount++;
  }
  return pixelCount;
}
