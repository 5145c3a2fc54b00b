import { expect } from 'vitest';

expect.extend({
  /** Passes when `received`, or each of its elements, is within ±`tolerance` of `expected`. */
  toBeWithin(received, expected, tolerance) {
    const values = Array.isArray(received) ? received : [received];
    const isWithin = (value) =>
      typeof value === 'number' && Math.abs(value - expected) <= tolerance;
    return {
      pass: values.length > 0 && values.every(isWithin),
      message: () =>
        `expected ${expected} ± ${tolerance}, received ${values.join(', ') || received}`,
    };
  },
});
