import { makeAutoObservable } from 'mobx';

import { createFileName } from '../../formats/fileName';
import type { Platform } from '../../platform/platform';
import { renderReport, type ReportChannel } from '../../render/tuning/renderReport';
import { TUNING_SIDES, type MeasurementRecord } from '../../storage/tuningJobFormat';
import { computeSharedDeviationsDb } from '../../tuning/comparison';
import type { BandLevels } from '../../tuning/bandLevels';
import type { NoticeStore } from '../noticeStore';
import type { SettingsStore } from '../settingsStore';
import { runInSlices } from '../timeSlices';
import { createChannelTraces } from './channelTraces';
import type { JobStore } from './jobStore';
import type { TargetStore } from './targetStore';

interface Dependencies {
  platform: Platform;
  settings: SettingsStore;
  notices: NoticeStore;
  job: JobStore;
  target: TargetStore;
}

export class ReportStore {
  isPrinting = false;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  /** The sides that have a measurement. */
  get channels(): ReportChannel[] {
    const { job, target } = this.dependencies;
    const getError = (record: MeasurementRecord | null): BandLevels | null =>
      record && target.getError(record);
    return TUNING_SIDES.flatMap((side) => {
      const channel = job.values.channels[side];
      if (!channel.before && !channel.after) return [];
      const errors = [getError(channel.before), getError(channel.after)];
      const [before, after] = computeSharedDeviationsDb(errors, job.values.rangeHz);
      const traces = createChannelTraces(this.dependencies, channel, ['before', 'after']);
      return [{ side, traces, deviationsDb: { before, after }, advice: channel.advice }];
    });
  }

  async printReport(): Promise<void> {
    const { platform, settings, notices, job } = this.dependencies;
    if (this.isPrinting || this.channels.length === 0) return;
    const { locale } = settings;
    const report = { job: { ...job.values }, channels: this.channels, date: new Date() };
    const subject = `${locale.t('tune.report.title')} ${job.values.report.customer}`;
    this.setPrinting(true);
    try {
      const html = await runInSlices(renderReport(report, platform.graphics, locale));
      if (html) await platform.printer.printHtml(html, createFileName(subject, report.date, 'pdf'));
    } catch (error) {
      notices.showWriteFailure(error);
    } finally {
      this.setPrinting(false);
    }
  }

  private setPrinting(isPrinting: boolean): void {
    this.isPrinting = isPrinting;
  }
}
