import { expect } from './app';

/** Opens the Capture sheet and selects `choice`: photo, video or latest. */
export async function selectCaptureChoice(page, choice) {
  await page.getByTestId('capture').click();
  await page.getByTestId(`capture-${choice}`).click();
}

export async function waitUntilRecorded(page, seconds) {
  const readSeconds = async () => {
    const text = await page.getByTestId('recording-activity').textContent();
    const [, minutesText, secondsText] = text.match(/(\d+):(\d\d)/);
    return 60 * Number(minutesText) + Number(secondsText);
  };
  await expect
    .poll(readSeconds, { intervals: [200], timeout: 1000 * seconds + 30_000 })
    .toBeGreaterThanOrEqual(seconds);
}

export function stopRecording(page) {
  return page.getByTestId('recording-activity').getByRole('button').click();
}
