import type { Platform } from '../platform/platform';
import type { FileExporter } from '../storage/fileExport';
import { CurveImporter } from './calibration/curveImporter';
import type { CalibrationStore } from './calibrationStore';
import type { GeneratorStore } from './generatorStore';
import type { NoticeStore } from './noticeStore';
import type { Overlay } from './plotStore';
import type { ReferenceStore } from './referenceStore';
import type { LiveSource } from './references/liveMeasurement';
import { AdviceStore } from './tune/adviceStore';
import { ComparisonStore } from './tune/comparisonStore';
import { JobStore } from './tune/jobStore';
import { MeasuringStore } from './tune/measuringStore';
import { NoisePlayer } from './tune/noisePlayer';
import { RecordStore } from './tune/recordStore';
import { ReportStore } from './tune/reportStore';
import { TargetStore } from './tune/targetStore';
import { TuningPlotStore } from './tune/tuningPlotStore';

interface Dependencies extends LiveSource {
  platform: Platform;
  notices: NoticeStore;
  exporter: FileExporter;
  calibrations: CalibrationStore;
  references: ReferenceStore;
  generator: GeneratorStore;
}

/** The stored tuning job, and one store for each of its steps. */
export class TuneStore {
  readonly job: JobStore;
  readonly importer: CurveImporter;
  readonly records: RecordStore;
  readonly target: TargetStore;
  readonly noise: NoisePlayer;
  readonly measuring: MeasuringStore;
  readonly comparison: ComparisonStore;
  readonly advice: AdviceStore;
  readonly report: ReportStore;
  readonly plot: TuningPlotStore;

  constructor(dependencies: Dependencies) {
    this.job = new JobStore(dependencies);
    this.importer = new CurveImporter(dependencies.platform.files);
    const jobDependencies = { ...dependencies, job: this.job, importer: this.importer };
    this.records = new RecordStore(jobDependencies);
    this.target = new TargetStore(jobDependencies);
    const stepDependencies = { ...jobDependencies, records: this.records, target: this.target };
    this.noise = new NoisePlayer(jobDependencies);
    this.measuring = new MeasuringStore({ ...stepDependencies, noise: this.noise });
    this.comparison = new ComparisonStore(stepDependencies);
    this.advice = new AdviceStore(stepDependencies);
    this.report = new ReportStore(stepDependencies);
    this.plot = new TuningPlotStore({
      ...stepDependencies,
      measuring: this.measuring,
      comparison: this.comparison,
    });
  }

  get overlays(): readonly Overlay[] {
    return this.target.overlays;
  }
}
