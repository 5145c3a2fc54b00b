import { expect, test } from 'vitest';

import { USB_INPUT } from '../../../test/stand-ins/scriptedAudio';
import { createTestStores } from '../../../test/stand-ins/testPlatform';
import {
  activateUmikCalibration,
  createCalibrationText,
  importDraft,
} from '../../../test/support/calibrationFiles';
import { getStandardWeightingDb } from '../../../test/support/measure';
import {
  concatenateSignals,
  createPinkNoise,
  createSilence,
  createSine,
} from '../../../test/support/signals';
import { createRunningStores } from '../../../test/support/stores';
import { waitMilliseconds } from '../timeSlices';
import { CalibrationDraft } from './calibrationDraft';

const CALIBRATOR = { source: 'calibrator', levelDb: 94 };
const createTone = (levelDbfs, seconds = 4) => createSine({ hz: 1000, levelDbfs, seconds });

/** Matches while the microphone receives `samples`. Resolves to whether the draft was saved. */
async function runMatch(stores, samples, options = {}) {
  const { calibrations, platform } = stores;
  const {
    knownLevel = CALIBRATOR,
    draft = calibrations.createDraft('Phone'),
    afterSamples,
  } = options;
  const result = calibrations.matchDraft(draft, knownLevel);
  await waitMilliseconds(0);
  platform.audio.pushSamples(samples);
  afterSamples?.();
  return result;
}

test('a calibrator sets the sensitivity without a file', async () => {
  const stores = await createTestStores();
  await runMatch(stores, createTone(-30));
  expect(stores.analysis.calibration).toEqual({
    points: [],
    sensitivityDb: 124,
    isEstimated: false,
  });
});

test('the reading passes through the curve of the draft, not the active curve', async () => {
  const stores = await createTestStores();
  await activateUmikCalibration(stores, -5);
  const draft = await importDraft(stores, createCalibrationText({ levelDb: 2 }));
  await runMatch(stores, createTone(-30), { draft });
  expect(stores.analysis.calibration.sensitivityDb).toBeWithin(94 + 30 + 2, 0.02);
});

test('a saved calibration can be matched later', async () => {
  const stores = await createTestStores();
  await activateUmikCalibration(stores);
  await runMatch(stores, createTone(-30), {
    draft: new CalibrationDraft(stores.calibrations.activeItem),
  });
  expect(stores.calibrations.items).toMatchObject([
    { sensitivityDb: 124, sensitivitySource: 'matched' },
  ]);
});

test.each(['A', 'C', 'Z'])(
  'a value from another meter is compared in its weighting %s',
  async (weighting) => {
    const stores = await createTestStores();
    const knownLevel = { source: 'meter', levelDb: 80, weighting };
    await runMatch(stores, createSine({ hz: 100, levelDbfs: -20, seconds: 4 }), { knownLevel });
    const expectedDb = 80 + 20 - getStandardWeightingDb(weighting, 100);
    expect(stores.analysis.calibration.sensitivityDb).toBeWithin(expectedDb, 0.1);
  },
);

test('random pink noise is steady enough for another meter', async () => {
  const stores = await createTestStores();
  const knownLevel = { source: 'meter', levelDb: 80, weighting: 'Z' };
  await runMatch(stores, createPinkNoise({ levelDbfs: -30, seconds: 4, periodSamples: 2 ** 18 }), {
    knownLevel,
  });
  expect(stores.analysis.calibration.sensitivityDb).toBeWithin(110, 0.3);
});

test.each([
  ['clipped', createTone(3).map((sample) => Math.max(-1, Math.min(1, sample)))],
  ['unsteady', concatenateSignals(createTone(-30, 2), createTone(-31, 2))],
  ['tooQuiet', createSilence(4)],
  ['noTone', createPinkNoise({ levelDbfs: -60, seconds: 4, periodSamples: 1024 })],
])('a signal is refused as %s', async (failure, samples) => {
  const stores = await createTestStores();
  await runMatch(stores, samples);
  expect(stores.calibrations.matcher.failure).toBe(failure);
  expect(stores.calibrations.items).toEqual([]);
});

test.each([
  ['lost samples', (audio) => audio.pushGap(480)],
  ['a phone call', (audio) => audio.emitEvent('interrupted')],
])('a reading is interrupted by %s', async (_, interruptAudio) => {
  const stores = await createTestStores();
  await runMatch(stores, createTone(-30, 2), {
    afterSamples: () => interruptAudio(stores.platform.audio),
  });
  expect(stores.calibrations.matcher.failure).toBe('interrupted');
});

test('cancelling restores the active calibration', async () => {
  const stores = await createTestStores();
  await activateUmikCalibration(stores, 2);
  const { calibration } = stores.analysis;
  await runMatch(stores, createTone(-30, 1), {
    afterSamples: () => stores.calibrations.matcher.cancel(),
  });
  expect(stores.analysis.calibration).toEqual(calibration);
});

test('a denied microphone ends the match', async () => {
  const stores = await createTestStores();
  stores.platform.audio.permission = 'denied';
  expect(await runMatch(stores, createTone(-30))).toBe(false);
});

test('a microphone that the match started is stopped again', async () => {
  const stores = await createTestStores();
  await runMatch(stores, createTone(-30));
  expect(stores.microphone.status).toBe('stopped');
});

test('a running analysis continues, and reads the known level', async () => {
  const stores = await createRunningStores(createTone(-30, 1));
  await runMatch(stores, createTone(-30));
  stores.platform.audio.pushSamples(createTone(-30, 1));
  expect(stores.analysis.readings.leqDb).toBeWithin(94, 0.02);
});

test('a matched sensitivity becomes an estimate on another input', async () => {
  const stores = await createTestStores();
  await runMatch(stores, createTone(-30));
  stores.platform.audio.inputs = [USB_INPUT];
  await stores.microphone.start();
  await stores.calibrations.moveToCurrentInput();
  expect(stores.analysis.calibration).toMatchObject({ sensitivityDb: 124, isEstimated: true });
});
