/** On the Settings screen, sets the setting `name` to the option that starts with `optionLabel`. */
export async function selectSetting(page, name, optionLabel) {
  await page.getByTestId(`setting-${name}`).click();
  await page.getByRole('radio', { name: new RegExp(`^${optionLabel}`) }).click();
}
