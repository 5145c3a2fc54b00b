import { expect, onTestFinished, test } from 'vitest';

import { loadNodeGraphics } from '../../../test/stand-ins/nodeGraphics';
import { createPinkNoise } from '../../../test/support/signals';
import { createRunningStores } from '../../../test/support/stores';
import { completeTask } from '../../dsp/slicedTask';
import { OffscreenCanvas } from '../../render/offscreenCanvas';
import { FrameRenderer } from './frameRenderer';

const graphics = await loadNodeGraphics();
const SIZE = { width: 360, height: 400 };

/** The pixels of `view` as a video frame and as an image, after 12 s of pink noise. */
async function renderFrameAndImage(view) {
  const stores = await createRunningStores(createPinkNoise({ seconds: 12 }));
  const options = { graphics, theme: stores.settings.theme, locale: stores.settings.locale };
  let isFrameComplete = false;
  const drawFrame = (painter, bounds) => {
    stores[view].drawing(painter, bounds);
    isFrameComplete = painter.isDrawingComplete;
  };
  const frames = new FrameRenderer(drawFrame, SIZE, options);
  const canvas = new OffscreenCanvas(SIZE, 2, options);
  onTestFinished(() => [frames, canvas].forEach((owner) => owner.dispose()));
  completeTask(canvas.drawCompletely(stores[view].drawing));
  while (!isFrameComplete) frames.renderPixels();
  return { frame: frames.renderPixels(), image: canvas.readRgbaPixels() };
}

test('a frame of the spectrogram has the same pixels as its image', async () => {
  const { frame, image } = await renderFrameAndImage('spectrogram');
  // Below row 700, the newest tile has no data yet, and covers the grid only in a frame.
  const comparedBytes = frame.subarray(0, 4 * 720 * 700);
  const differentCount = comparedBytes.filter((byte, index) => byte !== image[index]).length;
  expect(differentCount).toBe(0);
});

test('the bars of a frame are as high as those of the image', async () => {
  const { frame, image } = await renderFrameAndImage('plot');
  const findBarTopY = (pixels, x) => {
    let y = 0;
    while (pixels[4 * (720 * y + x) + 1] < 120) y++;
    return y;
  };
  for (let bandIndex = 0; bandIndex < 31; bandIndex++) {
    const x = Math.round(68 + (640 * (bandIndex + 0.5)) / 31);
    expect(findBarTopY(image, x)).toBeLessThan(400);
    expect(findBarTopY(frame, x)).toBeWithin(findBarTopY(image, x), 1);
  }
});

test('an error of the drawing reaches the caller', async () => {
  const { theme, locale } = (await createRunningStores(new Float32Array(0))).settings;
  const failingDrawing = () => {
    throw new Error('MakeImage failed');
  };
  const frames = new FrameRenderer(failingDrawing, SIZE, { graphics, theme, locale });
  onTestFinished(() => frames.dispose());
  expect(() => frames.renderPixels()).toThrow('MakeImage failed');
});
