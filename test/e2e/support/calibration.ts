import { createCalibrationText, UMIK_1_HEADER } from '../../support/calibrationFiles';

/** Clicks `button` and answers the file picker with a file that holds `text`. */
export async function pickTextFile(button, name, text) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Opens Calibration from the Analyzer and imports `text`, by default a flat UMIK-1 of 121.5 dB. */
export async function importCalibration(
  page,
  text = createCalibrationText({ header: UMIK_1_HEADER }),
) {
  await page.getByTestId('badge-unit').click();
  await pickTextFile(page.getByTestId('calibration-import'), '7000001.txt', text);
}
