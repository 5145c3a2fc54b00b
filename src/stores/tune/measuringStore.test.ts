import { when } from 'mobx';
import { expect, test } from 'vitest';

import { createCalibrationText, UMIK_1_HEADER } from '../../../test/support/calibrationFiles';
import {
  concatenateSignals,
  createPinkNoise,
  createSilence,
  createSine,
} from '../../../test/support/signals';
import { createTuningStores, measureNoise, passQuietPhase } from '../../../test/support/tuning';
import { listReliablePoints } from '../../tuning/bandLevels';
import { getMeasurementLevels } from './scaledLevels';

const NOISE = createPinkNoise({ levelDbfs: -20, seconds: 12.5 });
/** The noise spans 10 Hz to 24 kHz, and a sixth is a twentieth of a decade. */
const SIXTH_LEVEL_DBFS = -20 - 10 * Math.log10(20 * Math.log10(2400));

const sliceNoise = (seconds) => NOISE.subarray(0, 48000 * seconds);

/** From 50 Hz. A lower sixth holds too few lines of the periodic noise to follow the formula. */
function listLevelsFrom50Hz({ measurement }) {
  return listReliablePoints(getMeasurementLevels(measurement), { min: 50, max: 20000 }).map(
    ({ db }) => db,
  );
}

async function createStoresWithSetup(setup) {
  const stores = await createTuningStores();
  stores.tune.job.updateSection('setup', setup);
  return stores;
}

test('a measurement becomes a named reference, and ends with a vibration', async () => {
  const stores = await createTuningStores();
  const record = await measureNoise(stores, NOISE);
  expect(record.warnings).toEqual([]);
  expect(stores.references.items).toMatchObject([{ name: 'Left before', mode: 'oct6' }]);
  expect(stores.platform.device.vibrationCount).toBe(1);
});

test.each([
  ['oct6', SIXTH_LEVEL_DBFS],
  ['oct3', SIXTH_LEVEL_DBFS + 3.01],
])('the %s average is unweighted, whatever the Analyzer shows', async (mode, expectedDb) => {
  const stores = await createStoresWithSetup({ mode });
  stores.settings.update({ mode: 'fft', weighting: 'A' });
  expect(listLevelsFrom50Hz(await measureNoise(stores, NOISE))).toBeWithin(expectedDb, 0.1);
});

test('the levels include the sensitivity of the calibration', async () => {
  const stores = await createTuningStores();
  stores.platform.files.setPickedFile(
    'mic.txt',
    Buffer.from(createCalibrationText({ header: UMIK_1_HEADER })),
  );
  await stores.calibrations.saveDraft(await stores.calibrations.importDraft());
  const record = await measureNoise(stores, NOISE);
  expect(listLevelsFrom50Hz(record)).toBeWithin(SIXTH_LEVEL_DBFS + 121.5, 0.1);
});

test('the phone is silent during the quiet phase, even if the generator was playing', async () => {
  const { tune, generator, platform } = await createTuningStores();
  await generator.play();
  await tune.measuring.startRun();
  platform.audio.pushSamples(createSilence(3.4));
  expect([tune.measuring.status.phase, platform.audio.playback]).toEqual(['quiet', null]);
});

test('the noise plays on the selected side only', async () => {
  const stores = await createTuningStores();
  stores.tune.job.selectSide('right');
  await passQuietPhase(stores);
  expect(stores.platform.audio.playback.gains).toEqual({ left: 0, right: 0.1 });
});

test.each([
  [9.5, [100]],
  [10.5, []],
])('a band %d dB above a hum gives the faded bands %j', async (marginDb, expectedHz) => {
  const stores = await createTuningStores();
  const hum = createSine({ hz: 100, levelDbfs: SIXTH_LEVEL_DBFS - marginDb, seconds: 3.6 });
  const { bands, fadedBands } = stores.tune.target.getRecordLevels(
    await measureNoise(stores, NOISE, hum),
  );
  expect(bands.filter((_, index) => fadedBands[index]).map(({ nominalHz }) => nominalHz)).toEqual(
    expectedHz,
  );
});

