import { interpolateInferno } from 'd3-scale-chromatic';

import type { Settings } from '../../storage/settingsFormat';

export type ColorMapName = Settings['colorMap'];

export const PALETTE_SIZE = 256;

function interpolateGrey(fraction: number): string {
  const channel = Math.round(255 * fraction).toString(16);
  return `#${channel.padStart(2, '0').repeat(3)}`;
}

const INTERPOLATORS: Record<ColorMapName, (fraction: number) => string> = {
  inferno: interpolateInferno,
  grey: interpolateGrey,
};

/** Evenly spaced "#rrggbb" colors, from the lowest level to the highest. */
export function listColors(name: ColorMapName, colorCount: number): string[] {
  return Array.from({ length: colorCount }, (_, index) =>
    INTERPOLATORS[name](index / (colorCount - 1)),
  );
}

/** One opaque pixel per "#rrggbb" color, with its bytes in RGBA order. */
export function convertColorsToPixels(colors: readonly string[]): Int32Array {
  const bytes = new DataView(new ArrayBuffer(4 * colors.length));
  colors.forEach((color, index) => {
    bytes.setUint32(4 * index, parseInt(`${color.slice(1)}ff`, 16));
  });
  return new Int32Array(bytes.buffer);
}

const palettes: Partial<Record<ColorMapName, Int32Array>> = {};

/** PALETTE_SIZE opaque pixels whose bytes are in RGBA order. */
export function getPalette(name: ColorMapName): Int32Array {
  return (palettes[name] ??= convertColorsToPixels(listColors(name, PALETTE_SIZE)));
}
