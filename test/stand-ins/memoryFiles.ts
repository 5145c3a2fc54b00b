import type {
  FileDirectory,
  FileSystem,
  FileWriter,
  LocalFile,
  PickedFile,
} from '../../src/platform/files';

interface MemoryFile extends LocalFile {
  chunks: Uint8Array[];
}

const getPath = ({ directory, name }: LocalFile): string => `${directory}/${name}`;

export class MemoryFiles implements FileSystem {
  shareMethod: FileSystem['shareMethod'] = 'shareSheet';
  readonly filesByPath = new Map<string, MemoryFile>();
  readonly sharedFiles: (MemoryFile & { mimeType: string })[] = [];
  freeBytes = 1e10;
  /** While set, every append rejects with it. */
  writeError: Error | null = null;
  /** What the file picker returns. */
  pickedFile: PickedFile | null = null;

  setPickedFile(name: string, bytes: Uint8Array): void {
    this.pickedFile = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async createWriter(file: LocalFile): Promise<FileWriter> {
    const chunks: Uint8Array[] = [];
    this.filesByPath.set(getPath(file), { ...file, chunks });
    return {
      appendBytes: async (bytes) => {
        if (this.writeError) throw this.writeError;
        chunks.push(bytes.slice());
      },
      close: async () => {},
      abort: () => this.deleteFile(file),
    };
  }

  async listFiles(directory: FileDirectory) {
    const files = [...this.filesByPath.values()].filter((file) => file.directory === directory);
    return files.map(({ name }) => ({ directory, name }));
  }

  async deleteFile(file: LocalFile) {
    this.filesByPath.delete(getPath(file));
  }

  async openUri(file: LocalFile) {
    return { uri: `memory://${getPath(file)}`, release() {} };
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async shareFile(file: LocalFile, mimeType: string) {
    const stored = this.filesByPath.get(getPath(file));
    if (!stored) throw new Error(`${getPath(file)} does not exist`);
    this.sharedFiles.push({ ...stored, mimeType });
  }

  async pickFile() {
    return this.pickedFile;
  }
}
