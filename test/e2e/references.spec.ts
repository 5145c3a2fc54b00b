import { splitCsv } from '../support/csv';
import { createNumberedReferenceDocuments } from '../support/references';
import {
  createMicrophoneNoise,
  expect,
  selectChipOption,
  startAnalysis,
  test,
} from './support/app';
import { readDownload } from './support/downloads';
import { countPixelsOfColor } from './support/pixelCounts';
import { FIRST_REFERENCE_RGB, freezeReference, storeDocuments } from './support/references';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance check 5: Reference comparison', async ({ openApp }) => {
  const page = await openApp({ microphone: createMicrophoneNoise(), deviceScaleFactor: 2 });
  await startAnalysis(page);
  await freezeReference(page, 'Before');
  await selectChipOption(page, 'Weighting', 'A');

  await expect(page.getByRole('checkbox', { name: 'Before (Z)' })).toBeChecked();
  const screenshot = await page.getByTestId('plot').screenshot();
  // The line crosses the plot's 700 pixel columns. The legend's swatch has only 168 pixels.
  expect(await countPixelsOfColor(page, screenshot, FIRST_REFERENCE_RGB)).toBeGreaterThan(700);
  await page.getByTestId('tab-references').click();
  await expect(page.getByTestId('reference-row')).toHaveText(/^Before.*1\/3\soct\s·\sZ$/);
});

test('acceptance check 6: Reference persistence', async ({ openApp }) => {
  const page = await openApp();
  const emptyState = page.getByText('Freeze a measurement to compare later.');
  await startAnalysis(page);
  await freezeReference(page, 'Before');
  await page.reload();

  await page.getByTestId('tab-references').click();
  await getButton(page, 'Actions for Before').click();
  await getButton(page, 'Rename').click();
  await page.getByTestId('reference-name').fill('Stock system');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('reference-row')).toContainText('Stock system');
  await page.reload();

  await getButton(page, 'Actions for Stock system').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete “Stock system”?')).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(emptyState).toBeVisible();
  await page.reload();
  await expect(emptyState).toBeVisible();
});

test('the 51st reference keeps its data while the user deletes another', async ({ openApp }) => {
  const page = await openApp();
  await storeDocuments(page, createNumberedReferenceDocuments(50));
  await selectChipOption(page, 'Resolution', '1/1');
  await startAnalysis(page);
  await page.getByTestId('start-stop').click();
  await page.getByTestId('freeze').click();
  await getButton(page, 'Delete: Seat 1').click();
  await getButton(page, 'Delete').click();
  await page.getByTestId('reference-name').fill('../a:b');
  await page.getByTestId('reference-save').click();

  await page.getByTestId('tab-references').click();
  await expect(page.getByText('50 of 50')).toBeVisible();
  await expect(page.getByText('different mode')).toHaveCount(49);
  await getButton(page, 'Actions for ../a:b').click();
  const { name, bytes } = await readDownload(getButton(page, 'Export CSV'));
  expect(name).toMatch(/^a-b_[\d_-]{19}\.csv$/);
  const [, levelText] = splitCsv(bytes).find(([frequency]) => frequency === '1000.00');
  expect(Number(levelText)).toBeCloseTo(-20, 0);
});

test('references that do not fit the legend are toggled in a sheet', async ({ openApp }) => {
  const page = await openApp();
  await storeDocuments(page, createNumberedReferenceDocuments(9));
  await page.getByRole('button', { name: /^Curves: \+\d$/ }).click();
  const entries = page.getByRole('dialog').getByRole('checkbox');
  await expect(entries).toHaveCount(9);
  await entries.last().click();
  await expect(entries.last()).not.toBeChecked();
});
