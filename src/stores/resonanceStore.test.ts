import { when } from 'mobx';
import { afterEach, expect, test, vi } from 'vitest';

import { getLevelNear } from '../../test/support/measure';
import { createRingInNoise } from '../../test/support/resonances';
import { createSilence, createSine, mixSignals } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';
import { estimateFrequencyHz } from '../../test/support/waveforms';

/** 1500 Hz is the center of a bin at 48 kHz. */
const TONE = createSine({ hz: 1500, levelDbfs: -20, seconds: 2.5 });
const PAUSE = createSilence(1);

async function createListeningStores(...signals) {
  const stores = await createRunningStores(createSilence(0));
  stores.resonances.startListening();
  const pushSignals = (...moreSignals) =>
    moreSignals.forEach((samples) => stores.platform.audio.pushSamples(samples));
  pushSignals(...signals);
  return { ...stores, pushSignals };
}

async function playFirstRow({ resonances, generator }) {
  const tone = resonances.createTestTone(resonances.rows[0]);
  tone.togglePlayback();
  await when(() => generator.isSteady);
  return tone;
}

function listRoundedHz({ rows }) {
  return rows.map(({ frequencyHz }) => Math.round(frequencyHz));
}

afterEach(() => vi.useRealTimers());

test('nothing is analyzed before the screen is first opened', async () => {
  const { resonances } = await createRunningStores(TONE);
  expect(resonances.rows).toEqual([]);
});

test("the Analyzer's settings do not change the result", async () => {
  vi.setSystemTime(0);
  const ring = createRingInNoise({ seed: 1, secondsAfter: 0.5 });
  const defaults = await createListeningStores(ring);
  const changed = await createListeningStores();
  changed.settings.update({
    mode: 'fft',
    fftSize: 1024,
    window: 'flattop',
    weighting: 'A',
    averaging: '16',
  });
  changed.pushSignals(ring);
  expect(defaults.resonances.rows).toHaveLength(1);
  expect(changed.resonances.rows).toEqual(defaults.resonances.rows);
});

test('a ring that has ended keeps the time at which it was last heard', async () => {
  vi.setSystemTime(5000);
  const { resonances, pushSignals } = await createListeningStores(TONE, PAUSE);
  vi.setSystemTime(9000);
  pushSignals(PAUSE);
  expect(resonances.rows).toMatchObject([{ isSounding: false, lastHeardEpochMs: 5000 }]);
});

test('Stop keeps the rows and ends their sounding', async () => {
  const { resonances, microphone } = await createListeningStores(TONE);
  await microphone.stop();
  expect(resonances.rows).toMatchObject([{ isSounding: false }]);
});

test('a row is continued at another sample rate', async () => {
  const { resonances, microphone, platform, pushSignals } = await createListeningStores(TONE);
  await microphone.stop();
  platform.audio.sampleRateHz = 96000;
  await microphone.start();
  pushSignals(createSine({ hz: 1500, sampleRateHz: 96000 }));
  expect(resonances.rows).toMatchObject([
    { frequencyHz: expect.closeTo(1500, 1), occurrenceCount: 2 },
  ]);
});

test('after Clear, only what still sounds is listed again', async () => {
  const { resonances, pushSignals } = await createListeningStores(createSine({ hz: 700 }), TONE);
  resonances.clearRows();
  pushSignals(TONE);
  expect(listRoundedHz(resonances)).toEqual([1500]);
});

test('a repeat becomes the latest resonance without moving its row', async () => {
  const { resonances } = await createListeningStores(TONE, createSine({ hz: 700 }), TONE);
  expect(listRoundedHz(resonances)).toEqual([1500, 700]);
  expect(resonances.latest.frequencyHz).toBeWithin(1500, 0.1);
});

test('a harmonic that joins a ring does not replace it as the latest resonance', async () => {
  const distortedTone = mixSignals(TONE, createSine({ hz: 4500, levelDbfs: -30 }));
  const { resonances } = await createListeningStores(TONE, distortedTone);
  expect(listRoundedHz(resonances)).toEqual([1500, 4500]);
  expect(resonances.latest.frequencyHz).toBeWithin(1500, 0.1);
});

test('a row plays its frequency at −40 dBFS', async () => {
  const stores = await createListeningStores(TONE);
  await playFirstRow(stores);
  const { samples, sampleRateHz, gains } = stores.platform.audio.playback;
  expect(estimateFrequencyHz(samples, sampleRateHz)).toBeWithin(1500, 0.1);
  expect(gains.left).toBeCloseTo(0.01, 6);
});

test("raising the test tone leaves the user's generator settings unchanged", async () => {
  const stores = await createListeningStores(TONE);
  const { generator, platform } = stores;
  const userSettings = generator.settings;
  const tone = await playFirstRow(stores);
  tone.setLevel(-6);
  await expect.poll(() => platform.audio.playback.gains.left).toBeCloseTo(0.5, 2);
  tone.togglePlayback();
  expect(generator.settings).toEqual(userSettings);
});

test("the app's own tone does not count as an occurrence", async () => {
  const stores = await createListeningStores(TONE, PAUSE);
  await playFirstRow(stores);
  stores.pushSignals(TONE);
  await stores.generator.stop();
  stores.pushSignals(createSine({ hz: 1500, seconds: 0.5 }), PAUSE, PAUSE);
  expect(stores.resonances.rows).toMatchObject([{ occurrenceCount: 1 }]);
});

test("a ring after the app's own tone counts again", async () => {
  const stores = await createListeningStores(TONE, PAUSE);
  await playFirstRow(stores);
  stores.pushSignals(TONE);
  await stores.generator.stop();
  stores.pushSignals(PAUSE, TONE);
  expect(stores.resonances.rows).toMatchObject([{ occurrenceCount: 2 }]);
});

test('the live spectrum follows a new calibration', async () => {
  const { resonances, analysis, pushSignals } = await createListeningStores(TONE);
  analysis.setCalibration({
    points: [
      { hz: 20, db: 3 },
      { hz: 20000, db: 3 },
    ],
    sensitivityDb: 120,
  });
  pushSignals(TONE);
  expect(getLevelNear(resonances.getScene().traces[0].curve, 1500)).toBeWithin(-20 + 120 - 3, 0.05);
});

test('Fit is offered when the spectrum leaves the view, and brings it back', async () => {
  const { spectrum } = (await createListeningStores(createSine({ hz: 700, levelDbfs: -80 }), TONE))
    .resonances;
  expect(spectrum.canFit).toBe(true);
  spectrum.fitView();
  expect(spectrum.viewport.levelAxis.max).toBeGreaterThan(-20);
});
