import { expect, test, vi } from 'vitest';

import { MemoryDisk } from '../../../test/stand-ins/memoryDisk';
import { createPhotoLibrary } from './photoLibrary';

async function savePhoto({ granted = true, create = vi.fn() } = {}) {
  const requestPermissionsAsync = vi.fn(async () => ({ granted }));
  const mediaLibrary = { requestPermissionsAsync, Asset: { create } };
  const photoLibrary = createPhotoLibrary(mediaLibrary, new MemoryDisk());
  const result = await photoLibrary.saveFile({ directory: 'captures', name: 'photo.png' });
  return { result, create, requestPermissionsAsync };
}

test('only the write permission is requested', async () => {
  expect((await savePhoto()).requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('with the permission, the file is added by its URI', async () => {
  const { result, create } = await savePhoto();
  expect(result).toBe('saved');
  expect(create).toHaveBeenCalledWith('file:///captures/photo.png');
});

test('without the permission, nothing is added', async () => {
  const { result, create } = await savePhoto({ granted: false });
  expect(result).toBe('denied');
  expect(create).not.toHaveBeenCalled();
});

test('a failed copy rejects', async () => {
  const create = () => Promise.reject(new Error('copy failed'));
  await expect(savePhoto({ create })).rejects.toThrow('copy failed');
});
