import { setImmediate as flushPromises } from 'node:timers/promises';

import { MemoryFiles } from '../stand-ins/memoryFiles';
import { MemoryClipEncoder, MemoryPhotoLibrary } from '../stand-ins/memoryMedia';
import { loadNodeGraphics } from '../stand-ins/nodeGraphics';
import { createTestStores } from '../stand-ins/testPlatform';

export { flushPromises };

const graphics = await loadNodeGraphics();

/** Stores on a Platform that can draw, encode clips and save to a photo library. */
export async function createCaptureStores({ files = new MemoryFiles(), ...overrides } = {}) {
  const stores = await createTestStores({
    graphics,
    files,
    clipEncoder: new MemoryClipEncoder(files),
    photoLibrary: new MemoryPhotoLibrary(),
    ...overrides,
  });
  await stores.capture.library.whenReady;
  return stores;
}

export async function listCaptureFileNames({ platform }) {
  return (await platform.files.listFiles('captures')).map(({ name }) => name);
}

export function readNoticeText({ notices, settings }) {
  return notices.current?.getText(settings.locale);
}
