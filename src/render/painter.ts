import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Locale } from '../i18n/locale';
import type { Graphics, SkiaApi } from '../platform/graphics';
import type { Theme } from '../theme/theme';
import type { Point, Rect } from './geometry';
import type { LayerCache } from './layerCache';
import { getSkiaResources, type SkiaResources } from './skiaResources';

/** Values of Skia's enums. Only its types can be imported below ui/. */
const CLIP_OP_INTERSECT = 1;
const TILE_MODE_CLAMP = 0;

export interface PainterOptions {
  graphics: Graphics;
  theme: Theme;
  locale: Locale;
  /** Keeps unchanged layers between the frames of one view. */
  layerCache?: LayerCache;
  /**
   * Pixels per point of a video frame, and absent otherwise. A frame is drawn on the CPU, where a
   * browser takes about 100 ms for a plot-sized gradient or scaled image, so it uses neither.
   */
  videoPixelRatio?: number;
}

export interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
  align?: 'left' | 'center' | 'right';
}

/** Draws into `bounds`. The same function serves the screen, an image and a video frame. */
export type Drawing = (painter: Painter, bounds: Rect) => void;

const ALIGNMENT_SHIFT = { left: 0, center: 0.5, right: 1 };
/** Half the height of a digit, as a share of the font size. */
const HALF_CAP_HEIGHT = 0.355;

/** A Skia canvas with the theme, the locale and the primitives that all drawings share. */
export class Painter {
  readonly canvas: SkCanvas;
  readonly options: PainterOptions;
  readonly skia: SkiaApi;
  readonly theme: Theme;
  readonly locale: Locale;
  /** Cleared by a drawing that ran out of its time budget, and continues in its next run. */
  isDrawingComplete = true;
  private readonly resources: SkiaResources;

  constructor(canvas: SkCanvas, options: PainterOptions) {
    this.canvas = canvas;
    this.options = options;
    this.skia = options.graphics.skia;
    this.theme = options.theme;
    this.locale = options.locale;
    this.resources = getSkiaResources(options.graphics);
  }

  get isVideoFrame(): boolean {
    return this.options.videoPixelRatio !== undefined;
  }

  /** A shared paint, valid until the next call. */
  getFillPaint(color: string, opacity = 1): SkPaint {
    const paint = this.resources.fillPaint;
    paint.setColor(this.resources.getColor(color));
    if (opacity < 1) paint.setAlphaf(opacity);
    return paint;
  }

  /** A shared paint, valid until the next call. A width of 0 is one device pixel. */
  getStrokePaint(color: string, width: number): SkPaint {
    const paint = this.resources.strokePaint;
    paint.setColor(this.resources.getColor(color));
    paint.setStrokeWidth(width);
    return paint;
  }

  fillRect(rect: Rect, color: string, opacity = 1): void {
    this.canvas.drawRect(rect, this.getFillPaint(color, opacity));
  }

  fillRoundedRect(rect: Rect, radius: number, color: string, opacity = 1): void {
    this.canvas.drawRRect({ rect, rx: radius, ry: radius }, this.getFillPaint(color, opacity));
  }

  measureText(text: string, { size, isBold = false }: Pick<TextStyle, 'size' | 'isBold'>): number {
    const font = this.resources.getFont(size, isBold);
    return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
  }

  /** Shortens `text` with an ellipsis until it fits `maxWidth`. */
  truncateText(text: string, maxWidth: number, style: TextStyle): string {
    const characters = [...text];
    let result = text;
    while (characters.length > 1 && this.measureText(result, style) > maxWidth) {
      characters.pop();
      result = `${characters.join('')}…`;
    }
    return result;
  }

  /** Draws one line whose digits are centered vertically on `anchor.y`. */
  drawText(text: string, anchor: Point, style: TextStyle): void {
    const { size, color, isBold = false, align = 'left' } = style;
    const shift = align === 'left' ? 0 : ALIGNMENT_SHIFT[align] * this.measureText(text, style);
    const font = this.resources.getFont(size, isBold);
    this.canvas.drawText(
      text,
      anchor.x - shift,
      anchor.y + HALF_CAP_HEIGHT * size,
      this.getFillPaint(color),
      font,
    );
  }

  drawClipped(rect: Rect, draw: () => void): void {
    this.canvas.save();
    this.canvas.clipRect(rect, CLIP_OP_INTERSECT, false);
    draw();
    this.canvas.restore();
  }

  /** Calls `draw` with a paint that runs through `colors` from the top of `rect` to its bottom. */
  drawWithGradient(rect: Rect, colors: readonly string[], draw: (paint: SkPaint) => void): void {
    const shader = this.skia.Shader.MakeLinearGradient(
      { x: 0, y: rect.y },
      { x: 0, y: rect.y + rect.height },
      colors.map((color) => this.resources.getColor(color)),
      null,
      TILE_MODE_CLAMP,
    );
    const paint = this.skia.Paint();
    paint.setShader(shader);
    draw(paint);
    paint.dispose();
    shader.dispose();
  }
}
