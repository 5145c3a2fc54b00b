import { Reaction } from 'mobx';

import type { Size } from '../../render/geometry';
import { OffscreenCanvas } from '../../render/offscreenCanvas';
import type { Drawing, PainterOptions } from '../../render/painter';

/** Gives 720p for both `PICTURE_SIZES`. */
export const CLIP_PIXEL_RATIO = 2;

/** Renders the current state of a drawing as the pixels of a video frame. */
export class FrameRenderer {
  private readonly drawing: Drawing;
  private readonly canvas: OffscreenCanvas;
  /**
   * Observes what the drawing reads, so that computed axes and curves keep their identity, and
   * their cached layers stay valid, while no screen shows the view.
   */
  private readonly observer = new Reaction(
    'video frame',
    () => undefined,
    (error) => (this.drawingError = error),
  );
  private drawingError: unknown = null;

  constructor(drawing: Drawing, size: Size, options: PainterOptions) {
    this.drawing = drawing;
    this.canvas = new OffscreenCanvas(size, CLIP_PIXEL_RATIO, {
      ...options,
      videoPixelRatio: CLIP_PIXEL_RATIO,
    });
  }

  renderPixels(): Uint8Array {
    this.observer.track(() => this.canvas.draw(this.drawing));
    if (this.drawingError) throw this.drawingError;
    return this.canvas.readRgbaPixels();
  }

  dispose(): void {
    this.observer.dispose();
    this.canvas.dispose();
  }
}
