import { autorun } from 'mobx';
import { expect, onTestFinished, test, vi } from 'vitest';

import { loadNodeGraphics } from '../../../test/stand-ins/nodeGraphics';
import { getStandardWeightingDb } from '../../../test/support/measure';
import { renderPixels } from '../../../test/support/pixels';
import { createPinkNoise, createSine, mixSignals } from '../../../test/support/signals';
import { createClicks, findBrightCenters } from '../../../test/support/spectrogram';
import { createRunningStores } from '../../../test/support/stores';
import { FFT_SIZES } from '../../measurement/settings';
import { getSpectrogramArea } from './scene';

const graphics = await loadNodeGraphics();
const PORTRAIT = { width: 390, height: 622 };
const LANDSCAPE = { width: 756, height: 300 };
const UNCHANGED = { from: 0, to: 0, zoom: 1 };

/** Stores whose spectrogram is black at `minDb` and white at `maxDb`. */
async function createGreyStores(minDb, maxDb, settings = {}) {
  const stores = await createRunningStores(new Float32Array(0));
  stores.settings.update({ colorMap: 'grey', ...settings });
  stores.spectrogram.colorRange.setMinDb(minDb);
  stores.spectrogram.colorRange.setMaxDb(maxDb);
  return { ...stores, audio: stores.platform.audio };
}

/** Rows are bright within 4 dB of a click of 0.9 in the center of a Hann window. */
function createClickStores(fftSize) {
  const clickDb = 20 * Math.log10((4 * 0.9) / fftSize);
  return createGreyStores(clickDb - 14, clickDb + 6, { fftSize });
}

function getFraction(hz, { min, max } = { min: 18, max: 22000 }) {
  return Math.log(hz / min) / Math.log(max / min);
}

function getColumnX(hz, axis) {
  const area = getSpectrogramArea({ x: 0, y: 0, ...PORTRAIT });
  return area.x + area.width * getFraction(hz, axis);
}

function listClickIntervalsSeconds(spectrogram, size = PORTRAIT, drawing = spectrogram.drawing) {
  const isSingleFrame = drawing === spectrogram.screenDrawing;
  const getPixel = renderPixels(graphics, size, drawing, { isSingleFrame });
  const { height } = getSpectrogramArea({ x: 0, y: 0, ...size });
  const { min, max } = spectrogram.getScene().ageAxis;
  const centers = findBrightCenters(height, (y) => getPixel(250, y));
  return centers.slice(1).map((y, index) => ((y - centers[index]) * (max - min)) / height);
}

function expectClicksOneSecondApart(intervalsSeconds, clickCount, toleranceSeconds) {
  expect(intervalsSeconds).toHaveLength(clickCount - 1);
  for (const seconds of intervalsSeconds) expect(seconds).toBeWithin(1, toleranceSeconds);
}

test.each([1, 3, 10, 40, 140])('a 500 Hz tone lies on its tick at zoom %i', async (zoom) => {
  const { audio, spectrogram } = await createGreyStores(-27, -17);
  audio.pushSamples(createSine({ hz: 500 }));
  spectrogram.axes.applyTransform({ x: { from: getFraction(500), to: 0.4, zoom }, y: UNCHANGED });
  const getX = (hz) => getColumnX(hz, spectrogram.axes.frequencyAxis);
  const getPixel = renderPixels(graphics, PORTRAIT, spectrogram.drawing);

  const toneCenters = findBrightCenters(390, (x) => getPixel(x, 590));
  const halfBinWidth = getX(500 + 48000 / 16384 / 2) - getX(500);
  expect(toneCenters).toHaveLength(1);
  expect(toneCenters[0]).toBeWithin(getX(500), halfBinWidth + 0.5);
  expect(findBrightCenters(390, (x) => getPixel(x, 601))).toContain(Math.floor(getX(500)) + 0.5);
});

test('a 10 kHz tone keeps its level among the 128 bins of its column', async () => {
  const { audio, spectrogram } = await createGreyStores(-50, -10, {
    fftSize: 32768,
    window: 'flattop',
  });
  audio.pushSamples(createSine({ hz: 10000, levelDbfs: -20 }));
  const [grey] = renderPixels(graphics, PORTRAIT, spectrogram.drawing)(getColumnX(10000), 590);
  expect(-50 + (40 * grey) / 255).toBeWithin(-20, 0.2);
});

