import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import { CSV_MIME_TYPE, encodeCsv } from '../../formats/csv';
import { createFileName } from '../../formats/fileName';
import { createLevelLogTable } from '../../formats/levelLogCsv';
import { TaskQueue } from '../../platform/taskQueue';
import type { DocumentProblem } from '../../storage/document';
import { getLogStartTimeMs } from '../../storage/levelLogFormat';
import type { ExportStore } from '../exportStore';
import type { NoticeStore } from '../noticeStore';
import type { SettingsStore } from '../settingsStore';
import type { LogIndex, LogStorage } from './logStorage';

export interface LogSummary {
  id: string;
  startDate: Date;
  /** Null when no chunk can be read. */
  measuredSeconds: number | null;
}

interface Dependencies {
  storage: LogStorage;
  notices: NoticeStore;
  settings: SettingsStore;
  exporting: ExportStore;
}

export function reportUnreadableChunks(
  notices: NoticeStore,
  problems: readonly DocumentProblem[],
): void {
  for (const problem of new Set(problems)) {
    const partCount = problems.filter((other) => other === problem).length;
    notices.showFailure(({ t }) => t(`levelMonitor.logs.${problem}`, { partCount }));
  }
}

/** Lists, exports and deletes the stored logs. */
export class LogListStore {
  /** Newest first. Null until the first `loadItems` has finished. */
  items: readonly LogSummary[] | null = null;
  /** 0 to 1 while an export reads its chunks, null otherwise. */
  readProgress: number | null = null;
  private isReadCancelled = false;
  private readonly dependencies: Dependencies;
  private readonly queue = new TaskQueue();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'queue'>(this, {
      dependencies: false,
      queue: false,
      items: observableRef,
    });
  }

  /** Reads one chunk per log. */
  loadItems(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const items: LogSummary[] = [];
      for (const log of await this.dependencies.storage.listLogs()) {
        items.push(await this.readSummary(log));
      }
      items.sort((first, second) => second.startDate.getTime() - first.startDate.getTime());
      runInAction(() => (this.items = items));
    });
  }

  /** Exports every readable chunk and reports the others. Resolves as `exportFile` does. */
  async exportLog({ id, startDate }: LogSummary): Promise<boolean> {
    const { storage, notices, settings, exporting } = this.dependencies;
    if (this.readProgress !== null) return false;
    this.isReadCancelled = false;
    this.setReadProgress(0);
    const log = await storage.getLogIndex(id);
    const { chunks, problems } = await storage.readNewestChunks(log, (readChunks) => {
      this.setReadProgress(readChunks.length / log.chunkNumbers.length);
      return this.isReadCancelled;
    });
    this.setReadProgress(null);
    if (this.isReadCancelled) return false;
    reportUnreadableChunks(notices, problems);
    if (chunks.length === 0) return false;
    const name = createFileName(settings.locale.t('levelMonitor.logs.fileName'), startDate, 'csv');
    return exporting.exportFile(name, CSV_MIME_TYPE, encodeCsv(createLevelLogTable(chunks)));
  }

  cancelRead(): void {
    this.isReadCancelled = true;
  }

  /** `id` is not that of the active log. After a failure, what remains of it is listed again. */
  async deleteLog(id: string): Promise<void> {
    const { storage, notices } = this.dependencies;
    this.items = this.items?.filter((item) => item.id !== id) ?? null;
    try {
      await this.queue.enqueueTask(() => storage.deleteLog(id));
    } catch {
      notices.showFailure(({ t }) => t('levelMonitor.logs.deleteFailed'));
      await this.loadItems();
    }
  }

  private setReadProgress(progress: number | null): void {
    this.readProgress = progress;
  }

  private async readSummary(log: LogIndex): Promise<LogSummary> {
    const { chunks } = await this.dependencies.storage.readNewestChunks(log, () => true);
    return {
      id: log.id,
      startDate: new Date(getLogStartTimeMs(log.id)),
      measuredSeconds: chunks.length === 0 ? null : chunks[0].totalMeasuredMs / 1000,
    };
  }
}
