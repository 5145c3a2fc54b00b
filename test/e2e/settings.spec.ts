import { FFT_SIZES } from '../../src/measurement/settings';
import { concatenateSignals } from '../support/signals';
import {
  createMicrophoneTone,
  expect,
  readTile,
  selectChipOption,
  startAnalysis,
  test,
} from './support/app';
import { MICROPHONE_RATE_HZ } from './support/browser';
import { selectSetting } from './support/settings';

/** An init script that exposes the audio context of the microphone. */
function recordCaptureContext() {
  const { createMediaStreamSource } = AudioContext.prototype;
  AudioContext.prototype.createMediaStreamSource = function (stream) {
    window.captureContext = this;
    return createMediaStreamSource.call(this, stream);
  };
}

/** Seconds captured minus seconds analyzed. The Leq time is rounded down to whole seconds. */
function readLagSeconds(page) {
  return page.getByText(/^Leq · \d+:\d\d$/).evaluate((label) => {
    const [minutes, seconds] = label.textContent.match(/\d+/g).map(Number);
    return window.captureContext.currentTime - 60 * minutes - seconds;
  });
}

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

test('every size, mode, window and averaging switches while running, without error or lag', async ({
  openApp,
}) => {
  const page = await openApp({ initScript: recordCaptureContext });
  await startAnalysis(page);
  const initialLagSeconds = await readLagSeconds(page);

  for (const mode of ['1/1', '1/6', '1/3', 'FFT']) await selectChipOption(page, 'Resolution', mode);
  await page.getByTestId('tab-settings').click();
  for (const fftSize of FFT_SIZES) await selectSetting(page, 'fftSize', fftSize);
  for (const name of ['Flat-top', 'Blackman', 'Hann']) await selectSetting(page, 'window', name);
  await page.getByTestId('tab-index').click();
  for (const averaging of ['Off', 'Exponential', '2', '4', '8', '16'])
    await selectChipOption(page, 'Averaging', averaging);

  await expect(page.getByTestId('tile-peak')).toHaveText('1000');
  await expect.poll(() => readLagSeconds(page)).toBeLessThan(initialLagSeconds + 1);
});