test('zoomed into the bass, a bin is 1.46 Hz wide at 32,768 points', async () => {
  const binWidthHz = 48000 / 32768;
  const { audio, spectrogram } = await createGreyStores(-28, -18, { fftSize: 32768 });
  audio.pushSamples(createSine({ hz: 28 * binWidthHz }));
  spectrogram.axes.applyTransform({
    x: { from: getFraction(41), to: 0.5, zoom: 20 },
    y: UNCHANGED,
  });
  const getPixel = renderPixels(graphics, PORTRAIT, spectrogram.drawing);
  const isBright = (bin) =>
    getPixel(getColumnX(bin * binWidthHz, spectrogram.axes.frequencyAxis), 590)[0] > 128;
  expect([27.45, 27.55, 28.45, 28.55].map(isBright)).toEqual([false, true, true, false]);
});

test.each(FFT_SIZES)('clicks are 1 s apart at %i points', async (fftSize) => {
  const { audio, spectrogram } = await createClickStores(fftSize);
  audio.pushSamples(createClicks(9));
  const toleranceSeconds = fftSize / 8 / 48000 + 0.035; // Half a hop and two pixels.
  expectClicksOneSecondApart(listClickIntervalsSeconds(spectrogram), 8, toleranceSeconds);
});

test.each([1024, 32768])(
  'the automatic colors separate clicks from noise at %i points',
  async (fftSize) => {
    const { audio, spectrogram } = await createClickStores(fftSize);
    spectrogram.colorRange.setAutomatic(true);
    audio.pushSamples(mixSignals(createClicks(6), createPinkNoise({ levelDbfs: -70, seconds: 6 })));
    spectrogram.fitView();
    expect(listClickIntervalsSeconds(spectrogram)).toHaveLength(4);
  },
);

test('every click of a minute is visible when 64 rows share a line', async () => {
  const { audio, spectrogram } = await createClickStores(1024);
  audio.pushSamples(createClicks(62));
  spectrogram.axes.applyTransform({ x: UNCHANGED, y: { ...UNCHANGED, zoom: 0.1 } });
  expectClicksOneSecondApart(listClickIntervalsSeconds(spectrogram, LANDSCAPE), 61, 0.51);
});

test.each([
  ['lost', (audio) => audio.pushGap(24000)],
  ['non-finite', (audio) => audio.pushSamples(new Float32Array(24000).fill(NaN))],
])('clicks stay 1 s apart across 0.5 s of %s samples', async (_, loseSamples) => {
  const { audio, spectrogram } = await createClickStores(1024);
  const clicks = createClicks(6);
  audio.pushSamples(clicks.subarray(0, 108000));
  loseSamples(audio);
  audio.pushSamples(clicks.subarray(132000));
  expectClicksOneSecondApart(listClickIntervalsSeconds(spectrogram), 5, 0.035);
});

test('clicks stay 1 s apart across changes of the FFT size', async () => {
  const { audio, settings, spectrogram } = await createClickStores(8192);
  const clicks = createClicks(7.5);
  for (const [index, fftSize] of [1024, 8192, 2048].entries()) {
    settings.update({ fftSize });
    audio.pushSamples(clicks.subarray(index * 110000, (index + 1) * 110000));
  }
  expectClicksOneSecondApart(listClickIntervalsSeconds(spectrogram), 6, 0.056);
});

test('rows from before a change of weighting and correction take the new ones', async () => {
  const { audio, settings, analysis, spectrogram } = await createGreyStores(-60, -20, {
    window: 'flattop',
  });
  const hz = (64 * 48000) / 16384;
  audio.pushSamples(createSine({ hz, levelDbfs: -20 }));
  settings.update({ weighting: 'A' });
  analysis.setCalibration({ points: [{ hz, db: 3 }], sensitivityDb: null });
  const [grey] = renderPixels(graphics, PORTRAIT, spectrogram.drawing)(getColumnX(hz), 550);
  expect(-60 + (40 * grey) / 255).toBeWithin(-23 + getStandardWeightingDb('A', hz), 0.3);
});

test('a slow device redraws the screen until it is complete, without further input', async () => {
  const { audio, spectrogram } = await createClickStores(16384);
  audio.pushSamples(createClicks(5));
  let nowMs = 0;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => nowMs++);
  const frames = [];
  const stopDrawing = autorun(() => {
    frames.push(listClickIntervalsSeconds(spectrogram, PORTRAIT, spectrogram.screenDrawing));
  });
  onTestFinished(() => {
    stopDrawing();
    clock.mockRestore();
  });
  expect(frames[0]).toHaveLength(0);
  await expect.poll(() => frames.at(-1), { timeout: 20_000 }).toHaveLength(3);
});
