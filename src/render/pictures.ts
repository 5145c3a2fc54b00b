import type { SkPicture } from '@shopify/react-native-skia';

import { Painter, type PainterOptions } from './painter';

/** The caller disposes the picture. */
export function recordPicture(
  options: PainterOptions,
  draw: (painter: Painter) => void,
): SkPicture {
  const recorder = options.graphics.skia.PictureRecorder();
  try {
    draw(new Painter(recorder.beginRecording(), options));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}

/** Runs `draw`, or replays its earlier result while `dependencies` stay identical. */
export function drawCachedLayer(
  painter: Painter,
  name: string,
  dependencies: readonly unknown[],
  draw: (painter: Painter) => void,
): void {
  const { options } = painter;
  if (!options.layerCache) return draw(painter);
  const picture = options.layerCache.getPicture(name, dependencies, () =>
    recordPicture(options, draw),
  );
  painter.canvas.drawPicture(picture);
}
