import { expect, startAnalysis, test } from './support/app';
import { selectCaptureChoice } from './support/capture';
import { storeReferenceFixture } from './support/fixtures';

/** Makes every screen that shows a date throw while it renders. */
function breakDateFormatting(page) {
  return page.evaluate(() => {
    Object.assign(Date.prototype, {
      toLocaleString() {
        throw new Error('toLocaleString is unavailable');
      },
    });
  });
}

async function returnFromErrorScreen(page) {
  await expect(page.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();
  await page.getByRole('button', { name: 'Back to the Analyzer' }).click();
}

test('an error in a tab leads back to the Analyzer', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByTestId('plot')).toBeVisible();
  await storeReferenceFixture(page);
  await expect(page.getByTestId('plot')).toBeVisible();
  await breakDateFormatting(page);
  await page.getByTestId('tab-references').click();

  await returnFromErrorScreen(page);
  await expect(page.getByTestId('plot')).toBeVisible();
});

test('an error in a pushed screen leads back to the running analysis', async ({ openApp }) => {
  const page = await openApp();
  await startAnalysis(page);
  await selectCaptureChoice(page, 'photo');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('capture').click();
  await breakDateFormatting(page);
  await page.getByTestId('capture-latest').click();

  await returnFromErrorScreen(page);
  await expect(page.getByTestId('start-stop')).toHaveText('Stop');
});
