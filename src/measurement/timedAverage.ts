import { convertDbToPower, convertPowerToDb } from '../dsp/decibels';
import { BandAnalyzer } from './bands/bandAnalyzer';
import type { StageBank } from './bands/stageBank';
import { SILENCE_POWER } from './readings';
import type { ResponsePoint } from './responsePoints';
import type { BandMode, SixthGrid } from './settings';

export const NOISE_SOURCES = ['phone', 'external'] as const;
export const MEASUREMENT_WARNINGS = ['clipped', 'samplesLost', 'unsteady'] as const;
export type MeasurementWarning = (typeof MEASUREMENT_WARNINGS)[number];

export const QUIET_SECONDS = 3;
/** Lets the tap on the screen, the room and the input's filters decay. */
const SETTLING_SECONDS = 0.5;
/** The phone's covers Bluetooth latency. The external one outlasts a door slam in the bass bands. */
const LEAD_IN_SECONDS = { phone: 1, external: 2 };
const MIN_SIGNAL_TO_NOISE_RATIO = convertDbToPower(10);
const MIN_AUDIBLE_BAND_COUNT = 3;
const SEGMENT_SECONDS = 0.5;
/** More than moving the microphone changes the level, so the noise was missing for a while. */
const MAX_SEGMENT_RATIO = convertDbToPower(15);

export type TimedPhase = 'settling' | 'quiet' | 'waiting' | 'leadIn' | 'averaging' | 'finished';

export interface TimedAverageOptions {
  mode: BandMode;
  sixthGrid: SixthGrid;
  microphoneResponse: readonly ResponsePoint[];
  /** Null averages until the caller stops. */
  durationSeconds: number | null;
  /** `phone` waits for `confirmNoise`; `external` waits until the noise is audible. */
  noiseSource: (typeof NOISE_SOURCES)[number];
}

/** Measures the background, waits for the test noise and averages it, Z-weighted, in dBFS. */
export class TimedAverage {
  phase: TimedPhase = 'settling';
  readonly warnings = new Set<MeasurementWarning>();
  private readonly bank: StageBank;
  private readonly options: TimedAverageOptions;
  /** Holds only the samples of the current phase. */
  private analyzer: BandAnalyzer;
  private phaseSampleCount = 0;
  private quietPowers: Float32Array = new Float32Array();
  private readonly segments = { index: 0, sum: 0, sampleCount: 0, min: Infinity, max: 0 };

  constructor(bank: StageBank, options: TimedAverageOptions) {
    this.bank = bank;
    this.options = options;
    this.analyzer = this.createAnalyzer();
  }

  get phaseSeconds(): number {
    return this.phaseSampleCount / this.bank.stages[0].sampleRateHz;
  }

  /** Call it after the stage bank has processed a block of `sampleCount` samples. */
  processBlock(sampleCount: number): void {
    if (this.phase === 'finished') return;
    this.analyzer.process();
    this.phaseSampleCount += sampleCount;
    if (this.phase === 'averaging' && this.analyzer.isComplete) this.checkSteadiness(sampleCount);
    const nextPhase = this.findNextPhase();
    if (nextPhase) this.enterPhase(nextPhase);
  }

  confirmNoise(): void {
    if (this.phase === 'waiting') this.enterPhase('leadIn');
  }

  /** Ignored outside the averaging phase, where it does not affect the levels. */
  addWarning(warning: MeasurementWarning): void {
    if (this.phase === 'averaging') this.warnings.add(warning);
  }

  /** The average of the current phase so far. */
  getLevelsDb(): number[] {
    return Array.from(this.analyzer.getPowers('averaged'), convertPowerToDb);
  }

  /** True for each band that is less than 10 dB above the background. */
  getFadedBands(): boolean[] {
    return Array.from(
      this.analyzer.getPowers('averaged'),
      (power, index) => !(power >= MIN_SIGNAL_TO_NOISE_RATIO * this.quietPowers[index]),
    );
  }

  private findNextPhase(): TimedPhase | null {
    const { noiseSource, durationSeconds } = this.options;
    switch (this.phase) {
      case 'settling':
        return this.phaseSeconds >= SETTLING_SECONDS ? 'quiet' : null;
      case 'quiet':
        return this.phaseSeconds >= QUIET_SECONDS ? 'waiting' : null;
      case 'waiting':
        return noiseSource === 'external' && this.isNoiseAudible() ? 'leadIn' : null;
      case 'leadIn':
        if (noiseSource === 'external' && !this.isNoiseAudible()) return 'waiting';
        return this.phaseSeconds >= LEAD_IN_SECONDS[noiseSource] ? 'averaging' : null;
      default:
        return this.phaseSeconds >= (durationSeconds ?? Infinity) ? 'finished' : null;
    }
  }

  private enterPhase(phase: TimedPhase): void {
    if (this.phase === 'quiet') {
      const powers = this.analyzer.getPowers('averaged');
      this.quietPowers = powers.map((power) => Math.max(power, SILENCE_POWER));
    }
    if (phase === 'quiet' || phase === 'averaging') this.analyzer = this.createAnalyzer();
    this.phase = phase;
    this.phaseSampleCount = 0;
  }

  private createAnalyzer(): BandAnalyzer {
    const { mode, sixthGrid, microphoneResponse } = this.options;
    return new BandAnalyzer(this.bank, {
      mode,
      sixthGrid,
      averaging: 'infinite',
      gain: { weighting: 'Z', microphoneResponse },
      firstFrame: 'newSamples',
    });
  }

  private isNoiseAudible(): boolean {
    const { quietPowers } = this;
    const powers = this.analyzer.getPowers('current');
    let audibleCount = 0;
    for (let index = 0; index < powers.length; index++) {
      if (powers[index] >= MIN_SIGNAL_TO_NOISE_RATIO * quietPowers[index]) audibleCount++;
    }
    return audibleCount >= MIN_AUDIBLE_BAND_COUNT;
  }

  /** Sums the bands relative to the background, so that rumble cannot mask a silent tweeter. */
  private checkSteadiness(sampleCount: number): void {
    const { quietPowers, segments } = this;
    const segmentIndex = Math.floor(this.phaseSeconds / SEGMENT_SECONDS);
    if (segmentIndex !== segments.index && segments.sampleCount > 0) {
      segments.min = Math.min(segments.min, segments.sum / segments.sampleCount);
      segments.max = Math.max(segments.max, segments.sum / segments.sampleCount);
      segments.sum = 0;
      segments.sampleCount = 0;
      if (segments.max > MAX_SEGMENT_RATIO * segments.min) this.addWarning('unsteady');
    }
    const powers = this.analyzer.getPowers('current');
    let ratioSum = 0;
    for (let index = 0; index < powers.length; index++)
      ratioSum += powers[index] / quietPowers[index];
    segments.index = segmentIndex;
    segments.sum += ratioSum * sampleCount;
    segments.sampleCount += sampleCount;
  }
}
