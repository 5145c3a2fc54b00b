import type { SampleHistory } from '../../dsp/sampleHistory';
import type { EngineEvents } from '../engineEvents';
import { FrameReader } from '../frameReader';
import type { ResponsePoint } from '../responsePoints';
import { DEFAULT_SAMPLE_RATE_HZ, type Weighting } from '../settings';
import { WEIGHTING_INDEX } from '../weighting';
import type { Detector } from './detector';
import { FastWeighting } from './fastWeighting';
import { MeterTotals } from './meterTotals';
import { ResponseCorrection } from './responseCorrection';

const FIXED_WINDOW_SECONDS = 16384 / DEFAULT_SAMPLE_RATE_HZ;
/**
 * A running meter withholds Max and Leq for this long. Earlier, the Fast detector is still rising
 * from zero, and a partial cycle of a 20 Hz tone shifts the mean square by more than 0.1 dB.
 */
const MIN_TOTALS_SECONDS = 0.55;

/** Powers relative to a full-scale sine, after the response correction. Zero means no reading. */
export interface MeterPowers {
  level: number;
  max: number;
  leq: number;
}

/** Turns the detector's intervals into Level, Max and Leq, and computes the fixed spectrum. */
export class Meter {
  private readonly totals = new MeterTotals();
  private readonly detector: Detector;
  private readonly history: SampleHistory;
  private readonly events: EngineEvents;
  private readonly fast: FastWeighting;
  private readonly fixedSpectrum: FrameReader;
  private correction: ResponseCorrection | null = null;
  /** False until the correction has seen a frame of the current run. */
  private isGainKnown = false;
  private resetIndex = 0;
  private areTotalsValid = false;

  constructor(
    sampleRateHz: number,
    detector: Detector,
    history: SampleHistory,
    events: EngineEvents,
  ) {
    const fftSize = 2 ** Math.ceil(Math.log2(FIXED_WINDOW_SECONDS * sampleRateHz));
    this.detector = detector;
    this.history = history;
    this.events = events;
    this.fast = new FastWeighting(detector.intervalSamples / sampleRateHz);
    this.fixedSpectrum = new FrameReader(history, {
      windowName: 'hann',
      fftSize,
      hopSamples: fftSize / 2,
      sampleRateHz,
      firstFrame: 'newSamples',
    });
  }

  get leqSeconds(): number {
    return this.totals.sampleCount / this.fixedSpectrum.sampleRateHz;
  }

  setMicrophoneResponse(points: readonly ResponsePoint[]): void {
    this.commitPendingIntervals();
    this.correction = points.length > 0 ? new ResponseCorrection(points, this.fixedSpectrum) : null;
    this.isGainKnown = false;
    this.fast.reset();
  }

  startRun(): void {
    this.detector.startRun();
    this.isGainKnown = false;
    this.fast.reset();
  }

  /** Consumes what the detector has produced since the previous call. */
  process(): void {
    const { fixedSpectrum, correction } = this;
    if (!correction) this.commitIntervals(this.history.endIndex);
    if (!correction && this.events.listenerCount('fixedSpectrum') === 0) {
      fixedSpectrum.seekLatestFrame();
      return;
    }
    while (fixedSpectrum.readNextFrame()) {
      correction?.updateGains(fixedSpectrum.powers);
      this.isGainKnown = true;
      // Each interval takes the gain of the frame whose center is nearest to it.
      const centerIndex = fixedSpectrum.endIndex - fixedSpectrum.fftSize / 2;
      this.commitIntervals(centerIndex + fixedSpectrum.hopSamples / 2);
      this.events.emit('fixedSpectrum', fixedSpectrum);
    }
  }

  finishRun(): void {
    this.commitPendingIntervals();
    this.areTotalsValid = this.totals.sampleCount > 0;
  }

  reset(): void {
    this.totals.reset();
    this.resetIndex = this.history.endIndex;
    this.areTotalsValid = false;
  }

  getPowers(weighting: Weighting): MeterPowers {
    const index = WEIGHTING_INDEX[weighting];
    return {
      level: this.fast.powers[index],
      max: this.areTotalsValid ? this.totals.maxPowers[index] : 0,
      leq: this.areTotalsValid ? this.totals.getMeanPower(index) : 0,
    };
  }

  private commitPendingIntervals(): void {
    const { correction, fixedSpectrum, history } = this;
    if (correction && !this.isGainKnown && !this.detector.queue.isEmpty) {
      // The first frame is still incomplete, so the latest window is used instead.
      fixedSpectrum.transformWindow(history.endIndex, fixedSpectrum.powers);
      correction.updateGains(fixedSpectrum.powers);
    }
    this.commitIntervals(history.endIndex);
  }

  private commitIntervals(maxEndIndex: number): void {
    const { queue } = this.detector;
    let interval = queue.popInterval(maxEndIndex);
    while (interval) {
      this.correction?.correctInterval(interval);
      this.fast.processInterval(interval);
      const isAfterReset = interval.endIndex - interval.sampleCount >= this.resetIndex;
      if (isAfterReset) this.totals.addInterval(interval);
      this.events.emit('meterInterval', interval);
      interval = queue.popInterval(maxEndIndex);
    }
    if (this.leqSeconds >= MIN_TOTALS_SECONDS) this.areTotalsValid = true;
  }
}
