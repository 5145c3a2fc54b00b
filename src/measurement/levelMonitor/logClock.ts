import { clampValue } from '../../dsp/range';

/** Per call of `synchronize`. At one call a second, this follows a drift of up to 1,000 ppm. */
const MAX_SLEW_MS = 1;
/** A smaller difference between the two clocks may be the latency of the audio. */
const MIN_CLOCK_STEP_MS = 3000;
/** The lag after a clock change is constant within this. The lag of an audio backlog is not. */
const MAX_LAG_JITTER_MS = 500;
/** Assumed for a pause in which the system clock was set back: leaves a whole second empty. */
const UNKNOWN_PAUSE_MS = 2000;

/**
 * The monotonic time of a log. It counts samples while audio arrives, so that late audio and clock
 * changes leave no gap, and follows the system clock otherwise.
 */
export class LogClock {
  private isFollowingAudio = false;
  private elapsedMs: number;
  /** The system time that corresponds to an `elapsedMs` of 0. */
  private originMs: number;
  private previousLagMs = 0;

  /** Starts at `second`, which began at the system time `timeMs`. */
  constructor(second: number, timeMs: number) {
    this.elapsedMs = 1000 * second;
    this.originMs = timeMs - this.elapsedMs;
  }

  get second(): number {
    return Math.floor(this.elapsedMs / 1000);
  }

  getSystemTimeMs(second: number): number {
    return Math.round(this.originMs + 1000 * second);
  }

  followAudio(): void {
    if (this.isFollowingAudio) return;
    this.synchronize();
    this.isFollowingAudio = true;
  }

  followSystemClock(): void {
    this.isFollowingAudio = false;
  }

  addAudioDuration(durationMs: number): void {
    if (this.isFollowingAudio) this.elapsedMs += durationMs;
  }

  /** Compares with the system clock. Call it once a second. */
  synchronize(): void {
    const lagMs = Date.now() - this.originMs - this.elapsedMs;
    if (this.isFollowingAudio) {
      this.correctOrigin(lagMs);
    } else if (lagMs < -MIN_CLOCK_STEP_MS) {
      this.elapsedMs += UNKNOWN_PAUSE_MS;
      this.originMs += lagMs - UNKNOWN_PAUSE_MS;
    } else {
      this.elapsedMs += Math.max(0, lagMs);
    }
  }

  private correctOrigin(lagMs: number): void {
    const isLagConstant = Math.abs(lagMs - this.previousLagMs) < MAX_LAG_JITTER_MS;
    const isClockStep = isLagConstant && Math.abs(lagMs) > MIN_CLOCK_STEP_MS;
    this.originMs += isClockStep ? lagMs : clampValue(lagMs, -MAX_SLEW_MS, MAX_SLEW_MS);
    this.previousLagMs = lagMs;
  }
}
