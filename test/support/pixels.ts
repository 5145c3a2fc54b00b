import { completeTask } from '../../src/dsp/slicedTask';
import { createLocale } from '../../src/i18n/locale';
import { OffscreenCanvas } from '../../src/render/offscreenCanvas';
import { THEMES } from '../../src/theme/theme';

/** Renders `drawing` at one pixel per point. The result returns [red, green, blue] at a position. */
export function renderPixels(
  graphics,
  size,
  drawing,
  { isSingleFrame = false, ...painterOptions } = {},
) {
  const canvas = new OffscreenCanvas(size, 1, {
    graphics,
    theme: THEMES.dark,
    locale: createLocale('en'),
    ...painterOptions,
  });
  if (isSingleFrame) canvas.draw(drawing);
  else completeTask(canvas.drawCompletely(drawing));
  const pixels = canvas.readRgbaPixels();
  canvas.dispose();
  return function getPixel(x, y) {
    const offset = 4 * (Math.floor(y) * size.width + Math.floor(x));
    return [...pixels.subarray(offset, offset + 3)];
  };
}
