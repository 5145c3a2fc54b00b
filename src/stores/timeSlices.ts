import type { SlicedTask } from '../dsp/slicedTask';

const SLICE_DURATION_MS = 20;

export function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

interface SliceOptions {
  onProgress?(fraction: number): void;
  /** Checked between slices. */
  isCancelled?(): boolean;
}

/** Runs `task` in slices, between which audio and the screen continue. Null when cancelled. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  { onProgress, isCancelled }: SliceOptions = {},
): Promise<Result | null> {
  while (!isCancelled?.()) {
    const deadlineMs = Date.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadlineMs) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await waitMilliseconds(0);
  }
  return null;
}
