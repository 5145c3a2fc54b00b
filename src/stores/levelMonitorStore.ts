import {
  computedStruct,
  createAtom,
  makeAutoObservable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';

import { EMPTY_HISTORY_COLUMNS, reduceHistory } from '../measurement/levelMonitor/historyColumns';
import {
  EMPTY_WINDOW_LEVELS,
  type LevelHistory,
  type WindowLevels,
} from '../measurement/levelMonitor/levelHistory';
import type { LevelConditions } from '../measurement/levelMonitor/levelRow';
import { compareWithLimit, type LimitStatus } from '../measurement/levelMonitor/limit';
import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/subscription';
import type { HistoryScene } from '../render/levelMonitor/scene';
import { createLogId } from '../storage/levelLogFormat';
import type { AnalysisStore } from './analysisStore';
import type { CalibrationStore } from './calibrationStore';
import type { ExportStore } from './exportStore';
import { ActiveLog } from './levelMonitor/activeLog';
import { LogListStore, reportUnreadableChunks } from './levelMonitor/logListStore';
import { LogStorage } from './levelMonitor/logStorage';
import { MonitorSettingsStore } from './levelMonitor/monitorSettingsStore';
import { restoreLog } from './levelMonitor/restoreLog';
import { startRecording } from './levelMonitor/startRecording';
import { WriteBuffer } from './levelMonitor/writeBuffer';
import type { MicrophoneStore } from './microphoneStore';
import type { NoticeStore } from './noticeStore';
import type { SettingsStore } from './settingsStore';

interface Dependencies {
  platform: Platform;
  notices: NoticeStore;
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
  calibrations: CalibrationStore;
  exporting: ExportStore;
}

/**
 * The rolling levels, the limit and the log. A log begins when analysis runs while the monitor's
 * screen is visible. It then records on every screen, until it is finished or expires.
 */
export class LevelMonitorStore {
  readonly settings: MonitorSettingsStore;
  readonly logs: LogListStore;
  readonly whenLoaded: Promise<void>;
  private isLoaded = false;
  private isScreenVisible = false;
  private activeLog: ActiveLog | null = null;
  private stopRecording: Unsubscribe | null = null;
  /** Changes once a second and at the end of a run. */
  private readonly historyAtom = createAtom('levelHistory');
  private readonly dependencies: Dependencies;
  private readonly writeBuffer: WriteBuffer;
  private readonly storage: LogStorage;

  constructor(dependencies: Dependencies) {
    const { platform, notices, microphone } = dependencies;
    const writeBuffer = new WriteBuffer(() =>
      notices.showFailure(({ t }) => t('levelMonitor.writeFailed')),
    );
    this.dependencies = dependencies;
    this.writeBuffer = writeBuffer;
    this.storage = new LogStorage(platform.documents, writeBuffer);
    this.settings = new MonitorSettingsStore({ platform, notices, writeBuffer });
    this.logs = new LogListStore({ ...dependencies, storage: this.storage });
    makeAutoObservable<this, 'dependencies' | 'activeLog' | 'conditions' | 'stopRecording'>(this, {
      dependencies: false,
      stopRecording: false,
      activeLog: observableRef,
      conditions: computedStruct,
      levels: computedStruct,
    });
    reaction(
      () => this.conditions,
      (conditions) => this.activeLog?.setConditions(conditions),
    );
    reaction(
      () =>
        this.isLoaded && this.isScreenVisible && microphone.status === 'running' && !this.activeLog,
      (shouldBegin) => {
        if (shouldBegin) this.beginLog();
      },
    );
    this.whenLoaded = this.loadActiveLog();
  }

  get activeLogId(): string | null {
    return this.activeLog?.id ?? null;
  }

  get windowSeconds(): number {
    return 60 * this.settings.values.windowMinutes;
  }

  /** Of the current input and sensitivity only, in `analysis.unit`. */
  get levels(): WindowLevels {
    const current = this.getCurrentHistory();
    if (!current) return EMPTY_WINDOW_LEVELS;
    return current.history.getWindowLevels(current.endSecond, this.windowSeconds);
  }

  /** True when the levels are dB SPL from more than a placeholder. */
  get canUseLimit(): boolean {
    const { analysis, calibrations } = this.dependencies;
    const isPlaceholder = calibrations.activeItem?.sensitivitySource === 'placeholder';
    return analysis.unit === 'dB SPL' && !isPlaceholder;
  }

  /** The stored limit, while it applies. */
  get limitDb(): number | null {
    return this.canUseLimit ? this.settings.values.limitDb : null;
  }

  get limitStatus(): LimitStatus | null {
    return this.limitDb === null ? null : compareWithLimit(this.levels, this.limitDb);
  }

  private get conditions(): LevelConditions {
    const { analysis, calibrations } = this.dependencies;
    const { sensitivityDb, isEstimated = false } = analysis.calibration;
    return { input: calibrations.currentInput, sensitivityDb, isEstimated };
  }

  get scene(): HistoryScene {
    const current = this.getCurrentHistory();
    const columns = current
      ? reduceHistory(current.history, current.endSecond, this.windowSeconds)
      : EMPTY_HISTORY_COLUMNS;
    return { ...columns, limitDb: this.limitDb, unit: this.dependencies.analysis.unit };
  }

  setScreenVisible(isVisible: boolean): void {
    this.isScreenVisible = isVisible;
  }

  /** Also stops analysis, which would otherwise begin the next log at once. */
  finishLog(): void {
    void this.dependencies.microphone.stop();
    this.closeLog();
  }

  deleteLog(id: string): Promise<void> {
    if (id === this.activeLogId) this.finishLog();
    return this.logs.deleteLog(id);
  }

  private getCurrentHistory(): { history: LevelHistory; endSecond: number } | null {
    this.historyAtom.reportObserved();
    const log = this.activeLog;
    const history = log?.findHistory(this.conditions);
    return log && history ? { history, endSecond: log.endSecond } : null;
  }

  private async loadActiveLog(): Promise<void> {
    await this.settings.whenLoaded;
    const { activeLogId } = this.settings.values;
    if (activeLogId !== null) {
      const { log, problems } = await restoreLog(this.storage, activeLogId, this.conditions);
      reportUnreadableChunks(this.dependencies.notices, problems);
      if (log.isExpired) this.closeLog();
      else this.activateLog(log);
    }
    runInAction(() => (this.isLoaded = true));
  }

  private beginLog(): void {
    const { storage, conditions } = this;
    const id = createLogId(Date.now(), this.dependencies.platform.device.createUuid());
    this.activateLog(new ActiveLog({ storage, index: { id, chunkNumbers: [] }, conditions }));
    this.settings.update({ activeLogId: id });
  }

  private activateLog(log: ActiveLog): void {
    log.setConditions(this.conditions);
    this.activeLog = log;
    this.stopRecording = startRecording(log.recorder, {
      ...this.dependencies,
      onTick: () => (log.isExpired ? this.closeLog() : this.historyAtom.reportChanged()),
      onRunFinished: () => {
        this.historyAtom.reportChanged();
        // Timers stop in the background, so the delayed write may never happen.
        void this.writeBuffer.flushWrites();
      },
    });
  }

  private closeLog(): void {
    this.stopRecording?.();
    this.activeLog = null;
    this.settings.update({ activeLogId: null });
  }
}
