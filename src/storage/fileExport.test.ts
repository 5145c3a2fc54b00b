import { expect, test } from 'vitest';

import { MemoryFiles } from '../../test/stand-ins/memoryFiles';
import { FileExporter } from './fileExport';

const BYTES = Uint8Array.of(1, 2, 3);

/** Files whose writers reject in the method `failingMethod`. */
class FailingFiles extends MemoryFiles {
  constructor(failingMethod) {
    super();
    this.failingMethod = failingMethod;
  }

  async createWriter(file) {
    const writer = await super.createWriter(file);
    return { ...writer, [this.failingMethod]: () => Promise.reject(new Error('disk full')) };
  }
}

test('a file that is written in parts is shared whole', async () => {
  const files = new MemoryFiles();
  await new FileExporter(files).exportFile('a.csv', 'text/csv', async (append) => {
    await append(BYTES);
    await append(BYTES);
  });
  expect(files.sharedFiles).toEqual([
    { directory: 'exports', name: 'a.csv', mimeType: 'text/csv', chunks: [BYTES, BYTES] },
  ]);
});

test.each(['appendBytes', 'close'])('a failure of %s leaves and shares no file', async (method) => {
  const files = new FailingFiles(method);
  const result = new FileExporter(files).exportFile('a.csv', 'text/csv', BYTES);
  await expect(result).rejects.toThrow('disk full');
  expect(await files.listFiles('exports')).toEqual([]);
  expect(files.sharedFiles).toEqual([]);
});

test('only the three newest exports are kept', async () => {
  const files = new MemoryFiles();
  const exporter = new FileExporter(files);
  for (const name of ['a', 'b', 'c', 'd']) await exporter.exportFile(name, 'text/csv', BYTES);
  expect((await files.listFiles('exports')).map(({ name }) => name)).toEqual(['b', 'c', 'd']);
});
