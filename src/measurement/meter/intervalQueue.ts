/** One millisecond of the meter. Powers are relative to a full-scale sine. */
export interface MeterInterval {
  /** Index after the interval's last sample. */
  endIndex: number;
  sampleCount: number;
  /** Mean powers by WEIGHTING_INDEX, then the C-weighted peak power at PEAK_C_INDEX. */
  powers: Float64Array;
  /** Outputs of the Fast detectors at the end of the interval, by WEIGHTING_INDEX. */
  fastPowers: Float64Array;
  isClipped: boolean;
}

/** A first-in, first-out ring of preallocated intervals that wait for their calibration gain. */
export class IntervalQueue {
  private readonly intervals: MeterInterval[];
  private pushedCount = 0;
  private poppedCount = 0;

  constructor(capacity: number, sampleCount: number) {
    this.intervals = Array.from({ length: capacity }, () => ({
      endIndex: 0,
      sampleCount,
      powers: new Float64Array(4),
      fastPowers: new Float64Array(3),
      isClipped: false,
    }));
  }

  get isEmpty(): boolean {
    return this.poppedCount === this.pushedCount;
  }

  /** Appends an interval and returns it for the caller to fill. */
  pushInterval(): MeterInterval {
    return this.intervals[this.pushedCount++ % this.intervals.length];
  }

  /** Removes and returns the oldest interval, if it ends at or before `maxEndIndex`. */
  popInterval(maxEndIndex: number): MeterInterval | null {
    const oldest = this.intervals[this.poppedCount % this.intervals.length];
    if (this.isEmpty || oldest.endIndex > maxEndIndex) return null;
    this.poppedCount++;
    return oldest;
  }

  reset(): void {
    this.poppedCount = this.pushedCount;
  }
}
