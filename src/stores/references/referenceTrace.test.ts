import { expect, test } from 'vitest';

import { USB_INPUT } from '../../../test/stand-ins/scriptedAudio';
import { createTestStores } from '../../../test/stand-ins/testPlatform';
import { freezeAndSave, REFERENCE_FIXTURE } from '../../../test/support/references';
import { createSine } from '../../../test/support/signals';
import { createRunningStores } from '../../../test/support/stores';
import { findHighestIndex, getFrequencyHz, getLevelDb } from '../../measurement/curve';

const tone = createSine({ hz: 1000, levelDbfs: -20 });

function readOverlay({ references }) {
  const { curve, label } = references.overlays[0];
  const index = findHighestIndex(curve, { min: 20, max: 20000 });
  return { label, peakHz: getFrequencyHz(curve.grid, index), peakDb: getLevelDb(curve, index) };
}

/** Saves the live tone as if it had been measured at 94 dB under `conditions`. */
function saveToneAt94Db({ references }, conditions) {
  const measurement = references.freezeMeasurement().value;
  const levelsDb = measurement.levelsDb.map((levelDb) => levelDb + 114);
  return references.saveReference({ ...measurement, levelsDb, ...conditions }, 'Before');
}

test.each([
  [null, 120, 100],
  [120, null, -20],
  [120, 110, 90],
])(
  'on the same input, sensitivity %s viewed with sensitivity %s is drawn at %i dB',
  async (frozenSensitivityDb, viewSensitivityDb, expectedDb) => {
    const stores = await createRunningStores(tone);
    stores.analysis.setCalibration({ points: [], sensitivityDb: frozenSensitivityDb });
    await freezeAndSave(stores);
    stores.analysis.setCalibration({ points: [], sensitivityDb: viewSensitivityDb });
    expect(readOverlay(stores).peakDb).toBeWithin(expectedDb, 0.1);
    expect(readOverlay(stores).label).toBe('Before');
  },
);

test('dB SPL from another input is drawn unshifted and names the input', async () => {
  const stores = await createRunningStores(tone);
  await saveToneAt94Db(stores, { input: USB_INPUT, sensitivityDb: 121 });
  stores.analysis.setCalibration({ points: [], sensitivityDb: 100 });
  expect(readOverlay(stores).peakDb).toBeWithin(94, 0.1);
  expect(readOverlay(stores).label).toBe('Before (UMIK-1)');
});

test.each([
  ['Before (UMIK-1, shape only)', { input: USB_INPUT, sensitivityDb: 121 }],
  ['Before (shape only)', { input: null }],
])('"%s" follows the live level', async (expectedLabel, conditions) => {
  const stores = await createRunningStores(tone);
  await saveToneAt94Db(stores, conditions);
  stores.platform.audio.pushSamples(createSine({ hz: 1000, levelDbfs: -35 }));
  expect(readOverlay(stores).peakDb).toBeWithin(-35, 0.1);
  expect(readOverlay(stores).label).toBe(expectedLabel);
});

test.each([
  ['fft', 'Before (Z, FFT 16384)'],
  ['oct3', 'Before (Z)'],
])('in %s, another weighting and FFT size give the label "%s"', async (mode, expectedLabel) => {
  const stores = await createRunningStores(tone);
  stores.settings.update({ mode });
  await freezeAndSave(stores);
  stores.settings.update({ weighting: 'A', fftSize: 4096 });
  expect(readOverlay(stores).label).toBe(expectedLabel);
});

test('the label names a missing microphone correction', async () => {
  const stores = await createRunningStores(tone);
  await freezeAndSave(stores);
  stores.analysis.setCalibration({ points: [{ hz: 1000, db: 2 }], sensitivityDb: null });
  expect(readOverlay(stores).label).toBe('Before (no mic correction)');
});

test.each([44100, 96000])(
  'a reference stays in place when the rate becomes %i Hz',
  async (rateHz) => {
    const stores = await createRunningStores(tone);
    stores.settings.update({ mode: 'fft' });
    await freezeAndSave(stores);
    await stores.microphone.stop();
    stores.platform.audio.sampleRateHz = rateHz;
    await stores.microphone.start();
    expect(readOverlay(stores).peakHz).toBeWithin(1000, 48000 / 16384 / 2);
  },
);

test('the curve keeps its identity through a rename, a new weighting and new audio', async () => {
  const stores = await createRunningStores(tone);
  const { id } = await freezeAndSave(stores);
  const { curve } = stores.references.overlays[0];
  await stores.references.renameReference(id, 'After');
  stores.settings.update({ weighting: 'A' });
  stores.platform.audio.pushSamples(tone);
  expect(stores.references.overlays[0].curve).toBe(curve);
});

test('without a live curve, a flat curve of unknown unit is drawn at −40 dBFS', async () => {
  const stores = await createTestStores();
  const measurement = { ...REFERENCE_FIXTURE.data, input: null, levelsDb: Array(31).fill(85) };
  await stores.references.saveReference(measurement, 'Imported');
  expect(readOverlay(stores).peakDb).toBeWithin(-40, 0.1);
});
