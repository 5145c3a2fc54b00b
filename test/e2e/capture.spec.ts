import { expect, setPageVisibility, startAnalysis, test } from './support/app';
import { selectCaptureChoice, waitUntilRecorded } from './support/capture';
import { readDownload } from './support/downloads';
import { decodeImage } from './support/images';

function listStoredFileNames(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('captures')).keys());
  });
}

test('a recording survives a rotation and another tab, and plays after the background ends it', async ({
  openApp,
}) => {
  const page = await openApp();
  await selectCaptureChoice(page, 'video');
  await waitUntilRecorded(page, 0);
  await page.getByRole('tab', { name: 'Generator' }).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await waitUntilRecorded(page, 2);
  await setPageVisibility(page, 'hidden');
  await expect(page.getByText('The recording ended because')).toBeVisible();

  const playback = await page.locator('video').evaluate(async (video) => {
    await video.play();
    return { width: video.videoWidth, seconds: video.duration, isMuted: video.muted };
  });
  expect(playback).toMatchObject({ width: 720, isMuted: false });
  expect(playback.seconds).toBeGreaterThanOrEqual(2);
});

test('a reload during a recording keeps the last photo and no partial clip', async ({
  openApp,
}) => {
  const page = await openApp();
  await startAnalysis(page);
  await selectCaptureChoice(page, 'photo');
  await expect(page.getByTestId('capture-status')).toHaveText(/Only in this browser/);
  await page.getByRole('button', { name: 'Back' }).click();
  await selectCaptureChoice(page, 'video');
  await waitUntilRecorded(page, 1);
  await page.reload();

  await selectCaptureChoice(page, 'latest');
  const { name, bytes } = await readDownload(page.getByTestId('capture-share'));
  expect(await decodeImage(page, bytes)).toMatchObject({ width: 1080, height: 1920 });
  await expect.poll(() => listStoredFileNames(page)).toEqual([name]);
});
