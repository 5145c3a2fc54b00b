// Every file is written under a temporary name and gets its real name only when it is complete.
import type { Disk, DiskDirectory, DiskFile } from './disk';

/** Neither a document key nor a generated file name contains this character. */
const TEMPORARY_PREFIX = '~';

export function getTemporaryFile({ directory, name }: DiskFile): DiskFile {
  return { directory, name: TEMPORARY_PREFIX + name };
}

export function isTemporaryName(name: string): boolean {
  return name.startsWith(TEMPORARY_PREFIX);
}

/** Gives the complete temporary file the name of `file`, which it replaces. */
export function commitTemporaryFile(disk: Disk, file: DiskFile): void {
  disk.deleteFile(file);
  disk.renameFile(getTemporaryFile(file), file.name);
}

/** For cleanup, which must not fail the operation. The next launch deletes what remains. */
export function tryDeleteFile(disk: Disk, file: DiskFile): boolean {
  try {
    disk.deleteFile(file);
    return true;
  } catch {
    return false;
  }
}

/** Deletes what a killed app left behind. Call it before the first write to `directory`. */
export function deleteTemporaryFiles(disk: Disk, directory: DiskDirectory, names: string[]): void {
  for (const name of names.filter(isTemporaryName)) tryDeleteFile(disk, { directory, name });
}
