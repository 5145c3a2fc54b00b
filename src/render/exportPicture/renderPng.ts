import type { SlicedTask } from '../../dsp/slicedTask';
import type { Size } from '../geometry';
import { OffscreenCanvas } from '../offscreenCanvas';
import type { Drawing, PainterOptions } from '../painter';

/** Draws and encodes in separate slices. `size` is in points. */
export function* renderPng(
  drawing: Drawing,
  size: Size,
  pixelRatio: number,
  options: PainterOptions,
): SlicedTask<Uint8Array> {
  const canvas = new OffscreenCanvas(size, pixelRatio, options);
  try {
    yield* canvas.drawCompletely(drawing);
    yield 0.5;
    return canvas.encodePng();
  } finally {
    canvas.dispose();
  }
}
