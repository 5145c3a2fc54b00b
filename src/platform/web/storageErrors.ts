import { PlatformError } from '../platformError';

/** Rethrows `error`, as `storageFull` if the origin's quota is exhausted. */
export function rethrowStorageError(error: unknown): never {
  if (error instanceof Error && error.name === 'QuotaExceededError') {
    throw new PlatformError('storageFull', `storage quota exceeded: ${error.message}`);
  }
  throw error;
}
