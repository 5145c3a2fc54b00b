import { expect, test } from 'vitest';

import { transformAxis } from './axis';

const LIMITS = { min: 10, max: 100000, minSpan: Math.log(2) };
const FULL_AXIS = { scale: 'log', min: 10, max: 100000 };

test.each([
  ['a zoom keeps its anchor in place', FULL_AXIS, { from: 0.5, to: 0.5, zoom: 2 }, [100, 10000]],
  [
    'a pan stops at the limit',
    { ...FULL_AXIS, max: 1000 },
    { from: 0.1, to: 0.9, zoom: 1 },
    [10, 1000],
  ],
  ['a zoom stops at the smallest span', FULL_AXIS, { from: 0, to: 0, zoom: 1000 }, [10, 20]],
])('%s', (_, axis, transform, [expectedMin, expectedMax]) => {
  const { min, max } = transformAxis(axis, transform, LIMITS);
  expect([min / expectedMin, max / expectedMax]).toBeWithin(1, 1e-9);
});
