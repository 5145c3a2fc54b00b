import { concatenateSignals } from '../support/signals';
import { createMicrophoneTone, expect, readTile, startAnalysis, test } from './support/app';
import { MICROPHONE_RATE_HZ } from './support/browser';
import { selectSetting } from './support/settings';

test('acceptance check 4: FFT size limit', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('setting-fftSize').click();
  const options = page.getByRole('radio');
  await expect(options).toHaveText([/^1024/, /^2048/, /^4096/, /^8192/, /^16384/, /^32768/]);
  await options.last().click();
  await expect(page.getByTestId('setting-fftSize')).toContainText(
    '32768 Bin width 1.46 Hz at 48 kHz',
  );
});

test('acceptance check 11: Max and Leq reset', async ({ openApp }) => {
  const loudTone = createMicrophoneTone(1000, -10).subarray(0, 3 * MICROPHONE_RATE_HZ);
  const quietTone = createMicrophoneTone(1000, -30);
  const page = await openApp({
    microphone: concatenateSignals(loudTone, quietTone, quietTone, quietTone),
  });
  await startAnalysis(page);
  await expect(page.getByTestId('tile-level')).toHaveText('−30.0');
  await expect(page.getByTestId('tile-max')).toHaveText('−10.0');
  expect(await readTile(page, 'leq')).toBeGreaterThan(-25);

  await page.getByTestId('reset').click();
  await expect(page.getByTestId('tile-max')).toHaveText('−30.0');
  await expect(page.getByTestId('tile-leq')).toHaveText('−30.0');
});

test('every setting survives a restart', async ({ openApp }) => {
  const labels = {
    language: 'Deutsch',
    fftSize: '4096',
    window: 'Blackman',
    sixthGrid: 'IEC 61260-1',
    tileSize: 'Sehr groß',
    colorMap: 'Grau',
    theme: 'Hell',
  };
  const page = await openApp();
  await page.getByTestId('tab-settings').click();
  for (const [name, label] of Object.entries(labels)) await selectSetting(page, name, label);
  await expect(page.getByTestId('setting-theme')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
  await page.getByTestId('tab-index').click();
  await page.reload();
  await page.getByTestId('tab-settings').click();
  for (const [name, label] of Object.entries(labels)) {
    await expect(page.getByTestId(`setting-${name}`)).toContainText(label);
  }
});

test('Settings and About report on the running input', async ({ openApp }) => {
  const page = await openApp();
  await startAnalysis(page);
  await page.getByTestId('tab-settings').click();
  await selectSetting(page, 'fftSize', '32768');
  await expect(page.getByTestId('setting-fftSize')).toContainText('1.35 Hz at 44.1 kHz');
  await page.getByTestId('about-measurements').click();
  await expect(page.getByTestId('check-verdict')).toHaveText('Passed');
  await expect(page.getByTestId('check-difference')).toHaveText('+0.00 dB');
  await expect(page.getByTestId('input-sample-rate')).toHaveText('44.1 kHz');
});
