import { applyEqualizer, createMeasurementText } from '../support/equalizer';
import { concatenateSignals, createSilence } from '../support/signals';
import { createMicrophoneNoise, expect, test } from './support/app';
import { MICROPHONE_RATE_HZ } from './support/browser';
import { pickTextFile } from './support/calibration';
import { readDownload } from './support/downloads';
import { readStoredFixture } from './support/fixtures';
import { openTool } from './support/navigation';
import { storeDocuments } from './support/references';
import { countPdfPages, printReport, recordPrinting } from './support/tuning';

test('a job goes through all five steps and survives a restart', async ({ openApp }) => {
  const speaker = { filters: [{ frequencyHz: 500, gainDb: 8, q: 2 }] };
  const microphone = concatenateSignals(
    createSilence(7, MICROPHONE_RATE_HZ),
    applyEqualizer(createMicrophoneNoise(-30), speaker, MICROPHONE_RATE_HZ),
  );
  const page = await openApp({
    microphone,
    initScript: recordPrinting,
    viewport: { width: 320, height: 568 },
  });
  await openTool(page, 'tune');

  await test.step('measure', async () => {
    await page.getByRole('radio', { name: 'Both' }).click();
    await page.getByTestId('tune-setup').click();
    await page.getByRole('radio', { name: '10 s' }).click();
    await page.getByRole('radio', { name: 'From elsewhere' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByTestId('tune-measure').click();
    await expect(page.getByRole('progressbar', { name: 'Move the microphone' })).toBeVisible();
    await expect(page.getByTestId('tune-before')).toContainText('Both before');
  });

  await test.step('target', async () => {
    await page.getByTestId('tune-step-target').click();
    await pickTextFile(page.getByRole('radio', { name: 'File' }), 'Studio.txt', '20 0\n20000 0');
    await expect(page.getByRole('radio', { name: 'File' })).toBeChecked();
    await page.getByTestId('tune-next').click();
  });

  await test.step('compare', async () => {
    await page.getByTestId('tune-range').click();
    await page.getByRole('textbox', { name: 'From' }).fill('100');
    await page.getByRole('textbox', { name: 'To' }).fill('5000');
    await page.getByRole('button', { name: 'Save' }).click();
    // The speaker's filter has an RMS of 2.1 dB about its mean at these 35 band centers.
    await expect(page.getByTestId('tune-deviation')).toHaveText(/^2\.[0-2]$/);
    await page.getByTestId('tune-next').click();
  });

  await test.step('EQ advice', async () => {
    await page.getByTestId('tune-calculate').click();
    await expect(page.getByTestId('tune-predicted')).toHaveText(/^0\.[0-2]$/);
    await expect(page.getByText('includes the microphone’s own response')).toBeVisible();
    const { bytes } = await readDownload(page.getByTestId('tune-share'));
    expect(bytes.toString()).toMatch(/ON PK Fc (49|50)\d Hz Gain -[78]\.\d dB/);
    await page.getByTestId('tune-next').click();
    await pickTextFile(page.getByTestId('tune-import'), 'Equalized.txt', createMeasurementText([]));
    await expect(page.getByTestId('tune-after')).toContainText('Equalized');
  });

  await test.step('report', async () => {
    await page.getByTestId('tune-step-report').click();
    await page.getByRole('textbox', { name: 'Customer or vehicle' }).fill('<b>Golf</b> & Co');
    await page.reload();
    const { reportPage } = await printReport(page);
    await expect(reportPage.getByText('<b>Golf</b> & Co')).toBeVisible();
    await expect(reportPage.locator('.deviation')).toContainText(
      /Before 2\.[0-2] dB\s*After 0\.0 dB/,
    );
    expect(await countPdfPages(reportPage, 'A4')).toBe(1);
  });
});

test('three sides with 31 faders and the longest notes print on one page', async ({ openApp }) => {
  const job = JSON.parse(readStoredFixture('tuning-job'));
  const { left } = job.data.channels;
  left.advice.kind = 'graphic31';
  left.advice.filters = Array(31).fill({ frequencyHz: 12500, gainDb: -10.5, q: 4.32 });
  job.data.channels = { left, right: left, both: left };
  job.data.report = {
    shop: 'W'.repeat(80),
    customer: 'W'.repeat(80),
    notes: `${'W'.repeat(29)}\n`.repeat(20),
  };
  const page = await openApp({ initScript: recordPrinting });
  await openTool(page, 'tune');
  await storeDocuments(page, { 'tuning-job': JSON.stringify(job) });

  const { reportPage, fontFamilies } = await printReport(page);
  expect(fontFamilies).toContain('Pretendard');
  expect([
    await countPdfPages(reportPage, 'A4'),
    await countPdfPages(reportPage, 'Letter'),
  ]).toEqual([1, 1]);
});
