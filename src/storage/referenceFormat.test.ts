import { expect, test } from 'vitest';

import { MemoryDocuments } from '../../test/stand-ins/memoryDocuments';
import { REFERENCE_FIXTURE } from '../../test/support/references';
import { readDocument } from './document';
import { isValidReferenceName, REFERENCE_FORMAT } from './referenceFormat';

function readFixture(changes = {}) {
  const envelope = { ...REFERENCE_FIXTURE, data: { ...REFERENCE_FIXTURE.data, ...changes } };
  const documents = new MemoryDocuments({ reference: JSON.stringify(envelope) });
  return readDocument(documents, 'reference', REFERENCE_FORMAT);
}

test('the version 1 fixture opens whole', async () => {
  expect(await readFixture()).toEqual({ status: 'loaded', data: REFERENCE_FIXTURE.data });
});

test.each([
  ['too few levels', { levelsDb: [70, 71] }],
  ['a level that is null', { levelsDb: Array(31).fill(null) }],
  ['a level whose power overflows', { levelsDb: Array(31).fill(400) }],
  ['too few faded bands', { fadedBands: [true] }],
  ['an invalid date', { createdAt: 'yesterday' }],
  ['a sample rate of 0', { sampleRateHz: 0 }],
])('a reference with %s is damaged', async (_, changes) => {
  expect(await readFixture(changes)).toEqual({ status: 'damaged' });
});

test.each([
  ['', false],
  ['   ', false],
  ['a', true],
  ['a'.repeat(40), true],
  ['a'.repeat(41), false],
  ['🔊'.repeat(40), true],
])('the validity of the name "%s" is %s', (name, expected) => {
  expect(isValidReferenceName(name)).toBe(expected);
});
