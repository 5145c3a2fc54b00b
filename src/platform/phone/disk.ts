import type { FileDirectory } from '../files';

export type DiskDirectory = FileDirectory | 'documents';

export interface DiskFile {
  directory: DiskDirectory;
  name: string;
}

interface DiskFileHandle {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** The file operations that the adapters need. Only `renameFile` and `deleteFile` are atomic. */
export interface Disk {
  listNames(directory: DiskDirectory): string[];
  readText(file: DiskFile): Promise<string>;
  /** Creates or replaces `file`. */
  writeText(file: DiskFile, text: string): void;
  /** Creates or replaces `file`. */
  openForWriting(file: DiskFile): DiskFileHandle;
  /** Throws if `newName` exists. */
  renameFile(file: DiskFile, newName: string): void;
  /** Safe when `file` does not exist. */
  deleteFile(file: DiskFile): void;
  getUri(file: DiskFile): string;
  getFreeBytes(): number;
}
