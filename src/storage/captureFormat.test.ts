import { expect, test } from 'vitest';

import fixture from '../../test/fixtures/stored/capture-v1.json';
import { MemoryDocuments } from '../../test/stand-ins/memoryDocuments';
import { CAPTURE_FORMAT } from './captureFormat';
import { readDocument } from './document';

function readCapture(data) {
  const documents = new MemoryDocuments({ capture: JSON.stringify({ ...fixture, data }) });
  return readDocument(documents, 'capture', CAPTURE_FORMAT);
}

test('the version 1 fixture opens whole', async () => {
  expect(await readCapture(fixture.data)).toEqual({ status: 'loaded', data: fixture.data });
});

test('a capture whose fileName is a path is damaged', async () => {
  const result = await readCapture({ ...fixture.data, fileName: '../exports/a.png' });
  expect(result).toEqual({ status: 'damaged' });
});
