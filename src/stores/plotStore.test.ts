import { expect, test } from 'vitest';

import { createSine } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';
import { getAxisFraction } from '../render/axis';
import { readCursor } from '../render/cursorReading';

const quietTone = createSine({ hz: 1000, levelDbfs: -53 });
const loudTone = createSine({ hz: 1000, levelDbfs: -13 });
const PAN_UP = { x: { from: 0, to: 0, zoom: 1 }, y: { from: 0.5, to: 0.6, zoom: 1 } };

test.each([
  ['oct3', -100],
  ['fft', -140],
])('in %s the level axis fits itself to the signal', async (mode, expectedMinDb) => {
  const { plot, settings } = await createRunningStores(quietTone);
  settings.update({ mode });
  expect(plot.viewport.levelAxis).toMatchObject({ min: expectedMinDb, max: -40 });
});

test('the level axis is unchanged when the signal leaves it, and Fit is offered', async () => {
  const { plot, platform } = await createRunningStores(quietTone);
  expect(plot.canFit).toBe(false);
  platform.audio.pushSamples(loudTone);
  expect(plot.viewport.levelAxis.max).toBe(-40);
  expect(plot.canFit).toBe(true);
});

test('Fit brings the curve back into view', async () => {
  const { plot, platform } = await createRunningStores(quietTone);
  platform.audio.pushSamples(loudTone);
  plot.fitView();
  expect(plot.viewport.levelAxis.min).toBe(-60);
});

test('the level axis follows a change of unit', async () => {
  const { plot, analysis } = await createRunningStores(quietTone);
  analysis.setCalibration({ points: [], sensitivityDb: 120 });
  expect(plot.viewport.levelAxis.max).toBe(80);
});

test('a level axis that the user moved does not fit itself', async () => {
  const { plot, settings } = await createRunningStores(quietTone);
  plot.viewport.applyTransform(PAN_UP);
  settings.update({ mode: 'oct1' });
  expect(plot.viewport.levelAxis.max).toBeWithin(-46, 1e-6);
});

test('the cursor reads the frequency, level and note of the tapped band', async () => {
  const { plot, settings } = await createRunningStores(loudTone);
  plot.toggleCursorAt(getAxisFraction(plot.viewport.frequencyAxis, 1100));
  expect(readCursor(plot.getScene(), settings.locale).lines[0].text).toBe(
    '1000 Hz · −13.0 dB · B5 +21¢',
  );
});

test('the cursor reads the difference from the hold', async () => {
  const { plot, settings, platform } = await createRunningStores(loudTone);
  settings.update({ peakHold: true });
  platform.audio.pushSamples(quietTone);
  plot.toggleCursorAt(getAxisFraction(plot.viewport.frequencyAxis, 1000));
  expect(readCursor(plot.getScene(), settings.locale).lines[1].text).toBe('−40.0 dB vs Hold');
});

test('a second tap on the cursor removes it', async () => {
  const { plot } = await createRunningStores(loudTone);
  plot.toggleCursorAt(0.5);
  plot.toggleCursorAt(0.5);
  expect(plot.cursorHz).toBeNull();
});

test('a legend entry hides its trace', async () => {
  const { plot } = await createRunningStores(loudTone);
  plot.legend[0].toggleVisibility();
  expect(plot.getScene().traces).toEqual([]);
});
