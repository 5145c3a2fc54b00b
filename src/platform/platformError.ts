export type PlatformErrorCode = 'permissionDenied' | 'noInput' | 'inputBusy' | 'storageFull';

/** A failure that the stores explain to the user with a specific message. */
export class PlatformError extends Error {
  readonly code: PlatformErrorCode;

  constructor(code: PlatformErrorCode, message: string) {
    super(message);
    this.name = 'PlatformError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): PlatformErrorCode | null {
  return error instanceof PlatformError ? error.code : null;
}
