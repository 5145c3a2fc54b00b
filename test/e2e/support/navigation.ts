/** Opens `name` from the Tools tab: calibration, tune, resonances or levelMonitor. */
export async function openTool(page, name) {
  await page.getByTestId('tab-tools').click();
  await page.getByTestId(`tool-${name}`).click();
}

/** Presses the Back button of the top screen and waits for the previous route. */
export async function goBack(page) {
  const button = page.getByRole('button', { name: 'Back', exact: true });
  await button.waitFor();
  const url = page.url();
  await button.click();
  await page.waitForURL(({ href }) => href !== url);
}
