import { DENORMAL_GUARD } from '../../dsp/decibels';
import { WEIGHTINGS } from '../settings';
import type { MeterInterval } from './intervalQueue';

const TIME_CONSTANT_SECONDS = 0.125;

/**
 * The Fast time weighting of IEC 61672-1. It follows the response correction, so that the decay
 * after a burst keeps the burst's gain and does not take that of the background.
 */
export class FastWeighting {
  /** By WEIGHTING_INDEX. */
  readonly powers = new Float64Array(WEIGHTINGS.length);
  private readonly coefficient: number;

  constructor(intervalSeconds: number) {
    this.coefficient = 1 - Math.exp(-intervalSeconds / TIME_CONSTANT_SECONDS);
  }

  /** Advances by `interval` and fills in its `fastPowers`. */
  processInterval(interval: MeterInterval): void {
    const { powers, coefficient } = this;
    for (let index = 0; index < WEIGHTINGS.length; index++) {
      powers[index] += coefficient * (interval.powers[index] + DENORMAL_GUARD - powers[index]);
      interval.fastPowers[index] = powers[index];
    }
  }

  reset(): void {
    this.powers.fill(0);
  }
}
