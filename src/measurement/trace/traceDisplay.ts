import type { PowerAverage } from '../powerAverage';

const MIN_PEAK_HZ = 16;

/** The displayed trace: averaged and weighted powers, their hold and their highest bin. */
export class TraceDisplay {
  readonly powers: Float32Array;
  readonly holdPowers: Float32Array;
  readonly binWidthHz: number;
  readonly firstPeakBin: number;
  readonly lastPeakBin: number;
  highestBin: number;
  /** The unweighted spectrum of the newest window on display. */
  newestPowers: Float32Array;
  private readonly average: PowerAverage;
  /** Factors of the average's sums and of `newestPowers` in the unweighted mean. */
  private readonly scales = new Float64Array(2);

  constructor(average: PowerAverage, binWidthHz: number) {
    const binCount = average.sums.length;
    this.average = average;
    this.powers = new Float32Array(binCount);
    this.holdPowers = new Float32Array(binCount);
    this.newestPowers = this.powers;
    this.binWidthHz = binWidthHz;
    this.firstPeakBin = Math.ceil(MIN_PEAK_HZ / binWidthHz);
    this.lastPeakBin = binCount - 2;
    this.highestBin = this.firstPeakBin;
  }

  /**
   * Displays the average extended by `newestPowers`, a window that ends `hopFraction` of a hop after
   * the average's last frame. At 0 it is that frame, which the average already contains.
   */
  updatePowers(newestPowers: Float32Array, hopFraction: number, gains: Float32Array): void {
    const { powers, holdPowers, firstPeakBin, lastPeakBin } = this;
    const { sums, weight, decay } = this.average;
    const partialDecay = decay ** hopFraction;
    const totalWeight = weight * partialDecay + hopFraction;
    const sumScale = partialDecay / totalWeight;
    const newestScale = hopFraction / totalWeight;
    const isSubframe = hopFraction > 0;
    const binCount = powers.length;
    this.highestBin = firstPeakBin;
    let highestPower = 0;
    // One loop for all stages, because on Hermes array accesses dominate the cost.
    for (let bin = 0; bin < binCount; bin++) {
      let power = sums[bin] * sumScale;
      if (isSubframe) power += newestPowers[bin] * newestScale;
      power *= gains[bin];
      powers[bin] = power;
      if (power > holdPowers[bin]) holdPowers[bin] = power;
      if (power > highestPower && bin >= firstPeakBin && bin <= lastPeakBin) {
        highestPower = power;
        this.highestBin = bin;
      }
    }
    this.newestPowers = newestPowers;
    this.scales[0] = sumScale;
    this.scales[1] = newestScale;
  }

  getUnweightedPower(bin: number): number {
    return this.average.sums[bin] * this.scales[0] + this.newestPowers[bin] * this.scales[1];
  }
}
