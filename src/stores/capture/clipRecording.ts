import { makeObservable, observable, runInAction } from 'mobx';

import { MakeUpGain } from '../../dsp/makeUpGain';
import type { EngineEvents } from '../../measurement/engineEvents';
import type { ClipWriter } from '../../platform/media';
import { MAX_CLIP_SECONDS } from './clipLimits';
import { FramePacer } from './framePacer';
import type { FrameRenderer } from './frameRenderer';

/** A clip opens with a frame and this much silence, so that it plays however early it ends. */
const LEAD_IN_SECONDS = 0.05;

export type EndReason = 'stopped' | 'analysisStopped' | 'interrupted' | 'timeLimit';

interface RecordingOptions {
  writer: ClipWriter;
  events: EngineEvents;
  sampleRateHz: number;
  frames: FrameRenderer;
}

/** Feeds one clip's writer. The sample count is the clock of both tracks. */
export class ClipRecording {
  /** Whole seconds, for display. */
  elapsedSeconds = 0;
  private readonly options: RecordingOptions;
  private readonly gain: MakeUpGain;
  private readonly pacer = new FramePacer();
  private readonly pendingWrites = new Set<Promise<void>>();
  private readonly whenEnded: Promise<EndReason>;
  private resolveEnd!: (reason: EndReason) => void;
  private writeError: unknown = null;
  private sampleCount = 0;
  private isFrameInFlight = false;

  constructor(options: RecordingOptions) {
    this.options = options;
    this.gain = new MakeUpGain(options.sampleRateHz, (samples) =>
      this.trackWrite(options.writer.addAudio(samples)),
    );
    this.whenEnded = new Promise((resolve) => (this.resolveEnd = resolve));
    makeObservable(this, { elapsedSeconds: observable });
  }

  get durationSeconds(): number {
    return this.sampleCount / this.options.sampleRateHz;
  }

  /** Resolves when the recording has ended and the writer has all its data. Waits for no timer. */
  async recordUntilEnd(): Promise<EndReason> {
    const { writer, events, sampleRateHz } = this.options;
    this.sampleCount = Math.round(LEAD_IN_SECONDS * sampleRateHz);
    this.trackWrite(writer.addAudio(new Float32Array(this.sampleCount)));
    this.trackWrite(this.writeFrame(0));
    events.on('block', this.handleBlock, this).on('gap', this.handleGap, this);

    const reason = await this.whenEnded;
    this.gain.flushSamples();
    await Promise.all(this.pendingWrites);
    if (this.writeError) throw this.writeError;
    return reason;
  }

  /** The first call's `reason` counts. */
  endRecording(reason: EndReason): void {
    this.options.events.off('block', this.handleBlock, this).off('gap', this.handleGap, this);
    this.resolveEnd(reason);
  }

  private get remainingCount(): number {
    return MAX_CLIP_SECONDS * this.options.sampleRateHz - this.sampleCount;
  }

  private handleBlock(block: Float32Array): void {
    const { remainingCount } = this;
    const samples = block.length > remainingCount ? block.subarray(0, remainingCount) : block;
    this.gain.appendSamples(samples);
    this.advanceClock(samples.length);
  }

  private handleGap(sampleCount: number): void {
    const silentCount = Math.min(sampleCount, this.remainingCount);
    this.gain.appendSilence(silentCount);
    this.advanceClock(silentCount);
  }

  private advanceClock(sampleCount: number): void {
    this.sampleCount += sampleCount;
    const { durationSeconds } = this;
    if (durationSeconds >= this.elapsedSeconds + 1) {
      runInAction(() => (this.elapsedSeconds = Math.floor(durationSeconds)));
    }
    if (this.remainingCount <= 0) {
      this.endRecording('timeLimit');
    } else if (!this.isFrameInFlight && this.pacer.isFrameDue(durationSeconds, performance.now())) {
      this.trackWrite(this.writeDeferredFrame());
    }
  }

  /** Draws after the blocks that arrived together, and outside the engine's load measurement. */
  private async writeDeferredFrame(): Promise<void> {
    this.isFrameInFlight = true;
    await Promise.resolve();
    await this.writeFrame(this.durationSeconds);
  }

  private async writeFrame(timeSeconds: number): Promise<void> {
    const { writer, frames } = this.options;
    const startMs = performance.now();
    this.isFrameInFlight = true;
    const write = writer.addFrame(frames.renderPixels(), timeSeconds);
    this.pacer.reportFrame(timeSeconds, startMs, performance.now());
    await write;
    this.isFrameInFlight = false;
  }

  private trackWrite(write: Promise<void>): void {
    const pendingWrite = write
      .catch((error) => {
        this.writeError ??= error;
        this.endRecording('interrupted');
      })
      .finally(() => this.pendingWrites.delete(pendingWrite));
    this.pendingWrites.add(pendingWrite);
  }
}
