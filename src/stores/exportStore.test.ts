import { expect, test } from 'vitest';

import { loadNodeGraphics } from '../../test/stand-ins/nodeGraphics';
import { splitCsv } from '../../test/support/csv';
import { freezeAndSave, REFERENCE_FIXTURE } from '../../test/support/references';
import { createSilence, createSine } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';
import { PlatformError } from '../platform/platformError';

const graphics = await loadNodeGraphics();
const tone = createSine({ hz: 1000, levelDbfs: -20 });

function readSharedBytes({ platform }) {
  return Buffer.concat(platform.files.sharedFiles.at(-1).chunks);
}

function readSharedRow(stores, frequencyText) {
  return splitCsv(readSharedBytes(stores)).find(([frequency]) => frequency === frequencyText);
}

test('a reference is exported with its own levels, unit and time', async () => {
  const stores = await createRunningStores(tone);
  await stores.exporting.exportMeasurementCsv(REFERENCE_FIXTURE.data, 'Driver seat');
  expect(readSharedRow(stores, '19.95').join()).toBe(
    '19.95,70.10,Z,dB SPL,2027-01-07T14:02:33.000Z',
  );
});

test('the live CSV includes the correction and the sensitivity', async () => {
  const stores = await createRunningStores(tone);
  stores.analysis.setCalibration({ points: [{ hz: 1000, db: 2 }], sensitivityDb: 120 });
  await stores.exporting.exportLiveCsv('averaged');
  const [, levelText, , unit] = readSharedRow(stores, '1000.00');
  expect(Number(levelText)).toBeWithin(-20 + 120 - 2, 0.1);
  expect(unit).toBe('dB SPL');
});

test('the current frame is exported without averaging', async () => {
  const stores = await createRunningStores(tone);
  stores.platform.audio.pushSamples(createSine({ hz: 1000, levelDbfs: -50, seconds: 0.4 }));
  await stores.exporting.exportLiveCsv('current');
  expect(Number(readSharedRow(stores, '1000.00')[1])).toBeWithin(-50, 0.1);
});

test('an FFT of 32,768 points gives one row per bin up to the Nyquist frequency', async () => {
  const stores = await createRunningStores(tone);
  stores.settings.update({ mode: 'fft', fftSize: 32768 });
  await stores.exporting.exportLiveCsv('averaged');
  const [, ...rows] = splitCsv(readSharedBytes(stores));
  expect(rows).toHaveLength(16385);
  expect(rows.at(-1)[0]).toBe('24000.00');
});

test.each([
  ['portrait', [1080, 1920]],
  ['landscape', [1920, 1080]],
])('a %s PNG has %j pixels', async (orientation, expectedSize) => {
  const stores = await createRunningStores(tone, { graphics });
  await stores.exporting.exportPicture('analyzer', orientation);
  const png = readSharedBytes(stores);
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual(expectedSize);
});

test.each([
  ['not complete', createSine({ hz: 1000, seconds: 0.5 })],
  ['only silence', createSilence(3)],
])('a curve that is %s gives a message and no file', async (expectedText, samples) => {
  const { exporting, platform, notices, settings } = await createRunningStores(samples, {
    graphics,
  });
  await exporting.exportLiveCsv('averaged');
  await exporting.exportPicture('analyzer', 'portrait');
  expect(platform.files.sharedFiles).toEqual([]);
  expect(notices.current.getText(settings.locale)).toMatch(expectedText);
});

test('a visible reference can be exported as a picture without a live curve', async () => {
  const stores = await createRunningStores(tone, { graphics });
  await freezeAndSave(stores);
  await stores.microphone.stop();
  await stores.microphone.start();
  expect(await stores.exporting.exportPicture('analyzer', 'portrait')).toBe(true);
});

test('full storage is reported', async () => {
  const { exporting, platform, notices, settings } = await createRunningStores(tone);
  platform.files.writeError = new PlatformError('storageFull', 'no space');
  expect(await exporting.exportLiveCsv('averaged')).toBe(false);
  expect(notices.current.getText(settings.locale)).toMatch('storage is full');
});

test('a cancelled export shares nothing', async () => {
  const { exporting, platform } = await createRunningStores(tone);
  const result = exporting.exportLiveCsv('averaged');
  exporting.cancelExport();
  expect(await result).toBe(false);
  expect(platform.files.sharedFiles).toEqual([]);
});

test('a double tap shares one file', async () => {
  const { exporting, platform } = await createRunningStores(tone);
  await Promise.all([exporting.exportLiveCsv('averaged'), exporting.exportLiveCsv('averaged')]);
  expect(platform.files.sharedFiles).toHaveLength(1);
});
