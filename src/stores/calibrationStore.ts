import { compareShallow, makeAutoObservable, reaction, runInAction } from 'mobx';

import { parseCalibrationFile, type CalibrationFile } from '../formats/calibrationFile';
import { NO_CALIBRATION, type Calibration } from '../measurement/calibration';
import type { KnownLevel } from '../measurement/steadyReading';
import { isSameDevice, type DeviceIdentity } from '../platform/audio';
import type { Platform } from '../platform/platform';
import {
  CALIBRATION_FORMAT,
  CALIBRATION_KEY_PREFIX,
  MAX_CALIBRATION_NAME_LENGTH,
  type StoredCalibration,
} from '../storage/calibrationFormat';
import type { AnalysisStore } from './analysisStore';
import { CalibrationDraft } from './calibration/calibrationDraft';
import { CurveImporter } from './calibration/curveImporter';
import { LevelMatcher } from './calibration/levelMatcher';
import type { MicrophoneStore } from './microphoneStore';
import type { NoticeStore } from './noticeStore';
import type { SettingsStore } from './settingsStore';
import { StoredCollection } from './storedCollection';

interface Dependencies {
  platform: Platform;
  notices: NoticeStore;
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
}

function isAssignedTo(item: StoredCalibration, input: DeviceIdentity | null): boolean {
  return item.input && input ? isSameDevice(item.input, input) : item.input === input;
}

/** A sensitivity that was matched on one input is only an estimate on another. */
function getInputChanges(
  item: StoredCalibration,
  input: DeviceIdentity,
): Partial<StoredCalibration> {
  return item.sensitivitySource === 'matched'
    ? { input, sensitivitySource: 'estimated' }
    : { input };
}

