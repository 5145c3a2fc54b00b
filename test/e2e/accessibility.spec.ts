import { AxeBuilder } from '@axe-core/playwright';

import { TUNING_STEPS } from '../../src/storage/tuningJobFormat';
import { mixSignals } from '../support/signals';
import {
  createMicrophoneNoise,
  createMicrophoneTone,
  expect,
  setPageVisibility,
  startAnalysis,
  test,
} from './support/app';
import { importCalibration } from './support/calibration';
import { readStoredFixture, storeReferenceFixture } from './support/fixtures';

const EMPTY_SCRIPT = ';';

async function expectNoViolations(page, screenName) {
  // Evaluating axe's source takes as long as an analysis, so it is injected once per page load.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? EMPTY_SCRIPT : undefined;
  // Legacy mode runs in the page itself. The default opens a blank page for each analysis.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, screenName).toEqual([]);
}

function getButton(page, name) {
  return page.getByRole('button', { name });
}

/** Clicks `opener`, checks the sheet that it opens, and closes the sheet. */
async function checkSheet(opener, sheetName) {
  const page = opener.page();
  await opener.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoViolations(page, sheetName);
  await page.keyboard.press('Escape');
}

async function checkCalibration(page) {
  await importCalibration(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoViolations(page, 'Calibration form');
  await page.getByTestId('calibration-save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectNoViolations(page, 'Calibration');
  await checkSheet(getButton(page, 'Match without a file'), 'Match a known level');
  await getButton(page, 'Back').click();
}

async function checkAnalyzer(page) {
  await startAnalysis(page);
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(page.getByText('Paused')).toBeVisible();
  await expectNoViolations(page, 'Analyzer');
  await checkSheet(getButton(page, /^Resolution:/), 'Resolution');
  await checkSheet(page.getByTestId('freeze'), 'Save as reference');
  await checkSheet(page.getByTestId('export'), 'Export');
}

async function checkSpectrogramAndCapture(page) {
  await getButton(page, 'Spectrogram').click();
  await checkSheet(page.getByTestId('spectrogram-colors'), 'Colours');
  await expectNoViolations(page, 'Spectrogram');
  await page.getByTestId('capture').click();
  await page.getByTestId('capture-photo').click();
  await expect(page.getByTestId('capture-status')).toBeVisible();
  await expectNoViolations(page, 'Capture review');
  await getButton(page, 'Back').click();
  await page.getByTestId('spectrogram-close').click();
}

async function checkReferences(page) {
  await page.getByTestId('tab-references').click();
  await checkSheet(getButton(page, 'Actions for Driver seat'), 'Reference actions');
  await expectNoViolations(page, 'References');
}

/** Leaves the generator playing, so that later screens include its bar. */
async function checkGenerator(page) {
  await page.getByTestId('tab-generator').click();
  await page.getByRole('textbox', { name: 'Level' }).fill('-4');
  await page.getByTestId('generator-play').click();
  await expect(page.getByText('can damage speakers')).toBeVisible();
  await expectNoViolations(page, 'Generator');
}

async function checkSettings(page) {
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('generator-activity')).toBeVisible();
  await expectNoViolations(page, 'Settings');
  await page.getByTestId('about-measurements').click();
  await expect(page.getByText('Independent check')).toBeVisible();
  await expectNoViolations(page, 'About measurements');
  await getButton(page, 'Back').click();
}

async function checkResonances(page) {
  await page.getByTestId('tool-resonances').click();
  await page.getByTestId('start-stop').click();
  const firstRow = page.getByTestId('resonance-row').first();
  await expect(firstRow).toBeVisible();
  await page.getByTestId('start-stop').click();
  await expectNoViolations(page, 'Resonances');
  await checkSheet(firstRow, 'Test tone');
  await getButton(page, 'Back').click();
}

async function checkLevelMonitor(page) {
  await page.getByTestId('tool-levelMonitor').click();
  await page.getByTestId('start-stop').click();
  await page.getByTestId('monitor-limit').click();
  await page.getByTestId('monitor-limit-field').fill('80');
  await expectNoViolations(page, 'Limit');
  await page.getByTestId('monitor-limit-save').click();
  await expect(page.getByTestId('monitor-state')).toHaveText('Over the limit');
  await expectNoViolations(page, 'Level monitor');
  await page.getByTestId('monitor-logs').click();
  await expect(page.getByTestId('monitor-log')).toBeVisible();
  await expectNoViolations(page, 'Logs');
  await getButton(page, 'Back').click();
  await page.getByTestId('start-stop').click();
  await getButton(page, 'Back').click();
}

async function checkTune(page) {
  await page.getByTestId('tool-tune').click();
  for (const step of TUNING_STEPS) {
    await page.getByTestId(`tune-step-${step}`).click();
    await expectNoViolations(page, `Tune: ${step}`);
  }
}

for (const theme of ['dark', 'light']) {
  test(`axe finds nothing on any screen in the ${theme} theme`, async ({ openApp }) => {
    test.slow();
    const microphone = mixSignals(createMicrophoneTone(2500, -30), createMicrophoneNoise(-45));
    const page = await openApp({ microphone, skipOnboarding: false });
    await expect(page.getByTestId('onboarding-continue')).toBeVisible();
    await storeReferenceFixture(page, {
      settings: JSON.stringify({ version: 1, data: { theme } }),
      'tuning-job': readStoredFixture('tuning-job'),
    });
    await expect(page.getByTestId('onboarding-continue')).toBeVisible();
    await expectNoViolations(page, 'First launch');
    await page.getByTestId('onboarding-continue').click();

    await checkCalibration(page);
    await checkAnalyzer(page);
    await checkSpectrogramAndCapture(page);
    await checkReferences(page);
    await checkGenerator(page);
    await checkSettings(page);
    await page.getByTestId('tab-tools').click();
    await checkResonances(page);
    await checkLevelMonitor(page);
    await expect(page.getByTestId('tool-levelMonitor')).toContainText('Over the limit');
    await expectNoViolations(page, 'Tools');
    await checkTune(page);
  });
}
