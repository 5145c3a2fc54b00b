import { expect, setPageVisibility, startAnalysis, test } from './support/app';

/** Runs in the page: records every microphone track that the app opens. */
function recordTracks() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.openedTracks = [];
  window.maxLiveTrackCount = 0;
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.openedTracks.push(...stream.getTracks());
    const liveTracks = window.openedTracks.filter((track) => track.readyState === 'live');
    window.maxLiveTrackCount = Math.max(window.maxLiveTrackCount, liveTracks.length);
    return stream;
  };
}

const listTrackStates = (page) =>
  page.evaluate(() => window.openedTracks.map((track) => track.readyState));

test('the first launch explains the microphone before opening it', async ({ openApp }) => {
  const page = await openApp({ skipOnboarding: false, initScript: recordTracks });
  await expect(page.getByText('uses it only while you measure')).toBeVisible();
  expect(await listTrackStates(page)).toEqual([]);
});

test('the microphone is open only while analysis runs', async ({ openApp }) => {
  const page = await openApp({ initScript: recordTracks });
  await startAnalysis(page);
  expect(await listTrackStates(page)).toEqual(['live']);
  await page.getByTestId('start-stop').click();
  await expect.poll(() => listTrackStates(page)).toEqual(['ended']);
});

test('Start and Stop tapped 100 times open one stream at most and leave none open', async ({
  openApp,
}) => {
  const page = await openApp({ initScript: recordTracks });
  await page.getByTestId('start-stop').evaluate(async (button) => {
    for (let tapIndex = 0; tapIndex < 200; tapIndex++) {
      button.click();
      // Delays of 0 to 60 ms let Stop arrive in every phase of the start.
      await new Promise((resolve) => setTimeout(resolve, 10 * (tapIndex % 7)));
    }
  });
  await startAnalysis(page);
  await page.getByTestId('start-stop').click();
  await expect.poll(() => listTrackStates(page)).not.toContain('live');
  expect(await page.evaluate(() => window.maxLiveTrackCount)).toBe(1);
});

test('hiding the app releases the microphone and shows Paused', async ({ openApp }) => {
  const page = await openApp({ initScript: recordTracks });
  await startAnalysis(page);
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(page.getByText('Paused')).toBeVisible();
  expect(await listTrackStates(page)).toEqual(['ended']);
});

for (const [errorName, expectedMessage] of [
  ['NotFoundError', 'No microphone found'],
  ['NotReadableError', 'The microphone is busy'],
]) {
  test(`the browser's ${errorName} shows "${expectedMessage}"`, async ({ openApp }) => {
    const initScript = `navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', '${errorName}'))`;
    const page = await openApp({ initScript });
    await page.getByTestId('start-stop').click();
    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}
