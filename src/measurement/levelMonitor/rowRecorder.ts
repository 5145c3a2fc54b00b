import { convertPowerToDb } from '../../dsp/decibels';
import type { MeterInterval } from '../meter/intervalQueue';
import { MeterTotals } from '../meter/meterTotals';
import { PEAK_C_INDEX } from '../meter/weightingFilter';
import { WEIGHTING_INDEX } from '../weighting';
import type { LevelRow } from './levelRow';
import type { LogClock } from './logClock';

/** A run without audio for this many ticks has ended. A stalled thread delays the ticks too. */
const AUDIO_TIMEOUT_TICKS = 6;

function convertToRoundedDb(power: number): number {
  return Math.round(100 * convertPowerToDb(power)) / 100;
}

/** Reduces the meter's intervals to one row per second of `clock`. */
export class RowRecorder {
  private readonly clock: LogClock;
  private readonly onRow: (row: LevelRow) => void;
  private readonly totals = new MeterTotals();
  private measuredMs = 0;
  private peakPower = 0;
  private isClipped = false;
  private ticksWithoutAudio = 0;

  constructor(clock: LogClock, onRow: (row: LevelRow) => void) {
    this.clock = clock;
    this.onRow = onRow;
  }

  addInterval(interval: MeterInterval, sampleRateHz: number): void {
    const durationMs = (1000 * interval.sampleCount) / sampleRateHz;
    const peakPower = interval.powers[PEAK_C_INDEX];
    this.clock.followAudio();
    this.ticksWithoutAudio = 0;
    this.totals.addInterval(interval);
    this.measuredMs += durationMs;
    if (peakPower > this.peakPower) this.peakPower = peakPower;
    if (interval.isClipped) this.isClipped = true;
    this.advanceClock(durationMs);
  }

  addGap(sampleCount: number, sampleRateHz: number): void {
    this.advanceClock((1000 * sampleCount) / sampleRateHz);
  }

  /** Emits the measured part of the current second. */
  finishRow(): void {
    this.emitRow(this.clock.second);
  }

  /** The time until the next interval is a gap. */
  finishRun(): void {
    this.finishRow();
    this.clock.followSystemClock();
  }

  /** Call it once a second, also while no audio arrives. */
  handleTick(): void {
    if (++this.ticksWithoutAudio === AUDIO_TIMEOUT_TICKS) this.finishRun();
    this.clock.synchronize();
  }

  private advanceClock(durationMs: number): void {
    const { clock } = this;
    const previousSecond = clock.second;
    clock.addAudioDuration(durationMs);
    if (clock.second > previousSecond) this.emitRow(previousSecond);
  }

  private emitRow(second: number): void {
    const { totals } = this;
    if (totals.sampleCount === 0) return;
    this.onRow([
      second,
      this.clock.getSystemTimeMs(second),
      // At 44.1 kHz, a second's last interval ends a fraction of a millisecond into the next.
      Math.min(1000, Math.ceil(this.measuredMs)),
      convertToRoundedDb(totals.getMeanPower(WEIGHTING_INDEX.A)),
      convertToRoundedDb(totals.getMeanPower(WEIGHTING_INDEX.C)),
      convertToRoundedDb(totals.maxPowers[WEIGHTING_INDEX.A]),
      convertToRoundedDb(this.peakPower),
      this.isClipped,
    ]);
    totals.reset();
    this.measuredMs = 0;
    this.peakPower = 0;
    this.isClipped = false;
  }
}
