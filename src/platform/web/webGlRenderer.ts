import type { SkPicture } from '@shopify/react-native-skia';
import type { GrDirectContext, SkPicture as CanvasKitPicture, Surface } from 'canvaskit-wasm';

/**
 * Draws pictures on a canvas element. It replaces the browser build of SkiaPictureView, which never
 * frees its GPU context (0.5 MB for each mount or resize) and draws every picture twice.
 */
export class WebGlRenderer {
  private readonly element: HTMLCanvasElement;
  private readonly contextHandle: number;
  private readonly context: GrDirectContext;
  private surface: Surface | null = null;

  constructor(element: HTMLCanvasElement) {
    this.element = element;
    // Skia computes edge coverage itself, so multisampling would only add cost.
    this.contextHandle = CanvasKit.GetWebGLContext(element, { antialias: 0, depth: 0 });
    const context = CanvasKit.MakeWebGLContext(this.contextHandle);
    if (!context) throw new Error('CanvasKit cannot create a WebGL context');
    this.context = context;
  }

  /** `width` and `height` are in CSS pixels. */
  drawPicture(picture: SkPicture, width: number, height: number): void {
    const scale = window.devicePixelRatio;
    const surface = this.getSurface(Math.round(width * scale), Math.round(height * scale));
    if (!surface) return;
    const canvas = surface.getCanvas();
    canvas.clear(CanvasKit.TRANSPARENT);
    canvas.save();
    canvas.scale(scale, scale);
    // In a browser every Skia object wraps a CanvasKit object as its `ref`.
    canvas.drawPicture((picture as SkPicture & { ref: CanvasKitPicture }).ref);
    canvas.restore();
    surface.flush();
  }

  dispose(): void {
    this.context.releaseResourcesAndAbandonContext();
    this.surface?.delete();
    this.context.delete();
    CanvasKit.deleteContext(this.contextHandle);
    this.element.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
  }

  /** Null while the WebGL context is lost. */
  private getSurface(widthPx: number, heightPx: number): Surface | null {
    const { element, context } = this;
    if (this.surface && element.width === widthPx && element.height === heightPx)
      return this.surface;
    element.width = widthPx;
    element.height = heightPx;
    this.surface?.delete();
    this.surface = CanvasKit.MakeOnScreenGLSurface(
      context,
      widthPx,
      heightPx,
      CanvasKit.ColorSpace.SRGB,
    );
    return this.surface;
  }
}
