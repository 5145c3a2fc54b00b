// The adapters on expo-file-system's JavaScript layer and the in-memory module that it ships.
import { File } from 'expo-file-system';

import { writeFile } from '../../src/storage/fileExport';
import { createTestPhonePlatform } from './phonePlatform';

test('the latest text of a document survives a restart', async () => {
  const { documents } = createTestPhonePlatform().platform;
  await documents.writeText('kept', 'old');
  await documents.writeText('kept', '새 값');
  expect(await createTestPhonePlatform().platform.documents.readText('kept')).toBe('새 값');
});

test('a deleted document stays deleted after a restart', async () => {
  const { documents } = createTestPhonePlatform().platform;
  await documents.writeText('deleted', 'text');
  await documents.deleteKey('deleted');
  expect(await createTestPhonePlatform().platform.documents.readText('deleted')).toBeNull();
});

test('a written file is listed and readable at its URI', async () => {
  const { files } = createTestPhonePlatform().platform;
  const file = { directory: 'exports', name: 'Before_2027.csv' };
  await writeFile(files, file, Uint8Array.of(65, 66));
  expect(await files.listFiles('exports')).toEqual([file]);
  expect(await new File((await files.openUri(file)).uri).text()).toBe('AB');
});
