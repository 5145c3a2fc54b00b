import { createCalibrationText } from '../support/calibrationFiles';
import { createMicrophoneTone, expect, test } from './support/app';
import { importCalibration } from './support/calibration';

test('acceptance check 7: Calibration import', async ({ openApp }) => {
  const page = await openApp({ microphone: createMicrophoneTone(1000, -27.5) });
  await page.getByTestId('start-stop').click();
  await expect(page.getByTestId('tile-level')).toHaveText('−27.5');

  await importCalibration(page);
  await expect(page.getByTestId('calibration-sensitivity')).toHaveValue('121.5');
  await page.getByTestId('calibration-save').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('badge-unit')).toHaveText('dB SPL');
  await expect(page.getByText('est.', { exact: true })).toBeVisible();
  await expect(page.getByTestId('tile-level')).toHaveText('94.0');

  await page.reload();
  await page.getByTestId('start-stop').click();
  await expect(page.getByTestId('tile-level')).toHaveText('94.0');
  await expect(page.getByTestId('badge-unit')).toHaveText('dB SPL');
});

test('acceptance check 8: Bad calibration file', async ({ openApp }) => {
  const page = await openApp();
  await importCalibration(page, '20 0\n1000 0\n20000 0');
  await expect(page.getByText('Unrecognised calibration file')).toBeVisible();
  await expect(page.getByText('Too few points: 3.')).toBeVisible();

  await page.reload();
  await expect(page.getByText('To read dB SPL, import')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/^None/]);
});

test('"−0,66" typed in German is stored as −0.66', async ({ openApp }) => {
  const page = await openApp({ locale: 'de-DE' });
  await importCalibration(page);
  await page.getByTestId('calibration-sensitivity').fill('−0,66');
  await page.getByTestId('calibration-save').click();
  const row = page.getByRole('radio', { name: '7000001' });
  await expect(row).toBeChecked();

  await page.reload();
  await expect(row).toContainText('Empfindlichkeit −0,66 dB');
});

test('saving an untouched placeholder asks, and "curve only" stays relative', async ({
  openApp,
}) => {
  const page = await openApp();
  await importCalibration(page, createCalibrationText({ levelDb: 2 }));
  await page.getByTestId('calibration-save').click();
  await page.getByRole('button', { name: 'Correct the curve only' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('start-stop').click();
  await expect(page.getByTestId('tile-level')).toHaveText('−22.0');
  await expect(page.getByTestId('badge-unit')).toHaveText('dBFS rel.');
});
