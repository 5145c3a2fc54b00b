import { statSync } from 'node:fs';

import { expect, setPageVisibility, test } from './support/app';
import {
  installOutputProbe,
  readOutputLevelDbfs,
  selectGeneratorOptions,
} from './support/generator';

async function expectOutputLevel(page, levelDbfs) {
  await expect.poll(() => readOutputLevelDbfs(page)).toBeCloseTo(levelDbfs, 1);
}

async function playSine(page) {
  await selectGeneratorOptions(page, 'Sine');
  await page.getByRole('switch', { name: 'Generator: Sine L+R' }).click();
  await expectOutputLevel(page, -20);
}

test('acceptance check 1: Permission denied', async ({ openApp }) => {
  const page = await openApp({ permissions: [], initScript: installOutputProbe });
  await page.getByTestId('start-stop').click();
  await expect(page.getByTestId('permission-banner')).toContainText('settings');
  await playSine(page);
});

test('another tab shows the playing generator and stops it', async ({ openApp }) => {
  const page = await openApp({ initScript: installOutputProbe });
  await playSine(page);
  await page.getByTestId('tab-references').click();
  await expect(page.getByTestId('generator-activity')).toContainText('Sine L+R · −20 dBFS');
  await page.getByRole('button', { name: 'Stop the generator' }).click();
  await expectOutputLevel(page, -Infinity);
});

test('Resume restarts the generator after the background has stopped it', async ({ openApp }) => {
  const page = await openApp({ initScript: installOutputProbe });
  await playSine(page);
  await page.getByTestId('start-stop').click();
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expectOutputLevel(page, -Infinity);
  await page.getByRole('button', { name: 'Resume' }).click();
  await expectOutputLevel(page, -20);
});

test('a frequency out of range gets a message and cannot be played', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('tab-generator').click();
  await page.getByRole('radio', { name: 'Sine' }).click();
  await page.getByRole('textbox', { name: 'Frequency' }).fill('25000');
  await expect(page.getByText('Enter a number from 20 to 20000.')).toBeVisible();
  await expect(page.getByTestId('generator-play')).toBeDisabled();
});

test('the keyboard raises the level slider up to its warning', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('tab-generator').click();
  const slider = page.getByRole('slider', { name: 'Level' });
  await slider.press('PageUp');
  await slider.press('PageUp');
  await expect(page.getByRole('textbox', { name: 'Level' })).toHaveValue('−3');
  await expect(page.getByText('can damage speakers')).toBeVisible();
});

test('Save as WAV downloads five minutes of noise', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('tab-generator').click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save as WAV' }).click();
  const periodCount = Math.ceil((300 * 48000) / 65536);
  expect(statSync(await (await downloadEvent).path()).size).toBe(44 + 4 * 65536 * periodCount);
});