test('the wait for external noise is not part of the average', async () => {
  const stores = await createStoresWithSetup({ noiseSource: 'external' });
  const record = await measureNoise(stores, concatenateSignals(createSilence(5), NOISE));
  expect(listLevelsFrom50Hz(record)).toBeWithin(SIXTH_LEVEL_DBFS, 0.1);
  expect(stores.platform.audio.ramps).toEqual([]);
});

test('a door slam does not end the wait for external noise', async () => {
  const stores = await createStoresWithSetup({ noiseSource: 'external' });
  await passQuietPhase(stores, createPinkNoise({ levelDbfs: -70, seconds: 3.6 }));
  stores.platform.audio.pushSamples(concatenateSignals(sliceNoise(0.3), createSilence(3)));
  expect(stores.tune.measuring.status.phase).toBe('waiting');
});

test('without a duration, the average runs until it is stopped', async () => {
  const stores = await createStoresWithSetup({ durationSeconds: null });
  await passQuietPhase(stores);
  stores.platform.audio.pushSamples(createPinkNoise({ seconds: 35 }));
  expect(stores.tune.job.selectedRecord).toBeNull();
  stores.tune.measuring.finishRun();
  expect(listLevelsFrom50Hz(stores.tune.job.selectedRecord)).toBeWithin(SIXTH_LEVEL_DBFS, 0.1);
});

test.each([
  ['clipped', NOISE.map((sample) => Math.max(-1, Math.min(1, 6 * sample)))],
  ['unsteady', concatenateSignals(sliceNoise(7), createSilence(5))],
])('a measurement carries the warning %s', async (warning, noise) => {
  expect((await measureNoise(await createTuningStores(), noise)).warnings).toEqual([warning]);
});

test('lost samples give a warning', async () => {
  const stores = await createTuningStores();
  await passQuietPhase(stores);
  stores.platform.audio.pushSamples(sliceNoise(2));
  stores.platform.audio.pushGap(480);
  stores.platform.audio.pushSamples(NOISE);
  expect(stores.tune.job.selectedRecord.warnings).toEqual(['samplesLost']);
});

test('inaudible noise saves nothing', async () => {
  const stores = await createTuningStores();
  expect(await measureNoise(stores, createSilence(12))).toBeNull();
  expect(stores.tune.measuring.failure).toBe('tooQuiet');
});

test.each([
  ['leaving the app', ({ platform }) => platform.device.setAppState('background')],
  ['stopping the generator', ({ generator }) => generator.stop()],
])('%s interrupts the measurement', async (_, interruptRun) => {
  const stores = await createTuningStores();
  await passQuietPhase(stores);
  stores.platform.audio.pushSamples(sliceNoise(6));
  await interruptRun(stores);
  await when(() => !stores.microphone.isActive && !stores.generator.isActive);
  expect([stores.tune.measuring.failure, stores.tune.job.selectedRecord]).toEqual([
    'interrupted',
    null,
  ]);
});

test('a denied microphone ends the measurement', async () => {
  const { tune, platform } = await createTuningStores();
  platform.audio.permission = 'denied';
  await tune.measuring.startRun();
  expect(tune.measuring.isRunning).toBe(false);
});

test('after a restart the noise has the level and the low cut of the latest measurement', async () => {
  const stores = await createTuningStores();
  const noiseSettings = { levelDbfs: -32, isLowCutOn: true, lowCutHz: 3000 };
  stores.generator.update(noiseSettings);
  await measureNoise(stores, NOISE);
  const restarted = await createTuningStores({ documents: stores.platform.documents });
  restarted.tune.noise.restoreSettings();
  expect(restarted.generator.settings).toMatchObject(noiseSettings);
});
