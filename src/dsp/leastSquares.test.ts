import { expect, test } from 'vitest';

import { solveLeastSquares } from './leastSquares';

function solveRosenbrock(maxX) {
  return solveLeastSquares({
    initialParameters: [-1.2, 1],
    bounds: [
      { min: -2, max: maxX },
      { min: -2, max: 2 },
    ],
    computeResiduals: ([x, y]) => Float64Array.of(10 * (y - x * x), 1 - x),
    maxIterationCount: 100,
  }).parameters;
}

test('finds the minimum of the Rosenbrock function at (1, 1)', () => {
  expect([...solveRosenbrock(2)]).toBeWithin(1, 1e-4);
});

test('finds the best point on a bound that excludes the minimum', () => {
  const [x, y] = solveRosenbrock(0.5);
  expect(x).toBe(0.5);
  expect(y).toBeWithin(0.25, 1e-4);
});
