import type { SlicedTask } from '../../dsp/slicedTask';
import type { Size } from '../geometry';
import { OffscreenCanvas } from '../offscreenCanvas';
import type { Drawing, PainterOptions } from '../painter';

/** Draws in one slice and encodes in the next. `size` is in points. */
export function* renderPng(
  drawing: Drawing,
  size: Size,
  pixelRatio: number,
  options: PainterOptions,
): SlicedTask<Uint8Array> {
  const canvas = new OffscreenCanvas(size, pixelRatio, options);
  try {
    canvas.draw(drawing);
    yield 0.5;
    return canvas.encodePng();
  } finally {
    canvas.dispose();
  }
}
