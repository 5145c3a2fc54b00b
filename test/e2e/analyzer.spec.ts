import { getPlotArea } from '../../src/render/scene';
import {
  createMicrophoneNoise,
  expect,
  selectChipOption,
  startAnalysis,
  test,
} from './support/app';
import { pinchHorizontally } from './support/gestures';
import { decodeImage } from './support/images';

test('a −20 dBFS 1 kHz tone reads 1000 Hz, B5 +21¢ and −20.0', async ({ openApp }) => {
  const page = await openApp();
  await startAnalysis(page);
  await expect(page.getByTestId('tile-peak')).toHaveText('1000');
  await expect(page.getByTestId('tile-note')).toHaveText('B5 +21¢');
  for (const id of ['level', 'max', 'leq'])
    await expect(page.getByTestId(`tile-${id}`)).toHaveText('−20.0');
  await expect(page.getByTestId('badge-unit')).toHaveText('dBFS rel.');
});

test('pink noise shows 31 level bars, which stay after Stop', async ({ openApp }) => {
  const page = await openApp({ microphone: createMicrophoneNoise() });
  await startAnalysis(page);
  await expect(page.getByText(/^Leq · 0:(0[4-9]|[1-5]\d)$/)).toBeVisible();
  await page.getByTestId('start-stop').click();

  const { width, height, getPixel } = await decodeImage(
    page,
    await page.getByTestId('plot').screenshot(),
  );
  const area = getPlotArea({ x: 0, y: 0, width, height });
  const isBar = ([red, green]) => green - red > 15;
  const heightsDb = Array.from({ length: 31 }, (_, index) => {
    const x = area.x + (area.width * (index + 0.3)) / 31;
    let y = area.y + area.height / 2;
    while (isBar(getPixel(x, y))) y--;
    return (60 * (area.y + area.height - y)) / area.height;
  });
  expect(Math.min(...heightsDb)).toBeGreaterThan(40);
  // At 44.1 kHz the Nyquist frequency cuts 0.3 dB off the last band, and a pixel is 0.13 dB.
  expect(Math.max(...heightsDb) - Math.min(...heightsDb)).toBeLessThan(0.8);
});

test('the controls keep their settings over a restart', async ({ openApp }) => {
  const page = await openApp();
  await selectChipOption(page, 'Resolution', 'FFT');
  await selectChipOption(page, 'Frequency scale', 'Lin');
  await page.getByTestId('peak-hold').click();
  await selectChipOption(page, 'Weighting', 'C');
  await selectChipOption(page, 'Averaging', '16');
  await expect(page.getByRole('button', { name: 'Averaging: Avg 16' })).toBeVisible();
  await page.reload();
  for (const name of [
    'Resolution: FFT',
    'Frequency scale: Lin',
    'Weighting: C',
    'Averaging: Avg 16',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByTestId('peak-hold')).toBeChecked();
});

test('a tap places the cursor', async ({ openApp }) => {
  const page = await openApp();
  await startAnalysis(page);
  await page.getByTestId('plot').click({ position: { x: 231, y: 200 } });
  await expect(page.getByTestId('plot')).toHaveAccessibleName(/1000 Hz · −20.0 dB · B5 \+21¢/);
});

test('a pinch zooms in and Fit zooms out', async ({ openApp }) => {
  const page = await openApp({ hasTouch: true });
  const plot = page.getByTestId('plot');
  await expect(plot.locator('canvas')).toBeVisible();
  await pinchHorizontally(plot, [80, 120, 160, 200, 240]);
  await expect(plot).toHaveAccessibleName(/in 1[01] bands/);
  await page.getByRole('button', { name: 'Fit' }).click();
  await expect(plot).toHaveAccessibleName(/31 bands from 20 to 20k Hz/);
});

test('the wheel zooms and a drag pans', async ({ openApp }) => {
  const page = await openApp();
  const plot = page.getByTestId('plot');
  await plot.locator('canvas').hover({ position: { x: 40, y: 200 } });
  await page.mouse.wheel(0, -200);
  await expect(plot).toHaveAccessibleName(/bands from 20 to 2k Hz/);
  await plot.dragTo(plot, {
    sourcePosition: { x: 370, y: 200 },
    targetPosition: { x: 50, y: 200 },
    steps: 5,
  });
  await expect(plot).toHaveAccessibleName(/bands from 200 to 20k Hz/);
});

test('a double tap hides the controls and keeps the tiles', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('plot').locator('canvas').dblclick();
  await expect(page.getByTestId('start-stop')).toBeHidden();
  await expect(page.getByTestId('tile-level')).toBeVisible();
  await page.getByTestId('plot').dblclick();
  await expect(page.getByTestId('start-stop')).toBeVisible();
});
