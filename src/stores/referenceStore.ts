import { makeAutoObservable, observableRef } from 'mobx';

import type { Platform } from '../platform/platform';
import { TaskQueue } from '../platform/taskQueue';
import type { DocumentProblem } from '../storage/document';
import {
  REFERENCE_FORMAT,
  REFERENCE_KEY_PREFIX,
  type Measurement,
  type Reference,
} from '../storage/referenceFormat';
import { THEMES } from '../theme/theme';
import type { NoticeStore } from './noticeStore';
import type { Overlay } from './plotStore';
import {
  readLiveCurve,
  takeMeasurement,
  type LiveResult,
  type LiveSource,
} from './references/liveMeasurement';
import {
  createReferenceTrace,
  getMidrangeDb,
  type ViewConditions,
} from './references/referenceTrace';
import { StoredCollection } from './storedCollection';

export const MAX_REFERENCE_COUNT = 50;
/** Stored as in the dark theme; `getTraceColor` maps them to the light one. */
export const REFERENCE_COLORS = THEMES.dark.traces;
const MAX_HIDDEN_LEGEND_ENTRIES = 5;

interface Dependencies extends LiveSource {
  platform: Platform;
  notices: NoticeStore;
}

/** The saved curves, and the overlays that they add to the Analyzer's plot. */
export class ReferenceStore {
  private readonly dependencies: Dependencies;
  private readonly collection: StoredCollection<Reference>;
  private readonly saveQueue = new TaskQueue();
  /** References that stay in the legend while hidden, because they were hidden there. Newest first. */
  private retainedLegendIds: readonly string[] = [];

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.collection = new StoredCollection({
      documents: dependencies.platform.documents,
      notices: dependencies.notices,
      keyPrefix: REFERENCE_KEY_PREFIX,
      format: REFERENCE_FORMAT,
    });
    makeAutoObservable<this, 'dependencies' | 'collection' | 'saveQueue' | 'retainedLegendIds'>(
      this,
      {
        dependencies: false,
        collection: false,
        saveQueue: false,
        retainedLegendIds: observableRef,
      },
    );
  }

  /** Oldest first. */
  get items(): readonly Reference[] {
    return [...this.collection.items].sort(
      (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
  }

  get problems(): readonly DocumentProblem[] {
    return this.collection.problems;
  }

  get isLoaded(): boolean {
    return this.collection.isLoaded;
  }

  get isFull(): boolean {
    return this.collection.items.length >= MAX_REFERENCE_COUNT;
  }

  /** "Reference 3", with a number that no saved reference uses. */
  get suggestedName(): string {
    const { t } = this.dependencies.settings.locale;
    const names = this.collection.items.map(({ name }) => name);
    for (let number = names.length + 1; ; number++) {
      const name = t('references.defaultName', { number });
      if (!names.includes(name)) return name;
    }
  }

  get overlays(): Overlay[] {
    const { locale } = this.dependencies.settings;
    return this.items
      .filter((reference) => this.matchesViewMode(reference))
      .filter(({ id, isVisible }) => isVisible || this.retainedLegendIds.includes(id))
      .map((reference) => ({
        ...createReferenceTrace(reference, this.viewConditions, locale),
        isVisible: reference.isVisible,
        toggleVisibility: () => void this.toggleVisibility(reference.id, 'legend'),
      }));
  }

  matchesViewMode(reference: Reference): boolean {
    return reference.mode === this.dependencies.settings.values.mode;
  }

  /** Copies the averaged curve as it is now. Nothing is stored before `saveReference`. */
  freezeMeasurement(): LiveResult<Measurement> {
    return takeMeasurement(this.dependencies, 'averaged');
  }

  /** Resolves to null when `isFull`, and after a failed write, which is reported to the user. */
  saveReference(measurement: Measurement, name: string): Promise<Reference | null> {
    return this.saveQueue.enqueueTask(async () => {
      await this.collection.whenLoaded;
      if (this.isFull) return null;
      const reference: Reference = {
        ...measurement,
        id: this.dependencies.platform.device.createUuid(),
        name: name.trim(),
        color: this.findLeastUsedColor(),
        isVisible: true,
      };
      return (await this.collection.addItem(reference)) ? reference : null;
    });
  }

  renameReference(id: string, name: string): Promise<boolean> {
    return this.collection.updateItem(id, () => ({ name: name.trim() }));
  }

  setColor(id: string, color: string): Promise<boolean> {
    return this.collection.updateItem(id, () => ({ color }));
  }

  toggleVisibility(id: string, origin: 'legend' | 'list'): Promise<boolean> {
    const otherIds = this.retainedLegendIds.filter((otherId) => otherId !== id);
    this.retainedLegendIds =
      origin === 'legend' ? [id, ...otherIds].slice(0, MAX_HIDDEN_LEGEND_ENTRIES) : otherIds;
    return this.collection.updateItem(id, ({ isVisible }) => ({ isVisible: !isVisible }));
  }

  deleteReference(id: string): Promise<boolean> {
    return this.collection.deleteItem(id);
  }

  private get viewConditions(): ViewConditions {
    const { settings, microphone, analysis } = this.dependencies;
    return {
      weighting: settings.values.weighting,
      fftSize: settings.values.fftSize,
      input: microphone.input,
      calibration: analysis.calibration,
      getLiveMidrangeDb: () => this.liveMidrangeDb,
    };
  }

  private get liveMidrangeDb(): number | null {
    const curve = readLiveCurve(this.dependencies, 'averaged');
    return curve.problem ? null : getMidrangeDb(curve.value);
  }

  private findLeastUsedColor(): string {
    const useCounts = REFERENCE_COLORS.map(
      (color) => this.collection.items.filter((reference) => reference.color === color).length,
    );
    return REFERENCE_COLORS[useCounts.indexOf(Math.min(...useCounts))];
  }
}
