import { clampValue, type Range } from './range';

export interface LeastSquaresProblem {
  initialParameters: readonly number[];
  bounds: readonly Range[];
  computeResiduals(parameters: Float64Array): Float64Array;
  /** One array of ∂residual/∂parameter per parameter. Defaults to forward differences. */
  computeJacobian?(parameters: Float64Array): Float64Array[];
  maxIterationCount: number;
}

export interface LeastSquaresSolution {
  parameters: Float64Array;
  /** Sum of the squared residuals. */
  cost: number;
}

const DIFFERENCE_STEP = 1e-6;
const MIN_RELATIVE_IMPROVEMENT = 1e-4;
const MAX_DAMPING = 1e6;

export function computeDotProduct(
  first: Float64Array,
  second: Float64Array,
  length: number,
): number {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += first[index] * second[index];
  return sum;
}

function estimateJacobian(
  problem: LeastSquaresProblem,
  parameters: Float64Array,
  residuals: Float64Array,
): Float64Array[] {
  return problem.bounds.map((_, parameterIndex) => {
    const shifted = parameters.slice();
    shifted[parameterIndex] += DIFFERENCE_STEP;
    return problem
      .computeResiduals(shifted)
      .map((residual, index) => (residual - residuals[index]) / DIFFERENCE_STEP);
  });
}

/** Solves (A + damping·diag(A))·x = b by Cholesky. `matrix` holds the lower triangle of A. */
function solveDampedSystem(matrix: number[][], vector: number[], damping: number): Float64Array {
  const size = vector.length;
  const factor = matrix.map(() => new Float64Array(size));
  const solution = new Float64Array(size);
  for (let row = 0; row < size; row++) {
    const factorRow = factor[row];
    for (let column = 0; column < row; column++) {
      const remainder = matrix[row][column] - computeDotProduct(factorRow, factor[column], column);
      factorRow[column] = remainder / factor[column][column];
    }
    // The constant keeps the system solvable when a parameter has no effect.
    const diagonal = matrix[row][row] * (1 + damping) + 1e-9;
    factorRow[row] = Math.sqrt(diagonal - computeDotProduct(factorRow, factorRow, row));
    solution[row] = (vector[row] - computeDotProduct(factorRow, solution, row)) / factorRow[row];
  }
  for (let row = size - 1; row >= 0; row--) {
    solution[row] /= factor[row][row];
    for (let column = 0; column < row; column++) {
      solution[column] -= factor[row][column] * solution[row];
    }
  }
  return solution;
}

/** Levenberg-Marquardt with box bounds. A parameter pushed against its bound skips the step. */
export function solveLeastSquares(problem: LeastSquaresProblem): LeastSquaresSolution {
  const { bounds } = problem;
  let parameters = Float64Array.from(problem.initialParameters);
  let residuals = problem.computeResiduals(parameters);
  const residualCount = residuals.length;
  let cost = computeDotProduct(residuals, residuals, residualCount);
  let damping = 0.01;

  for (let iteration = 0; iteration < problem.maxIterationCount; iteration++) {
    const jacobian =
      problem.computeJacobian?.(parameters) ?? estimateJacobian(problem, parameters, residuals);
    const descent = jacobian.map((column) => -computeDotProduct(column, residuals, residualCount));
    const freeIndices = [...bounds.keys()].filter((index) =>
      descent[index] > 0
        ? parameters[index] < bounds[index].max
        : parameters[index] > bounds[index].min,
    );
    const freeDescent = freeIndices.map((index) => descent[index]);
    const normalMatrix = freeIndices.map((rowIndex, row) =>
      freeIndices
        .slice(0, row + 1)
        .map((index) => computeDotProduct(jacobian[rowIndex], jacobian[index], residualCount)),
    );

    const previousCost = cost;
    while (cost === previousCost && damping < MAX_DAMPING) {
      const step = solveDampedSystem(normalMatrix, freeDescent, damping);
      const trial = parameters.slice();
      freeIndices.forEach((index, row) => {
        trial[index] = clampValue(trial[index] + step[row], bounds[index].min, bounds[index].max);
      });
      const trialResiduals = problem.computeResiduals(trial);
      const trialCost = computeDotProduct(trialResiduals, trialResiduals, residualCount);
      if (trialCost < cost) {
        parameters = trial;
        residuals = trialResiduals;
        cost = trialCost;
        damping /= 5;
      } else {
        damping *= 4;
      }
    }
    if (previousCost - cost <= MIN_RELATIVE_IMPROVEMENT * previousCost) break;
  }
  return { parameters, cost };
}
