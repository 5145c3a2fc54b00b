import { makeAutoObservable } from 'mobx';

import { formatEqualizerText } from '../../formats/equalizerText';
import { createFileName } from '../../formats/fileName';
import type { FileExporter } from '../../storage/fileExport';
import { canAdvise, computeAdvice, predictLevels } from '../../tuning/advice/advice';
import { listReliablePoints, type BandLevels } from '../../tuning/bandLevels';
import { computeSharedDeviationsDb } from '../../tuning/comparison';
import type { NoticeStore } from '../noticeStore';
import type { SettingsStore } from '../settingsStore';
import { runInSlices } from '../timeSlices';
import type { JobStore } from './jobStore';
import { findScaleShiftDb } from './scaledLevels';
import type { TargetStore } from './targetStore';

const APO_CHANNELS = { left: 'L', right: 'R', both: undefined } as const;

interface Dependencies {
  settings: SettingsStore;
  notices: NoticeStore;
  exporter: FileExporter;
  job: JobStore;
  target: TargetStore;
}

/**
 * The EQ advice for the selected side. It changes only on request, because the user may already have
 * entered it into the processor.
 */
export class AdviceStore {
  /** 0 to 1 during a calculation, null otherwise. */
  progress: number | null = null;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  get isCalculating(): boolean {
    return this.progress !== null;
  }

  /** Why nothing can be calculated. */
  get problem(): 'notMeasured' | 'tooFewBands' | null {
    if (!this.error) return 'notMeasured';
    return canAdvise(this.error, this.dependencies.job.values.rangeHz) ? null : 'tooFewBands';
  }

  /** True when there is advice, and none of its inputs has changed since. */
  get isCurrent(): boolean {
    return this.dependencies.job.selectedChannel.advice?.inputKey === this.inputKey;
  }

  get includesMicrophoneResponse(): boolean {
    const measurement = this.dependencies.job.selectedChannel.before?.measurement;
    return Boolean(measurement?.input) && !measurement?.isResponseCorrected;
  }

  /** True when the level of the measurement says nothing about that of the target. */
  get isShapeOnly(): boolean {
    const { selectedChannel, values } = this.dependencies.job;
    if (!selectedChannel.before || !values.anchor) return false;
    return findScaleShiftDb(selectedChannel.before.measurement, values.anchor.measurement) === null;
  }

  get deviationsDb(): { before: number | null; predicted: number | null } {
    const { selectedChannel, values } = this.dependencies.job;
    const { error } = this;
    const predictedError =
      error && selectedChannel.advice && predictLevels(error, selectedChannel.advice);
    const [before, predicted] = computeSharedDeviationsDb([error, predictedError], values.rangeHz);
    return { before, predicted };
  }

  async calculateAdvice(): Promise<void> {
    const { job } = this.dependencies;
    const { side, rangeHz, equalizer } = job.values;
    const { error, inputKey } = this;
    if (!error || this.problem || this.isCalculating) return;
    this.setProgress(0);
    try {
      const advice = await runInSlices(computeAdvice(error, rangeHz, equalizer), {
        onProgress: (fraction) => this.setProgress(fraction),
        isCancelled: () => !job.values.channels[side].before,
      });
      if (advice) job.updateChannel(side, { advice: { ...advice, inputKey } });
    } finally {
      this.setProgress(null);
    }
  }

  async shareAdvice(): Promise<void> {
    const { job, settings, exporter, notices } = this.dependencies;
    const { side, report } = job.values;
    const { advice } = job.selectedChannel;
    if (!advice) return;
    const subject = `EQ ${settings.locale.t(`tune.sides.${side}`)} ${report.customer}`;
    const bytes = new TextEncoder().encode(`${formatEqualizerText(advice, APO_CHANNELS[side])}\n`);
    try {
      await exporter.exportFile(createFileName(subject, new Date(), 'txt'), 'text/plain', bytes);
    } catch (error) {
      notices.showWriteFailure(error);
    }
  }

  private get error(): BandLevels | null {
    const { job, target } = this.dependencies;
    return job.selectedChannel.before && target.getError(job.selectedChannel.before);
  }

  private get inputKey(): string {
    const { rangeHz, equalizer } = this.dependencies.job.values;
    const { maxBoostDb, maxCutDb, maxLevelDropDb, minQ, maxQ } = equalizer.limits;
    const points = this.error ? listReliablePoints(this.error, rangeHz) : [];
    return [
      equalizer.kind === 'parametric' ? equalizer.filterCount : equalizer.kind,
      [maxBoostDb, maxCutDb, maxLevelDropDb, minQ, maxQ],
      [rangeHz.min, rangeHz.max],
      points.map(({ db }) => Math.round(10 * db)),
    ].join(';');
  }

  private setProgress(progress: number | null): void {
    this.progress = progress;
  }
}
