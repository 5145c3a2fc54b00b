import { expect, test } from 'vitest';

import { USB_INPUT } from '../../test/stand-ins/scriptedAudio';
import { createSilence, createSine } from '../../test/support/signals';
import { createClicks } from '../../test/support/spectrogram';
import { createRunningStores } from '../../test/support/stores';
import { createLocale } from '../i18n/locale';
import { formatCursorLines } from '../render/spectrogram/describeSpectrogram';

const UNCHANGED = { from: 0, to: 0, zoom: 1 };
const TAP_ON_TONE = { x: Math.log(110 / 18) / Math.log(22000 / 18), y: 0.1 };
const tone = createSine({ hz: 110, levelDbfs: -40 });

function readCursor(spectrogram) {
  return formatCursorLines(spectrogram.getScene(), createLocale('en')).join(' · ');
}

function panFiveSecondsBack(spectrogram) {
  spectrogram.axes.applyTransform({ x: UNCHANGED, y: { from: 0.5, to: 0, zoom: 1 } });
}

test('the cursor reads a tone between two bins', async () => {
  const { spectrogram } = await createRunningStores(tone);
  spectrogram.toggleCursorAt(TAP_ON_TONE);
  expect(readCursor(spectrogram)).toMatch(/^110.0 Hz · A2 \+0¢ · −40.0 dB · −\d.\d\d s$/);
});

test('the cursor snaps to the time of a click', async () => {
  const { spectrogram } = await createRunningStores(createClicks(4));
  spectrogram.toggleCursorAt({ x: 0.5, y: 0.17 });
  expect(spectrogram.getScene().cursor.time).toBeWithin(2 * 48000, 16384 / 8);
});

test('the cursor follows the weighting and the sensitivity', async () => {
  const { spectrogram, settings, analysis } = await createRunningStores(
    createSine({ hz: 100, levelDbfs: -40 }),
  );
  spectrogram.toggleCursorAt(TAP_ON_TONE);
  settings.update({ weighting: 'A' });
  analysis.setCalibration({ points: [], sensitivityDb: 120 });
  expect(readCursor(spectrogram)).toContain(' 60.9 dB');
});

test('a second tap removes the cursor', async () => {
  const { spectrogram } = await createRunningStores(tone);
  spectrogram.toggleCursorAt(TAP_ON_TONE);
  spectrogram.toggleCursorAt(TAP_ON_TONE);
  expect(readCursor(spectrogram)).toBe('');
});

test('the cursor reads no level in digital silence', async () => {
  const { spectrogram } = await createRunningStores(createSilence(3));
  spectrogram.toggleCursorAt(TAP_ON_TONE);
  expect(readCursor(spectrogram)).toContain('· – dB');
});

test('the brightest color is the next 5 dB step above the signal', async () => {
  const { spectrogram } = await createRunningStores(tone);
  expect(spectrogram.colorRange.rangeDb.max).toBe(-35);
});

test('an automatic color range follows a louder signal', async () => {
  const { spectrogram, platform } = await createRunningStores(tone);
  platform.audio.pushSamples(createSine({ hz: 1000, levelDbfs: -10 }));
  expect(spectrogram.colorRange.rangeDb.max).toBeWithin(-7.5, 2.5);
});

test('a manual color range ignores a louder signal', async () => {
  const { spectrogram, platform } = await createRunningStores(tone);
  spectrogram.colorRange.setMaxDb(-55);
  platform.audio.pushSamples(createSine({ hz: 1000, levelDbfs: -10 }));
  expect(spectrogram.colorRange.rangeDb.max).toBe(-55);
});

test('a manual color range is converted to a new unit', async () => {
  const { spectrogram, analysis } = await createRunningStores(tone);
  spectrogram.colorRange.setMaxDb(-30);
  analysis.setCalibration({ points: [], sensitivityDb: 120 });
  expect(spectrogram.colorRange.rangeDb.max).toBe(90);
});

test('the ends of the color range cannot cross', async () => {
  const { spectrogram } = await createRunningStores(tone);
  spectrogram.colorRange.setMinDb(-20);
  expect(spectrogram.colorRange.rangeDb).toEqual({ min: -20, max: -10 });
});

test('Stop and Start keep the history', async () => {
  const { spectrogram, microphone, platform } = await createRunningStores(tone);
  await microphone.stop();
  await microphone.start();
  platform.audio.pushSamples(createSilence(3));
  spectrogram.toggleCursorAt({ ...TAP_ON_TONE, y: 0.4 });
  expect(readCursor(spectrogram)).toContain('−40.0 dB');
});

test('another input starts an empty history', async () => {
  const { spectrogram, microphone, platform } = await createRunningStores(tone);
  platform.audio.inputs = [USB_INPUT];
  await microphone.selectInput(USB_INPUT);
  expect(spectrogram.hasContent).toBe(false);
});

test('recording continues at a new sample rate', async () => {
  const { spectrogram, microphone, platform } = await createRunningStores(tone);
  await microphone.stop();
  platform.audio.sampleRateHz = 96000;
  await microphone.start();
  platform.audio.pushSamples(createSine({ hz: 110, levelDbfs: -12, sampleRateHz: 96000 }));
  spectrogram.toggleCursorAt(TAP_ON_TONE);
  expect(readCursor(spectrogram)).toContain('110.0 Hz · A2 +0¢ · −12.0 dB');
});

test('a view of the past stays on its rows while the analysis runs', async () => {
  const { spectrogram, platform } = await createRunningStores(tone);
  panFiveSecondsBack(spectrogram);
  platform.audio.pushSamples(createSilence(2));
  expect(spectrogram.getScene().ageAxis.min).toBeCloseTo(7);
});

test('Start returns a view of the past to the newest rows', async () => {
  const { spectrogram, microphone } = await createRunningStores(tone);
  await microphone.stop();
  panFiveSecondsBack(spectrogram);
  await microphone.start();
  expect(spectrogram.getScene().ageAxis.min).toBe(0);
});

test('a pinch in time keeps a running view live', async () => {
  const { spectrogram } = await createRunningStores(tone);
  spectrogram.axes.applyTransform({ x: UNCHANGED, y: { from: 0.5, to: 0.5, zoom: 2 } });
  expect(spectrogram.getScene().ageAxis).toMatchObject({ min: 0, max: 5 });
});

test('another input returns a view of the past to the newest rows', async () => {
  const { spectrogram, microphone } = await createRunningStores(tone);
  await microphone.stop();
  panFiveSecondsBack(spectrogram);
  await microphone.selectInput(USB_INPUT);
  expect(spectrogram.getScene().ageAxis.min).toBe(0);
});
