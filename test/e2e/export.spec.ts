import { splitCsv } from '../support/csv';
import { createMicrophoneNoise, expect, startAnalysis, test } from './support/app';
import { exportLiveView } from './support/downloads';
import { countPixelsOfColor } from './support/pixelCounts';
import { FIRST_REFERENCE_RGB, freezeReference } from './support/references';

test('acceptance check 9: CSV export', async ({ openApp }) => {
  const page = await openApp({ locale: 'de-DE' });
  await startAnalysis(page);
  await expect(page.getByTestId('tile-level')).toHaveText('−20,0');
  const { name, bytes } = await exportLiveView(page, 'averaged');

  const [header, ...rows] = splitCsv(bytes);
  expect(name).toMatch(/^Spektrum-1-3-Okt-gemittelt_[\d_-]{19}\.csv$/);
  expect(header.join()).toBe('frequency_hz,level_db,weighting,unit,timestamp');
  expect(rows.map(([frequency]) => frequency)).toEqual(
    Array.from({ length: 31 }, (_, index) => (1000 * 10 ** ((index - 17) / 10)).toFixed(2)),
  );
  for (const [, ...cells] of rows) {
    expect(cells.join()).toMatch(/^-\d+\.\d\d,Z,dBFS rel\.,\d{4}-\d\d-\d\dT[\d:.]{12}Z$/);
  }
  expect(Number(rows[17][1])).toBeCloseTo(-20, 0);
});

test('the exported PNG shows the reference', async ({ openApp }) => {
  const page = await openApp({ microphone: createMicrophoneNoise() });
  await startAnalysis(page);
  await page.getByTestId('start-stop').click();
  await freezeReference(page, 'Before');
  const { name, bytes } = await exportLiveView(page, 'png');

  expect(name).toMatch(/^Spectrum-1-3-oct_[\d_-]{19}\.png$/);
  // The line is over 900 pixels long and at least 3 thick.
  expect(await countPixelsOfColor(page, bytes, FIRST_REFERENCE_RGB)).toBeGreaterThan(2700);
});

test('before any sound, Freeze and Export say what to do', async ({ openApp }) => {
  const page = await openApp();
  const message = page.getByText('There is no measurement yet. Press Start');
  await page.getByTestId('freeze').click();
  await expect(message).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByTestId('export').click();
  await expect(message).toBeVisible();
  for (const choice of ['png', 'averaged', 'current']) {
    await expect(page.getByTestId(`export-${choice}`)).toBeDisabled();
  }
});
