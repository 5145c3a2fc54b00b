import { expect, test } from 'vitest';

import storedCalibration from '../../test/fixtures/stored/calibration-v1.json';
import { MemoryDocuments } from '../../test/stand-ins/memoryDocuments';
import { BUILT_IN_INPUT, ScriptedAudio, USB_INPUT } from '../../test/stand-ins/scriptedAudio';
import { createTestStores } from '../../test/stand-ins/testPlatform';
import {
  activateUmikCalibration,
  createCalibrationText,
  importDraft,
} from '../../test/support/calibrationFiles';
import { createSine } from '../../test/support/signals';
import { PlatformError } from '../platform/platformError';
import { CalibrationDraft } from './calibration/calibrationDraft';

const TONE = createSine({ hz: 1000, levelDbfs: -27.5, seconds: 2 });

async function measureTone({ microphone, platform, analysis }) {
  await microphone.start();
  platform.audio.pushSamples(TONE);
  return analysis.readings;
}

async function createCalibratedStores(inputs = [USB_INPUT, BUILT_IN_INPUT]) {
  const stores = await createTestStores({ audio: Object.assign(new ScriptedAudio(), { inputs }) });
  await activateUmikCalibration(stores);
  return stores;
}

async function createUnpluggedStores() {
  const stores = await createCalibratedStores();
  await measureTone(stores);
  stores.platform.audio.inputs = [BUILT_IN_INPUT];
  stores.platform.audio.emitEvent('inputLost');
  return stores;
}

test('a flat UMIK-1 file with Sens Factor −0.5 turns −27.5 dBFS into 94.0 dB SPL', async () => {
  const stores = await createCalibratedStores();
  const { levelDb, maxDb, leqDb, peak } = await measureTone(stores);
  expect([levelDb, maxDb, leqDb, peak.levelDb]).toBeWithin(94, 0.05);
  expect(stores.analysis).toMatchObject({ unit: 'dB SPL', calibration: { isEstimated: true } });
});

test('an untouched placeholder is not saved', async () => {
  const stores = await createTestStores();
  const draft = await importDraft(stores, createCalibrationText());
  expect(await stores.calibrations.saveDraft(draft)).toBe(false);
  expect(stores.calibrations.items).toEqual([]);
});

test.each([
  ['the curve only', (draft) => draft.removeSensitivity(), -29.5, 'dBFS rel.', false],
  ['the accepted placeholder', (draft) => draft.acceptPlaceholder(), 64.5, 'dB SPL', true],
  ['a typed sensitivity', (draft) => draft.setTypedSensitivity(120), 90.5, 'dB SPL', false],
])('a +2 dB curve is applied with %s', async (_, editDraft, expectedDb, unit, isEstimated) => {
  const stores = await createTestStores();
  const draft = await importDraft(stores, createCalibrationText({ levelDb: 2 }));
  editDraft(draft);
  await stores.calibrations.saveDraft(draft);
  expect((await measureTone(stores)).leqDb).toBeWithin(expectedDb, 0.05);
  expect(stores.analysis).toMatchObject({ unit, calibration: { isEstimated } });
});

test('an invalid typed sensitivity is not saved', async () => {
  const { calibrations } = await createCalibratedStores();
  const draft = new CalibrationDraft(calibrations.activeItem);
  draft.setTypedSensitivity(null);
  await calibrations.saveDraft(draft);
  expect(calibrations.activeItem.sensitivityDb).toBe(121.5);
});

test('a 100 MB file is refused without being read', async () => {
  const { platform, calibrations } = await createTestStores();
  const readBytes = () => Promise.reject(new Error('readBytes must not be called'));
  platform.files.pickedFile = { name: 'clip.mp4', sizeBytes: 1e8, readBytes };
  expect(await calibrations.importDraft()).toBeNull();
  expect(calibrations.importer.problem).toEqual({ cause: 'tooLarge' });
});

