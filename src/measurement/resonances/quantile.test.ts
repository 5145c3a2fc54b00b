import { array, assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';

import { selectQuantile } from './quantile';

test('a quantile equals that element of the sorted values', () => {
  const valueLists = array(integer({ min: 0, max: 20 }), { minLength: 1, maxLength: 100 });
  assert(
    property(valueLists, constantFrom(0, 0.05, 0.25, 0.5), (values, fraction) => {
      const expected = Float64Array.from(values).sort()[Math.floor(fraction * values.length)];
      expect(selectQuantile(Float64Array.from(values), values.length, fraction)).toBe(expected);
    }),
    { seed: 1 },
  );
});
