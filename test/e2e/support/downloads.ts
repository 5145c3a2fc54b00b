import { readFileSync } from 'node:fs';

/** Clicks `control` and returns the name and contents of the file that the browser downloads. */
export async function readDownload(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Opens the Export sheet and downloads `choice`: png, averaged or current. */
export async function exportLiveView(page, choice) {
  await page.getByTestId('export').click();
  return readDownload(page.getByTestId(`export-${choice}`));
}
