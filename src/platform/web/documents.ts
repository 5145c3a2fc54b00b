import { createStore, del, get, keys, set } from 'idb-keyval';

import type { DocumentStore } from '../files';
import { rethrowStorageError } from './storageErrors';

/** Each call is one IndexedDB transaction, which makes it atomic and ordered. */
export function createDocumentStore(): DocumentStore {
  const store = createStore('real-time-audio-spectrum', 'documents');
  return {
    listKeys: () => keys<string>(store),
    readText: async (key) => (await get<string>(key, store)) ?? null,
    writeText: (key, text) => set(key, text, store).catch(rethrowStorageError),
    deleteKey: (key) => del(key, store),
  };
}
