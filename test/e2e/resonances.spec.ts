import { mixSignals } from '../support/signals';
import { createMicrophoneNoise, createMicrophoneTone, expect, test } from './support/app';
import { installOutputProbe, readOutputLevelDbfs } from './support/generator';
import { openTool } from './support/navigation';

/** Opens Resonances and starts it on pink noise with a 2.5 kHz ring and a 50 Hz hum. */
async function openResonances(openApp) {
  const microphone = mixSignals(
    createMicrophoneTone(2500, -30),
    createMicrophoneTone(50, -30),
    createMicrophoneNoise(-45),
  );
  const page = await openApp({ microphone, initScript: installOutputProbe });
  await openTool(page, 'resonances');
  await page.getByTestId('start-stop').click();
  return page;
}

function getRingRow(page) {
  return page.getByRole('button', { name: /^2500 Hz · D#7 \+8¢, EQ fader 2\.5k/ });
}

test('a ring and a hum stay listed after Stop, until they are cleared', async ({ openApp }) => {
  const page = await openResonances(openApp);
  await expect(getRingRow(page)).toContainText('now');
  await expect(page.getByText('Possible 50 Hz hum')).toBeVisible();

  await page.getByTestId('start-stop').click();
  await expect(getRingRow(page)).toContainText(/0:\d\d ago/);

  await page.getByRole('button', { name: 'Clear' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('resonance-row')).toHaveCount(0);
});

test('a row plays at −40 dBFS, and can be raised and stopped', async ({ openApp }) => {
  const page = await openResonances(openApp);
  await getRingRow(page).click();
  await page.getByTestId('resonance-play').click();
  await expect.poll(() => readOutputLevelDbfs(page)).toBeCloseTo(-40, 0);

  await page.getByRole('slider', { name: 'Level' }).press('PageUp');
  await expect.poll(() => readOutputLevelDbfs(page)).toBeCloseTo(-30, 0);

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByTestId('generator-toggle').click();
  await expect.poll(() => readOutputLevelDbfs(page)).toBe(-Infinity);
});
