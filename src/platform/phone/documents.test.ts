import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { MemoryDisk } from '../../../test/stand-ins/memoryDisk';
import { createLocale } from '../../i18n/locale';
import { NoticeStore } from '../../stores/noticeStore';
import { StoredCollection } from '../../stores/storedCollection';
import { FileDocumentStore } from './documents';

const SAVE_STEPS = ['create', 'write', 'rename', 'delete the old revision'];
const UNCOMMITTED_STEPS = SAVE_STEPS.slice(0, 3);
const LOCALE = createLocale('en', []);
const FORMAT = { version: 1, schema: v.object({ id: v.string(), name: v.string() }) };
const OLD_ITEM = { id: 'a', name: 'old' };
const NEW_ITEM = { id: 'a', name: 'new' };

/** What a launch of the app does. */
async function loadCollection(disk) {
  const notices = new NoticeStore();
  const documents = new FileDocumentStore(disk);
  const collection = new StoredCollection({ documents, notices, keyPrefix: '', format: FORMAT });
  await collection.whenLoaded;
  return { disk, notices, collection };
}

async function createCollectionWithOldItem() {
  const app = await loadCollection(new MemoryDisk());
  await app.collection.addItem(OLD_ITEM);
  return app;
}

async function readAfterRestart(previousDisk) {
  const { disk, collection } = await loadCollection(previousDisk.createCopy());
  return { items: collection.items, paths: disk.paths };
}

describe('a save', () => {
  const OLD_STATE = { items: [OLD_ITEM], paths: ['documents/a.1.json'] };
  const NEW_STATE = { items: [NEW_ITEM], paths: ['documents/a.2.json'] };

  test('consists of the steps that the tests below fail', async () => {
    const { disk, collection } = await createCollectionWithOldItem();
    disk.stepCount = 0;
    await collection.updateItem('a', () => NEW_ITEM);
    expect(disk.stepCount).toBe(SAVE_STEPS.length);
    expect(await readAfterRestart(disk)).toEqual(NEW_STATE);
  });

  test.each(UNCOMMITTED_STEPS)(
    'on a full disk at "%s" is reported and changes nothing',
    async (step) => {
      const { disk, notices, collection } = await createCollectionWithOldItem();
      disk.freeBytes = 0;
      disk.failStep(SAVE_STEPS.indexOf(step));
      await collection.updateItem('a', () => NEW_ITEM);
      expect(notices.current.getText(LOCALE)).toBe(LOCALE.t('notices.storageFull'));
      expect({ items: collection.items, paths: disk.paths }).toEqual(OLD_STATE);
      expect(await readAfterRestart(disk)).toEqual(OLD_STATE);
    },
  );

  test.each(UNCOMMITTED_STEPS)('killed at "%s" leaves only the old data', async (step) => {
    const { disk, collection } = await createCollectionWithOldItem();
    disk.failStepsFrom(SAVE_STEPS.indexOf(step));
    await collection.updateItem('a', () => NEW_ITEM);
    expect(await readAfterRestart(disk)).toEqual(OLD_STATE);
  });

  test.each(UNCOMMITTED_STEPS)('of a new key killed at "%s" leaves nothing', async (step) => {
    const { disk, collection } = await loadCollection(new MemoryDisk());
    disk.failStepsFrom(SAVE_STEPS.indexOf(step));
    await collection.addItem(NEW_ITEM);
    expect(await readAfterRestart(disk)).toEqual({ items: [], paths: [] });
  });

  test('that fails after the rename succeeds, and the next launch cleans up', async () => {
    const { disk, collection } = await createCollectionWithOldItem();
    disk.failStepsFrom(SAVE_STEPS.indexOf('delete the old revision'));
    expect(await collection.updateItem('a', () => NEW_ITEM)).toBe(true);
    expect(await readAfterRestart(disk)).toEqual(NEW_STATE);
  });

  test('that fails with free space is not reported as a full disk', async () => {
    const { disk, notices, collection } = await createCollectionWithOldItem();
    disk.failStep(0);
    await collection.updateItem('a', () => NEW_ITEM);
    expect(notices.current.getText(LOCALE)).toBe(LOCALE.t('notices.writeFailed'));
  });

  test('can be repeated after a failure', async () => {
    const { disk, collection } = await createCollectionWithOldItem();
    disk.failStep(SAVE_STEPS.indexOf('write'));
    await collection.updateItem('a', () => NEW_ITEM);
    await collection.updateItem('a', () => NEW_ITEM);
    expect(await readAfterRestart(disk)).toEqual(NEW_STATE);
  });
});

describe('a delete of a key that has two revisions', () => {
  async function createCollectionWithTwoRevisions() {
    const app = await createCollectionWithOldItem();
    app.disk.failStep(SAVE_STEPS.indexOf('delete the old revision'));
    await app.collection.updateItem('a', () => NEW_ITEM);
    return app;
  }

  test('removes both', async () => {
    const { disk, collection } = await createCollectionWithTwoRevisions();
    await collection.deleteItem('a');
    expect(disk.paths).toEqual([]);
  });

  test.each([0, 1])('that fails at step %i is reported and keeps the newest', async (stepIndex) => {
    const { disk, notices, collection } = await createCollectionWithTwoRevisions();
    disk.failStepsFrom(stepIndex);
    await collection.deleteItem('a');
    expect(notices.current.kind).toBe('failure');
    expect((await readAfterRestart(disk)).items).toEqual([NEW_ITEM]);
  });
});

test('revisions are compared as numbers', async () => {
  const disk = new MemoryDisk([
    ['documents/a.9.json', Buffer.from('old')],
    ['documents/a.10.json', Buffer.from('new')],
  ]);
  expect(await new FileDocumentStore(disk).readText('a')).toBe('new');
});

test('calls that are not awaited take effect in call order', async () => {
  const documents = new FileDocumentStore(new MemoryDisk());
  void documents.writeText('a', 'first');
  const firstRead = documents.readText('a');
  void documents.writeText('a', 'second');
  const secondRead = documents.readText('a');
  void documents.deleteKey('a');
  const texts = await Promise.all([firstRead, secondRead, documents.readText('a')]);
  expect(texts).toEqual(['first', 'second', null]);
});

test('the directory is listed once, however many keys are written', async () => {
  const disk = new MemoryDisk();
  const documents = new FileDocumentStore(disk);
  for (let index = 0; index < 3000; index++) await documents.writeText(`chunk-${index}`, '[]');
  expect(await documents.listKeys()).toHaveLength(3000);
  expect(disk.listingCount).toBe(1);
});

test('a foreign file is neither listed nor deleted', async () => {
  const disk = new MemoryDisk([['documents/.DS_Store', Buffer.alloc(1)]]);
  expect(await new FileDocumentStore(disk).listKeys()).toEqual([]);
  expect(disk.paths).toEqual(['documents/.DS_Store']);
});

test('a key that the next launch would not recognise is rejected', async () => {
  const documents = new FileDocumentStore(new MemoryDisk());
  await expect(documents.writeText('../A', '')).rejects.toThrow('invalid document key');
});
