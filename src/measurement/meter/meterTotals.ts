import { WEIGHTINGS } from '../settings';
import type { MeterInterval } from './intervalQueue';

/** Energy and maximum of a run of intervals. A, C and Z accumulate side by side. */
export class MeterTotals {
  /** Highest Fast power, by WEIGHTING_INDEX. */
  readonly maxPowers = new Float64Array(WEIGHTINGS.length);
  sampleCount = 0;
  private readonly energies = new Float64Array(WEIGHTINGS.length);

  addInterval({ powers, fastPowers, sampleCount }: MeterInterval): void {
    const { energies, maxPowers } = this;
    for (let index = 0; index < WEIGHTINGS.length; index++) {
      energies[index] += powers[index] * sampleCount;
      if (fastPowers[index] > maxPowers[index]) maxPowers[index] = fastPowers[index];
    }
    this.sampleCount += sampleCount;
  }

  getMeanPower(weightingIndex: number): number {
    return this.sampleCount === 0 ? 0 : this.energies[weightingIndex] / this.sampleCount;
  }

  reset(): void {
    this.energies.fill(0);
    this.maxPowers.fill(0);
    this.sampleCount = 0;
  }
}
