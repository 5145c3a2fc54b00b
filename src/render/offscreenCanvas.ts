import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import type { SlicedTask } from '../dsp/slicedTask';
import type { Size } from './geometry';
import { LayerCache } from './layerCache';
import { Painter, type Drawing, type PainterOptions } from './painter';
import { recordPicture } from './pictures';

/** Skia's ColorType.RGBA_8888 and AlphaType.Opaque. Only its types can be imported below ui/. */
export const OPAQUE_RGBA_FORMAT = { colorType: 4, alphaType: 1 };

/** Renders drawings into memory, on the CPU, for an image or the frames of a video. */
export class OffscreenCanvas {
  private readonly size: Size;
  private readonly surface: SkSurface;
  private readonly painter: Painter;
  private readonly layerCache = new LayerCache();

  /** `size` is in points; the result has `pixelRatio` times as many pixels each way. */
  constructor(size: Size, pixelRatio: number, options: PainterOptions) {
    const { graphics } = options;
    const widthPx = Math.round(size.width * pixelRatio);
    const heightPx = Math.round(size.height * pixelRatio);
    const surface = graphics.skia.Surface.Make(widthPx, heightPx);
    if (!surface) throw new Error(`Surface.Make failed for ${widthPx} × ${heightPx} pixels`);
    this.size = size;
    this.surface = surface;
    this.painter = new Painter(surface.getCanvas(), { ...options, layerCache: this.layerCache });
    this.painter.canvas.scale(pixelRatio, pixelRatio);
  }

  /** Replaces the contents with `drawing` on the theme's background. */
  draw(drawing: Drawing): void {
    const { painter } = this;
    painter.canvas.clear(painter.skia.Color(painter.theme.background));
    drawing(painter, { x: 0, y: 0, ...this.size });
    this.layerCache.disposeUnusedLayers();
  }

  /** As `draw`, after as many runs without pixels as `drawing` needs to become complete. */
  *drawCompletely(drawing: Drawing): SlicedTask<void> {
    while (!this.runWithoutPixels(drawing)) yield 0;
    this.draw(drawing);
  }

  encodePng(): Uint8Array {
    return this.readSnapshot((image) => image.encodeToBytes());
  }

  readRgbaPixels(): Uint8Array {
    const pixels = this.readSnapshot((image) =>
      image.readPixels(0, 0, {
        width: image.width(),
        height: image.height(),
        ...OPAQUE_RGBA_FORMAT,
      }),
    );
    if (!(pixels instanceof Uint8Array)) throw new Error('readPixels returned no RGBA bytes');
    return pixels;
  }

  dispose(): void {
    this.layerCache.dispose();
    this.surface.dispose();
  }

  /** Returns whether the drawing was complete. */
  private runWithoutPixels(drawing: Drawing): boolean {
    let isComplete = true;
    recordPicture(this.painter.options, (painter) => {
      drawing(painter, { x: 0, y: 0, ...this.size });
      isComplete = painter.isDrawingComplete;
    }).dispose();
    return isComplete;
  }

  private readSnapshot<Result>(read: (image: SkImage) => Result): Result {
    const image = this.surface.makeImageSnapshot();
    try {
      return read(image);
    } finally {
      image.dispose();
    }
  }
}
