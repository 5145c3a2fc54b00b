import { createPowerTransform, type PowerTransform } from '../dsp/fft';
import type { SampleHistory } from '../dsp/sampleHistory';
import type { WindowName } from '../dsp/windows';

/** Where the first frame of a new reader lies. */
export type FirstFrame =
  /** Entirely in samples that arrive later. */
  | 'newSamples'
  /** In the latest stored samples, so that a result exists at once. */
  | 'latestStored'
  /** In the oldest stored samples, so that an average exists although no more samples arrive. */
  | 'oldestStored';

export interface FrameOptions {
  windowName: WindowName;
  fftSize: number;
  hopSamples: number;
  sampleRateHz: number;
  firstFrame: FirstFrame;
}

/** A power spectrum before weighting and calibration. The next frame overwrites it. */
export interface SpectrumFrame {
  readonly fftSize: number;
  readonly hopSamples: number;
  readonly sampleRateHz: number;
  /** Index after the window's last sample. It counts neither lost samples nor paused time. */
  readonly endIndex: number;
  /** Bins 0…fftSize/2. A full-scale sine on a bin has the power 1. */
  readonly powers: Float32Array;
}

/**
 * Transforms full windows of valid samples. Frames end at multiples of the hop, so they do not
 * depend on the size of the blocks that filled the history.
 */
export class FrameReader implements SpectrumFrame {
  readonly fftSize: number;
  readonly hopSamples: number;
  readonly sampleRateHz: number;
  readonly powers: Float32Array;
  endIndex = 0;
  private readonly history: SampleHistory;
  private readonly transform: PowerTransform;
  private minEndIndex: number;

  constructor(history: SampleHistory, options: FrameOptions) {
    this.history = history;
    this.fftSize = options.fftSize;
    this.hopSamples = options.hopSamples;
    this.sampleRateHz = options.sampleRateHz;
    this.powers = new Float32Array(options.fftSize / 2 + 1);
    this.transform = createPowerTransform(options.windowName, options.fftSize);
    this.minEndIndex = history.endIndex + options.fftSize;
    if (options.firstFrame === 'oldestStored') this.minEndIndex -= history.retainedCount;
    if (options.firstFrame === 'latestStored') this.seekLatestFrame();
  }

  /** Makes the latest frame whose samples have arrived the next one to be read. */
  seekLatestFrame(): void {
    this.minEndIndex = this.history.endIndex - this.hopSamples + 1;
  }

  /** Advances to the next frame. Returns false when its samples have not arrived yet. */
  readNextFrame(): boolean {
    const { history, hopSamples } = this;
    const minEndIndex = Math.max(this.minEndIndex, history.validFromIndex + this.fftSize);
    const endIndex = Math.ceil(minEndIndex / hopSamples) * hopSamples;
    if (endIndex > history.endIndex) return false;
    this.transformWindow(endIndex, this.powers);
    this.endIndex = endIndex;
    this.minEndIndex = endIndex + 1;
    return true;
  }

  transformWindow(endIndex: number, powers: Float32Array): void {
    this.transform(this.history.samples, this.history.getOffset(endIndex - this.fftSize), powers);
  }
}
