import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { SkiaApi } from '../src/platform/graphics';
import { THEMES } from '../src/theme/theme';

export interface IconOptions {
  sizePx: number;
  /** The glyph's side as a share of `sizePx`. Up to 0.56 fits the safe zone of a maskable icon. */
  glyphScale: number;
  style: 'opaque' | 'transparent' | 'monochrome';
}

// The glyph is five bands with peak-hold caps. Lengths are shares of its side.
const BANDS = [
  { level: 0.34, hold: 0.5 },
  { level: 0.84, hold: 1 },
  { level: 0.54, hold: 0.78 },
  { level: 0.66, hold: 0.82 },
  { level: 0.24, hold: 0.46 },
];
const BAR_WIDTH = 0.156;
const CAP_HEIGHT = 0.06;
const CORNER_RADIUS = 0.03;

function drawGlyph(skia: SkiaApi, canvas: SkCanvas, paint: SkPaint, barColor: string): void {
  function drawBar(left: number, top: number, height: number, color: string): void {
    const rect = skia.XYWHRect(left, top, BAR_WIDTH, height);
    paint.setColor(skia.Color(color));
    canvas.drawRRect(skia.RRectXY(rect, CORNER_RADIUS, CORNER_RADIUS), paint);
  }
  BANDS.forEach(({ level, hold }, bandIndex) => {
    const left = (bandIndex * (1 - BAR_WIDTH)) / (BANDS.length - 1);
    drawBar(left, 1 - level, level, barColor);
    drawBar(left, 1 - hold, CAP_HEIGHT, THEMES.dark.text);
  });
}

/** The app's icon as a square PNG. */
export function drawIcon(skia: SkiaApi, { sizePx, glyphScale, style }: IconOptions): Uint8Array {
  const { background, accent, text } = THEMES.dark;
  const surface = skia.Surface.Make(sizePx, sizePx);
  if (!surface) throw new Error(`Skia cannot create a surface with sizePx=${sizePx}`);
  const canvas = surface.getCanvas();
  const paint = skia.Paint();
  const glyphPx = glyphScale * sizePx;
  canvas.clear(skia.Color(style === 'opaque' ? background : 'transparent'));
  canvas.translate((sizePx - glyphPx) / 2, (sizePx - glyphPx) / 2);
  canvas.scale(glyphPx, glyphPx);
  drawGlyph(skia, canvas, paint, style === 'monochrome' ? text : accent);
  const image = surface.makeImageSnapshot();
  const pngBytes = image.encodeToBytes();
  for (const resource of [image, paint, surface]) resource.dispose();
  return pngBytes;
}
