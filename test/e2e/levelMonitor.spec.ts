import { splitCsv } from '../support/csv';
import { createMicrophoneTone, expect, test } from './support/app';
import { importCalibration } from './support/calibration';
import { readDownload } from './support/downloads';
import { openTool } from './support/navigation';

async function setLimit(page, limitText) {
  await page.getByTestId('monitor-limit').click();
  await page.getByTestId('monitor-limit-field').fill(limitText);
  await page.getByTestId('monitor-limit-save').click();
}

test('the level monitor shows a breach, and still shows it after a restart', async ({
  openApp,
}) => {
  const page = await openApp({ microphone: createMicrophoneTone(1000, -27.5) });
  await importCalibration(page);
  await page.getByTestId('calibration-save').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTool(page, 'levelMonitor');
  await setLimit(page, '96');
  await page.getByTestId('start-stop').click();
  await expect(page.getByTestId('monitor-laeq')).toHaveText('94.0');
  await expect(page.getByTestId('monitor-state')).toHaveText('Near the limit');
  await expect(page.getByTestId('monitor-headroom')).toHaveText('2.0');

  await page.getByTestId('start-stop').click();
  await setLimit(page, '90');
  await expect(page.getByTestId('monitor-state')).toHaveText('Over the limit');

  await page.reload();
  await expect(page.getByTestId('monitor-state')).toHaveText('Over the limit');
  await expect(page.getByTestId('monitor-coverage')).toHaveText(/^0:\d\d of 15:00 measured$/);
});

test('without a calibration, the level monitor leads to Calibration', async ({ openApp }) => {
  const page = await openApp();
  await openTool(page, 'levelMonitor');
  await page.getByRole('button', { name: 'Calibrate to use a limit' }).click();
  await expect(page.getByTestId('calibration-import')).toBeVisible();
});

test('a finished level log is exported and deleted', async ({ openApp }) => {
  const page = await openApp();
  await openTool(page, 'levelMonitor');
  await page.getByTestId('start-stop').click();
  await expect(page.getByTestId('monitor-coverage')).toHaveText(/^0:(0[3-9]|[1-5]\d) of/);
  await page.getByTestId('monitor-finish').click();
  await page.getByRole('button', { name: 'Finish the log' }).click();
  await page.getByTestId('monitor-logs').click();

  await page.getByTestId('monitor-log').click();
  const { name, bytes } = await readDownload(page.getByRole('button', { name: 'Export CSV' }));
  const [columns, ...rows] = splitCsv(bytes);
  expect(name).toMatch(/^Level-log_.*\.csv$/);
  expect(rows.map((row) => row[columns.indexOf('laeq_db')])).toContain('-20.00');

  await page.getByTestId('monitor-log').click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Delete this log?')).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No logs yet.')).toBeVisible();
});
