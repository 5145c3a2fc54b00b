import { expect, test } from 'vitest';

import { applyEqualizer } from '../../test/support/equalizer';
import { freezeAndSave } from '../../test/support/references';
import { createPinkNoise } from '../../test/support/signals';
import { createTuningStores, importMeasurement, measureNoise } from '../../test/support/tuning';
import { listLevelsDb } from '../measurement/curve';

const NOISE = createPinkNoise({ levelDbfs: -30, seconds: 11.5 });
const BOOM = { frequencyHz: 160, gainDb: 8, q: 2.5 };

async function freezeNoise(stores, settings) {
  stores.settings.update(settings);
  await stores.microphone.start();
  stores.platform.audio.pushSamples(NOISE.subarray(0, 4 * 65536));
  return freezeAndSave(stores);
}

test('with their advice applied, two different sides measure alike', async () => {
  const stores = await createTuningStores();
  const { job, advice, comparison } = stores.tune;
  const speakers = {
    left: { filters: [BOOM] },
    right: { filters: [{ frequencyHz: 2500, gainDb: 6, q: 1 }], channelGainDb: -4 },
  };
  for (const [side, speaker] of Object.entries(speakers)) {
    const sound = applyEqualizer(NOISE, speaker);
    job.update({ side, stage: 'before' });
    await measureNoise(stores, sound);
    await advice.calculateAdvice();
    job.update({ stage: 'after' });
    await measureNoise(stores, applyEqualizer(sound, job.selectedChannel.advice));
  }
  comparison.selectSources({ first: 'left-after', second: 'right-after' });
  expect(comparison.result.difference.levelsDb).toBeWithin(0, 0.5);
});

test('the target stays at the level of the first measurement, whatever the range', async () => {
  const stores = await createTuningStores();
  await importMeasurement(stores, { side: 'left', levelDb: 75 });
  await importMeasurement(stores, { side: 'right', levelDb: 71 });
  stores.tune.job.update({ rangeHz: { min: 100, max: 1000 } });
  await stores.tune.advice.calculateAdvice();
  expect(stores.tune.job.selectedChannel.advice.channelGainDb).toBe(4);
});

test('repeating the only measurement aligns the target again', async () => {
  const stores = await createTuningStores();
  await importMeasurement(stores, { levelDb: 95 });
  await importMeasurement(stores, { levelDb: 75 });
  expect(stores.tune.comparison.result.deviation.meanDb).toBeWithin(0, 0.01);
});

test('nudging the target keeps the advice, and marks it as outdated', async () => {
  const stores = await createTuningStores();
  const { job, advice } = stores.tune;
  await importMeasurement(stores);
  await advice.calculateAdvice();
  job.updateSection('target', { offsetDb: -2 });
  expect([job.selectedChannel.advice.channelGainDb, advice.isCurrent]).toEqual([0, false]);
});

test('on the Analyzer, the target has the bands, weighting and unit of the bars', async () => {
  const stores = await createTuningStores();
  await measureNoise(stores, NOISE);
  stores.analysis.setCalibration({ points: [], sensitivityDb: 120 });
  await freezeNoise(stores, { mode: 'oct1', weighting: 'A' });
  stores.tune.target.setShownOnAnalyzer(true);
  const liveDb = listLevelsDb(stores.analysis.getCurve('averaged'));
  const targetDb = listLevelsDb(
    stores.plot.getScene().traces.find(({ style }) => style === 'tolerance').curve,
  );
  expect(targetDb.map((levelDb, index) => levelDb - liveDb[index])).toBeWithin(0, 0.15);
});

test('the FFT view shows no target', async () => {
  const { tune, settings } = await createTuningStores();
  tune.target.setShownOnAnalyzer(true);
  settings.update({ mode: 'fft' });
  expect(tune.overlays).toEqual([]);
});

test.each([
  { mode: 'oct3', weighting: 'A' },
  { mode: 'oct1', weighting: 'A' },
  { mode: 'fft', weighting: 'A', window: 'blackman' },
])('a reference with %j equals the same sound live in C-weighted sixths', async (settings) => {
  const stores = await createTuningStores();
  const reference = await freezeNoise(stores, settings);
  await freezeNoise(stores, { mode: 'oct6', weighting: 'C' });
  stores.tune.comparison.selectSources({ first: 'live', second: reference.id });
  expect(Object.values(stores.tune.comparison.result.deviation)).toBeWithin(0, 0.1);
});

test('an imported file and the live curve are compared by shape', async () => {
  const stores = await createTuningStores();
  await importMeasurement(stores);
  await freezeNoise(stores, {});
  stores.tune.comparison.selectSources({ first: 'live', second: 'left-before' });
  expect(stores.tune.comparison.result.isShapeOnly).toBe(true);
  expect(stores.tune.comparison.result.difference.levelsDb).toBeWithin(0, 0.15);
});

test('an FFT reference enters the job as sixths', async () => {
  const stores = await createTuningStores();
  stores.tune.records.assignReference(await freezeNoise(stores, { mode: 'fft', weighting: 'C' }));
  expect(stores.tune.job.selectedRecord.measurement.levelsDb).toHaveLength(61);
  expect(stores.tune.advice.deviationsDb.before).toBeLessThan(0.1);
});

test('the advice is shared as Equalizer APO text, with decimal points in German', async () => {
  const stores = await createTuningStores();
  stores.settings.update({ language: 'de' });
  await importMeasurement(stores, { side: 'left' });
  await importMeasurement(stores, {
    side: 'right',
    levelDb: 76.5,
    filters: [{ frequencyHz: 500, gainDb: 6, q: 0.7 }],
  });
  await stores.tune.advice.calculateAdvice();
  await stores.tune.advice.shareAdvice();
  expect(Buffer.concat(stores.platform.files.sharedFiles[0].chunks).toString()).toBe(
    'Channel: R\nPreamp: -1.5 dB\nFilter 1: ON PK Fc 500 Hz Gain -6.0 dB Q 0.70\n',
  );
});

test('a refused target file leaves the target as it was', async () => {
  const { tune, platform } = await createTuningStores();
  platform.files.setPickedFile('eq.txt', Buffer.from('Filter 1: ON PK Fc 50 Hz Gain -3 dB Q 2'));
  await tune.target.selectKind('file');
  expect([tune.importer.problem.cause, tune.job.values.target.kind]).toEqual([
    'equalizerList',
    'flat',
  ]);
});
