import { expect, test as base } from '@playwright/test';

import { createPinkNoise, createSine } from '../../support/signals';
import { launchWithMicrophone, MICROPHONE_RATE_HZ } from './browser';
import { startAppServer } from './server';

export { expect };

/** Large audio buffers keep the fake microphone free of glitches on a loaded machine. */
const AUDIO_ARGS = ['--audio-buffer-size=4096'];

export function createMicrophoneTone(hz = 1000, levelDbfs = -20) {
  return createSine({ hz, levelDbfs, seconds: 20, sampleRateHz: MICROPHONE_RATE_HZ });
}

export function createMicrophoneNoise(levelDbfs = -20) {
  return createPinkNoise({
    levelDbfs,
    seconds: (16 * 65536) / MICROPHONE_RATE_HZ,
    sampleRateHz: MICROPHONE_RATE_HZ,
  });
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async server({}, provide) {
    const server = await startAppServer();
    await provide(server);
    server.stop();
  },

  /**
   * Opens the built app in a new browser and passes the first-launch screen. `microphone` holds
   * its input samples, and `prepareContext` runs before the first request. Other options go to
   * the browser context. An uncaught error in the page fails the test.
   */
  async openApp({ server }, provide) {
    const browsers = [];
    const pageErrors = [];
    await provide(
      async ({
        microphone = createMicrophoneTone(),
        skipOnboarding = true,
        initScript,
        prepareContext,
        ...contextOptions
      } = {}) => {
        const browser = await launchWithMicrophone(microphone, AUDIO_ARGS);
        browsers.push(browser);
        const context = await browser.newContext({
          baseURL: server.url,
          viewport: { width: 390, height: 844 },
          locale: 'en-GB',
          permissions: ['microphone'],
          // Only the offline test needs the whole app copied into the cache.
          serviceWorkers: 'block',
          ...contextOptions,
        });
        if (initScript) await context.addInitScript(initScript);
        await prepareContext?.(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
        await page.goto('/');
        if (skipOnboarding) await page.getByTestId('onboarding-continue').click();
        return page;
      },
    );
    await Promise.all(browsers.map((browser) => browser.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Presses Start and waits until two seconds have been measured, so that every band has data. */
export async function startAnalysis(page) {
  await page.getByTestId('start-stop').click();
  await expect(page.getByText(/^Leq · 0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
}

/** Opens the chip whose name starts with `chipName` and selects the option that starts with `optionName`. */
export async function selectChipOption(page, chipName, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${chipName}:`) }).click();
  await page.getByRole('radio', { name: new RegExp(`^${optionName}`) }).click();
}

/** The number in a tile, or NaN while it is empty. */
export async function readTile(page, id) {
  const text = await page.getByTestId(`tile-${id}`).textContent();
  return Number(text.replace('−', '-').replace(',', '.'));
}

export function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
