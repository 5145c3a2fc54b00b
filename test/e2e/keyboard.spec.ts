import { expect, test } from './support/app';

const MAX_TAB_PRESSES = 40;

/** Presses Tab until `control` has the focus. Returns the test ids of the controls on the way. */
async function tabTo(control) {
  await expect(control).toBeEnabled();
  const page = control.page();
  const passedTestIds = [];
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement))
      return passedTestIds.filter(Boolean);
    passedTestIds.push(await page.evaluate(() => document.activeElement.dataset.testid));
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_PRESSES} presses of Tab`);
}

async function tabToAndPress(control, key) {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('the app works by keyboard alone', async ({ openApp }) => {
  const page = await openApp({ skipOnboarding: false });

  await test.step('first launch, Start and Stop', async () => {
    await tabToAndPress(page.getByTestId('onboarding-continue'), 'Enter');
    await tabToAndPress(page.getByTestId('start-stop'), 'Space');
    await expect(page.getByText(/^Leq · 0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
    await page.keyboard.press('Space');
    await expect(page.getByTestId('start-stop')).toHaveText('Start');
  });

  await test.step('Freeze saves a named reference', async () => {
    await tabToAndPress(page.getByTestId('freeze'), 'Enter');
    await tabTo(page.getByTestId('reference-name'));
    await page.keyboard.type('Before');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('checkbox', { name: 'Before', exact: true })).toBeChecked();
  });

  await test.step('keys zoom the plot and toggle full screen', async () => {
    await tabToAndPress(page.getByTestId('plot'), '+');
    await expect(page.getByRole('button', { name: 'Fit' })).toBeVisible();
    await page.keyboard.press('f');
    await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
    await page.keyboard.press('f');
  });

  await test.step('Escape closes a sheet and returns a visible focus to its chip', async () => {
    const chip = page.getByRole('button', { name: 'Weighting: Z' });
    await tabToAndPress(chip, 'Enter');
    await tabToAndPress(page.getByRole('radio', { name: /^A/ }), 'Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(chip).toBeFocused();
    await expect(chip).not.toHaveCSS('outline-style', 'none');
  });

  await test.step('a tab leads to a tool', async () => {
    await tabToAndPress(page.getByTestId('tab-tools'), 'Space');
    await tabToAndPress(page.getByTestId('tool-calibration'), 'Enter');
    await tabTo(page.getByTestId('calibration-import'));
  });

  await test.step('the covered Tools screen is out of the tab order', async () => {
    await page.keyboard.press('Tab');
    expect(await tabTo(page.getByTestId('calibration-import'))).toEqual([]);
  });
});
