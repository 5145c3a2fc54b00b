import { makeAutoObservable, observableRef } from 'mobx';

import { parseMeasurementFile } from '../../formats/responseFile';
import { DEFAULT_ENGINE_SETTINGS, DEFAULT_SAMPLE_RATE_HZ } from '../../measurement/settings';
import { MAX_NAME_LENGTH, type Measurement, type Reference } from '../../storage/referenceFormat';
import type { MeasurementRecord, Slot } from '../../storage/tuningJobFormat';
import type { BandLevels } from '../../tuning/bandLevels';
import { roundToStep } from '../../tuning/statistics';
import type { CurveImporter } from '../calibration/curveImporter';
import type { ReferenceStore } from '../referenceStore';
import type { SettingsStore } from '../settingsStore';
import type { JobStore } from './jobStore';
import { getMeasurementLevels } from './scaledLevels';

const IMPORT_CONDITIONS = {
  mode: 'oct6',
  sixthGrid: 'centered',
  fftSize: DEFAULT_ENGINE_SETTINGS.fftSize,
  window: DEFAULT_ENGINE_SETTINGS.window,
  sampleRateHz: DEFAULT_SAMPLE_RATE_HZ,
  input: null,
  sensitivityDb: null,
  isSensitivityEstimated: false,
  isResponseCorrected: false,
} as const;

interface Dependencies {
  settings: SettingsStore;
  references: ReferenceStore;
  job: JobStore;
  importer: CurveImporter;
}

/** The fields of a Measurement that hold unweighted `levels`. */
export function createLevelFields({
  levelsDb,
  fadedBands,
}: BandLevels): Pick<Measurement, 'weighting' | 'levelsDb' | 'fadedBands'> {
  return {
    weighting: 'Z',
    levelsDb: levelsDb.map((levelDb) => roundToStep(levelDb, 0.01)),
    fadedBands,
  };
}

/** Fills the job's slots, and links their measurements to the references. */
export class RecordStore {
  private readonly dependencies: Dependencies;
  private savingRecord: MeasurementRecord | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'savingRecord'>(this, {
      dependencies: false,
      savingRecord: observableRef,
    });
  }

  /** True when saving `record` as a reference failed, at the limit or in a write. */
  isUnsaved(record: MeasurementRecord): boolean {
    return record.referenceId === null && record !== this.savingRecord;
  }

  /** Follows a renamed reference, and keeps the original name after its deletion. */
  getName({ referenceId, name }: MeasurementRecord): string {
    return this.dependencies.references.items.find(({ id }) => id === referenceId)?.name ?? name;
  }

  /** "Left before", or "Left before 2" when a reference has that name. */
  suggestName({ side, stage }: Slot): string {
    const { settings, references } = this.dependencies;
    const baseName = settings.locale.t(`tune.slots.${side}.${stage}`);
    for (let number = 1; ; number++) {
      const name = number === 1 ? baseName : `${baseName} ${number}`;
      if (!references.items.some((reference) => reference.name === name)) return name;
    }
  }

  /** Puts a new measurement into the job, and also saves it as a reference. */
  async addRecord(slot: Slot, fields: Omit<MeasurementRecord, 'referenceId'>): Promise<void> {
    const { job, references } = this.dependencies;
    const record = { ...fields, referenceId: null };
    this.savingRecord = record;
    job.setRecord(slot, record);
    this.linkReference(record, await references.saveReference(record.measurement, record.name));
  }

  linkReference(record: MeasurementRecord, reference: Reference | null): void {
    const { job } = this.dependencies;
    const slot = job.filledSlots.find((filledSlot) => filledSlot.record === record);
    this.savingRecord = null;
    if (!reference || !slot) return;
    const linkedRecord = { ...record, name: reference.name, referenceId: reference.id };
    job.updateChannel(slot.side, { [slot.stage]: linkedRecord });
    if (job.values.anchor === record) job.update({ anchor: linkedRecord });
  }

  /** Copies `reference` into the selected slot, without its weighting. An FFT becomes sixths. */
  assignReference({ id, name, color, isVisible, ...source }: Reference): void {
    const { job } = this.dependencies;
    const measurement: Measurement = {
      ...source,
      ...createLevelFields(getMeasurementLevels(source)),
      mode: source.mode === 'fft' ? 'oct6' : source.mode,
    };
    const knownRecord = job.filledSlots.find(({ record }) => record.referenceId === id)?.record;
    job.setRecord(
      job.selectedSlot,
      knownRecord ?? { name, referenceId: id, calibration: null, warnings: [], measurement },
    );
  }

  /** Opens the file picker, and puts the measurement into the selected slot. */
  async importFile(): Promise<void> {
    const { importer, job } = this.dependencies;
    const slot = job.selectedSlot;
    const file = await importer.importFile(parseMeasurementFile);
    if (!file) return;
    const name = [...file.name].slice(0, MAX_NAME_LENGTH).join('').trim() || this.suggestName(slot);
    const createdAt = new Date().toISOString();
    const measurement = { ...IMPORT_CONDITIONS, ...createLevelFields(file.contents), createdAt };
    await this.addRecord(slot, { name, calibration: null, warnings: [], measurement });
  }
}
