import { convertPowerToDb } from '../dsp/decibels';
import type { Range } from '../dsp/range';
import { SampleHistory } from '../dsp/sampleHistory';
import { BandAnalyzer } from './bands/bandAnalyzer';
import { STAGE_FFT_SIZE, StageBank } from './bands/stageBank';
import { NO_CALIBRATION, type Calibration } from './calibration';
import type { Curve, LiveCurveKind } from './curve';
import { EngineEvents } from './engineEvents';
import type { FirstFrame } from './frameReader';
import { LevelCheck } from './levelCheck';
import { Detector } from './meter/detector';
import { Meter } from './meter/meter';
import { getBandFrameSamples } from './powerAverage';
import { SILENCE_POWER, type Readings } from './readings';
import { FFT_SIZES, type EngineSettings } from './settings';
import type { SpectralGain } from './spectralGain';
import { Trace } from './trace/trace';

export const SAMPLE_RATE_RANGE_HZ: Range = { min: 8000, max: 192000 };

/** Longer blocks are processed in chunks, which bounds the histories and the interval queue. */
const MAX_CHUNK_SAMPLES = 2048;

/**
 * Samples in, readings and curves out. Its clock is the sample count, so the results depend on
 * neither the block size nor how often they are read. `process` allocates nothing.
 */
export class Engine {
  readonly sampleRateHz: number;
  readonly events: EngineEvents;
  /** The input of any further `BandAnalyzer`, which then processes on each `block` event. */
  readonly stageBank: StageBank;
  /** Set by a caller that cannot keep up with the input: the hold then skips subframes. */
  isOverloaded = false;
  private readonly history: SampleHistory;
  /** A frame is checked after the whole chunk in which it ends. */
  private readonly squaredHistory = new SampleHistory(Math.max(...FFT_SIZES) + MAX_CHUNK_SAMPLES);
  private readonly detector: Detector;
  private readonly meter: Meter;
  private settings: EngineSettings;
  private calibration = NO_CALIBRATION;
  private trace: Trace;
  private bands: BandAnalyzer | null;
  private check: LevelCheck;
  private lostSampleCount = 0;
  private isRunning = true;

  constructor(sampleRateHz: number, settings: EngineSettings, events = new EngineEvents()) {
    const { min, max } = SAMPLE_RATE_RANGE_HZ;
    if (!(sampleRateHz >= min && sampleRateHz <= max)) {
      throw new RangeError(`sample rate must be ${min} to ${max} Hz, got ${sampleRateHz}`);
    }
    this.sampleRateHz = sampleRateHz;
    this.settings = settings;
    this.events = events;
    // Retains the default averaging span, from which a stopped picture is recomputed.
    this.history = new SampleHistory(4 * getBandFrameSamples(sampleRateHz) + STAGE_FFT_SIZE);
    this.detector = new Detector(sampleRateHz, this.history, this.squaredHistory);
    this.meter = new Meter(sampleRateHz, this.detector, this.history, events);
    this.stageBank = new StageBank(sampleRateHz, this.history);
    this.trace = this.createTrace();
    this.bands = this.createBands();
    this.check = new LevelCheck(this.squaredHistory, sampleRateHz, settings);
    this.applySettings(settings);
    this.meter.startRun();
  }

  /** True once every bin or band of the current mode has been measured. */
  get isCurveComplete(): boolean {
    return (this.bands ?? this.trace).isComplete;
  }

  /** True once the FFT behind the peak has had a full window. */
  get hasTraceFrame(): boolean {
    return this.trace.isComplete;
  }

  applySettings(settings: EngineSettings): void {
    const previous = this.settings;
    const hasChanged = (...keys: (keyof EngineSettings)[]): boolean =>
      keys.some((key) => settings[key] !== previous[key]);
    this.settings = settings;

    if (hasChanged('weighting')) this.trace.setGain(this.spectralGain);
    if (hasChanged('fftSize')) this.trace = this.createTrace();
    else if (hasChanged('window', 'averaging')) this.trace = this.createTrace(this.trace.gains);
    this.trace.isVisible = settings.mode === 'fft';
    if (hasChanged('mode', 'peakHold')) this.trace.clearHold();

    const hasNewGrid = hasChanged('mode') || (settings.mode === 'oct6' && hasChanged('sixthGrid'));
    if (hasNewGrid || hasChanged('weighting', 'averaging')) this.bands = this.createBands();
    else if (hasChanged('peakHold')) this.bands?.clearHold();

    this.detector.filter.weighting = settings.weighting;
    if (hasChanged('fftSize', 'window', 'weighting')) {
      this.check = new LevelCheck(this.squaredHistory, this.sampleRateHz, settings);
    }
  }

