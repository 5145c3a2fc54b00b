import { expect, onTestFinished, test, vi } from 'vitest';

import {
  createCaptureStores,
  flushPromises,
  listCaptureFileNames,
  readNoticeText,
} from '../../../test/support/capture';
import { createSine } from '../../../test/support/signals';
import { PlatformError } from '../../platform/platformError';

const STORAGE_FULL = new PlatformError('storageFull', 'freeBytes=0');

async function createMeasuringStores(overrides) {
  const stores = await createCaptureStores(overrides);
  await stores.microphone.start();
  stores.platform.audio.pushSamples(createSine({ hz: 1000, seconds: 2 }));
  return { ...stores, library: stores.capture.library, photos: stores.platform.photoLibrary };
}

async function takePhoto({ capture }) {
  await capture.takePhoto('analyzer', 'portrait');
  await flushPromises();
  return capture.reviewedCapture;
}

function restartApp({ platform: { files, documents } }) {
  return createMeasuringStores({ files, documents });
}

test('a photo is saved to Photos while analysis continues', async () => {
  const stores = await createMeasuringStores();
  const { fileName } = await takePhoto(stores);
  expect(fileName).toMatch(/^Spectrum_[\d_-]{19}\.png$/);
  expect(stores.photos.savedNames).toEqual([fileName]);
  expect(stores.microphone.status).toBe('running');
});

test('before any measurement, a photo is refused with the reason', async () => {
  const stores = await createCaptureStores();
  expect(await takePhoto(stores)).toBeNull();
  expect(readNoticeText(stores)).toMatch(/no measurement yet/);
});

test('a save is confirmed only after it has happened', async () => {
  const stores = await createMeasuringStores();
  let answerPrompt;
  stores.photos.beforeSave = () => new Promise((resolve) => (answerPrompt = resolve));
  const photo = await takePhoto(stores);
  expect(stores.library.getSaveStatus(photo)).toBe('saving');
  answerPrompt();
  await flushPromises();
  expect(stores.library.getSaveStatus(photo)).toBe('saved');
});

test.each([
  ['denied', { isAllowed: false }],
  ['failed', { beforeSave: () => Promise.reject(new Error('Asset.create failed')) }],
  ['storageFull', { beforeSave: () => Promise.reject(STORAGE_FULL) }],
])('a save with the status %s can be retried', async (status, behavior) => {
  const stores = await createMeasuringStores();
  const { library, photos } = stores;
  Object.assign(photos, behavior);
  const photo = await takePhoto(stores);
  expect(library.getSaveStatus(photo)).toBe(status);

  Object.assign(photos, { isAllowed: true, beforeSave: async () => {} });
  await Promise.all([library.saveToPhotos(photo), library.saveToPhotos(photo)]);
  expect(photos.savedNames).toEqual([photo.fileName]);
});

test.each([
  [true, 'saved'],
  [false, 'unsaved'],
])(
  'with isAllowed=%s, the last capture reopens as %s after a restart',
  async (isAllowed, status) => {
    const stores = await createMeasuringStores();
    stores.photos.isAllowed = isAllowed;
    const photo = await takePhoto(stores);
    const restarted = await restartApp(stores);
    expect(restarted.capture.reviewedCapture).toEqual(photo);
    expect(restarted.library.getSaveStatus(photo)).toBe(status);
    expect(await listCaptureFileNames(restarted)).toEqual([photo.fileName]);
  },
);

test('a new capture replaces one that is in Photos, also within the same second', async () => {
  vi.setSystemTime('2027-01-07T14:02:33Z');
  onTestFinished(() => void vi.useRealTimers());
  const stores = await createMeasuringStores();
  await takePhoto(stores);
  const latest = await takePhoto(stores);
  expect(stores.library.items).toEqual([latest]);
  expect(await listCaptureFileNames(stores)).toEqual([latest.fileName]);
});

test('a capture that only reached the share sheet outlives the next', async () => {
  const stores = await createMeasuringStores();
  stores.photos.isAllowed = false;
  await stores.library.shareCapture(await takePhoto(stores));
  await takePhoto(stores);
  expect(stores.platform.files.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  expect(await listCaptureFileNames(stores)).toHaveLength(2);
});

test('in a browser, a new capture replaces a downloaded one', async () => {
  const stores = await createMeasuringStores({ photoLibrary: null });
  stores.platform.files.shareMethod = 'download';
  await stores.library.shareCapture(await takePhoto(stores));
  const { fileName } = await takePhoto(stores);
  expect(await listCaptureFileNames(stores)).toEqual([fileName]);
});

test.each(['files', 'documents'])(
  'full %s keep the earlier capture and no other',
  async (store) => {
    const stores = await createMeasuringStores();
    const earlier = await takePhoto(stores);
    stores.platform[store].writeError = STORAGE_FULL;
    expect(await takePhoto(stores)).toEqual(earlier);
    expect(readNoticeText(stores)).toMatch(/storage is full/);
    expect(await listCaptureFileNames(stores)).toEqual([earlier.fileName]);
  },
);

test('a launch deletes the partial clip of a killed app', async () => {
  const stores = await createMeasuringStores();
  void stores.capture.recordVideo('analyzer', 'portrait');
  await flushPromises();
  expect(await listCaptureFileNames(stores)).toHaveLength(1);
  expect(await listCaptureFileNames(await restartApp(stores))).toEqual([]);
});

test('a launch keeps the file of a capture from a newer version', async () => {
  const stores = await createMeasuringStores();
  const { id, fileName } = await takePhoto(stores);
  stores.platform.documents.texts.set(`capture-${id}`, '{"version":2}');
  expect(await listCaptureFileNames(await restartApp(stores))).toEqual([fileName]);
});
