import { expect, test } from './support/app';

const MAX_TAB_PRESSES = 40;

/** Presses Tab until `control` has the focus. */
async function tabTo(control) {
  await expect(control).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_PRESSES} presses of Tab`);
}

async function tabToAndPress(control, key) {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('the keyboard alone leads from first launch to a saved reference', async ({ openApp }) => {
  const page = await openApp({ skipOnboarding: false });
  await tabToAndPress(page.getByTestId('onboarding-continue'), 'Enter');
  await tabToAndPress(page.getByTestId('start-stop'), 'Space');
  await expect(page.getByText(/^Leq · 0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
  await page.keyboard.press('Space');

  await tabToAndPress(page.getByTestId('freeze'), 'Enter');
  await tabTo(page.getByTestId('reference-name'));
  await page.keyboard.type('Before');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('freeze')).toBeFocused();

  await tabToAndPress(page.getByTestId('tab-references'), 'Enter');
  await expect(
    page.getByTestId('reference-row').getByText('Before', { exact: true }),
  ).toBeVisible();
});

test('Escape closes a sheet and returns a visible focus to its chip', async ({ openApp }) => {
  const page = await openApp();
  const chip = page.getByRole('button', { name: 'Weighting: Z' });
  await tabToAndPress(chip, 'Enter');
  await tabToAndPress(page.getByRole('radio', { name: /^A/ }), 'Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(chip).toBeFocused();
  await expect(chip).not.toHaveCSS('outline-style', 'none');
});

test('keys zoom the plot and open it full screen', async ({ openApp }) => {
  const page = await openApp();
  await tabToAndPress(page.getByTestId('plot'), '+');
  await expect(page.getByRole('button', { name: 'Fit' })).toBeVisible();
  await page.keyboard.press('f');
  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
});

test('a covered screen is out of the tab order', async ({ openApp }) => {
  const page = await openApp();
  await tabToAndPress(page.getByTestId('tab-tools'), 'Space');
  await tabToAndPress(page.getByTestId('tool-calibration'), 'Enter');
  await tabTo(page.getByTestId('calibration-import'));

  const focusedTestIds = new Set();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await page.keyboard.press('Tab');
    focusedTestIds.add(await page.evaluate(() => document.activeElement.dataset.testid));
  }
  expect([...focusedTestIds].filter(Boolean)).toEqual(['calibration-import']);
});
