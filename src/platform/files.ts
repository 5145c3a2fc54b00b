/** Persistent text by key. Keys match /^[a-z0-9-]+$/. */
export interface DocumentStore {
  listKeys(): Promise<string[]>;
  /** Resolves to null when `key` does not exist. */
  readText(key: string): Promise<string | null>;
  /**
   * Atomic: after a failure or a kill, `key` holds the whole old text or the whole new text.
   * Calls for one key take effect in call order. Rejects with `storageFull` when space ran out.
   */
  writeText(key: string, text: string): Promise<void>;
  deleteKey(key: string): Promise<void>;
}

/** `exports` is a cache that the system may clear; `captures` survives a restart. */
export type FileDirectory = 'exports' | 'captures';

/** A file in the app's private storage. `name` contains no path separator. */
export interface LocalFile {
  directory: FileDirectory;
  name: string;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Deletes the partial file. */
  abort(): Promise<void>;
}

/** A URI that an image or a video player can load until `release` is called. */
export interface FileUri {
  uri: string;
  release(): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileSystem {
  /** How `shareFile` delivers a file, for the button's label. */
  shareMethod: 'shareSheet' | 'download';
  /** Creates or replaces `file`. The writer rejects with `storageFull` when space ran out. */
  createWriter(file: LocalFile): Promise<FileWriter>;
  listFiles(directory: FileDirectory): Promise<LocalFile[]>;
  /** Safe when `file` does not exist. */
  deleteFile(file: LocalFile): Promise<void>;
  openUri(file: LocalFile): Promise<FileUri>;
  getFreeBytes(): Promise<number>;
  /** Also resolves when the user cancels, so callers never report "shared". */
  shareFile(file: LocalFile, mimeType: string): Promise<void>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
