/** A long computation that yields its progress, 0 to 1, at least every 50 ms on Hermes. */
export type SlicedTask<Result> = Generator<number, Result>;

/** Runs all slices of `task` without a pause. */
export function completeTask<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