  /** Also resets Max, Leq and the hold. */
  setCalibration(calibration: Calibration): void {
    const hasNewResponse = calibration.points !== this.calibration.points;
    this.calibration = calibration;
    if (hasNewResponse) {
      this.meter.setMicrophoneResponse(calibration.points);
      this.trace.setGain(this.spectralGain);
      this.bands = this.createBands();
    }
    this.reset();
  }

  /** Continues after `finishRun`. Max, Leq and the hold are kept; the averages start again. */
  startRun(): void {
    this.isRunning = true;
    this.meter.startRun();
    this.stageBank.process();
    this.trace.clearAverage();
    this.bands?.clearAverage();
  }

  /** Completes Max and Leq after the last block of a run. */
  finishRun(): void {
    this.isRunning = false;
    this.meter.finishRun();
  }

  process(samples: Float32Array): void {
    const sampleCount = samples.length;
    for (let offset = 0; offset < sampleCount; offset += MAX_CHUNK_SAMPLES) {
      const endOffset = Math.min(offset + MAX_CHUNK_SAMPLES, sampleCount);
      this.lostSampleCount += this.detector.process(samples, offset, endOffset);
      this.meter.process();
      this.stageBank.process();
      this.bands?.process();
      this.processTrace();
    }
    this.events.emit('block', samples);
  }

  reportGap(sampleCount: number): void {
    this.lostSampleCount += sampleCount;
    this.events.emit('gap', sampleCount);
  }

  /** Clears Max, Leq, the hold, the clip flag and the lost samples. Keeps the filter state. */
  reset(): void {
    this.meter.reset();
    this.trace.clearHold();
    this.bands?.clearHold();
    this.detector.isClipped = false;
    this.lostSampleCount = 0;
  }

  /** The curve shares the engine's buffer: copy `powers` to keep it. Unmeasured powers are 0. */
  getCurve(kind: LiveCurveKind): Curve {
    const source = this.bands ?? this.trace;
    return { grid: source.grid, powers: source.getPowers(kind), offsetDb: this.offsetDb };
  }

  getReadings(): Readings {
    const convertToLevel = (power: number): number | null =>
      power < SILENCE_POWER ? null : convertPowerToDb(power) + this.offsetDb;
    const powers = this.meter.getPowers(this.settings.weighting);
    const peak = this.trace.getPeak();
    return {
      levelDb: convertToLevel(powers.level),
      maxDb: convertToLevel(powers.max),
      leqDb: convertToLevel(powers.leq),
      leqSeconds: this.meter.leqSeconds,
      peak: peak && { ...peak, levelDb: peak.levelDb + this.offsetDb },
      isClipped: this.detector.isClipped,
      lostSampleCount: this.lostSampleCount,
      check: { ...this.check.result },
    };
  }

  private get offsetDb(): number {
    return this.calibration.sensitivityDb ?? 0;
  }

  private get spectralGain(): SpectralGain {
    return { weighting: this.settings.weighting, microphoneResponse: this.calibration.points };
  }

  private get firstFrame(): FirstFrame {
    return this.isRunning ? 'latestStored' : 'oldestStored';
  }

  private createTrace(binGains?: Float32Array): Trace {
    const { sampleRateHz, spectralGain: gain, firstFrame } = this;
    return new Trace(this.history, { ...this.settings, sampleRateHz, gain, binGains, firstFrame });
  }

  private createBands(): BandAnalyzer | null {
    const { mode, sixthGrid, averaging } = this.settings;
    if (mode === 'fft') return null;
    const { spectralGain: gain, firstFrame } = this;
    const bands = new BandAnalyzer(this.stageBank, {
      mode,
      sixthGrid,
      averaging,
      gain,
      firstFrame,
    });
    bands.clearHold();
    return bands;
  }

  private processTrace(): void {
    const { trace } = this;
    const isHolding = trace.isVisible && this.settings.peakHold;
    const isHoldingSubframes = isHolding && !this.isOverloaded;
    if (isHoldingSubframes) trace.holdSubframes();
    while (trace.readNextFrame()) {
      this.check.addFrame(trace.frame);
      this.events.emit('traceSpectrum', trace.frame, trace.gains);
      if (isHolding) trace.holdFrame();
      if (isHoldingSubframes) trace.holdSubframes();
    }
  }
}
