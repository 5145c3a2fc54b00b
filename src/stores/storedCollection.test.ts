import * as v from 'valibot';
import { expect, test } from 'vitest';

import { MemoryDocuments } from '../../test/stand-ins/memoryDocuments';
import { createLocale } from '../i18n/locale';
import { PlatformError } from '../platform/platformError';
import { NoticeStore } from './noticeStore';
import { StoredCollection } from './storedCollection';

const format = {
  version: 1,
  schema: v.object({ id: v.string(), value: v.number(), name: v.optional(v.string()) }),
};
const ITEM = { id: 'a', value: 1 };
const ITEM_TEXT = JSON.stringify({ version: 1, data: ITEM });

function openCollection(documents = new MemoryDocuments({ 'item-a': ITEM_TEXT })) {
  const notices = new NoticeStore();
  const collection = new StoredCollection({ documents, notices, keyPrefix: 'item-', format });
  return { collection, documents, notices };
}

async function loadItems(documents) {
  const { collection } = openCollection(documents);
  await collection.whenLoaded;
  return collection.items;
}

test('an item that is added during the load joins the stored ones', async () => {
  const { collection } = openCollection();
  await collection.addItem({ id: 'b', value: 2 });
  expect(collection.items).toEqual([ITEM, { id: 'b', value: 2 }]);
});

test('concurrent updates are all stored', async () => {
  const { collection, documents } = openCollection();
  const incrementValue = () => collection.updateItem('a', ({ value }) => ({ value: value + 1 }));
  await Promise.all([incrementValue(), incrementValue()]);
  expect(await loadItems(documents)).toEqual([{ id: 'a', value: 3 }]);
});

test('an update does not restore a deleted item', async () => {
  const { collection, documents } = openCollection();
  await Promise.all([collection.deleteItem('a'), collection.updateItem('a', () => ({ value: 2 }))]);
  expect(await loadItems(documents)).toEqual([]);
});

test('an update keeps the changes that another browser tab has stored', async () => {
  const { collection, documents } = openCollection();
  await collection.whenLoaded;
  await openCollection(documents).collection.updateItem('a', () => ({ name: 'Before' }));
  await collection.updateItem('a', () => ({ value: 2 }));
  expect(await loadItems(documents)).toEqual([{ id: 'a', value: 2, name: 'Before' }]);
});

test('an update does not overwrite what a newer version has stored since the load', async () => {
  const { collection, documents } = openCollection();
  const newerText = JSON.stringify({ version: 2, data: {} });
  await collection.whenLoaded;
  await documents.writeText('item-a', newerText);
  expect(await collection.updateItem('a', () => ({ value: 2 }))).toBe(false);
  expect(await documents.readText('item-a')).toBe(newerText);
});

test.each([
  ['add', (collection) => collection.addItem({ id: 'b', value: 2 })],
  ['update', (collection) => collection.updateItem('a', () => ({ value: 2 }))],
])('an %s on full storage is reported and changes nothing', async (_, applyChange) => {
  const { collection, documents, notices } = openCollection();
  documents.writeError = new PlatformError('storageFull', 'no space');
  expect(await applyChange(collection)).toBe(false);
  expect(collection.items).toEqual([ITEM]);
  expect(notices.current.getText(createLocale('en'))).toMatch('storage is full');
});

test('a failed delete keeps the item', async () => {
  const { collection, documents } = openCollection();
  documents.deleteKey = () => Promise.reject(new Error('read-only'));
  expect(await collection.deleteItem('a')).toBe(false);
  expect(collection.items).toEqual([ITEM]);
});

test('an invalid item is not stored', async () => {
  const { collection, documents } = openCollection();
  await collection.addItem({ id: 'b', value: 'text' });
  expect(await documents.listKeys()).toEqual(['item-a']);
});

test.each([
  ['truncated', ITEM_TEXT.slice(0, 20), 'damaged'],
  ['misnamed', ITEM_TEXT, 'damaged'],
  ['newer', JSON.stringify({ version: 2, data: {} }), 'newerVersion'],
])('a %s document is reported and untouched, and the rest load', async (_, text, problem) => {
  const documents = new MemoryDocuments({ 'item-b': text, 'item-a': ITEM_TEXT, other: '' });
  const { collection } = openCollection(documents);
  await collection.whenLoaded;
  expect(collection.items).toEqual([ITEM]);
  expect(collection.problems).toEqual([problem]);
  expect(await documents.readText('item-b')).toBe(text);
});
