import { makeAutoObservable } from 'mobx';

import type { CalibrationFile } from '../../formats/calibrationFile';
import type { StoredCalibration } from '../../storage/calibrationFormat';

type EditableFields = Pick<StoredCalibration, 'name' | 'sensitivityDb' | 'sensitivitySource'>;

/** The unsaved name and sensitivity of a new or a stored calibration. */
export class CalibrationDraft {
  readonly original: StoredCalibration;
  /** Set when the draft comes from an import. */
  readonly file: CalibrationFile | null;
  name: string;
  sensitivityDb: number | null;
  sensitivitySource: StoredCalibration['sensitivitySource'];
  /** True while the sensitivity is a placeholder that the user has not decided on. */
  needsConfirmation: boolean;
  private isSensitivityValid = true;

  constructor(original: StoredCalibration, file: CalibrationFile | null = null) {
    this.original = original;
    this.file = file;
    this.name = original.name;
    this.sensitivityDb = original.sensitivityDb;
    this.sensitivitySource = original.sensitivitySource;
    this.needsConfirmation = file?.isPlaceholder ?? false;
    makeAutoObservable(this, { original: false, file: false });
  }

  get fields(): EditableFields {
    const { sensitivityDb, sensitivitySource } = this;
    return { name: this.name.trim(), sensitivityDb, sensitivitySource };
  }

  get isNameValid(): boolean {
    return this.fields.name !== '';
  }

  get isValid(): boolean {
    return this.isNameValid && this.isSensitivityValid;
  }

  get isEdited(): boolean {
    return this.name !== this.original.name || this.sensitivityDb !== this.original.sensitivityDb;
  }

  setName(name: string): void {
    this.name = name;
  }

  /** Null means that the typed text is not a valid sensitivity. */
  setTypedSensitivity(sensitivityDb: number | null): void {
    this.setSensitivity(sensitivityDb, 'typed');
    this.isSensitivityValid = sensitivityDb !== null;
  }

  setMatchedSensitivity(sensitivityDb: number): void {
    this.setSensitivity(sensitivityDb, 'matched');
  }

  /** The calibration then corrects the curve only. */
  removeSensitivity(): void {
    this.setSensitivity(null, 'estimated');
  }

  acceptPlaceholder(): void {
    this.setSensitivity(this.original.sensitivityDb, 'placeholder');
  }

  private setSensitivity(
    sensitivityDb: number | null,
    source: StoredCalibration['sensitivitySource'],
  ): void {
    this.sensitivityDb = sensitivityDb;
    this.sensitivitySource = source;
    this.isSensitivityValid = true;
    this.needsConfirmation = false;
  }
}
