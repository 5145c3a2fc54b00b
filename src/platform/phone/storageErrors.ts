import { PlatformError } from '../platformError';
import type { Disk } from './disk';

/** The reported free space includes a reserve of the system's that an app cannot use. */
const FULL_THRESHOLD_BYTES = 256 * 1024 * 1024;

/** Rethrows `error`, as `storageFull` if space is short: native errors have no code for that. */
export function rethrowStorageError(disk: Disk, error: unknown): never {
  const freeBytes = disk.getFreeBytes();
  if (freeBytes >= FULL_THRESHOLD_BYTES) throw error;
  throw new PlatformError('storageFull', `write failed with freeBytes=${freeBytes}: ${error}`);
}

/** Starts `write` synchronously and classifies its failure. */
export async function runWrite<Result>(
  disk: Disk,
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    rethrowStorageError(disk, error);
  }
}
