/** A long computation that yields its progress, 0 to 1, at least every 50 ms on Hermes. */
export type SlicedTask<Result> = Generator<number, Result>;
