interface Gap {
  /** The engine's index of the first sample after the gap. */
  sampleIndex: number;
  sampleCount: number;
}

/**
 * Converts the engine's sample indices, which skip lost samples, into times. A time is a number of
 * samples since the engine started, lost ones included. Neither counts paused time.
 */
export class Timeline {
  /** Time after the latest block. */
  endTime = 0;
  private endIndex = 0;
  /** Gaps after the latest converted index. */
  private readonly pendingGaps: Gap[] = [];
  private lostSampleCount = 0;

  /** `endIndex` is the engine's index after the block. It omits non-finite samples. */
  addBlock(sampleCount: number, endIndex: number): void {
    const acceptedCount = endIndex - this.endIndex;
    if (acceptedCount < sampleCount) this.addGap(sampleCount - acceptedCount);
    this.endIndex = endIndex;
    this.endTime += acceptedCount;
  }

  addGap(sampleCount: number): void {
    this.pendingGaps.push({ sampleIndex: this.endIndex, sampleCount });
    this.endTime += sampleCount;
  }

  /** `sampleIndex` must not decrease between calls. */
  convertIndexToTime(sampleIndex: number): number {
    const { pendingGaps } = this;
    while (pendingGaps.length > 0 && pendingGaps[0].sampleIndex <= sampleIndex) {
      this.lostSampleCount += pendingGaps[0].sampleCount;
      pendingGaps.shift();
    }
    return sampleIndex + this.lostSampleCount;
  }
}
