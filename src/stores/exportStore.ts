import { computedStruct, makeAutoObservable } from 'mobx';

import type { SlicedTask } from '../dsp/slicedTask';
import { CSV_MIME_TYPE, encodeCsv } from '../formats/csv';
import { createCurveTable } from '../formats/curveCsv';
import { createFileName } from '../formats/fileName';
import type { Platform } from '../platform/platform';
import {
  drawExportPicture,
  PICTURE_SIZES,
  type PictureOrientation,
} from '../render/exportPicture/drawExportPicture';
import { renderPng } from '../render/exportPicture/renderPng';
import type { Drawing } from '../render/painter';
import type { FileExporter } from '../storage/fileExport';
import {
  getMeasurementGrid,
  getMeasurementUnit,
  type Measurement,
} from '../storage/referenceFormat';
import type { LiveView, LiveViewName } from './liveView';
import type { NoticeStore } from './noticeStore';
import {
  readLiveCurve,
  takeMeasurement,
  type LiveProblem,
  type LiveSource,
} from './references/liveMeasurement';
import { runInSlices, waitMilliseconds } from './timeSlices';

const PNG_PIXEL_RATIO = 3;

type ExportProblem = LiveProblem | 'allHidden';

interface Dependencies extends LiveSource {
  platform: Platform;
  notices: NoticeStore;
  exporter: FileExporter;
  views: Record<LiveViewName, LiveView>;
}

/**
 * Exports one file at a time. Each export resolves to true once the share sheet has closed or the
 * download has started, and to false after a cancellation or a failure, which is reported.
 */
export class ExportStore {
  /** 0 to 1 during an export, null otherwise. */
  progress: number | null = null;
  private isCancelled = false;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      pictureProblems: computedStruct,
    });
  }

  get liveProblem(): LiveProblem | null {
    return readLiveCurve(this.dependencies, 'averaged').problem;
  }

  /** Why a picture of each view would be empty. */
  get pictureProblems(): Record<LiveViewName, ExportProblem | null> {
    return {
      analyzer: this.findPictureProblem('analyzer'),
      spectrogram: this.findPictureProblem('spectrogram'),
    };
  }

  /** The view with its readings, conditions, legend and date, as they are each time it is drawn. */
  createPictureDrawing(viewName: LiveViewName): Drawing {
    const { views, analysis, settings, microphone } = this.dependencies;
    return (painter, bounds) =>
      drawExportPicture(painter, bounds, {
        drawing: views[viewName].drawing,
        legend: views[viewName].visibleLegend,
        readings: analysis.readings,
        unit: analysis.unit,
        isEstimated: analysis.calibration.isEstimated ?? false,
        isClipped: analysis.readings.isClipped,
        weighting: settings.values.weighting,
        modeLabel: this.getModeLabel(viewName),
        inputName: microphone.input?.name ?? '',
        date: new Date(),
      });
  }

  /** The bytes of a 1080p PNG of `createPictureDrawing`. */
  renderPicture(viewName: LiveViewName, orientation: PictureOrientation): SlicedTask<Uint8Array> {
    const { theme, locale } = this.dependencies.settings;
    const options = { graphics: this.dependencies.platform.graphics, theme, locale };
    const drawing = this.createPictureDrawing(viewName);
    return renderPng(drawing, PICTURE_SIZES[orientation], PNG_PIXEL_RATIO, options);
  }

  async exportPicture(viewName: LiveViewName, orientation: PictureOrientation): Promise<boolean> {
    const problem = this.findPictureProblem(viewName);
    if (problem) return this.refuseExport(problem);
    return this.exportFile(
      createFileName(this.getFileSubject(viewName), new Date(), 'png'),
      'image/png',
      this.renderPicture(viewName, orientation),
    );
  }

  async exportLiveCsv(kind: 'current' | 'averaged'): Promise<boolean> {
    const measurement = takeMeasurement(this.dependencies, kind);
    if (measurement.problem) return this.refuseExport(measurement.problem);
    const { t } = this.dependencies.settings.locale;
    const subject = `${this.getFileSubject('analyzer')} ${t(`exporting.${kind}.fileSuffix`)}`;
    return this.exportMeasurementCsv(measurement.value, subject);
  }

  /** The levels as they were measured, in a file named after `subject` and their date. */
  exportMeasurementCsv(measurement: Measurement, subject: string): Promise<boolean> {
    const { levelsDb, weighting, createdAt } = measurement;
    const grid = getMeasurementGrid(measurement);
    const unit = getMeasurementUnit(measurement);
    const table = createCurveTable({ grid, levelsDb, weighting, unit, timestamp: createdAt });
    const fileName = createFileName(subject, new Date(createdAt), 'csv');
    return this.exportFile(fileName, CSV_MIME_TYPE, encodeCsv(table));
  }

  /** Runs `task` in slices and shares its result. */
  async exportFile(name: string, mimeType: string, task: SlicedTask<Uint8Array>): Promise<boolean> {
    if (this.progress !== null) return false;
    this.isCancelled = false;
    this.setProgress(0);
    try {
      // Lets the progress bar appear before the first slice.
      await waitMilliseconds(0);
      const bytes = await runInSlices(task, {
        onProgress: (fraction) => this.setProgress(fraction),
        isCancelled: () => this.isCancelled,
      });
      if (!bytes) return false;
      this.setProgress(1);
      await this.dependencies.exporter.exportFile(name, mimeType, bytes);
      return !this.isCancelled;
    } catch (error) {
      this.dependencies.notices.showWriteFailure(error);
      return false;
    } finally {
      // Runs the `finally` blocks of a cancelled task.
      task.return(new Uint8Array());
      this.setProgress(null);
    }
  }

  cancelExport(): void {
    this.isCancelled = true;
  }

  private setProgress(progress: number | null): void {
    this.progress = progress;
  }

  /** A reference or an earlier sound is worth a picture even while the input is silent. */
  private findPictureProblem(viewName: LiveViewName): ExportProblem | null {
    const { views, analysis } = this.dependencies;
    const { hasContent, visibleLegend } = views[viewName];
    if (!hasContent) return this.liveProblem ?? 'allHidden';
    const hasReference = visibleLegend.some(({ style }) => style === 'line');
    const hasMeasuredSignal = analysis.readings.maxDb !== null;
    return hasReference || hasMeasuredSignal ? null : this.liveProblem;
  }

  private refuseExport(problem: ExportProblem): false {
    this.dependencies.notices.showFailure(({ t }) => t(`exporting.problem.${problem}`));
    return false;
  }

  private getModeLabel(viewName: LiveViewName): string {
    const { locale, values } = this.dependencies.settings;
    if (viewName === 'spectrogram') return locale.t('common.spectrogram');
    const label = locale.t(`common.modes.${values.mode}`);
    return values.mode === 'fft' ? `${label} ${values.fftSize}` : label;
  }

  private getFileSubject(viewName: LiveViewName): string {
    const { t } = this.dependencies.settings.locale;
    const modeLabel = this.getModeLabel(viewName);
    return viewName === 'analyzer' ? `${t('exporting.spectrum')} ${modeLabel}` : modeLabel;
  }
}
