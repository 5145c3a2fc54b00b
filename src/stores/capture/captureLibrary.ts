import { makeAutoObservable } from 'mobx';

import { createFileName } from '../../formats/fileName';
import type { Platform } from '../../platform/platform';
import { getErrorCode } from '../../platform/platformError';
import {
  CAPTURE_FILE_TYPES,
  CAPTURE_FORMAT,
  CAPTURE_KEY_PREFIX,
  getCaptureFile,
  type Capture,
} from '../../storage/captureFormat';
import type { DocumentProblem } from '../../storage/document';
import type { LocalizedText, NoticeStore } from '../noticeStore';
import { StoredCollection } from '../storedCollection';

/** The state of a capture's copy in the photo library. */
type SaveStatus = 'unsaved' | 'saving' | 'saved' | 'denied' | 'storageFull' | 'failed';

const getShareFailedText: LocalizedText = ({ t }) => t('capture.notices.shareFailed');

interface Dependencies {
  platform: Platform;
  notices: NoticeStore;
}

/** The captures in the app's own storage: the latest, and earlier ones that exist nowhere else. */
export class CaptureLibrary {
  /** Await it before writing a capture's file, which the cleanup at launch would delete. */
  readonly whenReady: Promise<void>;
  private readonly dependencies: Dependencies;
  private readonly collection: StoredCollection<Capture>;
  private readonly saveStatusById = new Map<string, SaveStatus>();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.collection = new StoredCollection({
      documents: dependencies.platform.documents,
      notices: dependencies.notices,
      keyPrefix: CAPTURE_KEY_PREFIX,
      format: CAPTURE_FORMAT,
    });
    this.whenReady = this.collection.whenLoaded.then(() => this.deleteUnlistedFiles());
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false, whenReady: false });
  }

  /** Newest first. */
  get items(): Capture[] {
    return [...this.collection.items].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }

  get isLoaded(): boolean {
    return this.collection.isLoaded;
  }

  get problems(): readonly DocumentProblem[] {
    return this.collection.problems;
  }

  getSaveStatus({ id, copiedTo }: Capture): SaveStatus {
    return this.saveStatusById.get(id) ?? (copiedTo === 'photoLibrary' ? 'saved' : 'unsaved');
  }

  /** Describes a capture that starts now, with a file name that no other has. Stores nothing. */
  createCapture(kind: Capture['kind'], subject: string): Capture {
    const { extension } = CAPTURE_FILE_TYPES[kind];
    const date = new Date();
    const usedNames = this.items.map((item) => item.fileName);
    let fileName = createFileName(subject, date, extension);
    for (let suffix = 2; usedNames.includes(fileName); suffix++) {
      fileName = createFileName(`${subject} ${suffix}`, date, extension);
    }
    const id = this.dependencies.platform.device.createUuid();
    const createdAt = date.toISOString();
    return { id, kind, createdAt, durationSeconds: null, fileName, copiedTo: null };
  }

  /**
   * Lists `capture`, whose file is complete, and deletes the earlier ones that have a second copy.
   * After a failure, which is reported, its file is deleted and the result is false.
   */
  async addCapture(capture: Capture): Promise<boolean> {
    const copiedItems = this.items.filter(({ copiedTo }) => copiedTo !== null);
    if (!(await this.collection.addItem(capture))) {
      await this.tryDeleteFile(capture.fileName);
      return false;
    }
    for (const item of copiedItems) await this.deleteCapture(item);
    return true;
  }

  async deleteCapture({ id, fileName }: Capture): Promise<void> {
    if (await this.collection.deleteItem(id)) await this.tryDeleteFile(fileName);
  }

  /** Never rejects; `getSaveStatus` has the outcome. Does nothing without a photo library. */
  async saveToPhotos(capture: Capture): Promise<void> {
    const { photoLibrary } = this.dependencies.platform;
    const { id } = capture;
    if (!photoLibrary || ['saving', 'saved'].includes(this.getSaveStatus(capture))) return;
    this.setSaveStatus(id, 'saving');
    try {
      const status = await photoLibrary.saveFile(getCaptureFile(capture));
      this.setSaveStatus(id, status);
      if (status === 'saved') await this.recordCopy(id, 'photoLibrary');
    } catch (error) {
      this.setSaveStatus(id, getErrorCode(error) === 'storageFull' ? 'storageFull' : 'failed');
    }
  }

  /** Opens the share sheet, or starts a download. */
  async shareCapture(capture: Capture): Promise<void> {
    const { platform, notices } = this.dependencies;
    const { files } = platform;
    try {
      await files.shareFile(getCaptureFile(capture), CAPTURE_FILE_TYPES[capture.kind].mimeType);
      if (files.shareMethod === 'download') await this.recordCopy(capture.id, 'downloads');
    } catch {
      notices.showFailure(getShareFailedText);
    }
  }

  private setSaveStatus(id: string, status: SaveStatus): void {
    this.saveStatusById.set(id, status);
  }

  private async recordCopy(id: string, copiedTo: Capture['copiedTo']): Promise<void> {
    await this.collection.updateItem(id, () => ({ copiedTo }));
  }

  /** Deletes what a killed app left. While a document is unreadable, any file may belong to it. */
  private async deleteUnlistedFiles(): Promise<void> {
    if (this.problems.length > 0) return;
    // A browser in private mode may have no file system. Taking a capture then reports it.
    const files = await this.dependencies.platform.files.listFiles('captures').catch(() => []);
    for (const { name } of files) {
      if (!this.items.some((item) => item.fileName === name)) await this.tryDeleteFile(name);
    }
  }

  /** After a failure the file is unlisted, so the next launch deletes it. */
  private async tryDeleteFile(name: string): Promise<void> {
    await this.dependencies.platform.files
      .deleteFile({ directory: 'captures', name })
      .catch((error) => console.warn(`deleteFile failed for name="${name}"`, error));
  }
}
