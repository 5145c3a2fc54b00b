import { createMeasurementText } from '../support/equalizer';
import { expect, startAnalysis, test } from './support/app';
import { launchWithProfile } from './support/browser';
import { importCalibration, pickTextFile } from './support/calibration';
import { selectCaptureChoice, stopRecording, waitUntilRecorded } from './support/capture';
import { exportLiveView, readDownload } from './support/downloads';
import { installOutputProbe, readOutputLevelDbfs } from './support/generator';
import { goBack, openTool } from './support/navigation';
import { freezeReference } from './support/references';
import { selectSetting } from './support/settings';
import { printReport, recordPrinting } from './support/tuning';

/** The service worker takes control of the page only after it has cached every file. */
async function waitUntilCached(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Leaves the service worker's cache as the only source of files. */
async function disconnectNetwork(page, server) {
  server.stop();
  await page.context().setOffline(true);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}

/** Appends to `problems` each foreign or failed request and each logged error, the worker's too. */
function recordProblems(context, origin, problems) {
  context.on('request', (request) => {
    if (new URL(request.url()).origin !== origin) problems.push(`foreign: ${request.url()}`);
  });
  context.on('requestfailed', (request) => problems.push(`failed: ${request.url()}`));
  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`logged: ${message.text()}`);
  });
}

async function checkGenerator(page) {
  await page.getByTestId('tab-generator').click();
  await page.getByRole('radio', { name: 'Sine', exact: true }).click();
  await page.getByTestId('generator-play').click();
  await expect.poll(() => readOutputLevelDbfs(page)).toBeCloseTo(-20, 1);
  await page.getByTestId('generator-play').click();
  const { bytes } = await readDownload(page.getByRole('button', { name: 'Save as WAV' }));
  expect(bytes.toString('latin1', 8, 12)).toBe('WAVE');
}

async function checkAnalysis(page) {
  await page.getByTestId('tab-index').click();
  await startAnalysis(page);
  await expect(page.getByTestId('tile-peak')).toHaveText('1000');
  await page.getByTestId('start-stop').click();
}

async function checkSpectrogram(page) {
  await page.getByRole('button', { name: 'Spectrogram' }).click();
  await expect(page.getByTestId('spectrogram').locator('canvas')).toBeVisible();
  await page.getByTestId('spectrogram-close').click();
}

async function checkReferences(page) {
  await freezeReference(page, 'Before');
  await expect(page.getByRole('checkbox', { name: 'Before' })).toBeChecked();
}

async function checkExports(page) {
  expect((await exportLiveView(page, 'png')).bytes.toString('latin1', 1, 4)).toBe('PNG');
  expect((await exportLiveView(page, 'averaged')).bytes.toString()).toContain('frequency_hz');
}

async function checkCalibration(page) {
  await importCalibration(page);
  await page.getByTestId('calibration-save').click();
  await expect(page.getByRole('radio', { name: '7000001' })).toBeChecked();
  await goBack(page);
  await expect(page.getByTestId('badge-unit')).toHaveText('dB SPL');
}

async function checkPhoto(page) {
  await selectCaptureChoice(page, 'photo');
  const { bytes } = await readDownload(page.getByTestId('capture-share'));
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
  await goBack(page);
}

async function checkVideo(page) {
  await selectCaptureChoice(page, 'video');
  await waitUntilRecorded(page, 1);
  await stopRecording(page);
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.duration))
    .toBeGreaterThanOrEqual(1);
  await goBack(page);
}

async function checkResonances(page) {
  await openTool(page, 'resonances');
  await page.getByTestId('start-stop').click();
  await expect(page.getByRole('button', { name: /^1000 Hz · B5/ })).toBeVisible();
  await goBack(page);
}

async function checkLevelMonitor(page) {
  await openTool(page, 'levelMonitor');
  // −20 dBFS with the imported sensitivity of 121.5 dB.
  await expect(page.getByTestId('monitor-laeq')).toHaveText('101.5');
  await page.getByTestId('start-stop').click();
  await goBack(page);
}

async function checkTune(page) {
  const measurementText = createMeasurementText([{ frequencyHz: 500, gainDb: 8, q: 2 }]);
  await openTool(page, 'tune');
  await pickTextFile(page.getByTestId('tune-import'), 'Door.txt', measurementText);
  await expect(page.getByTestId('tune-before')).toContainText('Door');
  await page.getByTestId('tune-step-advice').click();
  await page.getByTestId('tune-calculate').click();
  expect((await readDownload(page.getByTestId('tune-share'))).bytes.toString()).toContain('ON PK');
  await page.getByTestId('tune-step-report').click();
  const { reportPage, fontFamilies } = await printReport(page);
  expect(fontFamilies).toContain('Pretendard');
  await reportPage.close();
  await goBack(page);
}

async function checkSettings(page) {
  await page.getByTestId('tab-settings').click();
  await selectSetting(page, 'language', '한국어');
  await expect(page.getByTestId('tab-settings')).toHaveText('설정');
}

async function checkDeepLink(page) {
  await page.goto('/references');
  await expect(page.getByTestId('reference-row').filter({ hasText: /^Before/ })).toBeVisible();
}

/** In this order, since each continues on the screen and with the data of the one before. */
const FEATURE_CHECKS = [
  checkGenerator,
  checkAnalysis,
  checkSpectrogram,
  checkReferences,
  checkExports,
  checkCalibration,
  checkPhoto,
  checkVideo,
  checkResonances,
  checkLevelMonitor,
  checkTune,
  checkSettings,
  checkDeepLink,
];

test('acceptance check 12: Offline', async ({ openApp, server }) => {
  test.slow();
  const problems = [];
  const page = await openApp({
    serviceWorkers: 'allow',
    async prepareContext(context) {
      recordProblems(context, server.url, problems);
      await context.addInitScript(installOutputProbe);
      await context.addInitScript(recordPrinting);
    },
  });
  await waitUntilCached(page);
  await disconnectNetwork(page, server);
  await page.reload();

  for (const checkFeature of FEATURE_CHECKS)
    await test.step(checkFeature.name, () => checkFeature(page));
  expect(problems).toEqual([]);
});

test('Chromium finds the app installable', async ({ server }) => {
  const context = await launchWithProfile();
  try {
    const page = await context.newPage();
    await page.goto(server.url);
    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect(installabilityErrors).toEqual([]);
  } finally {
    await context.close();
  }
});
