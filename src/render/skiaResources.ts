import type { SkColor, SkFont, SkPaint } from '@shopify/react-native-skia';

import type { Graphics } from '../platform/graphics';

/** Skia's PaintStyle.Stroke. Only its types can be imported below ui/. */
const PAINT_STYLE_STROKE = 1;

/** Paints, fonts and parsed colors that live as long as the app, so that a frame creates none. */
export class SkiaResources {
  readonly fillPaint: SkPaint;
  readonly strokePaint: SkPaint;
  private readonly graphics: Graphics;
  private readonly colors = new Map<string, SkColor>();
  private readonly fonts = new Map<string, SkFont>();

  constructor(graphics: Graphics) {
    this.graphics = graphics;
    this.fillPaint = graphics.skia.Paint();
    this.strokePaint = graphics.skia.Paint();
    this.strokePaint.setStyle(PAINT_STYLE_STROKE);
  }

  getColor(hexColor: string): SkColor {
    const color = this.colors.get(hexColor) ?? this.graphics.skia.Color(hexColor);
    this.colors.set(hexColor, color);
    return color;
  }

  getFont(size: number, isBold: boolean): SkFont {
    const { skia, typefaces } = this.graphics;
    const key = `${size}-${isBold}`;
    const font =
      this.fonts.get(key) ?? skia.Font(isBold ? typefaces.semibold : typefaces.regular, size);
    this.fonts.set(key, font);
    return font;
  }
}

const resourcesByGraphics = new WeakMap<Graphics, SkiaResources>();

export function getSkiaResources(graphics: Graphics): SkiaResources {
  const resources = resourcesByGraphics.get(graphics) ?? new SkiaResources(graphics);
  resourcesByGraphics.set(graphics, resources);
  return resources;
}
