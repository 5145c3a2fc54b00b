import { getPlotArea } from '../../src/render/scene';
import { test as base, expect, selectChipOption, startAnalysis } from '../e2e/support/app';
import { launchChromium } from '../e2e/support/browser';
import { selectGeneratorOptions } from '../e2e/support/generator';
import { getPeak } from '../support/waveforms';
import { startPulseAudio, startRecording } from './pulseAudio';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async pulseAudio({}, provide) {
    const pulseAudio = await startPulseAudio();
    await provide(pulseAudio);
    await pulseAudio.stop();
  },

  /** The Analyzer, running, in a browser whose output is looped back to its input. */
  async page({ server, pulseAudio }, provide) {
    const browser = await launchChromium({
      env: pulseAudio.env,
      args: ['--audio-buffer-size=4096'],
      ignoreDefaultArgs: ['--mute-audio'],
    });
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      permissions: ['microphone'],
    });
    await page.goto(server.url);
    await page.getByTestId('onboarding-continue').click();
    await startAnalysis(page);
    await provide(page);
    await browser.close();
  },
});

test('acceptance check 2: Peak readout', async ({ page }) => {
  await selectChipOption(page, 'Resolution', 'FFT');
  await selectGeneratorOptions(page, 'Sine');
  await page.getByTestId('generator-toggle').click();
  await expect(page.getByTestId('tile-level')).toHaveText('−20.0');
  await expect(page.getByTestId('tile-peak')).toHaveText('1000');
  await expect(page.getByTestId('tile-note')).toHaveText('B5 +21¢');
});

test('acceptance check 3: Third-octave bands', async ({ page }) => {
  await page.getByTestId('generator-toggle').click();
  const plot = page.getByTestId('plot');
  await expect(plot).toHaveAccessibleName(/31 bands from 20 to 20k Hz/);

  const area = getPlotArea({ ...(await plot.boundingBox()), x: 0, y: 0 });
  const bandIndex = 17;
  await plot.click({
    position: { x: area.x + (area.width * (bandIndex + 0.5)) / 31, y: area.height / 2 },
  });
  // −20 dBFS spread over the 33.8 third-octaves from 10 Hz to 24 kHz is −35.3 dB in each.
  await expect(plot).toHaveAccessibleName(/(1k|1000) Hz · −35\.[234] dB/);
});

test('the left channel goes silent when the side changes from Left to Right', async ({ page }) => {
  await selectGeneratorOptions(page, 'Sine', 'Left');
  await page.getByTestId('generator-toggle').click();
  await expect(page.getByTestId('tile-level')).toHaveText('−20.0');
  await selectGeneratorOptions(page, 'Right');
  await expect(page.getByTestId('tile-level')).toHaveText('–');
});

test('the fade-out reaches the output whole', async ({ page, pulseAudio }) => {
  const stopRecording = startRecording(pulseAudio.env);
  await selectGeneratorOptions(page, 'Sine');
  await page.getByTestId('generator-toggle').click();
  await expect(page.getByTestId('tile-level')).toHaveText('−20.0');
  await page.getByTestId('generator-toggle').click();
  await expect(page.getByTestId('tile-level')).toHaveText('–');

  const samples = await stopRecording();
  const endIndex = samples.findLastIndex((sample) => sample !== 0);
  expect(getPeak(samples)).toBeCloseTo(0.1, 3);
  // The last millisecond of a linear fade over 20 ms or more is under a twentieth of the amplitude.
  expect(getPeak(samples.subarray(endIndex - 48, endIndex))).toBeLessThan(0.1 / 20);
});
