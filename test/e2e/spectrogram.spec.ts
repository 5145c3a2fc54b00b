import { getSpectrogramArea } from '../../src/render/spectrogram/scene';
import { findBrightCenters } from '../support/spectrogram';
import { createMicrophoneTone, expect, startAnalysis, test } from './support/app';
import { pinchHorizontally } from './support/gestures';
import { decodeImage } from './support/images';

/** Records a 500 Hz tone on the Analyzer, stops, and only then opens the spectrogram. */
async function openRecordedTone(openApp) {
  const page = await openApp({ microphone: createMicrophoneTone(500), hasTouch: true });
  await startAnalysis(page);
  await page.getByTestId('start-stop').click();
  await page.getByRole('button', { name: 'Spectrogram' }).click();
  return page;
}

/** The color drawn at 500 Hz in recent rows, or null unless a bright line is within 2 px of it. */
async function readToneColor(page) {
  const plot = page.getByTestId('spectrogram');
  const { width, height, getPixel } = await decodeImage(page, await plot.screenshot());
  const [minHz, maxHz] = (await plot.getAttribute('aria-label')).match(/\d+/g).map(Number);
  const area = getSpectrogramArea({ x: 0, y: 0, width, height });
  const expectedX = area.x + (area.width * Math.log(500 / minHz)) / Math.log(maxHz / minHz);
  const y = area.height - 10;
  const centers = findBrightCenters(width, (x) => getPixel(x, y));
  const toneX = centers.find((x) => Math.abs(x - expectedX) <= 2);
  return toneX === undefined ? null : getPixel(toneX, y);
}

test('a recorded tone stays at 500 Hz through a pinch, a rotation and Fit', async ({ openApp }) => {
  const page = await openRecordedTone(openApp);
  const plot = page.getByTestId('spectrogram');
  await expect.poll(() => readToneColor(page)).not.toBeNull();

  await pinchHorizontally(plot, [80, 120, 160, 200, 240]);
  await expect(plot).not.toHaveAccessibleName(/from 18 to 22000 Hz/);
  await expect.poll(() => readToneColor(page)).not.toBeNull();

  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('button', { name: 'Fit' }).click();
  await expect(plot).toHaveAccessibleName(/from 18 to 22000 Hz/);
  await expect.poll(() => readToneColor(page)).not.toBeNull();
});

test('the colors sheet recolors the history', async ({ openApp }) => {
  const page = await openRecordedTone(openApp);
  await page.getByTestId('spectrogram-colors').click();
  await page.getByRole('radio', { name: 'Grey' }).click();
  await page.getByRole('slider', { name: 'Brightest colour' }).press('PageDown');
  await expect(page.getByRole('switch', { name: 'Fit to the signal' })).not.toBeChecked();
  await page.keyboard.press('Escape');
  await expect.poll(() => readToneColor(page)).toEqual([255, 255, 255]);
});

test('a tap on the spectrogram reads frequency, note, level and time', async ({ openApp }) => {
  const page = await openRecordedTone(openApp);
  const plot = page.getByTestId('spectrogram');
  const { height } = await plot.locator('canvas').boundingBox();
  await plot.tap({ position: { x: 185, y: height - 50 } });
  await expect(plot).toHaveAccessibleName(/500.0 Hz · B4 \+21¢ · −20.0 dB · −0.\d\d s/);
});

test('a double tap exits to the Analyzer, which shares Start', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Spectrogram' }).click();
  await expect(page.getByText('Press Start to follow the sound over time.')).toBeVisible();
  await page.getByTestId('start-stop').click();
  await page.getByTestId('spectrogram').locator('canvas').dblclick();
  await expect(page.getByTestId('plot')).toBeVisible();
  await expect(page.getByTestId('start-stop')).toHaveText('Stop');
});
