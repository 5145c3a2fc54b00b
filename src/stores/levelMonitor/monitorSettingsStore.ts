import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import type { Platform } from '../../platform/platform';
import {
  DEFAULT_MONITOR_SETTINGS,
  MONITOR_SETTINGS_FORMAT,
  MONITOR_SETTINGS_KEY,
  type MonitorSettings,
} from '../../storage/levelMonitorFormat';
import { openSingleDocument, type SingleDocument } from '../../storage/singleDocument';
import type { NoticeStore } from '../noticeStore';
import type { WriteBuffer } from './writeBuffer';

interface Dependencies {
  platform: Platform;
  notices: NoticeStore;
  writeBuffer: WriteBuffer;
}

/** The window, the limit and the id of the active log, which survive a restart. */
export class MonitorSettingsStore {
  readonly whenLoaded: Promise<SingleDocument<MonitorSettings>>;
  private loadedValues = DEFAULT_MONITOR_SETTINGS;
  /** Kept apart, so that loading does not overwrite an earlier change. */
  private changedValues: Partial<MonitorSettings> = {};
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'loadedValues' | 'changedValues'>(this, {
      dependencies: false,
      loadedValues: observableRef,
      changedValues: observableRef,
    });
    this.whenLoaded = this.loadDocument();
  }

  get values(): MonitorSettings {
    return { ...this.loadedValues, ...this.changedValues };
  }

  /** Applies `changes` and saves them at once. */
  update(changes: Partial<MonitorSettings>): void {
    const { writeBuffer } = this.dependencies;
    this.changedValues = { ...this.changedValues, ...changes };
    writeBuffer.scheduleWrite(MONITOR_SETTINGS_KEY, async () => {
      const settingsDocument = await this.whenLoaded;
      await settingsDocument.save(this.values);
    });
    void writeBuffer.flushWrites();
  }

  private async loadDocument(): Promise<SingleDocument<MonitorSettings>> {
    const { platform, notices } = this.dependencies;
    const settingsDocument = await openSingleDocument(
      platform.documents,
      MONITOR_SETTINGS_KEY,
      MONITOR_SETTINGS_FORMAT,
    );
    const { initialData, problem } = settingsDocument;
    if (initialData) runInAction(() => (this.loadedValues = initialData));
    if (problem) notices.showFailure(({ t }) => t('levelMonitor.settingsUnreadable'));
    return settingsDocument;
  }
}
