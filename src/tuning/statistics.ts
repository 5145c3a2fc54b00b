/** The mean of the first `valueCount` values. */
export function computeMean(values: ArrayLike<number>, valueCount = values.length): number {
  let sum = 0;
  for (let index = 0; index < valueCount; index++) sum += values[index];
  return sum / valueCount;
}

export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor(sorted.length / 2)];
}

export function computeRmsAboutMean(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

/** Subtracts the mean of the first `valueCount` values from each of them, and returns it. */
export function subtractMean(values: Float64Array, valueCount: number): number {
  const mean = computeMean(values, valueCount);
  for (let index = 0; index < valueCount; index++) values[index] -= mean;
  return mean;
}

/** The nearest multiple of `step`, without binary residue and never −0. */
export function roundToStep(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toFixed(6));
}