/** The saved calibrations, and which of them the analysis applies. */
export class CalibrationStore {
  readonly collection: StoredCollection<StoredCalibration>;
  readonly importer: CurveImporter;
  readonly matcher: LevelMatcher;
  isSaving = false;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    const { platform, notices, analysis } = dependencies;
    this.dependencies = dependencies;
    this.collection = new StoredCollection({
      documents: platform.documents,
      notices,
      keyPrefix: CALIBRATION_KEY_PREFIX,
      format: CALIBRATION_FORMAT,
    });
    this.importer = new CurveImporter(platform.files);
    this.matcher = new LevelMatcher(dependencies);
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
    reaction(
      () => this.effectiveCalibration,
      (calibration) => analysis.setCalibration(calibration),
      { equals: compareShallow },
    );
    // A calibration that was activated before any input was known takes the first known one.
    reaction(
      () => this.activeItem?.input === null && this.currentInput !== null,
      (needsInput) => {
        if (needsInput) void this.moveToCurrentInput();
      },
    );
  }

  /** Newest first. */
  get items(): StoredCalibration[] {
    return [...this.collection.items].sort(
      (first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt),
    );
  }

  get activeItem(): StoredCalibration | null {
    return this.findItem(this.dependencies.settings.values.activeCalibrationId);
  }

  /** Null while there is no input, or while a browser withholds its name. */
  get currentInput(): DeviceIdentity | null {
    const { input, captureInfo } = this.dependencies.microphone;
    return input && (input.name || captureInfo) ? { name: input.name, kind: input.kind } : null;
  }

  /** True while the active calibration belongs to another input, and so is not applied. */
  get isSuspended(): boolean {
    return this.activeItem !== null && !isAssignedTo(this.activeItem, this.currentInput);
  }

  private get activeCalibration(): Calibration {
    if (!this.activeItem || this.isSuspended) return NO_CALIBRATION;
    const { points, sensitivityDb, sensitivitySource } = this.activeItem;
    const isPrefilled = sensitivitySource === 'estimated' || sensitivitySource === 'placeholder';
    const isEstimated = sensitivityDb !== null && isPrefilled;
    return { points, sensitivityDb, isEstimated };
  }

  /** A match measures through its own curve, which may not be the active one. */
  private get effectiveCalibration(): Calibration {
    const active = this.activeCalibration;
    const points = this.matcher.points ?? active.points;
    const areBothFlat = points.length === 0 && active.points.length === 0;
    return points === active.points || areBothFlat ? active : { points, sensitivityDb: null };
  }

  /** Opens the file picker. Null when it is cancelled or the file is refused. */
  async importDraft(): Promise<CalibrationDraft | null> {
    const file = await this.importer.importFile(parseCalibrationFile);
    return file && this.createDraft(file.name, file.contents);
  }

  /** Without a `file`, the draft is flat and gets its sensitivity from a match. */
  createDraft(name: string, file: CalibrationFile | null = null): CalibrationDraft {
    const item: StoredCalibration = {
      id: this.dependencies.platform.device.createUuid(),
      name: name.slice(0, MAX_CALIBRATION_NAME_LENGTH),
      importedAt: new Date().toISOString(),
      sourceFormat: file?.sourceFormat ?? 'none',
      sensitivityDb: file?.sensitivityDb ?? null,
      sensitivitySource: 'estimated',
      input: null,
      points: file?.points ?? [],
    };
    return new CalibrationDraft(item, file);
  }

  /** A new calibration also becomes the active one. False when nothing was saved. */
  saveDraft(draft: CalibrationDraft): Promise<boolean> {
    return this.writeDraft(draft, { shouldActivate: !this.findItem(draft.original.id) });
  }

  /** Measures the sensitivity, then saves and activates the draft. False when nothing was saved. */
  async matchDraft(draft: CalibrationDraft, knownLevel: KnownLevel): Promise<boolean> {
    const sensitivityDb = await this.matcher.measureSensitivity(draft.original.points, knownLevel);
    if (sensitivityDb === null) return false;
    draft.setMatchedSensitivity(sensitivityDb);
    return this.writeDraft(draft, { shouldActivate: true });
  }

  /** Activates the calibration `id` on the current input. Null selects "None". */
  async activateItem(id: string | null): Promise<void> {
    const item = this.findItem(id);
    if (item && !(await this.assignCurrentInput(item))) return;
    this.dependencies.settings.update({ activeCalibrationId: id });
  }

  async moveToCurrentInput(): Promise<void> {
    if (this.activeItem) await this.assignCurrentInput(this.activeItem);
  }

  async removeSensitivity(id: string): Promise<void> {
    await this.collection.updateItem(id, () => ({ sensitivityDb: null }));
  }

  async deleteItem(id: string): Promise<void> {
    const { settings } = this.dependencies;
    const isDeleted = await this.collection.deleteItem(id);
    if (isDeleted && settings.values.activeCalibrationId === id) await this.activateItem(null);
  }

  private findItem(id: string | null): StoredCalibration | null {
    return this.collection.items.find((item) => item.id === id) ?? null;
  }

  private async assignCurrentInput(item: StoredCalibration): Promise<boolean> {
    const input = this.currentInput;
    if (!input || isAssignedTo(item, input)) return true;
    return this.collection.updateItem(item.id, (latest) => getInputChanges(latest, input));
  }

  private async writeDraft(
    draft: CalibrationDraft,
    { shouldActivate }: { shouldActivate: boolean },
  ): Promise<boolean> {
    if (this.isSaving || !draft.isValid || draft.needsConfirmation) return false;
    const { id } = draft.original;
    const changes = shouldActivate ? { ...draft.fields, input: this.currentInput } : draft.fields;
    this.isSaving = true;
    const isSaved = this.findItem(id)
      ? await this.collection.updateItem(id, () => changes)
      : await this.collection.addItem({ ...draft.original, ...changes });
    runInAction(() => (this.isSaving = false));
    if (isSaved && shouldActivate) this.dependencies.settings.update({ activeCalibrationId: id });
    return isSaved;
  }
}
