import type { DocumentStore } from '../files';
import { TaskQueue } from '../taskQueue';
import type { Disk, DiskFile } from './disk';
import { rethrowStorageError } from './storageErrors';
import { deleteTemporaryFiles, getTemporaryFile, tryDeleteFile } from './temporaryFiles';

const FILE_NAME_PATTERN = /^([a-z0-9-]+)\.(\d+)\.json$/;

function getRevisionFile(key: string, revision: number): DiskFile {
  const name = `${key}.${revision}.json`;
  if (!FILE_NAME_PATTERN.test(name)) throw new Error(`invalid document key "${key}"`);
  return { directory: 'documents', name };
}

/**
 * Stores each key as `<key>.<revision>.json`; the highest revision is current. Overwriting a file
 * is not atomic on a phone, but renaming a complete temporary file to a new name is.
 */
export class FileDocumentStore implements DocumentStore {
  private readonly disk: Disk;
  /** Keeps a write from deleting a revision that is being read. */
  private readonly queue = new TaskQueue();
  /** The revisions on disk, in ascending order. A key has several only after a failed cleanup. */
  private readonly revisionsByKey = new Map<string, number[]>();

  constructor(disk: Disk) {
    this.disk = disk;
    const names = disk.listNames('documents');
    deleteTemporaryFiles(disk, 'documents', names);
    for (const name of names) {
      const match = FILE_NAME_PATTERN.exec(name);
      if (match) this.addRevision(match[1], Number(match[2]));
    }
  }

  listKeys(): Promise<string[]> {
    return this.queue.enqueueTask(async () => [...this.revisionsByKey.keys()]);
  }

  readText(key: string): Promise<string | null> {
    return this.queue.enqueueTask(async () => {
      const revision = this.getRevisions(key).at(-1);
      return revision === undefined ? null : this.disk.readText(getRevisionFile(key, revision));
    });
  }

  writeText(key: string, text: string): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const revision = (this.getRevisions(key).at(-1) ?? 0) + 1;
      const file = getRevisionFile(key, revision);
      const temporaryFile = getTemporaryFile(file);
      try {
        this.disk.writeText(temporaryFile, text);
        this.disk.renameFile(temporaryFile, file.name);
      } catch (error) {
        tryDeleteFile(this.disk, temporaryFile);
        rethrowStorageError(this.disk, error);
      }
      this.addRevision(key, revision);
    });
  }

  deleteKey(key: string): Promise<void> {
    return this.queue.enqueueTask(async () => {
      // Oldest first, so that a failure halfway cannot make an old revision current.
      for (const revision of this.getRevisions(key)) {
        this.disk.deleteFile(getRevisionFile(key, revision));
      }
      this.revisionsByKey.delete(key);
    });
  }

  private getRevisions(key: string): number[] {
    return this.revisionsByKey.get(key) ?? [];
  }

  /** Records a revision that exists on disk, and deletes the superseded ones. */
  private addRevision(key: string, addedRevision: number): void {
    const revisions = [...this.getRevisions(key), addedRevision].sort((a, b) => a - b);
    const undeletedRevisions = revisions
      .slice(0, -1)
      .filter((revision) => !tryDeleteFile(this.disk, getRevisionFile(key, revision)));
    this.revisionsByKey.set(key, [...undeletedRevisions, ...revisions.slice(-1)]);
  }
}
