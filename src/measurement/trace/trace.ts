import type { SampleHistory } from '../../dsp/sampleHistory';
import type { FrequencyGrid, LiveCurveKind } from '../curve';
import { FrameReader, type FirstFrame } from '../frameReader';
import { PowerAverage } from '../powerAverage';
import type { Peak } from '../readings';
import type { EngineSettings } from '../settings';
import { createBinGains, type SpectralGain } from '../spectralGain';
import { findPeak } from './peak';
import { ToneEstimator } from './toneEstimator';
import { TraceDisplay } from './traceDisplay';

const HOPS_PER_WINDOW = 4;
const MIN_UPDATES_PER_SECOND = 30;

export interface TraceOptions extends Pick<EngineSettings, 'fftSize' | 'window' | 'averaging'> {
  sampleRateHz: number;
  gain: SpectralGain;
  /** `createBinGains` of `gain`, where an earlier trace of the same size has computed it. */
  binGains?: Float32Array;
  firstFrame: FirstFrame;
}

/**
 * The FFT that the user configures. Frames a quarter window apart feed the average. Where those
 * are fewer than 30 a second, subframes between them keep a visible trace moving. A subframe never
 * enters the average, so it is computed only when it is read or held.
 */
export class Trace {
  readonly grid: FrequencyGrid;
  readonly frame: FrameReader;
  gains: Float32Array;
  /** False in the band modes, where only the peak is read and subframes are skipped. */
  isVisible = false;
  private readonly history: SampleHistory;
  private readonly average: PowerAverage;
  private readonly display: TraceDisplay;
  private readonly estimator: ToneEstimator;
  private readonly subframePowers: Float32Array;
  private readonly subframeHopSamples: number;
  private gain: SpectralGain;
  /** End index of the newest window on display, or 0 when the display is out of date. */
  private displayedEndIndex = 0;

  constructor(history: SampleHistory, options: TraceOptions) {
    const { fftSize, sampleRateHz, averaging, firstFrame, window: windowName } = options;
    const hopSamples = fftSize / HOPS_PER_WINDOW;
    const hopSeconds = hopSamples / sampleRateHz;
    this.history = history;
    this.grid = { kind: 'fft', fftSize, sampleRateHz };
    this.frame = new FrameReader(history, {
      windowName,
      fftSize,
      hopSamples,
      sampleRateHz,
      firstFrame,
    });
    this.average = new PowerAverage({
      averaging,
      valueCount: this.frame.powers.length,
      hopSeconds,
      framesPerUnit: HOPS_PER_WINDOW,
    });
    this.display = new TraceDisplay(this.average, sampleRateHz / fftSize);
    this.estimator = new ToneEstimator(windowName);
    this.subframePowers = new Float32Array(this.frame.powers.length);
    this.subframeHopSamples = Math.ceil(
      hopSamples / Math.ceil(hopSeconds * MIN_UPDATES_PER_SECOND),
    );
    this.gain = options.gain;
    this.gains = options.binGains ?? createBinGains(options.gain, fftSize, sampleRateHz);
    while (this.readNextFrame());
  }

  /** True once a full window has been measured. */
  get isComplete(): boolean {
    return this.average.weight > 0;
  }

  setGain(gain: SpectralGain): void {
    this.gain = gain;
    this.gains = createBinGains(gain, this.frame.fftSize, this.frame.sampleRateHz);
    this.clearHold();
  }

  /** Averages the next frame. Returns false when its samples have not arrived yet. */
  readNextFrame(): boolean {
    if (!this.frame.readNextFrame()) return false;
    this.average.addFrame(this.frame.powers);
    return true;
  }

  /** Adds the latest frame to the hold. */
  holdFrame(): void {
    this.displayWindow(this.frame.endIndex);
  }

  /** Adds every subframe since the latest frame to the hold. */
  holdSubframes(): void {
    const step = this.subframeHopSamples;
    const lastEndIndex = this.getNewestEndIndex();
    for (let endIndex = this.frame.endIndex + step; endIndex <= lastEndIndex; endIndex += step) {
      this.displayWindow(endIndex);
    }
  }

  getPowers(kind: LiveCurveKind): Float32Array {
    const { display, gains } = this;
    this.displayWindow(this.getNewestEndIndex());
    if (kind === 'hold') return display.holdPowers;
    if (kind === 'averaged' || !this.isComplete) return display.powers;
    return display.newestPowers.map((power, bin) => power * gains[bin]);
  }

  getPeak(): Peak | null {
    this.displayWindow(this.getNewestEndIndex());
    return this.isComplete ? findPeak(this.display, this.estimator, this.gain) : null;
  }

  clearAverage(): void {
    this.average.reset();
    this.display.powers.fill(0);
  }

  clearHold(): void {
    this.display.holdPowers.fill(0);
    this.displayedEndIndex = 0;
    this.displayWindow(this.getNewestEndIndex());
  }

  private getNewestEndIndex(): number {
    const { endIndex, hopSamples } = this.frame;
    if (!this.isVisible) return endIndex;
    const elapsedSamples = Math.min(this.history.endIndex - endIndex, hopSamples - 1);
    return endIndex + elapsedSamples - (elapsedSamples % this.subframeHopSamples);
  }

  private displayWindow(endIndex: number): void {
    if (endIndex <= this.displayedEndIndex || !this.isComplete) return;
    const { frame, subframePowers } = this;
    const hopFraction = (endIndex - frame.endIndex) / frame.hopSamples;
    if (hopFraction > 0) frame.transformWindow(endIndex, subframePowers);
    this.display.updatePowers(
      hopFraction > 0 ? subframePowers : frame.powers,
      hopFraction,
      this.gains,
    );
    this.displayedEndIndex = endIndex;
  }
}
