import { makeObservable, observable, observableRef, runInAction } from 'mobx';

import type { DocumentStore } from '../platform/files';
import { TaskQueue } from '../platform/taskQueue';
import {
  readDocument,
  writeDocument,
  type DocumentFormat,
  type DocumentProblem,
} from '../storage/document';
import type { NoticeStore } from './noticeStore';
import { waitMilliseconds } from './timeSlices';

interface CollectionOptions<Item> {
  documents: DocumentStore;
  notices: NoticeStore;
  /** An item is stored under `${keyPrefix}${item.id}`. */
  keyPrefix: string;
  format: DocumentFormat<Item>;
}

/**
 * Immutable items, one document each. `items` changes only after a write has succeeded. A failed
 * write is reported to the user and resolves to false. Writes wait for the initial load.
 */
export class StoredCollection<Item extends { id: string }> {
  /** In no particular order. Fills one item at a time, so that loading never blocks the screen. */
  items: readonly Item[] = [];
  /** One entry per document that cannot be read. Those documents are left untouched. */
  problems: readonly DocumentProblem[] = [];
  isLoaded = false;
  readonly whenLoaded: Promise<void>;
  private readonly options: CollectionOptions<Item>;
  private readonly queue = new TaskQueue();

  constructor(options: CollectionOptions<Item>) {
    this.options = options;
    makeObservable(this, { items: observableRef, problems: observableRef, isLoaded: observable });
    this.whenLoaded = this.queue.enqueueTask(() => this.loadItems());
  }

  addItem(item: Item): Promise<boolean> {
    return this.enqueueChange(async () => {
      await this.writeItem(item);
      return [...this.items, item];
    });
  }

  /** `getChanges` receives the item as it is after all earlier writes. */
  updateItem(id: string, getChanges: (item: Item) => Partial<Item>): Promise<boolean> {
    return this.enqueueChange(async () => {
      const current = this.items.find((item) => item.id === id);
      if (!current) return this.items;
      const changes = getChanges(current);
      await this.writeItem({ ...(await this.rereadItem(current)), ...changes });
      return this.items.map((item) => (item === current ? { ...current, ...changes } : item));
    });
  }

  deleteItem(id: string): Promise<boolean> {
    return this.enqueueChange(async () => {
      await this.options.documents.deleteKey(this.options.keyPrefix + id);
      return this.items.filter((item) => item.id !== id);
    });
  }

  /** The stored state of `item`, which another browser tab may have changed since the load. */
  private async rereadItem(item: Item): Promise<Item> {
    const { documents, keyPrefix, format } = this.options;
    const key = keyPrefix + item.id;
    const result = await readDocument(documents, key, format);
    if (result.status === 'loaded') return result.data;
    if (result.status === 'missing') return item;
    throw new Error(`cannot update document "${key}": status=${result.status}`);
  }

  private writeItem(item: Item): Promise<void> {
    const { documents, keyPrefix, format } = this.options;
    return writeDocument(documents, keyPrefix + item.id, format, item);
  }

  private enqueueChange(applyChange: () => Promise<readonly Item[]>): Promise<boolean> {
    return this.queue.enqueueTask(async () => {
      try {
        const items = await applyChange();
        runInAction(() => (this.items = items));
        return true;
      } catch (error) {
        this.options.notices.showWriteFailure(error);
        return false;
      }
    });
  }

  private async loadItems(): Promise<void> {
    const { documents, keyPrefix, format } = this.options;
    for (const key of await documents.listKeys()) {
      if (!key.startsWith(keyPrefix)) continue;
      await waitMilliseconds(0);
      const result = await readDocument(documents, key, format);
      runInAction(() => {
        if (result.status === 'loaded' && key === keyPrefix + result.data.id) {
          this.items = [...this.items, result.data];
        } else if (result.status !== 'missing') {
          this.problems = [
            ...this.problems,
            result.status === 'loaded' ? 'damaged' : result.status,
          ];
        }
      });
    }
    runInAction(() => (this.isLoaded = true));
  }
}
