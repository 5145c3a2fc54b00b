import type { FileSystem, FileWriter, LocalFile } from '../platform/files';

/** Another app may still be reading a shared file, so this many recent ones are kept. */
const RETAINED_EXPORT_COUNT = 3;

/** The whole file, or a function that appends it in parts. */
export type FileContents = Uint8Array | ((append: FileWriter['appendBytes']) => Promise<void>);

/** Writes `file` whole. After a failure it rejects, and no partial file remains. */
export async function writeFile(
  files: FileSystem,
  file: LocalFile,
  contents: FileContents,
): Promise<void> {
  const writer = await files.createWriter(file);
  try {
    if (typeof contents === 'function') await contents((bytes) => writer.appendBytes(bytes));
    else await writer.appendBytes(contents);
    await writer.close();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}

/** Hands files to the share sheet or the browser's downloads, and deletes earlier ones. */
export class FileExporter {
  private readonly files: FileSystem;
  private recentNames: string[] = [];

  constructor(files: FileSystem) {
    this.files = files;
  }

  async exportFile(name: string, mimeType: string, contents: FileContents): Promise<void> {
    const { files } = this;
    this.recentNames = [name, ...this.recentNames].slice(0, RETAINED_EXPORT_COUNT);
    for (const file of await files.listFiles('exports')) {
      if (!this.recentNames.includes(file.name)) await files.deleteFile(file);
    }
    const file: LocalFile = { directory: 'exports', name };
    await writeFile(files, file, contents);
    await files.shareFile(file, mimeType);
  }
}
