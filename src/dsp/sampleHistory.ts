/**
 * The recent part of a sample stream, contiguous so that an FFT reads it in place.
 * An index counts samples from the start of the stream; an offset addresses `samples`.
 */
export class SampleHistory {
  readonly samples: Float32Array;
  /** Number of samples before the latest append that stay readable. Initially zeros. */
  readonly retainedCount: number;
  /** Index of the next sample to be appended. */
  endIndex = 0;
  /** Samples before this index belong to an earlier run or to the filters' settling time. */
  validFromIndex = 0;
  private firstIndex: number;

  constructor(retainedCount: number) {
    this.retainedCount = retainedCount;
    this.samples = new Float32Array(3 * retainedCount);
    this.firstIndex = -retainedCount;
  }

  getOffset(index: number): number {
    return index - this.firstIndex;
  }

  /**
   * Returns the offset at which the caller writes up to `count` ≤ 2·retainedCount samples.
   * The caller then advances `endIndex`.
   */
  reserveSpace(count: number): number {
    const endOffset = this.endIndex - this.firstIndex;
    if (endOffset + count <= 3 * this.retainedCount) return endOffset;
    this.samples.copyWithin(0, endOffset - this.retainedCount, endOffset);
    this.firstIndex = this.endIndex - this.retainedCount;
    return this.retainedCount;
  }
}
