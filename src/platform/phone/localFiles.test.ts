import { expect, test } from 'vitest';

import { MemoryDisk } from '../../../test/stand-ins/memoryDisk';
import { writeFile } from '../../storage/fileExport';
import { createLocalFiles } from './localFiles';

const FILE = { directory: 'captures', name: 'photo.png' };
const WRITE_STEPS = ['create', 'write', 'close', 'delete the replaced file', 'rename'];

test('a file written in parts replaces an earlier one', async () => {
  const disk = new MemoryDisk([['captures/photo.png', Buffer.from('earlier')]]);
  await writeFile(createLocalFiles(disk), FILE, async (append) => {
    await append(Buffer.from('ab'));
    await append(Buffer.from('cd'));
  });
  expect([...disk.contentsByPath]).toEqual([['captures/photo.png', Buffer.from('abcd')]]);
});

test.each(WRITE_STEPS)('a full disk at "%s" rejects and leaves no file', async (step) => {
  const disk = new MemoryDisk();
  disk.freeBytes = 0;
  disk.failStep(WRITE_STEPS.indexOf(step));
  const result = writeFile(createLocalFiles(disk), FILE, Buffer.from('abcd'));
  await expect(result).rejects.toMatchObject({ code: 'storageFull' });
  expect(disk.paths).toEqual([]);
});

test.each(WRITE_STEPS)('after a kill at "%s", the next launch leaves no file', async (step) => {
  const disk = new MemoryDisk();
  disk.failStepsFrom(WRITE_STEPS.indexOf(step));
  await expect(writeFile(createLocalFiles(disk), FILE, Buffer.from('abcd'))).rejects.toThrow();
  const restartedDisk = disk.createCopy();
  createLocalFiles(restartedDisk);
  expect(restartedDisk.paths).toEqual([]);
});

test('a file is listed only when it is complete', async () => {
  const files = createLocalFiles(new MemoryDisk());
  const writer = await files.createWriter(FILE);
  expect(await files.listFiles('captures')).toEqual([]);
  await writer.close();
  expect(await files.listFiles('captures')).toEqual([FILE]);
});

test('a name that the disk stores decomposed is listed as it was written', async () => {
  const name = '스펙트럼.png';
  const disk = new MemoryDisk([[`captures/${name.normalize('NFD')}`, Buffer.from('photo')]]);
  expect(await createLocalFiles(disk).listFiles('captures')).toEqual([{ ...FILE, name }]);
});
