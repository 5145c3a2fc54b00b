import { makeAutoObservable } from 'mobx';

import { parseTargetFile } from '../../formats/responseFile';
import { createBands } from '../../measurement/bands/bandGrid';
import { createCurveFromLevels, type Band, type Curve } from '../../measurement/curve';
import { TUNING_COLORS } from '../../render/tuning/tuningScene';
import type { MeasurementRecord, TuningJob } from '../../storage/tuningJobFormat';
import { applyWeighting, type BandLevels } from '../../tuning/bandLevels';
import { subtractLevels } from '../../tuning/comparison';
import { alignTarget, createTargetLevels, TARGET_SHAPES, type Target } from '../../tuning/target';
import type { CurveImporter } from '../calibration/curveImporter';
import type { Overlay } from '../plotStore';
import type { LiveSource } from '../references/liveMeasurement';
import type { JobStore } from './jobStore';
import {
  convertToScale,
  findScaleShiftDb,
  getLiveLevels,
  getLiveScale,
  getMeasurementLevels,
  type ScaledLevels,
} from './scaledLevels';

/** The target's level on the Analyzer while there is no curve to align it with. */
const DEFAULT_SIXTH_LEVEL_DBFS = -40;

interface Dependencies extends LiveSource {
  job: JobStore;
  importer: CurveImporter;
}

/** The job's target curve, its level, and its band on the Analyzer. */
export class TargetStore {
  private readonly dependencies: Dependencies;
  private isHiddenInLegend = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  get overlays(): Overlay[] {
    const { job, settings } = this.dependencies;
    const curve = job.values.target.isShownOnAnalyzer && this.analyzerCurve;
    if (!curve) return [];
    return [
      {
        id: 'target',
        label: settings.locale.t('tune.steps.target'),
        color: TUNING_COLORS.analyzerTarget,
        style: 'tolerance',
        curve,
        isVisible: !this.isHiddenInLegend,
        toggleVisibility: () => this.toggleLegendEntry(),
      },
    ];
  }

  /** The target on `bands`, on the scale of the measurement that it is aligned to. */
  getLevels(bands: readonly Band[]): ScaledLevels {
    const { anchor, target } = this.dependencies.job.values;
    const levels = createTargetLevels(this.target, bands, this.alignedLevelDb + target.offsetDb);
    return { ...levels, scale: anchor?.measurement ?? null };
  }

  /** The levels of `record` on the target's scale. */
  getRecordLevels({ measurement }: MeasurementRecord): BandLevels {
    const levels = getMeasurementLevels(measurement);
    return convertToScale(
      levels,
      this.getLevels(levels.bands),
      this.dependencies.job.values.rangeHz,
    );
  }

  /** `record` minus the target. */
  getError(record: MeasurementRecord): BandLevels {
    const levels = this.getRecordLevels(record);
    return subtractLevels(levels, this.getLevels(levels.bands));
  }

  setShownOnAnalyzer(isShownOnAnalyzer: boolean): void {
    this.isHiddenInLegend = false;
    this.dependencies.job.updateSection('target', { isShownOnAnalyzer });
  }

  /** Moves the target to the level of `record`, and undoes any nudge. */
  alignTo(record: MeasurementRecord): void {
    const { job } = this.dependencies;
    job.update({ anchor: record });
    job.updateSection('target', { offsetDb: 0 });
  }

  /** `file` opens the file picker unless a target has been imported before. */
  async selectKind(kind: TuningJob['target']['kind']): Promise<void> {
    const { job } = this.dependencies;
    if (kind === 'file' && !job.values.target.file) await this.importFile();
    else job.updateSection('target', { kind });
  }

  async importFile(): Promise<void> {
    const { importer, job } = this.dependencies;
    const file = await importer.importFile(parseTargetFile);
    if (!file) return;
    job.updateSection('target', { kind: 'file', file: { name: file.name, points: file.contents } });
  }

  private get target(): Target {
    const { kind, room, car, file, highPass, lowPass } = this.dependencies.job.values.target;
    const responses = { flat: TARGET_SHAPES.flat, room, car, file: file ?? TARGET_SHAPES.flat };
    return { response: responses[kind], highPass, lowPass };
  }

  private get alignedLevelDb(): number {
    const { anchor } = this.dependencies.job.values;
    return anchor ? alignTarget(this.target, getMeasurementLevels(anchor.measurement)) : 0;
  }

  /** Without a measurement on a related scale, the target follows the live curve in 1 dB steps. */
  private get analyzerLevelDb(): number {
    const { anchor } = this.dependencies.job.values;
    const liveScale = getLiveScale(this.dependencies);
    const shiftDb = findScaleShiftDb(anchor?.measurement ?? null, liveScale);
    if (shiftDb !== null) return this.alignedLevelDb + shiftDb;
    const liveLevels = getLiveLevels(this.dependencies);
    if (liveLevels) return Math.round(alignTarget(this.target, liveLevels));
    return DEFAULT_SIXTH_LEVEL_DBFS + (liveScale.sensitivityDb ?? 0);
  }

  /** Weighted like the Analyzer's bars. Null in the FFT view. */
  private get analyzerCurve(): Curve | null {
    const { job, settings, analysis } = this.dependencies;
    const { mode, sixthGrid, weighting } = settings.values;
    if (mode === 'fft') return null;
    const bands = createBands(mode, sixthGrid, analysis.sampleRateHz);
    const sixthLevelDb = this.analyzerLevelDb + job.values.target.offsetDb;
    const levels = applyWeighting(createTargetLevels(this.target, bands, sixthLevelDb), weighting);
    return createCurveFromLevels({ kind: 'bands', bands }, levels.levelsDb);
  }

  private toggleLegendEntry(): void {
    this.isHiddenInLegend = !this.isHiddenInLegend;
  }
}