test('a full disk saves and activates nothing, and is reported', async () => {
  const stores = await createTestStores();
  stores.platform.documents.writeError = new PlatformError('storageFull', 'full');
  await activateUmikCalibration(stores);
  expect(stores.calibrations.items).toEqual([]);
  expect(stores.settings.values.activeCalibrationId).toBeNull();
  expect(stores.notices.current.getText(stores.settings.locale)).toContain('storage is full');
});

test.each([
  ['"None"', (calibrations) => calibrations.activateItem(null)],
  ['deleting', (calibrations) => calibrations.deleteItem(calibrations.activeItem.id)],
  [
    'removing the sensitivity',
    (calibrations) => calibrations.removeSensitivity(calibrations.activeItem.id),
  ],
])('%s returns the readings to dBFS', async (_, applyChange) => {
  const stores = await createCalibratedStores();
  await applyChange(stores.calibrations);
  expect((await measureTone(stores)).leqDb).toBeWithin(-27.5, 0.05);
});

test('renaming the active calibration keeps Leq', async () => {
  const stores = await createCalibratedStores();
  await measureTone(stores);
  const draft = new CalibrationDraft(stores.calibrations.activeItem);
  draft.setName('Car microphone');
  await stores.calibrations.saveDraft(draft);
  expect(stores.calibrations.activeItem.name).toBe('Car microphone');
  expect(stores.analysis.readings.leqDb).toBeWithin(94, 0.05);
});

test('unplugging the calibrated microphone pauses the analysis', async () => {
  const { microphone } = await createUnpluggedStores();
  expect(microphone.status).toBe('paused');
});

test('the next input after unplugging does not claim dB SPL', async () => {
  const stores = await createUnpluggedStores();
  expect((await measureTone(stores)).maxDb).toBeWithin(-27.5, 0.05);
  expect(stores.analysis.unit).toBe('dBFS rel.');
  expect(stores.calibrations.isSuspended).toBe(true);
});

test('a suspended calibration resumes when its input returns with a new id', async () => {
  const stores = await createUnpluggedStores();
  await measureTone(stores);
  await stores.microphone.stop();
  stores.platform.audio.inputs = [{ ...USB_INPUT, id: '7' }];
  expect((await measureTone(stores)).leqDb).toBeWithin(94, 0.05);
});

test('a suspended calibration can be moved to the current input', async () => {
  const stores = await createUnpluggedStores();
  await stores.microphone.start();
  await stores.calibrations.moveToCurrentInput();
  expect((await measureTone(stores)).leqDb).toBeWithin(94, 0.05);
});

test('moving a calibration keeps the sensitivity that another browser tab has stored', async () => {
  const stores = await createUnpluggedStores();
  const { documents } = stores.platform;
  const { id } = stores.calibrations.activeItem;
  const otherTab = await createTestStores({ documents });
  await otherTab.calibrations.collection.updateItem(id, () => ({ sensitivityDb: 110 }));
  await stores.microphone.start();
  await stores.calibrations.moveToCurrentInput();
  expect(JSON.parse(documents.texts.get(`calibration-${id}`)).data.sensitivityDb).toBe(110);
});

test('a calibration that is saved before the input has a name takes the first named input', async () => {
  const stores = await createCalibratedStores([{ id: '', name: '', kind: 'other' }]);
  stores.platform.audio.inputs = [USB_INPUT];
  await stores.microphone.start();
  await expect.poll(() => stores.calibrations.activeItem.input?.name).toBe(USB_INPUT.name);
  expect(stores.analysis.unit).toBe('dB SPL');
});

test('a stored calibration of version 1 opens whole', async () => {
  const key = `calibration-${storedCalibration.data.id}`;
  const documents = new MemoryDocuments({ [key]: JSON.stringify(storedCalibration) });
  const { calibrations } = await createTestStores({ documents });
  await calibrations.collection.whenLoaded;
  expect(calibrations.items).toEqual([storedCalibration.data]);
});
