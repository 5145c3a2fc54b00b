import { makeAutoObservable, observableShallow, runInAction } from 'mobx';

import type { Platform } from '../../platform/platform';
import { TaskQueue } from '../../platform/taskQueue';
import type { DocumentProblem } from '../../storage/document';
import { openSingleDocument, type SingleDocument } from '../../storage/singleDocument';
import {
  DEFAULT_TUNING_JOB,
  TUNING_JOB_FORMAT,
  TUNING_JOB_KEY,
  listFilledSlots,
  type FilledSlot,
  type Slot,
  type MeasurementRecord,
  type TuningChannel,
  type TuningJob,
  type TuningSide,
} from '../../storage/tuningJobFormat';
import type { NoticeStore } from '../noticeStore';

interface Dependencies {
  platform: Platform;
  notices: NoticeStore;
}

/** The job in progress. Every change applies at once and is then saved. */
export class JobStore {
  /** Observable per field. Change it through the methods. */
  readonly values: Readonly<TuningJob> = DEFAULT_TUNING_JOB;
  isLoaded = false;
  /** Set when the stored job could not be read. That document is left untouched. */
  problem: DocumentProblem | null = null;
  private readonly dependencies: Dependencies;
  private readonly queue = new TaskQueue();
  private readonly whenOpened: Promise<SingleDocument<TuningJob>>;
  private isSaveQueued = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.whenOpened = this.queue.enqueueTask(() => this.loadJob());
    makeAutoObservable<this, 'dependencies' | 'queue' | 'whenOpened' | 'isSaveQueued'>(this, {
      dependencies: false,
      queue: false,
      whenOpened: false,
      isSaveQueued: false,
      values: observableShallow,
    });
  }

  get filledSlots(): FilledSlot[] {
    return listFilledSlots(this.values);
  }

  get selectedChannel(): TuningChannel {
    return this.values.channels[this.values.side];
  }

  get selectedSlot(): Slot {
    return { side: this.values.side, stage: this.values.stage };
  }

  get selectedRecord(): MeasurementRecord | null {
    return this.selectedChannel[this.values.stage];
  }

  update(changes: Partial<TuningJob>): void {
    Object.assign(this.values, changes);
    if (this.isSaveQueued) return;
    this.isSaveQueued = true;
    void this.queue.enqueueTask(() => this.saveJob());
  }

  updateSection<Name extends 'setup' | 'target' | 'equalizer' | 'report' | 'channels'>(
    name: Name,
    changes: Partial<TuningJob[Name]>,
  ): void {
    this.update({ [name]: { ...this.values[name], ...changes } });
  }

  updateChannel(side: TuningSide, changes: Partial<TuningChannel>): void {
    this.updateSection('channels', { [side]: { ...this.values.channels[side], ...changes } });
  }

  /** A side that has not been measured starts with its "before". */
  selectSide(side: TuningSide): void {
    this.update({ side, stage: this.values.channels[side].before ? this.values.stage : 'before' });
  }

  /** The target follows a measurement only while the job has no other one. */
  setRecord({ side, stage }: Slot, record: MeasurementRecord | null): void {
    const hasOtherRecord = this.filledSlots.some(
      (slot) => slot.side !== side || slot.stage !== stage,
    );
    if (!hasOtherRecord) this.update({ anchor: record });
    this.updateChannel(side, { [stage]: record });
    if (stage === 'before' && !record) this.updateChannel(side, { advice: null });
  }

  /** Keeps what belongs to the shop: its name, its target curves, the setup and the equalizer. */
  startNewJob(): void {
    const { setup, equalizer, target, report } = this.values;
    this.update({
      ...DEFAULT_TUNING_JOB,
      setup,
      equalizer,
      target: { ...target, highPass: null, lowPass: null, offsetDb: 0 },
      report: { ...DEFAULT_TUNING_JOB.report, shop: report.shop },
    });
  }

  private async loadJob(): Promise<SingleDocument<TuningJob>> {
    const { documents } = this.dependencies.platform;
    const jobDocument = await openSingleDocument(documents, TUNING_JOB_KEY, TUNING_JOB_FORMAT);
    runInAction(() => {
      Object.assign(this.values, jobDocument.initialData);
      this.problem = jobDocument.problem;
      this.isLoaded = true;
    });
    return jobDocument;
  }

  private async saveJob(): Promise<void> {
    this.isSaveQueued = false;
    try {
      await (await this.whenOpened).save({ ...this.values });
    } catch (error) {
      this.dependencies.notices.showWriteFailure(error);
    }
  }
}
