import { action, makeObservable, observable } from 'mobx';

import type { AudioSystem, StereoGains } from '../../platform/audio';
import { TaskQueue } from '../../platform/taskQueue';
import { runInSlices, waitMilliseconds } from '../timeSlices';
import { SignalCache } from './signalCache';
import type { SignalSpec } from './signalSpec';

const FADE_IN_SECONDS = 0.5;
const FADE_OUT_SECONDS = 0.05;
/** Time for a ramp to pass through the output's buffers. Stopping earlier would truncate it. */
const OUTPUT_LATENCY_SECONDS = 0.2;
const ZERO_GAINS: StereoGains = { left: 0, right: 0 };

type PlayerStatus = 'stopped' | 'preparing' | 'ramping' | 'steady';

/** Any increase is slow, so that a slip on the level slider can be corrected in time. */
function getRampSeconds(from: StereoGains, to: StereoGains): number {
  const isIncrease =
    Math.abs(to.left) > Math.abs(from.left) || Math.abs(to.right) > Math.abs(from.right);
  return isIncrease ? FADE_IN_SECONDS : FADE_OUT_SECONDS;
}

function waitForRamp(rampSeconds: number): Promise<void> {
  return waitMilliseconds(1000 * (rampSeconds + OUTPUT_LATENCY_SECONDS));
}

/** Builds and loops signals with a ramp at every transition. Each call cancels the earlier ones. */
export class SignalPlayer {
  status: PlayerStatus = 'stopped';
  /** 0 to 1 while a build takes more than one time slice. */
  buildProgress: number | null = null;
  private readonly audio: AudioSystem;
  private readonly cache = new SignalCache();
  private readonly queue = new TaskQueue();
  private latestRequestId = 0;
  /** The loop that the output holds, and the target of its latest ramp. */
  private playback: { samples: Float32Array; gains: StereoGains } | null = null;

  constructor(audio: AudioSystem) {
    this.audio = audio;
    makeObservable<this, 'setStatus'>(this, {
      status: observable,
      buildProgress: observable,
      setStatus: action,
    });
  }

  async playSignal(spec: SignalSpec, gains: StereoGains): Promise<void> {
    const requestId = ++this.latestRequestId;
    const isCancelled = (): boolean => requestId !== this.latestRequestId;
    const signal = this.cache.getSignal(spec);
    const isLoaded = this.playback?.samples === signal.samples;
    this.setStatus(isLoaded ? 'ramping' : 'preparing');
    if (!isLoaded) void this.enqueueStop(() => this.fadeOutPlayback());

    const samples = await runInSlices(signal.buildSamples(), {
      isCancelled,
      onProgress: (fraction) => this.setStatus('preparing', fraction),
    });
    if (!samples) return;
    await this.queue.enqueueTask(async () => {
      if (!isCancelled()) await this.loadSamples(samples, spec.sampleRateHz);
      if (!isCancelled()) await this.rampGains(gains);
    });
    if (isCancelled()) return;
    this.setStatus('ramping');
    await waitForRamp(FADE_IN_SECONDS);
    if (!isCancelled()) this.setStatus('steady');
  }

  /** Resolves when the output is silent. Never rejects. */
  stopWithFade(): Promise<void> {
    this.cancelRequests();
    return this.enqueueStop(() => this.fadeOutPlayback());
  }

  /** For an output that has changed or failed, on which even a fade must not be heard. */
  stopImmediately(): Promise<void> {
    this.cancelRequests();
    return this.enqueueStop(() => {
      this.playback = null;
      return this.audio.stopPlayback();
    });
  }

  private setStatus(status: PlayerStatus, buildProgress: number | null = null): void {
    this.status = status;
    this.buildProgress = buildProgress;
  }

  private cancelRequests(): void {
    this.latestRequestId++;
    this.setStatus('stopped');
  }

  private enqueueStop(task: () => Promise<void>): Promise<void> {
    return this.queue.enqueueTask(task).catch((error) => {
      console.warn('Stopping playback failed', error);
    });
  }

  private async loadSamples(samples: Float32Array, sampleRateHz: number): Promise<void> {
    if (this.playback?.samples === samples) return;
    await this.audio.startPlayback(samples, sampleRateHz);
    this.playback = { samples, gains: ZERO_GAINS };
  }

  private async rampGains(gains: StereoGains): Promise<void> {
    if (!this.playback) return;
    const rampSeconds = getRampSeconds(this.playback.gains, gains);
    this.playback.gains = gains;
    await this.audio.setPlaybackGains(gains, rampSeconds);
  }

  private async fadeOutPlayback(): Promise<void> {
    if (!this.playback) return;
    this.playback = null;
    try {
      await this.audio.setPlaybackGains(ZERO_GAINS, FADE_OUT_SECONDS);
      await waitForRamp(FADE_OUT_SECONDS);
    } finally {
      await this.audio.stopPlayback();
    }
  }
}
