import { expect, test } from 'vitest';

import { BUILT_IN_INPUT, ScriptedAudio, USB_INPUT } from '../../test/stand-ins/scriptedAudio';
import { createCalibrationText, importDraft } from '../../test/support/calibrationFiles';
import {
  advanceSeconds,
  createMonitoringStores,
  emitIntervals,
  installFakeClock,
  listChunkKeys,
  playLevel,
  resolveWithTimers,
  restartStores,
} from '../../test/support/levelMonitor';
import { createSilence, createSine } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';

installFakeClock();

async function measureSamples(stores, samples) {
  stores.platform.audio.pushSamples(samples);
  await advanceSeconds(samples.length / stores.analysis.sampleRateHz);
  return stores.levelMonitor.levels;
}

async function activatePlainFile(stores, editDraft) {
  const draft = await resolveWithTimers(importDraft(stores, createCalibrationText()));
  editDraft(draft);
  await stores.calibrations.saveDraft(draft);
}

test.each([
  [15, 103],
  [60, 10 * Math.log10(0.75 * 10 ** 9 + 0.25 * 10 ** 10.3)],
])(
  'after an hour at 90 dB and 15 minutes at 103, LAeq%i is %f',
  async (windowMinutes, expectedDb) => {
    const stores = await createMonitoringStores();
    emitIntervals(stores, 90, 3600);
    emitIntervals(stores, 103, 900);
    stores.levelMonitor.settings.update({ windowMinutes });
    expect(stores.levelMonitor.levels.laeqDb).toBeWithin(expectedDb, 0.001);
  },
);

test.each([44100, 48000])(
  'a 100 Hz sine of 94 dB at %i Hz gives its A, C and peak levels',
  async (sampleRateHz) => {
    const stores = await createMonitoringStores({
      audio: Object.assign(new ScriptedAudio(), { sampleRateHz }),
    });
    const levels = await measureSamples(
      stores,
      createSine({ hz: 100, levelDbfs: -27.5, sampleRateHz }),
    );
    expect([levels.laeqDb, levels.lafMaxDb]).toBeWithin(94 - 19.14, 0.05);
    expect(levels.lceqDb).toBeWithin(94 - 0.3, 0.05);
    expect(levels.lcPeakDb).toBeWithin(94 - 0.3 + 3.01, 0.05);
    expect(levels.measuredSeconds).toBe(2);
  },
);

test('LAFmax and LCpeak leave the window with their second', async () => {
  const stores = await createMonitoringStores();
  stores.levelMonitor.settings.update({ windowMinutes: 1 });
  await playLevel(stores, 110, 1);
  await playLevel(stores, 80, 59);
  expect(stores.levelMonitor.levels.lafMaxDb).toBeWithin(110, 0.01);
  await playLevel(stores, 80, 1);
  expect(stores.levelMonitor.levels.lafMaxDb).toBeWithin(80, 0.01);
  expect(stores.levelMonitor.levels.lcPeakDb).toBeWithin(83.01, 0.01);
});

test('a pause lowers the measured time and not the level', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 100, 10);
  await stores.microphone.stop();
  await advanceSeconds(100);
  await stores.microphone.start();
  await playLevel(stores, 100, 10);
  expect(stores.levelMonitor.levels.laeqDb).toBeWithin(100, 0.001);
  expect(stores.levelMonitor.levels.measuredSeconds).toBe(20);
});

test('the window runs on while analysis is stopped', async () => {
  const stores = await createMonitoringStores();
  stores.levelMonitor.settings.update({ windowMinutes: 1 });
  await playLevel(stores, 100, 60);
  await stores.microphone.stop();
  await advanceSeconds(45);
  expect(stores.levelMonitor.levels.measuredSeconds).toBe(15);
});

test("the Analyzer's Reset and weighting leave the levels unchanged", async () => {
  const stores = await createMonitoringStores();
  const expected = await measureSamples(stores, createSine({ hz: 100 }));
  stores.analysis.reset();
  stores.settings.update({ weighting: 'C' });
  await advanceSeconds(1);
  expect(stores.levelMonitor.levels).toEqual(expected);
});

test('clipping marks the levels until it leaves the window', async () => {
  const stores = await createMonitoringStores();
  stores.levelMonitor.settings.update({ windowMinutes: 1 });
  const levels = await measureSamples(stores, createSine({ hz: 100, levelDbfs: 3 }));
  expect(levels.isClipped).toBe(true);
  await playLevel(stores, 90, 61);
  expect(stores.levelMonitor.levels.isClipped).toBe(false);
});

test('digital silence gives empty levels', async () => {
  const levels = await measureSamples(await createMonitoringStores(), createSilence(3));
  expect(levels).toMatchObject({ laeqDb: null, lcPeakDb: null, measuredSeconds: 2 });
});

test('levels in dB SPL and in dBFS are not mixed', async () => {
  const stores = await createMonitoringStores();
  await playLevel(stores, 110, 10);
  await stores.calibrations.activateItem(null);
  await playLevel(stores, 81.5, 10);
  expect(stores.levelMonitor.levels.laeqDb).toBeWithin(-40, 0.001);
});

test('levels of two inputs are not mixed', async () => {
  const audio = Object.assign(new ScriptedAudio(), { inputs: [BUILT_IN_INPUT, USB_INPUT] });
  const stores = await createMonitoringStores({ audio });
  await stores.calibrations.activateItem(null);
  await playLevel(stores, 110, 10);
  await stores.microphone.selectInput(USB_INPUT);
  await playLevel(stores, 81.5, 10);
  expect(stores.levelMonitor.levels.laeqDb).toBeWithin(-40, 0.001);
});

test('an accepted placeholder does not enable the limit', async () => {
  const stores = await createMonitoringStores();
  stores.levelMonitor.settings.update({ limitDb: 100 });
  await activatePlainFile(stores, (draft) => draft.acceptPlaceholder());
  expect(stores.analysis.unit).toBe('dB SPL');
  expect(stores.levelMonitor.limitDb).toBeNull();
});

test('a typed sensitivity enables the limit', async () => {
  const stores = await createMonitoringStores();
  stores.levelMonitor.settings.update({ limitDb: 100 });
  await activatePlainFile(stores, (draft) => draft.setTypedSensitivity(94));
  expect(stores.levelMonitor.limitDb).toBe(100);
});

test('a breach is still shown after a restart', async () => {
  const stores = await createMonitoringStores();
  stores.levelMonitor.settings.update({ limitDb: 100, windowMinutes: 30 });
  await playLevel(stores, 103, 700);
  const { levelMonitor } = await restartStores(stores);
  expect(levelMonitor.windowSeconds).toBe(1800);
  expect(levelMonitor.limitStatus).toEqual({ state: 'over', headroomDb: -3 });
});

test('analysis alone records no log', async () => {
  const stores = await createRunningStores(createSine({ hz: 1000 }));
  await playLevel(stores, 90, 20);
  expect(listChunkKeys(stores)).toEqual([]);
});
